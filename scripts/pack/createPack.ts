import { createHash } from 'node:crypto';

import { strToU8, zipSync } from 'fflate';

import {
  getChecksumInput,
  MAX_PACK_BYTES,
  MAX_PART_BYTES,
  sumPartBytes,
  type PackManifest,
} from '../../src/domain/pack';

export const MANIFEST_FILE_NAME = 'manifest.json';

// Zip timestamps are local time, so a local date gives the same bytes in every time zone.
const ENTRY_TIMESTAMP = new Date(2000, 0, 1);
// An entry has a local header and a central directory header, and each repeats its name.
const ENTRY_HEADER_BYTES = 30 + 46;
const END_RECORD_BYTES = 22;

export type ClipFile = { path: string; bytes: Uint8Array };

export type Pack = {
  manifest: PackManifest;
  /** The manifest and the parts, by file name. */
  files: Map<string, Uint8Array>;
};

export function computeSha256(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Entries are stored, not deflated: MP3 barely compresses, and the app refuses deflate. */
export function zipClips(clips: readonly ClipFile[]): Uint8Array {
  const entries = Object.fromEntries(clips.map(({ path, bytes }) => [path, bytes]));
  return zipSync(entries, { level: 0, mtime: ENTRY_TIMESTAMP });
}

function groupClips(clips: readonly ClipFile[], maxPartBytes: number): ClipFile[][] {
  const groups: ClipFile[][] = [];
  let group: ClipFile[] = [];
  let freeBytes = 0;
  for (const clip of clips) {
    const entryBytes = ENTRY_HEADER_BYTES + 2 * clip.path.length + clip.bytes.length;
    if (entryBytes > freeBytes) {
      group = [];
      groups.push(group);
      freeBytes = maxPartBytes - END_RECORD_BYTES;
    }
    if (entryBytes > freeBytes) {
      throw new Error(`Clip ${clip.path} does not fit in a part of ${maxPartBytes} bytes`);
    }
    group.push(clip);
    freeBytes -= entryBytes;
  }
  return groups;
}

/** Names each zip by its SHA-256 and adds the manifest. */
export function createPackFromZips(version: number, zips: readonly Uint8Array[]): Pack {
  const files = new Map<string, Uint8Array>();
  const parts = zips.map((zip) => {
    const sha256 = computeSha256(zip);
    const url = `${sha256}.zip`;
    files.set(url, zip);
    return { url, sizeBytes: zip.length, sha256 };
  });
  const checksum = computeSha256(getChecksumInput(parts));
  const manifest = { version, sizeBytes: sumPartBytes(parts), checksum, parts };
  files.set(MANIFEST_FILE_NAME, strToU8(`${JSON.stringify(manifest, null, 2)}\n`));
  return { manifest, files };
}

/** Returns the same bytes for the same clips, whatever their order. */
export function createPack(
  version: number,
  clips: readonly ClipFile[],
  maxPartBytes = MAX_PART_BYTES,
): Pack {
  const sortedClips = [...clips].sort((left, right) => (left.path < right.path ? -1 : 1));
  const pack = createPackFromZips(version, groupClips(sortedClips, maxPartBytes).map(zipClips));
  const { sizeBytes } = pack.manifest;
  if (sizeBytes > MAX_PACK_BYTES) {
    throw new Error(`The pack is ${sizeBytes} bytes, over the limit of ${MAX_PACK_BYTES}`);
  }
  return pack;
}
