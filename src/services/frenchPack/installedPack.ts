import { installedPackSchema, type InstalledPack, type PackManifest } from '../../domain/pack';
import type { FileStore } from '../fileStore';
import { readJsonFile, writeJsonFile } from './jsonFile';
import {
  deletePackDirectory,
  deleteTrashDirectory,
  findMissingClipPaths,
  hasPackDirectory,
  listPhraseIds,
} from './packDirectory';
import {
  BACKUP_DIRECTORY,
  DOWNLOAD_DIRECTORY,
  INSTALLED_DIRECTORY,
  STAGING_DIRECTORY,
} from './packPaths';

const METADATA_FILE_NAME = 'pack.json';

/** Replaces the installed pack with the verified staging directory. */
export async function commitStagedPack(
  fileStore: FileStore,
  { version, sizeBytes, checksum }: PackManifest,
): Promise<void> {
  const phraseIds = await listPhraseIds(fileStore, STAGING_DIRECTORY);
  const metadata: InstalledPack = { version, sizeBytes, checksum, phraseIds };
  await writeJsonFile(fileStore, `${STAGING_DIRECTORY}/${METADATA_FILE_NAME}`, metadata);
  if (await hasPackDirectory(fileStore, INSTALLED_DIRECTORY)) {
    await fileStore.moveDirectory(INSTALLED_DIRECTORY, BACKUP_DIRECTORY);
  }
  await fileStore.moveDirectory(STAGING_DIRECTORY, INSTALLED_DIRECTORY);
}

/** Rolls back a commit that stopped between its two renames. */
async function rollBackInterruptedCommit(fileStore: FileStore): Promise<void> {
  if (await hasPackDirectory(fileStore, INSTALLED_DIRECTORY)) return;
  if (await hasPackDirectory(fileStore, BACKUP_DIRECTORY)) {
    await fileStore.moveDirectory(BACKUP_DIRECTORY, INSTALLED_DIRECTORY);
  }
}

/**
 * Returns the installed pack, or null when it is absent or incomplete. To stay cheap enough for
 * start-up it checks every phrase directory, but the clips of only one phrase.
 */
export async function loadInstalledPack(fileStore: FileStore): Promise<InstalledPack | null> {
  await rollBackInterruptedCommit(fileStore);
  const metadataPath = `${INSTALLED_DIRECTORY}/${METADATA_FILE_NAME}`;
  const pack = await readJsonFile(fileStore, metadataPath, installedPackSchema);
  if (!pack) return null;
  const existingIds = new Set(await listPhraseIds(fileStore, INSTALLED_DIRECTORY));
  if (!pack.phraseIds.every((phraseId) => existingIds.has(phraseId))) return null;
  const sampleIds = pack.phraseIds.slice(0, 1);
  const missingPaths = await findMissingClipPaths(fileStore, INSTALLED_DIRECTORY, sampleIds);
  return missingPaths.length === 0 ? pack : null;
}

export async function deleteInstalledPack(fileStore: FileStore): Promise<void> {
  // The backup goes first, or an interruption would roll back to it.
  await deletePackDirectory(fileStore, BACKUP_DIRECTORY);
  await deletePackDirectory(fileStore, INSTALLED_DIRECTORY);
}

/** Checks every clip of the installed pack, and deletes the pack when one is missing. */
export async function verifyInstalledPack(fileStore: FileStore): Promise<void> {
  const pack = await loadInstalledPack(fileStore);
  if (!pack) return;
  const missingPaths = await findMissingClipPaths(fileStore, INSTALLED_DIRECTORY, pack.phraseIds);
  if (missingPaths.length > 0) await deleteInstalledPack(fileStore);
}

/** Deletes everything except a usable installed pack and the staging directory. */
export async function deleteUnusedFiles(fileStore: FileStore, installedPack: InstalledPack | null) {
  await fileStore.deleteDirectory(DOWNLOAD_DIRECTORY);
  await deleteTrashDirectory(fileStore);
  if (installedPack) await deletePackDirectory(fileStore, BACKUP_DIRECTORY);
  else await deleteInstalledPack(fileStore);
}
