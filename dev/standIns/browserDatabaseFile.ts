import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseFile } from '../../src/services/database';
import { previewSettings } from '../previewSettings';
import { createSqlJsDatabaseFile } from './sqlJsDatabaseFile';

const STORAGE_KEY = 'database';
const FLUSH_DELAY_MS = 150;

export type BrowserDatabaseFile = DatabaseFile & { flush(): Promise<void> };

function throwOnFault(fault: 'open' | 'write'): void {
  if (previewSettings.getState().databaseFault === fault) {
    throw new Error(`Simulated database fault "${fault}"`);
  }
}

/** SQLite in memory, copied to IndexedDB shortly after each change. */
export async function createBrowserDatabaseFile(): Promise<BrowserDatabaseFile> {
  const [sqlJs, initialBytes] = await Promise.all([
    initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri }),
    get<Uint8Array>(STORAGE_KEY),
  ]);
  let flushTimer: ReturnType<typeof setTimeout> | undefined;
  const flush = () => set(STORAGE_KEY, file.exportBytes());

  const file = createSqlJsDatabaseFile({
    sqlJs,
    initialBytes,
    onBeforeWrite: () => throwOnFault('write'),
    onChange() {
      clearTimeout(flushTimer);
      flushTimer = setTimeout(() => void flush(), FLUSH_DELAY_MS);
    },
  });

  return {
    open() {
      throwOnFault('open');
      return file.open();
    },
    delete: file.delete,
    flush,
  };
}
