import { HttpStatusError, type Downloader } from '../../src/services/downloader';
import type { FileStore } from '../../src/services/fileStore';

type Options = { fileStore: FileStore; isOffline: () => boolean };

/** Uses only `fetch`, so the pack tests also run it under Node. */
export function createBrowserDownloader({ fileStore, isOffline }: Options): Downloader {
  const isOnline = () => !isOffline() && globalThis.navigator?.onLine !== false;

  function assertOnline(url: string): void {
    if (!isOnline()) throw new Error(`GET ${url} failed: the browser is offline`);
  }

  return {
    isOnline: async () => isOnline(),

    async downloadFile({ url, path, signal, onProgress }) {
      assertOnline(url);
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (!response.ok || !response.body) throw new HttpStatusError(url, response.status);

      let receivedBytes = 0;
      const progressStream = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          assertOnline(url);
          receivedBytes += chunk.length;
          onProgress(receivedBytes);
          controller.enqueue(chunk);
        },
      });
      const body = await new Response(response.body.pipeThrough(progressStream)).arrayBuffer();
      await fileStore.writeBytes(path, new Uint8Array(body));
    },
  };
}
