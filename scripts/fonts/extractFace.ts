import { create } from 'fontkit';

const COLLECTION_HEADER_BYTES = 12;
const DIRECTORY_HEADER_BYTES = 12;
const TABLE_RECORD_BYTES = 16;

/**
 * Returns the face `postScriptName` of a Noto Sans CJK collection (.ttc) as a single font, since
 * subset-font does not read collections.
 */
export function extractFace(collection: Buffer, postScriptName: string): Buffer {
  const parsed = create(collection);
  const faceNames = 'fonts' in parsed ? parsed.fonts.map((face) => face.postscriptName) : [];
  const faceIndex = faceNames.indexOf(postScriptName);
  if (faceIndex === -1) throw new Error(`The font collection has no face ${postScriptName}.`);

  // Table offsets count from the start of the file, so a face's directory is valid at offset 0.
  const directoryOffset = collection.readUInt32BE(COLLECTION_HEADER_BYTES + 4 * faceIndex);
  const tableCount = collection.readUInt16BE(directoryOffset + 4);
  const directoryBytes = DIRECTORY_HEADER_BYTES + tableCount * TABLE_RECORD_BYTES;
  const face = Buffer.from(collection);
  collection.copy(face, 0, directoryOffset, directoryOffset + directoryBytes);

  // All faces share one CFF table, named after the Japanese face, and iOS registers one font per
  // PostScript name. The names have equal length, and the table's name index comes first in it.
  const cffOffset = face.readUInt32BE(face.indexOf('CFF ') + 8);
  const sharedName = postScriptName.replace(/CJK[a-z]{2}/, 'CJKjp');
  face.write(postScriptName, face.indexOf(sharedName, cffOffset));
  return face;
}
