import type { PackServerFault } from '../../dev/packServer';
import { getRequiredFreeBytes } from '../../src/domain/pack';
import { DOWNLOAD_DIRECTORY } from '../../src/services/frenchPack/packPaths';
import {
  createHarness,
  createSmallPack,
  getExpectedClips,
  PHRASE_IDS,
  waitForStatus,
} from './packHarness';

describe.each<[PackServerFault, string]>([
  [{ kind: 'refuse', target: 'manifest', status: 404 }, 'server'],
  [{ kind: 'refuse', target: 'manifest', status: 500 }, 'server'],
  [{ kind: 'refuse', status: 403 }, 'server'],
  [{ kind: 'refuse', status: 503, skipCount: 2 }, 'server'],
  [{ kind: 'drop', target: 'manifest' }, 'server'],
  [{ kind: 'drop' }, 'server'],
  [{ kind: 'login_page' }, 'invalid_manifest'],
  [{ kind: 'login_page', target: 'parts' }, 'checksum'],
  [{ kind: 'corrupt', target: 'manifest' }, 'invalid_manifest'],
  [{ kind: 'corrupt', skipCount: 1 }, 'checksum'],
  [{ kind: 'oversize', target: 'manifest' }, 'invalid_manifest'],
  [{ kind: 'oversize' }, 'checksum'],
])('server fault %j', (fault, reason) => {
  test(`fails with ${reason}, deletes the response, and succeeds on retry`, async () => {
    const { server, launchAndDownload, listFiles, getInstalledClips } = await createHarness();
    server.setFault(fault);
    const store = await launchAndDownload();
    expect(store.getState()).toMatchObject({
      state: 'failed',
      failure: { reason },
      isPlayable: false,
    });
    expect(listFiles(DOWNLOAD_DIRECTORY)).toEqual([]);
    expect(getInstalledClips()).toEqual({});

    server.setFault(null);
    await store.getState().download();
    expect(store.getState()).toMatchObject({ state: 'ready', failure: null });
    expect(getInstalledClips()).toEqual(getExpectedClips());
  });
});

test.each(['manifest', 'parts'] as const)(
  'a stall in the %s fails, and resumes later',
  async (target) => {
    const { server, launchAndDownload } = await createHarness();
    server.setFault({ kind: 'stall', target });
    const store = await launchAndDownload({ stallTimeoutMs: 200 });
    expect(store.getState()).toMatchObject({ state: 'failed', failure: { reason: 'stalled' } });

    server.setFault(null);
    expect((await launchAndDownload()).getState().state).toBe('ready');
  },
);

test.each([0, 1, 2])(
  'one dropped connection in part %i resumes without a tap',
  async (skipCount) => {
    const { pack, server, launchAndDownload, getPartRequests } = await createHarness();
    server.setFault({ kind: 'drop', skipCount, requestCount: 1 });
    expect((await launchAndDownload()).getState().state).toBe('ready');
    expect(getPartRequests()).toHaveLength(pack.manifest.parts.length + 1);
  },
);

test('a retry after a corrupt part fetches only that part again', async () => {
  const { pack, server, launchAndDownload, getPartRequests } = await createHarness();
  server.setFault({ kind: 'corrupt', skipCount: 2, requestCount: 1 });
  const store = await launchAndDownload();
  await store.getState().download();
  expect(getPartRequests()).toHaveLength(pack.manifest.parts.length + 1);
});

test('losing the network midway fails with offline and keeps the progress', async () => {
  const { pack, network, fileStore, launchApp } = await createHarness();
  const store = await launchApp();
  const { writeBytes } = fileStore;
  fileStore.writeBytes = (path, bytes) => {
    network.isOffline ||= path.endsWith('.mp3');
    return writeBytes(path, bytes);
  };
  void store.getState().download();
  await waitForStatus(store, ({ state }) => state === 'failed');
  expect(store.getState()).toMatchObject({
    failure: { reason: 'offline' },
    bytesDone: pack.manifest.parts[0]?.sizeBytes,
  });
});

test('low storage reports the size needed before any part is fetched, and that size suffices', async () => {
  const { pack, fileStore, launchAndDownload, getPartRequests } = await createHarness();
  const bytesNeeded = getRequiredFreeBytes(pack.manifest.sizeBytes);
  fileStore.freeBytes = bytesNeeded - 1;
  const store = await launchAndDownload();
  expect(store.getState().failure).toEqual({ reason: 'low_storage', bytesNeeded });
  expect(getPartRequests()).toEqual([]);

  fileStore.freeBytes = bytesNeeded;
  await store.getState().download();
  expect(store.getState().state).toBe('ready');
});

test.each([
  [0, 'low_storage'],
  [Infinity, 'storage'],
])('a failed write with %d bytes free fails with %s', async (freeBytes, reason) => {
  const { fileStore, launchAndDownload } = await createHarness();
  const { writeBytes } = fileStore;
  fileStore.writeBytes = async (path, bytes) => {
    if (!path.endsWith('.mp3')) return writeBytes(path, bytes);
    fileStore.freeBytes = freeBytes;
    throw new Error('write failed');
  };
  expect((await launchAndDownload()).getState()).toMatchObject({
    state: 'failed',
    failure: { reason },
  });
});

test('a build without a manifest URL fails with not_configured', async () => {
  const store = await (await createHarness()).launchAndDownload({ manifestUrl: null });
  expect(store.getState().failure).toEqual({ reason: 'not_configured' });
});

test('a published pack older than the content is not downloaded', async () => {
  const { launchAndDownload, getPartRequests } = await createHarness();
  const store = await launchAndDownload({ contentVersion: 2 });
  expect(store.getState().failure).toEqual({ reason: 'outdated_server' });
  expect(getPartRequests()).toEqual([]);
});

test('a pack that lacks a phrase is never ready', async () => {
  const { fileStore, launchAndDownload } = await createHarness(
    createSmallPack(1, PHRASE_IDS.slice(1)),
  );
  const store = await launchAndDownload();
  expect(store.getState()).toMatchObject({
    failure: { reason: 'outdated_server' },
    isPlayable: false,
  });
  expect(fileStore.files.size).toBe(0);
});

test.each(['restore', 'download', 'cancel', 'remove'] as const)(
  '%s resolves and fails with storage when the file system throws',
  async (action) => {
    const { fileStore, createStore } = await createHarness();
    fileStore.listDirectory = () => Promise.reject(new Error('I/O error'));
    const store = createStore();
    await store.getState()[action]();
    expect(store.getState()).toMatchObject({ state: 'failed', failure: { reason: 'storage' } });
  },
);

test('the pack installs when the database fails', async () => {
  const { database, launchAndDownload } = await createHarness();
  database.execute('DROP TABLE pack');
  expect((await launchAndDownload()).getState().state).toBe('ready');
});
