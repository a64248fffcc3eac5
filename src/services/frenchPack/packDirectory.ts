import { getPhraseClipPaths } from '../../domain/clip';
import type { FileStore } from '../fileStore';
import { getClipsDirectory, PACK_ROOT_DIRECTORY, TRASH_DIRECTORY } from './packPaths';
import { forEachTimeSliced } from './timeSlicing';

export async function hasPackDirectory(fileStore: FileStore, directory: string): Promise<boolean> {
  const names = await fileStore.listDirectory(PACK_ROOT_DIRECTORY);
  return names.some((name) => `${PACK_ROOT_DIRECTORY}/${name}` === directory);
}

export function listPhraseIds(fileStore: FileStore, directory: string): Promise<string[]> {
  return fileStore.listDirectory(getClipsDirectory(directory));
}

export async function findMissingClipPaths(
  fileStore: FileStore,
  directory: string,
  phraseIds: readonly string[],
): Promise<string[]> {
  const missingPaths: string[] = [];
  await forEachTimeSliced(phraseIds, async (phraseId) => {
    const names = await fileStore.listDirectory(`${getClipsDirectory(directory)}/${phraseId}`);
    const existingPaths = names.map((name) => `${phraseId}/${name}`);
    missingPaths.push(
      ...getPhraseClipPaths(phraseId).filter((path) => !existingPaths.includes(path)),
    );
  });
  return missingPaths;
}

export async function deleteTrashDirectory(fileStore: FileStore): Promise<void> {
  await forEachTimeSliced(await listPhraseIds(fileStore, TRASH_DIRECTORY), (phraseId) =>
    fileStore.deleteDirectory(`${getClipsDirectory(TRASH_DIRECTORY)}/${phraseId}`),
  );
  await fileStore.deleteDirectory(TRASH_DIRECTORY);
}

/** Renames before deleting, so that an interruption never leaves `directory` partly deleted. */
export async function deletePackDirectory(fileStore: FileStore, directory: string): Promise<void> {
  if (!(await hasPackDirectory(fileStore, directory))) return;
  await deleteTrashDirectory(fileStore);
  await fileStore.moveDirectory(directory, TRASH_DIRECTORY);
  await deleteTrashDirectory(fileStore);
}
