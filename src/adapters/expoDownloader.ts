import { File, Paths } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';

import { HttpStatusError, type Downloader } from '../services/downloader';

// Both platforms report the status only in the message of the rejection.
const HTTP_STATUS_PATTERN = /\bHTTP (\d{3})\b/;

export function createExpoDownloader(): Downloader {
  return {
    async isOnline() {
      const { isConnected } = await getNetworkStateAsync();
      return isConnected !== false;
    },

    async downloadFile({ url, path, signal, onProgress }) {
      // The task creates the parent directories of its destination.
      const task = File.createDownloadTask(url, new File(Paths.document, path), {
        // The default iOS background session waits for a connection instead of failing.
        sessionType: 'foreground',
        headers: { 'Cache-Control': 'no-cache' },
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      try {
        await new Promise((resolve, reject) => {
          // On Android a task cancelled while it reads the body never settles its promise.
          signal.addEventListener('abort', () => reject(new Error(`GET ${url} was aborted`)));
          task.downloadAsync().then(resolve, reject);
        });
      } catch (error) {
        const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
        throw status ? new HttpStatusError(url, Number(status)) : error;
      } finally {
        task.release();
      }
    },
  };
}
