import { strToU8 } from 'fflate';

import bundle from '../../content/bundle.json';
import { createPack, MANIFEST_FILE_NAME, type ClipFile } from '../../scripts/pack/createPack';
import { getPhraseClipPaths } from '../../src/domain/clip';
import { HttpStatusError } from '../../src/services/downloader';
import type { PackServices } from '../../src/services/frenchPack/packServices';
import { createMemoryFileStore, type MemoryFileStore } from './memoryFileStore';

const BASE_URL = 'https://pack.invalid/';

/** `stall` and `corrupt` affect the parts only. A stalled request ends when it is aborted. */
type FakePackFault = 'refuse' | 'stall' | 'corrupt' | 'login_page';

export type FakePackServices = PackServices & {
  fileStore: MemoryFileStore;
  requestedUrls: string[];
  setOffline(isOffline: boolean): void;
  setStorageLow(isStorageLow: boolean): void;
  setFault(fault: FakePackFault | null): void;
  /** Replaces the served pack. */
  publishPack(phraseIds: readonly string[], version?: number): void;
};

/** Each clip contains its version and its path, so a test can tell which pack it came from. */
export function createFakeClips(phraseIds: readonly string[], version: number): ClipFile[] {
  return phraseIds
    .flatMap((phraseId) => getPhraseClipPaths(phraseId))
    .map((path) => ({ path, bytes: strToU8(`v${version} ${path}`) }));
}

type Options = { phraseIds?: readonly string[]; version?: number };

export function createFakePackServices(options: Options = {}): FakePackServices {
  const fileStore = createMemoryFileStore();
  const requestedUrls: string[] = [];
  let { phraseIds = ['turn_left'], version = bundle.contentVersion } = options;
  let files: Map<string, Uint8Array> | null = null;
  let isOffline = false;
  let fault: FakePackFault | null = null;

  function getResponseBody(url: string): Uint8Array {
    // Built on first use, because most screen tests never download.
    files ??= createPack(version, createFakeClips(phraseIds, version)).files;
    const body = files.get(url.slice(BASE_URL.length));
    if (!body || fault === 'refuse') throw new HttpStatusError(url, body ? 503 : 404);
    if (fault === 'login_page') return strToU8('<!doctype html><title>Wi-Fi login</title>');
    return fault === 'corrupt' && url.endsWith('.zip') ? new Uint8Array(body.length) : body;
  }

  return {
    fileStore,
    requestedUrls,
    manifestUrl: BASE_URL + MANIFEST_FILE_NAME,
    downloader: {
      isOnline: async () => !isOffline,
      async downloadFile({ url, path, signal, onProgress }) {
        if (isOffline) throw new Error(`GET ${url} failed: offline`);
        requestedUrls.push(url);
        const body = getResponseBody(url);
        if (fault === 'stall' && url.endsWith('.zip')) {
          await new Promise((_resolve, reject) => {
            signal.addEventListener('abort', () => reject(new Error(`GET ${url} was aborted`)));
            onProgress(Math.floor(body.length / 2));
          });
        }
        onProgress(body.length);
        await fileStore.writeBytes(path, body);
      },
    },
    setOffline(value) {
      isOffline = value;
    },
    setStorageLow(isStorageLow) {
      fileStore.freeBytes = isStorageLow ? 0 : Infinity;
    },
    setFault(value) {
      fault = value;
    },
    publishPack(nextPhraseIds, nextVersion = bundle.contentVersion) {
      phraseIds = nextPhraseIds;
      version = nextVersion;
      files = null;
    },
  };
}
