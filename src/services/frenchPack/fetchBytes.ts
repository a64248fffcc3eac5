import { PackError } from '../../domain/pack';
import { HttpStatusError } from '../downloader';
import { DOWNLOAD_DIRECTORY } from './packPaths';
import type { PackServices } from './packServices';

export const STALL_TIMEOUT_MS = 20_000;
const STALL_TICK_COUNT = 10;

type FetchRequest = {
  url: string;
  maxBytes: number;
  /** The failure reason for a body larger than `maxBytes`. */
  oversizeReason: 'invalid_manifest' | 'checksum';
  stallTimeoutMs: number;
  signal: AbortSignal;
  onProgress?(receivedBytes: number): void;
};

/** A connection that was refused or dropped, as opposed to an HTTP error status. */
class ConnectionError extends PackError {}

let requestCount = 0;

/**
 * Counts interval ticks, not elapsed time: timers do not run while the app is suspended, so a
 * single timeout would report a stall at the moment the app returns to the foreground.
 */
function startStallTimer(timeoutMs: number, onStall: () => void) {
  let idleTickCount = 0;
  const intervalId = setInterval(() => {
    idleTickCount += 1;
    if (idleTickCount >= STALL_TICK_COUNT) onStall();
  }, timeoutMs / STALL_TICK_COUNT);
  return {
    reset() {
      idleTickCount = 0;
    },
    stop: () => clearInterval(intervalId),
  };
}

function createOversizeError({ url, maxBytes, oversizeReason }: FetchRequest): PackError {
  return new PackError({ reason: oversizeReason }, `The body of ${url} exceeds ${maxBytes} bytes`);
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The pack download was aborted');
}

async function downloadWithLimits(
  { downloader }: PackServices,
  request: FetchRequest,
  path: string,
) {
  const { url, signal, maxBytes, stallTimeoutMs } = request;
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let limitError: PackError | null = null;
  const stallTimer = startStallTimer(stallTimeoutMs, () => {
    limitError = new PackError(
      { reason: 'stalled' },
      `${url} sent no data for ${stallTimeoutMs} ms`,
    );
    abortRequest();
  });

  function handleProgress(receivedBytes: number) {
    stallTimer.reset();
    if (receivedBytes <= maxBytes) return request.onProgress?.(receivedBytes);
    limitError = createOversizeError(request);
    abortRequest();
  }

  signal.addEventListener('abort', abortRequest);
  try {
    await downloader.downloadFile({
      url,
      path,
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    throwIfAborted(signal);
    if (limitError) throw limitError;
    if (error instanceof HttpStatusError) throw new PackError({ reason: 'server' }, error.message);
    throw new ConnectionError({ reason: 'server' }, `GET ${url} failed: ${String(error)}`);
  } finally {
    stallTimer.stop();
    signal.removeEventListener('abort', abortRequest);
  }
}

async function fetchBytesOnce(services: PackServices, request: FetchRequest) {
  const { fileStore } = services;
  // A cancelled native task can still write to its destination, so a path is never reused.
  requestCount += 1;
  const path = `${DOWNLOAD_DIRECTORY}/response_${requestCount}`;
  try {
    await downloadWithLimits(services, request, path);
    // Native progress events are throttled, so the size is checked again before the file is read.
    const fileSize = (await fileStore.getFileSize(path)) ?? 0;
    if (fileSize > request.maxBytes) throw createOversizeError(request);
    const bytes = await fileStore.readBytes(path);
    if (!bytes)
      throw new PackError({ reason: 'storage' }, `The downloaded file ${path} is missing`);
    return bytes;
  } finally {
    await fileStore.deleteDirectory(DOWNLOAD_DIRECTORY);
  }
}

/**
 * Returns the body of `request.url` and leaves no file behind. A connection error is retried once,
 * because the system closes the connections of a suspended app.
 */
export async function fetchBytes(
  services: PackServices,
  request: FetchRequest,
): Promise<Uint8Array<ArrayBuffer>> {
  try {
    return await fetchBytesOnce(services, request);
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error;
    return fetchBytesOnce(services, request);
  }
}
