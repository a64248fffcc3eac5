import { readPackRecord } from '../../src/db/packRecord';
import { getInstalledClipPath, PACK_ROOT_DIRECTORY } from '../../src/services/frenchPack/packPaths';
import { createHarness, createSmallPack, getExpectedClips, PHRASE_IDS } from './packHarness';

describe('start-up', () => {
  test.each([
    ['every file', /./],
    ['every clip', /\.mp3$/],
    ['one phrase directory', /go_slow/],
    ['the metadata file', /pack\.json$/],
  ])('%s missing turns the state to absent', async (_description, pattern) => {
    const { database, fileStore, launchApp, launchAndDownload, listFiles } = await createHarness();
    await launchAndDownload();
    for (const path of listFiles(PACK_ROOT_DIRECTORY))
      if (pattern.test(path)) fileStore.files.delete(path);
    expect((await launchApp()).getState()).toMatchObject({ state: 'absent', isPlayable: false });
    expect(readPackRecord(database)?.state).toBe('absent');
    expect(fileStore.files.size).toBe(0);
  });

  test('files without a row turn the state to ready', async () => {
    const { database, launchApp, launchAndDownload } = await createHarness();
    await launchAndDownload();
    database.execute('DELETE FROM pack');
    expect((await launchApp()).getState().state).toBe('ready');
  });

  test('an installed pack is playable before restore resolves', async () => {
    const { createStore, launchAndDownload } = await createHarness();
    await launchAndDownload();
    const store = createStore();
    const restoration = store.getState().restore();
    expect(store.getState()).toMatchObject({ state: 'ready', isPlayable: true });
    await restoration;
  });

  test('an unfinished download is paused with its progress, and sends no request', async () => {
    const { pack, server, launchApp, launchAndDownload } = await createHarness();
    server.setFault({ kind: 'refuse', skipCount: 1 });
    await launchAndDownload();
    server.requestPaths.length = 0;
    expect((await launchApp()).getState()).toMatchObject({
      state: 'paused',
      bytesDone: pack.manifest.parts[0]?.sizeBytes,
      bytesTotal: pack.manifest.sizeBytes,
    });
    expect(server.requestPaths).toEqual([]);
  });

  test('the number of file reads does not depend on the number of phrases', async () => {
    async function countReads(phraseCount: number) {
      const phraseIds = Array.from({ length: phraseCount }, (_value, index) => `phrase_${index}`);
      const { fileStore, launchApp, launchAndDownload } = await createHarness(
        createSmallPack(1, phraseIds),
      );
      await launchAndDownload({ phraseIds });
      const spies = (['readBytes', 'listDirectory', 'getFileSize'] as const).map((name) =>
        jest.spyOn(fileStore, name),
      );
      expect((await launchApp({ phraseIds })).getState().state).toBe('ready');
      return spies.map((spy) => spy.mock.calls.length);
    }
    expect(await countReads(40)).toEqual(await countReads(2));
  });
});

describe('verify', () => {
  test('keeps a complete pack', async () => {
    const store = await (await createHarness()).launchAndDownload();
    await store.getState().verify();
    expect(store.getState().state).toBe('ready');
  });

  test('turns the state to absent when one clip is missing', async () => {
    const { fileStore, launchAndDownload } = await createHarness();
    const store = await launchAndDownload();
    fileStore.files.delete(
      getInstalledClipPath({ phraseId: 'go_slow', voice: 'male', speed: 'slow' }),
    );
    await store.getState().verify();
    expect(store.getState()).toMatchObject({ state: 'absent', isPlayable: false });
  });
});

describe('update', () => {
  const phraseIds = [...PHRASE_IDS, 'go_wide'];

  async function launchUpdatedApp() {
    const harness = await createHarness();
    await harness.launchAndDownload();
    harness.server.setPack(createSmallPack(2, phraseIds));
    return { ...harness, store: await harness.launchApp({ contentVersion: 2, phraseIds }) };
  }

  test('an older pack stays ready, offers an update and names the phrases that it lacks', async () => {
    const { store } = await launchUpdatedApp();
    expect(store.getState()).toMatchObject({
      state: 'ready',
      isPlayable: true,
      isUpdateAvailable: true,
      missingPhraseIds: ['go_wide'],
    });
  });

  test('the pack stays playable throughout an update', async () => {
    const { store, getInstalledClips } = await launchUpdatedApp();
    const playableValues = new Set<boolean>();
    store.subscribe(({ isPlayable }) => playableValues.add(isPlayable));
    await store.getState().download();
    expect([...playableValues]).toEqual([true]);
    expect(store.getState()).toMatchObject({ isUpdateAvailable: false, missingPhraseIds: [] });
    expect(getInstalledClips()).toEqual(getExpectedClips(2, phraseIds));
  });

  test('a failed update keeps the old pack, and cancel returns to ready', async () => {
    const { store, server, getInstalledClips } = await launchUpdatedApp();
    server.setFault({ kind: 'corrupt', skipCount: 2 });
    await store.getState().download();
    expect(store.getState()).toMatchObject({ state: 'failed', isPlayable: true });

    await store.getState().cancel();
    expect(store.getState()).toMatchObject({ state: 'ready', isUpdateAvailable: true });
    expect(getInstalledClips()).toEqual(getExpectedClips(1));
  });

  test('a pack newer than the content installs and offers no update', async () => {
    const store = await (await createHarness(createSmallPack(2, phraseIds))).launchAndDownload();
    expect(store.getState()).toMatchObject({ state: 'ready', isUpdateAvailable: false });
  });
});
