// jest-expo runs the real File and Directory classes over expo-file-system's in-memory native mock.
import { Directory, Paths } from 'expo-file-system';
import { strFromU8, strToU8 } from 'fflate';

import { createExpoFileStore } from '../../src/adapters/expoFileStore';
import { getInstalledClipPath } from '../../src/services/frenchPack/packPaths';
import { createPackStore } from '../../src/store/packStore';
import { createFakePackServices } from '../fakes/fakePackServices';
import { createTestDatabase } from '../support/testDatabase';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: Uint8Array) =>
    jest.requireActual('node:crypto').webcrypto.subtle.digest(algorithm, bytes),
}));

const fileStore = createExpoFileStore();

beforeEach(() => {
  // The shipped mock always nests the source in the destination. The Swift and Kotlin code nest it
  // only when the destination exists, and rename otherwise.
  jest.spyOn(Directory.prototype, 'move').mockImplementation(async function (
    this: Directory,
    destination,
  ) {
    if (destination.exists) this.moveSync(destination);
    else this.rename(destination.name);
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of Paths.document.list()) entry.delete();
});

test('writeBytes creates the parent directories and replaces the file', async () => {
  await fileStore.writeBytes('a/b/file', new Uint8Array([1, 2, 3]));
  await fileStore.writeBytes('a/b/file', new Uint8Array([4]));
  expect(await fileStore.readBytes('a/b/file')).toEqual(new Uint8Array([4]));
  expect(await fileStore.getFileSize('a/b/file')).toBe(1);
});

test('an absent path is not an error', async () => {
  expect(await fileStore.readBytes('absent')).toBeNull();
  expect(await fileStore.getFileSize('absent')).toBeNull();
  expect(await fileStore.listDirectory('absent')).toEqual([]);
  await expect(fileStore.deleteDirectory('absent')).resolves.toBeUndefined();
});

test('listDirectory returns the names of the direct children', async () => {
  await fileStore.writeBytes('a/file', strToU8('x'));
  await fileStore.writeBytes('a/directory/file', strToU8('x'));
  expect((await fileStore.listDirectory('a')).sort()).toEqual(['directory', 'file']);
});

test('moveDirectory renames the directory with its contents', async () => {
  await fileStore.writeBytes('root/source/nested/file', strToU8('x'));
  await fileStore.moveDirectory('root/source', 'root/destination');
  expect(await fileStore.listDirectory('root')).toEqual(['destination']);
  expect(await fileStore.getFileSize('root/destination/nested/file')).toBe(1);
});

test('moveDirectory refuses an existing destination instead of nesting', async () => {
  await fileStore.writeBytes('source/file', strToU8('x'));
  await fileStore.writeBytes('destination/file', strToU8('x'));
  await expect(fileStore.moveDirectory('source', 'destination')).rejects.toThrow('already exists');
});

test.each([
  [0, 0],
  [null, Infinity],
])('availableDiskSpace %s gives %d free bytes', async (nativeValue, expectedBytes) => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(nativeValue as number);
  expect(await fileStore.getFreeBytes()).toBe(expectedBytes);
});

test('computeSha256 returns zero-padded hexadecimal', async () => {
  expect(await fileStore.computeSha256(strToU8('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('a pack installs, updates and is removed on this file store', async () => {
  const fakeServices = createFakePackServices({ phraseIds: ['go_left'], version: 1 });
  fakeServices.fileStore.writeBytes = fileStore.writeBytes;
  const database = await createTestDatabase();
  const createStore = (contentVersion: number) =>
    createPackStore({
      packServices: { ...fakeServices, fileStore },
      database,
      contentVersion,
      getPhraseIds: () => ['go_left'],
    });

  await createStore(1).getState().download();
  fakeServices.publishPack(['go_left'], 2);
  const store = createStore(2);
  await store.getState().restore();
  expect(store.getState()).toMatchObject({ state: 'ready', isUpdateAvailable: true });

  await store.getState().download();
  const clip = await fileStore.readBytes(
    getInstalledClipPath({ phraseId: 'go_left', voice: 'male', speed: 'slow' }),
  );
  expect(clip && strFromU8(clip)).toBe('v2 go_left/male_slow.mp3');

  await store.getState().remove();
  expect(await fileStore.listDirectory('french_pack')).toEqual([]);
});
