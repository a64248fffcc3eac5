import { strToU8, zipSync } from 'fflate';

import { createPackFromZips, MANIFEST_FILE_NAME, zipClips } from '../../scripts/pack/createPack';
import { MAX_PACK_BYTES, MAX_PART_BYTES, type PackManifest } from '../../src/domain/pack';
import { createFakeClips } from '../fakes/fakePackServices';
import { createHarness, createSmallPack, PHRASE_IDS } from './packHarness';

const CLIP_PATH = 'go_left/male_slow.mp3';

async function downloadZip(zip: Uint8Array) {
  const { fileStore, launchAndDownload } = await createHarness(createPackFromZips(1, [zip]));
  const { failure } = (await launchAndDownload()).getState();
  return { reason: failure?.reason, paths: [...fileStore.files.keys()] };
}

async function downloadManifest(editManifest: (manifest: PackManifest) => unknown) {
  const pack = createSmallPack();
  pack.files.set(MANIFEST_FILE_NAME, strToU8(JSON.stringify(editManifest(pack.manifest))));
  const { server, launchAndDownload } = await createHarness(pack);
  const { failure } = (await launchAndDownload()).getState();
  return { reason: failure?.reason, requestPaths: server.requestPaths };
}

describe('zip parts', () => {
  const REFUSED = { reason: 'invalid_manifest', paths: ['french_pack/staging/manifest.json'] };

  test.each([
    '../male_slow.mp3',
    '../../installed/clips/go_left/male_slow.mp3',
    'go_left/../../male_slow.mp3',
    '/go_left/male_slow.mp3',
    '..\\go_left/male_slow.mp3',
    '%2e%2e/male_slow.mp3',
    'go_left/male_slow.mp3\n',
    'go_left/notes.txt',
    'extra/go_left/male_slow.mp3',
    'pack.json',
  ])('a part with the entry %j is refused before any clip is written', async (path) => {
    const zip = zipClips([...createFakeClips(PHRASE_IDS, 1), { path, bytes: strToU8('x') }]);
    expect(await downloadZip(zip)).toEqual(REFUSED);
  });

  test.each([
    ['inflates beyond the limit', zipSync({ [CLIP_PATH]: new Uint8Array(MAX_PART_BYTES + 1) })],
    ['is compressed', zipSync({ [CLIP_PATH]: new Uint8Array(100) })],
    ['is empty', zipClips([{ path: CLIP_PATH, bytes: new Uint8Array() }])],
  ])('a part whose entry %s is refused', async (_description, zip) => {
    expect(await downloadZip(zip)).toEqual(REFUSED);
  });

  test('a part whose stored entry declares a size beyond the limit is refused', async () => {
    const zip = Buffer.from(zipClips([{ path: CLIP_PATH, bytes: strToU8('x') }]));
    const originalSizeOffset = zip.indexOf('PK\x01\x02') + 24;
    zip.writeUInt32LE(MAX_PART_BYTES + 1, originalSizeOffset);
    expect(await downloadZip(zip)).toEqual(REFUSED);
  });

  test('a part that is not a zip is refused', async () => {
    expect(await downloadZip(strToU8('not a zip'))).toEqual(REFUSED);
  });
});

describe('manifests', () => {
  const REFUSED = { reason: 'invalid_manifest', requestPaths: ['/manifest.json'] };

  test.each([
    '../part.zip',
    'a/../../part.zip',
    '/part.zip',
    '%2e%2e/part.zip',
    '..\\part.zip',
    '?part',
    '',
  ])('the part URL %j is refused without a request', async (url) => {
    const result = await downloadManifest((manifest) => ({
      ...manifest,
      parts: manifest.parts.map((part) => ({ ...part, url })),
    }));
    expect(result).toEqual(REFUSED);
  });

  test.each(['http:', ''])(
    'a part URL with a host and the scheme %j is refused',
    async (scheme) => {
      const { pack, server, launchAndDownload, getPartRequests } = await createHarness();
      const origin = `${scheme}//${new URL(server.manifestUrl).host}`;
      const parts = pack.manifest.parts.map((part) => ({ ...part, url: `${origin}/${part.url}` }));
      pack.files.set(MANIFEST_FILE_NAME, strToU8(JSON.stringify({ ...pack.manifest, parts })));
      expect((await launchAndDownload()).getState().failure).toEqual({
        reason: 'invalid_manifest',
      });
      expect(getPartRequests()).toEqual([]);
    },
  );

  function resizeParts(manifest: PackManifest, partCount: number, sizeBytes: number) {
    const parts = Array.from({ length: partCount }, () => ({ ...manifest.parts[0], sizeBytes }));
    return { ...manifest, sizeBytes: partCount * sizeBytes, parts };
  }

  test.each<[string, (manifest: PackManifest) => unknown]>([
    ['a part over the limit', (manifest) => resizeParts(manifest, 1, MAX_PART_BYTES + 1)],
    [
      'a total over the limit',
      (manifest) => resizeParts(manifest, MAX_PACK_BYTES / MAX_PART_BYTES + 1, MAX_PART_BYTES),
    ],
    ['a total that is not the sum of its parts', (manifest) => ({ ...manifest, sizeBytes: 1 })],
    ['no parts', (manifest) => ({ ...manifest, parts: [] })],
    ['a string version', (manifest) => ({ ...manifest, version: '1' })],
    ['a null body', () => null],
  ])('a manifest with %s is refused', async (_description, editManifest) => {
    expect(await downloadManifest(editManifest)).toEqual(REFUSED);
  });

  test('a manifest whose checksum does not match its parts fails with checksum', async () => {
    const result = await downloadManifest((manifest) => ({
      ...manifest,
      checksum: '0'.repeat(64),
    }));
    expect(result).toEqual({ ...REFUSED, reason: 'checksum' });
  });

  test('a manifest with an unknown field is accepted', async () => {
    const result = await downloadManifest((manifest) => ({ ...manifest, notes: 'later field' }));
    expect(result.reason).toBeUndefined();
  });
});
