import {
  getDirection,
  INTERFACE_LANGUAGES,
  selectInterfaceLanguage,
} from '../../src/domain/languages';

test.each([
  [['pa-IN'], 'pa'],
  [['pt_BR'], 'pt'],
  [['fil-PH'], 'tl'],
  [['zh-Hans-CN'], 'zh'],
  [['zh-Hans-HK'], 'zh'],
  [['zh-Hant-HK'], 'yue'],
  [['zh-MO'], 'yue'],
  [['yue-Hant'], 'yue'],
  [['de-DE', 'fr-CA', 'en-CA'], 'fr'],
  [['en-CA', 'ar'], 'en'],
  [['de-DE'], 'en'],
  [[], 'en'],
])('selectInterfaceLanguage(%j) is %s', (languageTags, expectedLanguage) => {
  expect(selectInterfaceLanguage(languageTags)).toBe(expectedLanguage);
});

test('only Urdu, Arabic and Farsi are right to left', () => {
  const rtlLanguages = INTERFACE_LANGUAGES.filter((language) => getDirection(language) === 'rtl');

  expect(rtlLanguages).toEqual(['ur', 'ar', 'fa']);
});
