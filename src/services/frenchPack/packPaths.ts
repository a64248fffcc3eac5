import { getClipPath, type Clip } from '../../domain/clip';

export const PACK_ROOT_DIRECTORY = 'french_pack';

/** The complete pack that the audio player reads. */
export const INSTALLED_DIRECTORY = `${PACK_ROOT_DIRECTORY}/installed`;
/** The pack being downloaded. It is renamed to INSTALLED_DIRECTORY when complete. */
export const STAGING_DIRECTORY = `${PACK_ROOT_DIRECTORY}/staging`;
/** The replaced pack, between the two renames of an update. */
export const BACKUP_DIRECTORY = `${PACK_ROOT_DIRECTORY}/backup`;
/** A pack being deleted. */
export const TRASH_DIRECTORY = `${PACK_ROOT_DIRECTORY}/trash`;
/** The response being received. */
export const DOWNLOAD_DIRECTORY = `${PACK_ROOT_DIRECTORY}/download`;

export function getClipsDirectory(packDirectory: string): string {
  return `${packDirectory}/clips`;
}

/** Returns the path of an installed French clip, relative to the document directory. */
export function getInstalledClipPath(clip: Omit<Clip, 'language'>): string {
  return `${getClipsDirectory(INSTALLED_DIRECTORY)}/${getClipPath(clip)}`;
}
