import type { DownloadRequest } from '../../src/services/downloader';
import { fetchBytes, STALL_TIMEOUT_MS } from '../../src/services/frenchPack/fetchBytes';
import { createFakePackServices } from '../fakes/fakePackServices';

function startFetch() {
  const services = createFakePackServices();
  const download = {
    reportProgress: (_byteCount: number) => {},
    finish: (_byteCount: number) => {},
  };
  services.downloader.downloadFile = ({ path, signal, onProgress }: DownloadRequest) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('aborted')));
      download.reportProgress = onProgress;
      download.finish = (byteCount) =>
        resolve(services.fileStore.writeBytes(path, new Uint8Array(byteCount)));
    });
  const result = fetchBytes(services, {
    url: 'part.zip',
    maxBytes: 10,
    oversizeReason: 'checksum',
    stallTimeoutMs: STALL_TIMEOUT_MS,
    signal: new AbortController().signal,
  });
  return { download, result, fileStore: services.fileStore };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a response slower than the stall timeout succeeds while bytes keep arriving', async () => {
  const { download, result } = startFetch();
  for (let byteCount = 1; byteCount <= 10; byteCount += 1) {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS / 2);
    download.reportProgress(byteCount);
  }
  download.finish(10);
  expect(await result).toHaveLength(10);
  expect(jest.getTimerCount()).toBe(0);
});

test('a suspension longer than the stall timeout is not a stall', async () => {
  const { download, result } = startFetch();
  jest.setSystemTime(Date.now() + 10 * STALL_TIMEOUT_MS);
  // Each overdue timer fires once when the app resumes.
  jest.runOnlyPendingTimers();
  download.finish(10);
  expect(await result).toHaveLength(10);
});

test('an oversize body without progress events is refused before it is read', async () => {
  const { download, result, fileStore } = startFetch();
  const readBytes = jest.spyOn(fileStore, 'readBytes');
  download.finish(11);
  await expect(result).rejects.toMatchObject({ failure: { reason: 'checksum' } });
  expect(readBytes).not.toHaveBeenCalled();
  expect(fileStore.files.size).toBe(0);
});
