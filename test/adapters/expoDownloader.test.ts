// The library's real DownloadTask runs here; only its native task is replaced.
import { Paths } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';

import { createExpoDownloader } from '../../src/adapters/expoDownloader';
import { HttpStatusError } from '../../src/services/downloader';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const PART_URL = 'https://pack.invalid/part.zip';
// The native mock that jest-expo loads. The package's `exports` map does not list it.
const nativeModule = jest.requireActual('../../node_modules/expo-file-system/mocks/FileSystem');
const nativeTask = nativeModule.FileSystemDownloadTask.prototype;

function startDownload(controller = new AbortController()) {
  const onProgress = jest.fn();
  const request = { url: PART_URL, path: 'download/part', signal: controller.signal, onProgress };
  return { onProgress, result: createExpoDownloader().downloadFile(request) };
}

afterEach(() => jest.restoreAllMocks());

test('downloads into the document directory in a foreground session, then releases the task', async () => {
  const start = jest.spyOn(nativeTask, 'start');
  const release = jest.spyOn(nativeTask, 'release');
  await startDownload().result;
  expect(start).toHaveBeenCalledWith(
    PART_URL,
    expect.objectContaining({ uri: `${Paths.document.uri}download/part` }),
    expect.objectContaining({ sessionType: 'foreground' }),
  );
  expect(release).toHaveBeenCalledTimes(1);
});

test('forwards native progress events', async () => {
  const start = jest.spyOn(nativeTask, 'start');
  const { onProgress, result } = startDownload();
  start.mock.contexts[0].emit('progress', { bytesWritten: 512, totalBytes: -1 });
  await result;
  expect(onProgress).toHaveBeenCalledWith(512);
});

test.each([
  ['Android', 'Unable to download a file: HTTP 404'],
  ['iOS', 'Unable to download a file: server returned HTTP 503'],
])('an %s status rejection becomes HttpStatusError', async (_platform, message) => {
  jest.spyOn(nativeTask, 'start').mockRejectedValue(new Error(message));
  await expect(startDownload().result).rejects.toBeInstanceOf(HttpStatusError);
});

test('a connection failure is passed through', async () => {
  const error = new Error('Unable to download a file: The network connection was lost.');
  jest.spyOn(nativeTask, 'start').mockRejectedValue(error);
  await expect(startDownload().result).rejects.toBe(error);
});

test('an abort cancels the task and rejects although the native promise never settles', async () => {
  jest.spyOn(nativeTask, 'start').mockReturnValue(new Promise(() => {}));
  const cancel = jest.spyOn(nativeTask, 'cancel');
  const release = jest.spyOn(nativeTask, 'release');
  const controller = new AbortController();
  const { result } = startDownload(controller);
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
  expect(cancel).toHaveBeenCalledTimes(1);
  expect(release).toHaveBeenCalledTimes(1);
});

test('an already aborted signal starts no request', async () => {
  const start = jest.spyOn(nativeTask, 'start');
  const controller = new AbortController();
  controller.abort();
  await expect(startDownload(controller).result).rejects.toThrow('aborted');
  expect(start).not.toHaveBeenCalled();
});

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('the network state %j gives isOnline %s', async (networkState, isOnline) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(networkState);
  expect(await createExpoDownloader().isOnline()).toBe(isOnline);
});
