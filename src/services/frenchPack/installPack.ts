import { strToU8 } from 'fflate';

import {
  getChecksumInput,
  getRequiredFreeBytes,
  manifestSchema,
  MAX_MANIFEST_BYTES,
  PackError,
  sumPartBytes,
  type PackManifest,
  type PackPart,
  type PackProgress,
} from '../../domain/pack';
import { fetchBytes, throwIfAborted } from './fetchBytes';
import { commitStagedPack } from './installedPack';
import { parseJsonBytes } from './jsonFile';
import { findMissingClipPaths } from './packDirectory';
import { getClipsDirectory, STAGING_DIRECTORY } from './packPaths';
import type { PackServices } from './packServices';
import {
  deleteStagedPack,
  listPendingParts,
  markPartExtracted,
  prepareStaging,
} from './stagedPack';
import { forEachTimeSliced } from './timeSlicing';
import { unzipPart } from './unzipPart';

type InstallOptions = {
  contentVersion: number;
  phraseIds: readonly string[];
  stallTimeoutMs: number;
  signal: AbortSignal;
  /** Reports received bytes, at the rate of the downloader. */
  onProgress(progress: PackProgress): void;
  /** Reports the progress that would survive a restart: at the start, and after each part. */
  onCheckpoint(progress: PackProgress): void;
};

async function fetchManifest(
  services: PackServices,
  url: string,
  { contentVersion, stallTimeoutMs, signal }: InstallOptions,
): Promise<PackManifest> {
  const bytes = await fetchBytes(services, {
    url,
    maxBytes: MAX_MANIFEST_BYTES,
    oversizeReason: 'invalid_manifest',
    stallTimeoutMs,
    signal,
  });
  const manifest = parseJsonBytes(manifestSchema, bytes);
  if (!manifest) {
    throw new PackError({ reason: 'invalid_manifest' }, `${url} is not a valid pack manifest`);
  }
  const checksum = await services.fileStore.computeSha256(
    strToU8(getChecksumInput(manifest.parts)),
  );
  if (checksum !== manifest.checksum) {
    throw new PackError({ reason: 'checksum' }, `The checksum in ${url} does not match its parts`);
  }
  if (manifest.version < contentVersion) {
    const message = `Pack version ${manifest.version} is below contentVersion ${contentVersion}`;
    throw new PackError({ reason: 'outdated_server' }, message);
  }
  return manifest;
}

async function stagePart(
  services: PackServices,
  part: PackPart,
  url: string,
  { stallTimeoutMs, signal }: InstallOptions,
  onProgress: (receivedBytes: number) => void,
): Promise<void> {
  const { fileStore } = services;
  const zipBytes = await fetchBytes(services, {
    url,
    maxBytes: part.sizeBytes,
    oversizeReason: 'checksum',
    stallTimeoutMs,
    signal,
    onProgress,
  });
  if ((await fileStore.computeSha256(zipBytes)) !== part.sha256) {
    throw new PackError({ reason: 'checksum' }, `The SHA-256 of ${url} is not ${part.sha256}`);
  }
  await forEachTimeSliced(Object.entries(unzipPart(zipBytes)), ([clipPath, bytes]) =>
    fileStore.writeBytes(`${getClipsDirectory(STAGING_DIRECTORY)}/${clipPath}`, bytes),
  );
  await markPartExtracted(fileStore, part);
}

/** Downloads the parts that are not staged yet, verifies the pack and installs it. */
export async function installPack(services: PackServices, options: InstallOptions): Promise<void> {
  const { fileStore, manifestUrl } = services;
  if (manifestUrl === null)
    throw new PackError({ reason: 'not_configured' }, 'manifestUrl is null');

  const manifest = await fetchManifest(services, manifestUrl, options);
  await prepareStaging(fileStore, manifest);
  const pendingParts = await listPendingParts(fileStore, manifest);
  const pendingBytes = sumPartBytes(pendingParts);
  const bytesTotal = manifest.sizeBytes;
  let bytesDone = bytesTotal - pendingBytes;
  options.onCheckpoint({ bytesDone, bytesTotal });

  const bytesNeeded = getRequiredFreeBytes(pendingBytes);
  if ((await fileStore.getFreeBytes()) < bytesNeeded) {
    throw new PackError(
      { reason: 'low_storage', bytesNeeded },
      `${bytesNeeded} bytes must be free`,
    );
  }

  for (const part of pendingParts) {
    await stagePart(services, part, new URL(part.url, manifestUrl).href, options, (receivedBytes) =>
      options.onProgress({ bytesDone: bytesDone + receivedBytes, bytesTotal }),
    );
    bytesDone += part.sizeBytes;
    options.onCheckpoint({ bytesDone, bytesTotal });
  }

  const [missingPath] = await findMissingClipPaths(fileStore, STAGING_DIRECTORY, options.phraseIds);
  if (missingPath) {
    await deleteStagedPack(fileStore);
    throw new PackError({ reason: 'outdated_server' }, `The pack has no clip ${missingPath}`);
  }
  throwIfAborted(options.signal);
  await commitStagedPack(fileStore, manifest);
}
