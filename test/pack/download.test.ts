import { createPack } from '../../scripts/pack/createPack';
import { readPackRecord } from '../../src/db/packRecord';
import { getPhraseClipPaths } from '../../src/domain/clip';
import { MAX_PART_BYTES } from '../../src/domain/pack';
import { getInstalledClipPath, STAGING_DIRECTORY } from '../../src/services/frenchPack/packPaths';
import {
  createHarness,
  getExpectedClips,
  PHRASE_IDS,
  waitForStatus,
  type Harness,
} from './packHarness';

afterEach(() => jest.restoreAllMocks());

async function stallAfterFirstPart({ server, launchApp }: Harness) {
  server.setFault({ kind: 'stall', skipCount: 1, requestCount: 1 });
  const store = await launchApp();
  const firstPartBytes = () => store.getState().bytesTotal / PHRASE_IDS.length;
  // Each call advances the clock past the throttle interval, so every chunk is reported.
  let nowMs = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 1000));
  void store.getState().download();
  await waitForStatus(store, ({ bytesDone }) => bytesDone > firstPartBytes());
  return store;
}

test('an offline download fails, an online one succeeds, and the pack then works offline', async () => {
  const { network, fileStore, launchApp, launchAndDownload, getInstalledClips } =
    await createHarness();
  network.isOffline = true;
  const store = await launchAndDownload();
  expect(store.getState()).toMatchObject({ state: 'failed', failure: { reason: 'offline' } });

  network.isOffline = false;
  await store.getState().download();
  expect(store.getState()).toMatchObject({ state: 'ready', failure: null });

  network.isOffline = true;
  expect((await launchApp()).getState()).toMatchObject({ state: 'ready', isPlayable: true });
  expect(getInstalledClips()).toEqual(getExpectedClips());
  const clipPath = getInstalledClipPath({ phraseId: 'go_left', voice: 'male', speed: 'slow' });
  expect(await fileStore.readBytes(clipPath)).not.toBeNull();
});

test('the pack row records the installed version, size and checksum', async () => {
  const { pack, database, launchAndDownload } = await createHarness();
  await launchAndDownload();
  const { sizeBytes, checksum } = pack.manifest;
  expect(readPackRecord(database)).toEqual({
    state: 'ready',
    bytesDone: sizeBytes,
    bytesTotal: sizeBytes,
    version: 1,
    checksum,
  });
});

test('progress increases to the total, and the pack is playable only when ready', async () => {
  const { pack, launchApp } = await createHarness();
  const store = await launchApp();
  const byteCounts: number[] = [];
  const playableStates = new Set<string>();
  store.subscribe(({ bytesDone, isPlayable, state }) => {
    byteCounts.push(bytesDone);
    if (isPlayable) playableStates.add(state);
  });
  await store.getState().download();
  expect(byteCounts).toEqual([...byteCounts].sort((left, right) => left - right));
  expect(new Set(byteCounts).size).toBeGreaterThan(pack.manifest.parts.length);
  expect(byteCounts.at(-1)).toBe(pack.manifest.sizeBytes);
  expect([...playableStates]).toEqual(['ready']);
});

test('a slow response completes, with one progress update per throttle interval', async () => {
  const { pack, server, launchApp } = await createHarness();
  server.setFault({ kind: 'slow', requestCount: 1 });
  const store = await launchApp();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const byteCounts = new Set<number>();
  store.subscribe(({ bytesDone }) => byteCounts.add(bytesDone));
  await store.getState().download();
  expect(store.getState().state).toBe('ready');
  // Zero, the first chunk, and the end of each part.
  expect(byteCounts.size).toBeLessThanOrEqual(2 + pack.manifest.parts.length);
});

test('two taps start one download', async () => {
  const { pack, server, launchApp } = await createHarness();
  const { download } = (await launchApp()).getState();
  await Promise.all([download(), download()]);
  await download();
  expect(server.requestPaths).toEqual([
    '/manifest.json',
    ...pack.manifest.parts.map(({ url }) => `/${url}`),
  ]);
});

test('a download started before restore does not fetch an installed pack again', async () => {
  const { server, createStore, launchAndDownload } = await createHarness();
  await launchAndDownload();
  server.requestPaths.length = 0;
  const store = createStore();
  await store.getState().download();
  expect(store.getState().state).toBe('ready');
  expect(server.requestPaths).toEqual([]);
});

test('pause keeps the extracted parts, and resume fetches only the interrupted one again', async () => {
  const harness = await createHarness();
  const { parts } = harness.pack.manifest;
  const store = await stallAfterFirstPart(harness);
  await store.getState().pause();
  expect(store.getState()).toMatchObject({ state: 'paused', bytesDone: parts[0]?.sizeBytes });

  await store.getState().download();
  expect(harness.getInstalledClips()).toEqual(getExpectedClips());
  expect(harness.getPartRequests()).toHaveLength(parts.length + 1);
});

test('pause followed at once by resume completes without a failure', async () => {
  const store = await stallAfterFirstPart(await createHarness());
  const states = new Set<string>();
  store.subscribe(({ state }) => states.add(state));
  await Promise.all([store.getState().pause(), store.getState().download()]);
  expect([...states]).toEqual(['paused', 'downloading', 'ready']);
});

test('pause before the first request sends none', async () => {
  const { server, launchApp } = await createHarness();
  const store = await launchApp();
  await Promise.all([store.getState().download(), store.getState().pause()]);
  expect(store.getState().state).toBe('paused');
  expect(server.requestPaths).toEqual([]);
});

test('cancel deletes the partial download', async () => {
  const harness = await createHarness();
  const store = await stallAfterFirstPart(harness);
  await store.getState().cancel();
  expect(store.getState()).toMatchObject({ state: 'absent', bytesDone: 0, failure: null });
  expect(harness.fileStore.files.size).toBe(0);
});

test('remove deletes every file and resets the row', async () => {
  const { database, fileStore, launchAndDownload } = await createHarness();
  const store = await launchAndDownload();
  await store.getState().remove();
  expect(store.getState()).toMatchObject({ state: 'absent', isPlayable: false });
  expect(readPackRecord(database)).toMatchObject({ state: 'absent', version: 0, checksum: '' });
  expect(fileStore.files.size).toBe(0);
});

test('remove followed at once by download installs the pack again', async () => {
  const { launchAndDownload, getInstalledClips } = await createHarness();
  const store = await launchAndDownload();
  await Promise.all([store.getState().remove(), store.getState().download()]);
  expect(store.getState().state).toBe('ready');
  expect(getInstalledClips()).toEqual(getExpectedClips());
});

test('at most one part is read and not yet written at any time', async () => {
  const clipPaths = PHRASE_IDS.flatMap(getPhraseClipPaths);
  const clips = clipPaths.map((path) => ({ path, bytes: new Uint8Array(900_000) }));
  const { pack, fileStore, launchAndDownload } = await createHarness(createPack(1, clips));
  const { readBytes, writeBytes } = fileStore;
  let bufferedBytes = 0;
  let peakBytes = 0;
  fileStore.readBytes = async (path) => {
    const bytes = await readBytes(path);
    bufferedBytes += bytes?.length ?? 0;
    peakBytes = Math.max(peakBytes, bufferedBytes);
    return bytes;
  };
  fileStore.writeBytes = (path, bytes) => {
    if (path.startsWith(STAGING_DIRECTORY)) bufferedBytes -= bytes.length;
    return writeBytes(path, bytes);
  };
  expect((await launchAndDownload()).getState().state).toBe('ready');
  expect(pack.manifest.sizeBytes).toBeGreaterThan(5 * MAX_PART_BYTES);
  expect(peakBytes).toBeLessThanOrEqual(MAX_PART_BYTES);
});

test('extraction yields to the event loop between slow writes', async () => {
  const { fileStore, launchAndDownload } = await createHarness();
  const { writeBytes } = fileStore;
  let nowMs = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  let writesInTurn = 0;
  let maxWritesInTurn = 0;
  fileStore.writeBytes = (path, bytes) => {
    if (path.endsWith('.mp3')) {
      nowMs += 5;
      writesInTurn += 1;
      maxWritesInTurn = Math.max(maxWritesInTurn, writesInTurn);
      setTimeout(() => (writesInTurn = 0), 0);
    }
    return writeBytes(path, bytes);
  };
  await launchAndDownload();
  expect(maxWritesInTurn).toBe(2);
});
