export type DownloadRequest = {
  url: string;
  /** The destination, as a FileStore path. */
  path: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
};

export class HttpStatusError extends Error {
  constructor(url: string, status: number) {
    super(`GET ${url} returned HTTP ${status}`);
    this.name = 'HttpStatusError';
  }
}

export interface Downloader {
  isOnline(): Promise<boolean>;
  /**
   * Saves the response body, bypassing HTTP caches. Rejects with HttpStatusError on a status other
   * than 2xx, and with another error on a connection failure or as soon as `signal` aborts. A
   * rejection can leave a partial file.
   */
  downloadFile(request: DownloadRequest): Promise<void>;
}
