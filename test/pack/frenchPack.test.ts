import { createFrenchPack } from '../../scripts/pack/createFrenchPack';
import { CONTENT_VERSION, getAllPhraseIds } from '../../src/data/content';
import { ESTIMATED_PACK_BYTES } from '../../src/data/packSize';
import { createHarness } from './packHarness';

const pack = createFrenchPack();

test('ESTIMATED_PACK_BYTES is within 10% of the pack built from packs/fr/', () => {
  const { sizeBytes } = pack.manifest;
  expect(ESTIMATED_PACK_BYTES).toBeGreaterThanOrEqual(sizeBytes * 0.9);
  expect(ESTIMATED_PACK_BYTES).toBeLessThanOrEqual(sizeBytes * 1.1);
});

test('the pack built from packs/fr/ installs for the bundled content', async () => {
  const { launchAndDownload } = await createHarness(pack);
  const store = await launchAndDownload({
    contentVersion: CONTENT_VERSION,
    phraseIds: getAllPhraseIds(),
  });
  expect(store.getState()).toMatchObject({ state: 'ready', failure: null });
});
