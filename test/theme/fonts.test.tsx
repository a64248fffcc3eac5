import { loadAsync } from 'expo-font';

import { INTERFACE_LANGUAGES, type Language } from '../../src/domain/languages';
import { getFontFamily, getLineHeight, loadFonts } from '../../src/theme/fonts';
import { fontSize } from '../../src/theme/tokens';
import { getMinimumLineHeight } from '../../src/theme/typefaces';

jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));

const WEIGHTS = ['regular', 'semibold', 'bold', 'extrabold'] as const;

async function listLoadedFamilies(languages: Language[]): Promise<string[]> {
  const loadMock = jest.mocked(loadAsync).mockClear();
  await loadFonts(languages);
  return loadMock.mock.calls.flatMap(([sources]) => Object.keys(sources));
}

test('loads the icon font, Inter and only the fonts of the given languages', async () => {
  expect(await listLoadedFamilies(['ur', 'fa', 'es'])).toEqual([
    'Lucide',
    'Inter_400Regular',
    'Inter_600SemiBold',
    'Inter_700Bold',
    'Inter_800ExtraBold',
    'NotoSansArabic_400Regular',
    'NotoSansArabic_700Bold',
  ]);
});

test('rejects for a failed font only after the other fonts have loaded', async () => {
  const error = new Error('Unreadable font');
  let isIconFontLoaded = false;
  jest
    .mocked(loadAsync)
    .mockImplementationOnce(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      isIconFontLoaded = true;
    })
    .mockRejectedValueOnce(error);

  await expect(loadFonts(['en'])).rejects.toBe(error);

  expect(isIconFontLoaded).toBe(true);
});

test.each(INTERFACE_LANGUAGES)('every weight of %s maps to a loaded family', async (language) => {
  const families = WEIGHTS.map((weight) => getFontFamily(language, weight));

  expect(await listLoadedFamilies([language])).toEqual(expect.arrayContaining(families));
});

test.each(['semibold', 'extrabold'] as const)('%s maps to bold in a Noto font', (weight) => {
  expect(getFontFamily('pa', weight)).toBe('NotoSansGurmukhi_700Bold');
});

test.each(INTERFACE_LANGUAGES)('no line height of %s is below its minimum', (language) => {
  const ratios = Object.values(fontSize).map((size) => getLineHeight(language, size) / size);

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(getMinimumLineHeight(language));
});
