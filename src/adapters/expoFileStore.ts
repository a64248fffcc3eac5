import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { formatHex, type FileStore } from '../services/fileStore';

export function createExpoFileStore(): FileStore {
  const getFile = (path: string) => new File(Paths.document, path);
  const getDirectory = (path: string) => new Directory(Paths.document, path);

  return {
    async getFileSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },

    async readBytes(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },

    async writeBytes(path, bytes) {
      const file = getFile(path);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },

    async listDirectory(path) {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async moveDirectory(sourcePath, destinationPath) {
      const destination = getDirectory(destinationPath);
      // `move` would nest the source inside an existing destination.
      if (destination.exists) throw new Error(`destinationPath ${destinationPath} already exists`);
      // Not `rename`: below Android 8 it copies a directory without its contents.
      await getDirectory(sourcePath).move(destination);
    },

    async deleteDirectory(path) {
      const directory = getDirectory(path);
      if (directory.exists) directory.delete();
    },

    async getFreeBytes() {
      // The declared type is number, but iOS returns null when the query fails.
      return Paths.availableDiskSpace ?? Infinity;
    },

    async computeSha256(bytes) {
      return formatHex(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    },
  };
}
