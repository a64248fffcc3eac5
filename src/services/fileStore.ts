/** Paths are relative to the document directory, whose absolute path can change on iOS. */
export interface FileStore {
  /** Returns null when no file exists at `path`. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns null when no file exists at `path`. */
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Creates or replaces the file, and creates its parent directories. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the names of the direct children, or an empty array when the directory is absent. */
  listDirectory(path: string): Promise<string[]>;
  /** Renames atomically. `destinationPath` must not exist, and its parent must. */
  moveDirectory(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes recursively. Does nothing when the directory is absent. */
  deleteDirectory(path: string): Promise<void>;
  /** Returns Infinity when the platform does not report the free space. */
  getFreeBytes(): Promise<number>;
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}

export function formatHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
