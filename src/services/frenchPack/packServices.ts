import type { Downloader } from '../downloader';
import type { FileStore } from '../fileStore';

export type PackServices = {
  fileStore: FileStore;
  downloader: Downloader;
  /** Null in a development build that has no pack host. */
  manifestUrl: string | null;
};
