import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import which from 'which';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export function runTool(command: string, args: string[]) {
  return promisify(execFile)(command, args, { maxBuffer: MAX_OUTPUT_BYTES });
}

export function assertToolsInstalled(commands: string[]): void {
  const missingCommands = commands.filter((command) => !which.sync(command, { nothrow: true }));
  if (missingCommands.length > 0) {
    throw new Error(`Not found in PATH: ${missingCommands.join(', ')}. See docs/audio.md.`);
  }
}

export async function withTemporaryDirectory<Result>(
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'clearturn-audio-'));
  try {
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
