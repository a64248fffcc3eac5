import { createStore, get, promisifyRequest, set } from 'idb-keyval';

import { formatHex, type FileStore } from '../../src/services/fileStore';

const LOW_STORAGE_FREE_BYTES = 1_000_000;

type Options = { isStorageLow: () => boolean };

function getDescendantRange(directory: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
}

/** Stores each file in IndexedDB under its path. A directory exists while it contains a file. */
export function createBrowserFileStore({ isStorageLow }: Options): FileStore {
  const runTransaction = createStore('clearturn-files', 'files');

  async function readBytes(path: string) {
    return (await get<Uint8Array<ArrayBuffer>>(path, runTransaction)) ?? null;
  }

  return {
    readBytes,
    getFileSize: async (path) => (await readBytes(path))?.length ?? null,
    writeBytes: (path, bytes) => set(path, bytes, runTransaction),

    async listDirectory(path) {
      const keys = await runTransaction('readonly', (files) =>
        promisifyRequest(files.getAllKeys(getDescendantRange(path))),
      );
      const names = keys.map((key) =>
        String(key)
          .slice(path.length + 1)
          .replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },

    moveDirectory: (sourcePath, destinationPath) =>
      runTransaction('readwrite', (files) => {
        const request = files.openCursor(getDescendantRange(sourcePath));
        request.onsuccess = () => {
          const cursor = request.result;
          if (!cursor) return void files.delete(getDescendantRange(sourcePath));
          files.add(cursor.value, destinationPath + String(cursor.key).slice(sourcePath.length));
          cursor.continue();
        };
        return promisifyRequest(files.transaction);
      }),

    deleteDirectory: (path) =>
      runTransaction('readwrite', (files) => {
        files.delete(getDescendantRange(path));
        return promisifyRequest(files.transaction);
      }),

    async getFreeBytes() {
      if (isStorageLow()) return LOW_STORAGE_FREE_BYTES;
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    computeSha256: async (bytes) => formatHex(await crypto.subtle.digest('SHA-256', bytes)),
  };
}
