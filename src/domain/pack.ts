import * as v from 'valibot';

import { SPEEDS, VOICES } from './clip';

export const MAX_MANIFEST_BYTES = 64_000;
/** Applies to a zip part, and to the sum of its extracted entries. */
export const MAX_PART_BYTES = 2_000_000;
export const MAX_PACK_BYTES = 40_000_000;

// A clip of about 14 KB occupies whole 4 KB blocks, and each phrase has a directory.
const FILE_SYSTEM_OVERHEAD_FACTOR = 1.25;

export type PackState = 'absent' | 'downloading' | 'paused' | 'ready' | 'failed';

/**
 * - `offline`: the phone has no connection.
 * - `low_storage`: the download needs `bytesNeeded` of free space.
 * - `server`: a 4xx or 5xx status, or a refused or dropped connection.
 * - `stalled`: no byte arrived within the stall timeout.
 * - `invalid_manifest`: the address does not serve a valid pack (a Wi-Fi login page, for example).
 * - `checksum`: a part differs from its size or SHA-256 in the manifest.
 * - `outdated_server`: the published pack is older than the app's content, or lacks a clip.
 * - `storage`: a file operation failed.
 * - `not_configured`: the build has no manifest URL.
 */
export type PackFailure =
  | { reason: 'low_storage'; bytesNeeded: number }
  | {
      reason:
        | 'offline'
        | 'server'
        | 'stalled'
        | 'invalid_manifest'
        | 'checksum'
        | 'outdated_server'
        | 'storage'
        | 'not_configured';
    };

export class PackError extends Error {
  readonly failure: PackFailure;

  constructor(failure: PackFailure, message: string) {
    super(message);
    this.name = 'PackError';
    this.failure = failure;
  }
}

const positiveIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const sha256Schema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));

const partSchema = v.object({
  // No scheme, leading slash, dot segment or escape, so it resolves inside the manifest's directory.
  url: v.pipe(v.string(), v.regex(/^(\w[\w.-]*\/)*\w[\w.-]*$/)),
  sizeBytes: v.pipe(positiveIntegerSchema, v.maxValue(MAX_PART_BYTES)),
  sha256: sha256Schema,
});

export const manifestSchema = v.pipe(
  v.object({
    /** The `contentVersion` that the pack was built from. */
    version: positiveIntegerSchema,
    sizeBytes: v.pipe(positiveIntegerSchema, v.maxValue(MAX_PACK_BYTES)),
    /** The SHA-256 of `getChecksumInput(parts)`. */
    checksum: sha256Schema,
    parts: v.array(partSchema),
  }),
  v.check(({ sizeBytes, parts }) => sizeBytes === sumPartBytes(parts)),
);

/** Describes a pack whose parts and clips were all verified. */
export const installedPackSchema = v.object({
  version: positiveIntegerSchema,
  sizeBytes: positiveIntegerSchema,
  checksum: sha256Schema,
  phraseIds: v.array(v.string()),
});

export type PackPart = v.InferOutput<typeof partSchema>;
export type PackManifest = v.InferOutput<typeof manifestSchema>;
export type InstalledPack = v.InferOutput<typeof installedPackSchema>;
export type PackProgress = { bytesDone: number; bytesTotal: number };

export function sumPartBytes(parts: readonly { sizeBytes: number }[]): number {
  return parts.reduce((byteCount, part) => byteCount + part.sizeBytes, 0);
}

export function getChecksumInput(parts: readonly PackPart[]): string {
  return parts.map((part) => part.sha256).join('\n');
}

const CLIP_PATH_PATTERN = new RegExp(
  `^[a-z0-9_]+/(${VOICES.join('|')})_(${SPEEDS.join('|')})\\.mp3$`,
);

export function isClipPath(path: string): boolean {
  return CLIP_PATH_PATTERN.test(path);
}

/** Returns the free space needed to extract `remainingBytes` of parts while one zip is on disk. */
export function getRequiredFreeBytes(remainingBytes: number): number {
  return Math.ceil(remainingBytes * FILE_SYSTEM_OVERHEAD_FACTOR) + MAX_PART_BYTES;
}
