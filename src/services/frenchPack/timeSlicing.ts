const TIME_SLICE_MS = 8;

/**
 * Runs `task` on each item in order, and yields to the event loop after each time slice. The
 * phone's file operations are synchronous, so awaiting them alone would block touches and renders.
 */
export async function forEachTimeSliced<Item>(
  items: readonly Item[],
  task: (item: Item) => Promise<void>,
): Promise<void> {
  let sliceStartMs = Date.now();
  for (const item of items) {
    await task(item);
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  }
}
