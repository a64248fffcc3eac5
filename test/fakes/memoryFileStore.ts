import { computeSha256 } from '../../scripts/pack/createPack';
import type { FileStore } from '../../src/services/fileStore';

export type MemoryFileStore = FileStore & { files: Map<string, Uint8Array>; freeBytes: number };

/** A directory exists while it contains a file. */
export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, Uint8Array>();
  const listDescendants = (directory: string) =>
    [...files].filter(([path]) => path.startsWith(`${directory}/`));

  const fileStore: MemoryFileStore = {
    files,
    freeBytes: Infinity,
    getFileSize: async (path) => files.get(path)?.length ?? null,
    async readBytes(path) {
      const bytes = files.get(path);
      return bytes ? new Uint8Array(bytes) : null;
    },
    async writeBytes(path, bytes) {
      files.set(path, bytes);
    },
    async listDirectory(directory) {
      const names = listDescendants(directory).map(([path]) =>
        path.slice(directory.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    async moveDirectory(sourcePath, destinationPath) {
      const entries = listDescendants(sourcePath);
      if (entries.length === 0) throw new Error(`sourcePath ${sourcePath} does not exist`);
      if (listDescendants(destinationPath).length > 0) {
        throw new Error(`destinationPath ${destinationPath} already exists`);
      }
      for (const [path, bytes] of entries) {
        files.delete(path);
        files.set(destinationPath + path.slice(sourcePath.length), bytes);
      }
    },
    async deleteDirectory(directory) {
      for (const [path] of listDescendants(directory)) files.delete(path);
    },
    getFreeBytes: async () => fileStore.freeBytes,
    computeSha256: async (bytes) => computeSha256(bytes),
  };
  return fileStore;
}
