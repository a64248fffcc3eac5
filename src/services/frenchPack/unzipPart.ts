import { unzipSync, type UnzipFileInfo } from 'fflate';

import { isClipPath, MAX_PART_BYTES, PackError } from '../../domain/pack';

const STORED_COMPRESSION_METHOD = 0;

/** Returns the clips of a part by path. Throws when any entry is not acceptable. */
export function unzipPart(zipBytes: Uint8Array): Record<string, Uint8Array> {
  let extractedBytes = 0;

  // fflate calls this before it allocates the entry.
  function validateEntry({ name, size, originalSize, compression }: UnzipFileInfo): true {
    if (!isClipPath(name)) throw new Error(`entry "${name}" is not a clip path`);
    if (size === 0) throw new Error(`entry "${name}" is empty`);
    extractedBytes += Math.max(size, originalSize);
    if (extractedBytes > MAX_PART_BYTES) {
      throw new Error(`the entries exceed ${MAX_PART_BYTES} bytes`);
    }
    // A deflate stream can exceed its declared size, and inflating blocks the JavaScript thread.
    if (compression !== STORED_COMPRESSION_METHOD) throw new Error(`entry "${name}" is compressed`);
    return true;
  }

  try {
    return unzipSync(zipBytes, { filter: validateEntry });
  } catch (error) {
    throw new PackError({ reason: 'invalid_manifest' }, `Invalid zip part: ${String(error)}`);
  }
}
