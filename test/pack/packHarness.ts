import { strFromU8 } from 'fflate';

import { startPackServer, type PackServer } from '../../dev/packServer';
import { createBrowserDownloader } from '../../dev/standIns/browserDownloader';
import { createPack, type Pack } from '../../scripts/pack/createPack';
import type { FileStore } from '../../src/services/fileStore';
import { getClipsDirectory, INSTALLED_DIRECTORY } from '../../src/services/frenchPack/packPaths';
import { createPackStore, type PackStore, type PackStoreState } from '../../src/store/packStore';
import { createFakeClips } from '../fakes/fakePackServices';
import { createMemoryFileStore } from '../fakes/memoryFileStore';
import { createTestDatabase } from '../support/testDatabase';

export const PHRASE_IDS = ['go_back', 'go_left', 'go_slow'];
const SMALL_PART_BYTES = 700;

/** Returns a pack with one part per phrase. */
export function createSmallPack(version = 1, phraseIds = PHRASE_IDS): Pack {
  return createPack(version, createFakeClips(phraseIds, version), SMALL_PART_BYTES);
}

export function getExpectedClips(version = 1, phraseIds = PHRASE_IDS): Record<string, string> {
  const clips = createFakeClips(phraseIds, version);
  return Object.fromEntries(clips.map(({ path, bytes }) => [path, strFromU8(bytes)]));
}

export function waitForStatus(store: PackStore, predicate: (status: PackStoreState) => boolean) {
  return new Promise<void>((resolve) =>
    store.subscribe((status) => predicate(status) && resolve()),
  );
}

const servers: PackServer[] = [];
afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

type LaunchOptions = {
  contentVersion?: number;
  phraseIds?: string[];
  fileStore?: FileStore;
  manifestUrl?: string | null;
  stallTimeoutMs?: number;
};

/** Starts a loopback server. The files and the database outlive each `launchApp`. */
export async function createHarness(pack = createSmallPack()) {
  const server = await startPackServer({ port: 0, pack });
  servers.push(server);
  const fileStore = createMemoryFileStore();
  const database = await createTestDatabase();
  const network = { isOffline: false };

  function createStore(options: LaunchOptions = {}): PackStore {
    const {
      contentVersion = 1,
      phraseIds = PHRASE_IDS,
      manifestUrl = server.manifestUrl,
    } = options;
    const appFileStore = options.fileStore ?? fileStore;
    const downloader = createBrowserDownloader({
      fileStore: appFileStore,
      isOffline: () => network.isOffline,
    });
    return createPackStore({
      packServices: { fileStore: appFileStore, downloader, manifestUrl },
      database,
      contentVersion,
      getPhraseIds: () => phraseIds,
      stallTimeoutMs: options.stallTimeoutMs,
    });
  }

  async function launchApp(options?: LaunchOptions): Promise<PackStore> {
    const store = createStore(options);
    await store.getState().restore();
    return store;
  }

  return {
    pack,
    server,
    fileStore,
    database,
    network,
    createStore,
    launchApp,
    async launchAndDownload(options?: LaunchOptions): Promise<PackStore> {
      const store = await launchApp(options);
      await store.getState().download();
      return store;
    },
    getPartRequests: () => server.requestPaths.filter((path) => path.endsWith('.zip')),
    listFiles: (directory: string) =>
      [...fileStore.files.keys()].filter((path) => path.startsWith(`${directory}/`)),
    getInstalledClips(): Record<string, string> {
      const prefix = `${getClipsDirectory(INSTALLED_DIRECTORY)}/`;
      const clips = [...fileStore.files].filter(([path]) => path.startsWith(prefix));
      return Object.fromEntries(
        clips.map(([path, bytes]) => [path.slice(prefix.length), strFromU8(bytes)]),
      );
    },
  };
}

export type Harness = Awaited<ReturnType<typeof createHarness>>;
