import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';

import type { FileStore } from '../fileStore';

/** Returns null when `bytes` is not JSON that matches `schema`. */
export function parseJsonBytes<Value>(
  schema: v.GenericSchema<Value>,
  bytes: Uint8Array,
): Value | null {
  try {
    return v.parse(schema, JSON.parse(strFromU8(bytes)));
  } catch {
    return null;
  }
}

/** Returns null when the file is absent, truncated or invalid. */
export async function readJsonFile<Value>(
  fileStore: FileStore,
  path: string,
  schema: v.GenericSchema<Value>,
): Promise<Value | null> {
  const bytes = await fileStore.readBytes(path);
  return bytes && parseJsonBytes(schema, bytes);
}

export function writeJsonFile(fileStore: FileStore, path: string, value: unknown): Promise<void> {
  return fileStore.writeBytes(path, strToU8(JSON.stringify(value)));
}
