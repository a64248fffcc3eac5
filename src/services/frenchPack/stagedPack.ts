import {
  manifestSchema,
  sumPartBytes,
  type PackManifest,
  type PackPart,
  type PackProgress,
} from '../../domain/pack';
import type { FileStore } from '../fileStore';
import { readJsonFile, writeJsonFile } from './jsonFile';
import { deletePackDirectory } from './packDirectory';
import { STAGING_DIRECTORY } from './packPaths';

const MANIFEST_PATH = `${STAGING_DIRECTORY}/manifest.json`;
/** Holds one marker file per extracted part, named by the part's SHA-256. */
const MARKER_DIRECTORY = `${STAGING_DIRECTORY}/extracted`;

export function deleteStagedPack(fileStore: FileStore): Promise<void> {
  return deletePackDirectory(fileStore, STAGING_DIRECTORY);
}

/** Keeps the staged clips only when they come from the same pack, so that packs never mix. */
export async function prepareStaging(fileStore: FileStore, manifest: PackManifest): Promise<void> {
  const stagedManifest = await readJsonFile(fileStore, MANIFEST_PATH, manifestSchema);
  if (stagedManifest?.checksum === manifest.checksum) return;
  await deleteStagedPack(fileStore);
  await writeJsonFile(fileStore, MANIFEST_PATH, manifest);
}

export async function listPendingParts(
  fileStore: FileStore,
  manifest: PackManifest,
): Promise<PackPart[]> {
  const extractedHashes = await fileStore.listDirectory(MARKER_DIRECTORY);
  return manifest.parts.filter((part) => !extractedHashes.includes(part.sha256));
}

export function markPartExtracted(fileStore: FileStore, part: PackPart): Promise<void> {
  return writeJsonFile(fileStore, `${MARKER_DIRECTORY}/${part.sha256}`, part);
}

/** Returns null when no download is staged. */
export async function readStagedProgress(fileStore: FileStore): Promise<PackProgress | null> {
  const manifest = await readJsonFile(fileStore, MANIFEST_PATH, manifestSchema);
  if (!manifest) return null;
  const pendingBytes = sumPartBytes(await listPendingParts(fileStore, manifest));
  return { bytesDone: manifest.sizeBytes - pendingBytes, bytesTotal: manifest.sizeBytes };
}
