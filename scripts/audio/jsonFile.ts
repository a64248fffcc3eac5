import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Returns an empty record if `filePath` does not exist. */
export function readJsonRecord<Value>(filePath: string): Record<string, Value> {
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {};
}

/** Writes atomically and with sorted keys, so that job order does not affect the file. */
export function writeJsonRecord<Value>(filePath: string, record: Record<string, Value>): void {
  const entries = Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1));
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
  renameSync(temporaryPath, filePath);
}
