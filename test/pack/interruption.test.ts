import type { FileStore } from '../../src/services/fileStore';
import { INSTALLED_DIRECTORY, STAGING_DIRECTORY } from '../../src/services/frenchPack/packPaths';
import { createHarness, createSmallPack, getExpectedClips, type Harness } from './packHarness';

/**
 * Runs `action` and simulates a process kill at file mutation number `stepIndex`: that call never
 * returns, and a write leaves half of its bytes. Returns false when the action ended first.
 */
async function runUntilKilled(
  harness: Harness,
  action: 'download' | 'remove',
  contentVersion: number,
  stepIndex: number,
) {
  const { fileStore } = harness;
  let remainingStepCount = stepIndex;
  let reportKill = () => {};
  const kill = new Promise<boolean>((resolve) => (reportKill = () => resolve(true)));

  async function runStep(step: () => Promise<void>, partialStep?: () => Promise<void>) {
    remainingStepCount -= 1;
    if (remainingStepCount >= 0) return step();
    await partialStep?.();
    reportKill();
    return new Promise<void>(() => {});
  }

  const killableFileStore: FileStore = {
    ...fileStore,
    writeBytes: (path, bytes) =>
      runStep(
        () => fileStore.writeBytes(path, bytes),
        () => fileStore.writeBytes(path, bytes.slice(0, bytes.length / 2)),
      ),
    moveDirectory: (source, destination) =>
      runStep(() => fileStore.moveDirectory(source, destination)),
    deleteDirectory: (path) => runStep(() => fileStore.deleteDirectory(path)),
  };
  const store = harness.createStore({ contentVersion, fileStore: killableFileStore });
  return Promise.race([
    kill,
    store
      .getState()
      [action]()
      .then(() => false),
  ]);
}

/** Calls `runScenario` with each step index, until a run is no longer killed. Returns the count. */
async function forEachKillStep(runScenario: (stepIndex: number) => Promise<boolean>) {
  let stepIndex = 0;
  while (await runScenario(stepIndex)) stepIndex += 1;
  return stepIndex;
}

beforeEach(() => {
  // A killed app never clears its stall timer, which would keep Jest running.
  const { setInterval } = globalThis;
  jest
    .spyOn(globalThis, 'setInterval')
    .mockImplementation((callback, delayMs) => setInterval(callback, delayMs).unref());
});
afterEach(() => jest.restoreAllMocks());

test('a kill at any step of a download resumes, fetching at most one part again', async () => {
  const stepCount = await forEachKillStep(async (stepIndex) => {
    const harness = await createHarness();
    const isKilled = await runUntilKilled(harness, 'download', 1, stepIndex);

    const store = await harness.launchApp();
    expect(['absent', 'paused', 'ready']).toContain(store.getState().state);
    expect(harness.getInstalledClips()).toEqual(
      store.getState().isPlayable ? getExpectedClips() : {},
    );
    await store.getState().download();
    expect(store.getState().state).toBe('ready');
    expect(harness.getInstalledClips()).toEqual(getExpectedClips());
    expect(harness.getPartRequests().length).toBeLessThanOrEqual(
      harness.pack.manifest.parts.length + 1,
    );
    return isKilled;
  });
  expect(stepCount).toBeGreaterThan(20);
});

test('a kill at any step of an update leaves one whole pack playable, and resumes', async () => {
  let halfSwapCount = 0;
  await forEachKillStep(async (stepIndex) => {
    const harness = await createHarness();
    await harness.launchAndDownload();
    harness.server.setPack(createSmallPack(2));
    harness.server.requestPaths.length = 0;
    const isKilled = await runUntilKilled(harness, 'download', 2, stepIndex);
    if (harness.listFiles(INSTALLED_DIRECTORY).length === 0) halfSwapCount += 1;

    const store = await harness.launchApp({ contentVersion: 2 });
    const { isPlayable, isUpdateAvailable } = store.getState();
    expect(isPlayable).toBe(true);
    expect(harness.getInstalledClips()).toEqual(getExpectedClips(isUpdateAvailable ? 1 : 2));
    await store.getState().download();
    expect(harness.getInstalledClips()).toEqual(getExpectedClips(2));
    expect(harness.getPartRequests().length).toBeLessThanOrEqual(
      harness.pack.manifest.parts.length + 1,
    );
    expect(harness.listFiles(INSTALLED_DIRECTORY)).toHaveLength(harness.fileStore.files.size);
    return isKilled;
  });
  expect(halfSwapCount).toBe(1);
});

test('a kill at any step of a removal leaves the whole pack or no file', async () => {
  const stepCount = await forEachKillStep(async (stepIndex) => {
    const harness = await createHarness();
    await harness.launchAndDownload();
    const isKilled = await runUntilKilled(harness, 'remove', 1, stepIndex);

    const { isPlayable } = (await harness.launchApp()).getState();
    expect(harness.getInstalledClips()).toEqual(isPlayable ? getExpectedClips() : {});
    expect(harness.fileStore.files.size > 0).toBe(isPlayable);
    return isKilled;
  });
  expect(stepCount).toBeGreaterThan(3);
});

test('a failed second rename of an update restores the old pack', async () => {
  const { server, fileStore, launchAndDownload, getInstalledClips } = await createHarness();
  await launchAndDownload();
  server.setPack(createSmallPack(2));
  const { moveDirectory } = fileStore;
  fileStore.moveDirectory = (source, destination) =>
    source === STAGING_DIRECTORY
      ? Promise.reject(new Error('I/O error'))
      : moveDirectory(source, destination);
  const store = await launchAndDownload({ contentVersion: 2 });
  expect(store.getState()).toMatchObject({ failure: { reason: 'storage' }, isPlayable: true });
  expect(getInstalledClips()).toEqual(getExpectedClips(1));
});

test('a manifest that changes during a download never yields a mixed pack', async () => {
  const { server, fileStore, launchAndDownload, getInstalledClips } = await createHarness();
  const { writeBytes } = fileStore;
  fileStore.writeBytes = (path, bytes) => {
    if (path.endsWith('.mp3')) server.setPack(createSmallPack(2));
    return writeBytes(path, bytes);
  };
  const store = await launchAndDownload();
  expect(store.getState()).toMatchObject({ state: 'failed', isPlayable: false });

  await store.getState().download();
  expect(getInstalledClips()).toEqual(getExpectedClips(2));
});

test('clips staged from an earlier manifest are not installed with a later one', async () => {
  const harness = await createHarness(createSmallPack(1, ['go_away', 'go_left']));
  harness.server.setFault({ kind: 'refuse', skipCount: 1, requestCount: 1 });
  const store = await harness.launchAndDownload();
  harness.server.setPack(createSmallPack(1));
  await store.getState().download();
  expect(harness.getInstalledClips()).toEqual(getExpectedClips(1));
});
