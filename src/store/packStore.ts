import { createStore, type StoreApi } from 'zustand/vanilla';

import { ESTIMATED_PACK_BYTES } from '../data/packSize';
import { readPackRecord, writePackRecord } from '../db/packRecord';
import type { InstalledPack, PackFailure, PackProgress, PackState } from '../domain/pack';
import type { Database } from '../services/database';
import { diagnoseFailure } from '../services/frenchPack/diagnoseFailure';
import { STALL_TIMEOUT_MS } from '../services/frenchPack/fetchBytes';
import { installPack } from '../services/frenchPack/installPack';
import {
  deleteInstalledPack,
  deleteUnusedFiles,
  loadInstalledPack,
  verifyInstalledPack,
} from '../services/frenchPack/installedPack';
import type { PackServices } from '../services/frenchPack/packServices';
import { deleteStagedPack, readStagedProgress } from '../services/frenchPack/stagedPack';

const PROGRESS_INTERVAL_MS = 250;
const NO_PROGRESS: PackProgress = { bytesDone: 0, bytesTotal: 0 };

export type PackStatus = {
  state: PackState;
  bytesDone: number;
  /** 0 until a manifest has been fetched. */
  bytesTotal: number;
  failure: PackFailure | null;
  /** True while an installed pack exists, also during or after a failed update. */
  isPlayable: boolean;
  isUpdateAvailable: boolean;
  /** The phrases that were added after the installed pack was built. */
  missingPhraseIds: readonly string[];
};

/** Each action resolves when its file operations have ended, and never rejects. */
type PackActions = {
  /** Shows the stored row at once, then reconciles it with the files. */
  restore(): Promise<void>;
  /** Starts, resumes, retries or updates. */
  download(): Promise<void>;
  pause(): Promise<void>;
  /** Stops and deletes the partial download. An installed pack stays. */
  cancel(): Promise<void>;
  /** Deletes the installed pack and any partial download. */
  remove(): Promise<void>;
  /** Checks every installed clip, after one failed to play. An incomplete pack is deleted. */
  verify(): Promise<void>;
};

export type PackStoreState = PackStatus & PackActions;
export type PackStore = StoreApi<PackStoreState>;

type PackStoreOptions = {
  packServices: PackServices;
  database: Database;
  contentVersion: number;
  getPhraseIds(): readonly string[];
  stallTimeoutMs?: number;
};

export function createPackStore(options: PackStoreOptions): PackStore {
  const { packServices, database, contentVersion, getPhraseIds } = options;
  const { fileStore } = packServices;
  let installedPack: InstalledPack | null = null;
  let queue = Promise.resolve();
  let controller = new AbortController();

  function getIdleStatus(pack: InstalledPack | null): PackStatus {
    const isUpdateAvailable = pack !== null && pack.version < contentVersion;
    const installedIds = new Set(pack?.phraseIds);
    return {
      state: pack ? 'ready' : 'absent',
      bytesDone: pack?.sizeBytes ?? 0,
      bytesTotal: pack?.sizeBytes ?? 0,
      failure: null,
      isPlayable: pack !== null,
      isUpdateAvailable,
      missingPhraseIds: isUpdateAvailable
        ? getPhraseIds().filter((id) => !installedIds.has(id))
        : [],
    };
  }

  function isUpToDate(): boolean {
    return installedPack !== null && installedPack.version >= contentVersion;
  }

  function saveStatus(status: Partial<PackStatus>): void {
    store.setState(status);
    const { state, bytesDone, bytesTotal } = store.getState();
    const { version = 0, checksum = '' } = installedPack ?? {};
    try {
      writePackRecord(database, { state, bytesDone, bytesTotal, version, checksum });
    } catch {
      // The row caches the state of the files; `restore` rebuilds it.
    }
  }

  /** Derives the status from the files. `overrides` applies unless the pack is up to date. */
  async function reconcileStatus(signal: AbortSignal, overrides?: Partial<PackStatus>) {
    installedPack = await loadInstalledPack(fileStore);
    const progress = await readStagedProgress(fileStore);
    if (signal.aborted) return;
    const idleStatus = getIdleStatus(installedPack);
    const hasPendingDownload = !isUpToDate() && (progress !== null || overrides !== undefined);
    if (!hasPendingDownload) return saveStatus(idleStatus);
    saveStatus({ ...idleStatus, state: 'paused', ...(progress ?? NO_PROGRESS), ...overrides });
  }

  /** Runs tasks one at a time. A task whose `signal` has aborted no longer changes the status. */
  function enqueueTask(task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const { signal } = controller;
    queue = queue
      .then(() => task(signal))
      .catch(() => {
        if (!signal.aborted) saveStatus({ state: 'failed', failure: { reason: 'storage' } });
      });
    return queue;
  }

  /** Aborts the earlier tasks and shows `status` at once, while `task` waits for them to end. */
  function replaceTasks(status: Partial<PackStatus>, task: (signal: AbortSignal) => Promise<void>) {
    controller.abort();
    controller = new AbortController();
    const completion = enqueueTask(task);
    store.setState(status);
    return completion;
  }

  function runInstall(signal: AbortSignal): Promise<void> {
    let lastProgressMs = 0;
    return installPack(packServices, {
      contentVersion,
      phraseIds: getPhraseIds(),
      stallTimeoutMs: options.stallTimeoutMs ?? STALL_TIMEOUT_MS,
      signal,
      onProgress(progress: PackProgress) {
        const isThrottled = Math.abs(Date.now() - lastProgressMs) < PROGRESS_INTERVAL_MS;
        if (signal.aborted || isThrottled) return;
        lastProgressMs = Date.now();
        store.setState(progress);
      },
      onCheckpoint(progress: PackProgress) {
        if (!signal.aborted) saveStatus(progress);
      },
    });
  }

  async function runDownload(signal: AbortSignal): Promise<void> {
    try {
      await reconcileStatus(signal, { state: 'downloading' });
      await deleteUnusedFiles(fileStore, installedPack);
      if (isUpToDate()) return;
      await runInstall(signal);
      await reconcileStatus(signal);
      await deleteUnusedFiles(fileStore, installedPack);
    } catch (error) {
      if (signal.aborted) return;
      const { bytesDone, bytesTotal } = store.getState();
      const remainingBytes = (bytesTotal || ESTIMATED_PACK_BYTES) - bytesDone;
      const failure = await diagnoseFailure(packServices, error, remainingBytes);
      await reconcileStatus(signal, { state: 'failed', failure });
    }
  }

  function showStoredRecord(): void {
    try {
      const record = readPackRecord(database);
      if (!record || record.version === 0) return;
      const { bytesDone, bytesTotal, version } = record;
      const isUpdateAvailable = version < contentVersion;
      store.setState({
        state: 'ready',
        bytesDone,
        bytesTotal,
        isPlayable: true,
        isUpdateAvailable,
      });
    } catch {
      // `reconcileStatus` runs next and derives the status from the files.
    }
  }

  const isDownloading = () => store.getState().state === 'downloading';

  const store: PackStore = createStore<PackStoreState>(() => ({
    ...getIdleStatus(null),

    restore() {
      if (isDownloading()) return queue;
      showStoredRecord();
      return enqueueTask(async (signal) => {
        await reconcileStatus(signal);
        // Unused files only cost space, and the next start-up tries again.
        await deleteUnusedFiles(fileStore, installedPack).catch(() => undefined);
      });
    },

    download() {
      const { state, isUpdateAvailable } = store.getState();
      if (state === 'downloading' || (state === 'ready' && !isUpdateAvailable)) return queue;
      const progress = state === 'ready' ? NO_PROGRESS : {};
      return replaceTasks({ state: 'downloading', failure: null, ...progress }, runDownload);
    },

    pause() {
      if (!isDownloading()) return queue;
      return replaceTasks({ state: 'paused' }, (signal) =>
        reconcileStatus(signal, { state: 'paused' }),
      );
    },

    cancel: () =>
      replaceTasks(getIdleStatus(installedPack), async (signal) => {
        await deleteStagedPack(fileStore);
        await reconcileStatus(signal);
      }),

    remove() {
      installedPack = null;
      return replaceTasks(getIdleStatus(null), async (signal) => {
        try {
          await deleteInstalledPack(fileStore);
          await deleteStagedPack(fileStore);
        } finally {
          await reconcileStatus(signal);
        }
      });
    },

    verify() {
      if (store.getState().state !== 'ready') return Promise.resolve();
      return enqueueTask(async (signal) => {
        await verifyInstalledPack(fileStore);
        await reconcileStatus(signal);
      });
    },
  }));
  return store;
}
