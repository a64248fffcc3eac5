/** Runs a script's entry function. A failure prints its message and sets the exit code to 1. */
export async function runScript(entryFunction: () => Promise<void> | void): Promise<void> {
  try {
    await entryFunction();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
