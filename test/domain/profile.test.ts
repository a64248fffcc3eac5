import fc from 'fast-check';

import { isMeaningLanguageAllowed, parseProfile, type Profile } from '../../src/domain/profile';
import { PROPERTY_OPTIONS } from './questionSource';

const DEFAULT_PROFILE: Profile = {
  testLevel: 'G2',
  testLanguage: 'en',
  meaningLanguage: 'pa',
  interfaceLanguage: 'en',
  testDate: null,
  defaultVoice: 'female',
  defaultSpeed: 'normal',
  reminderOn: false,
  reminderTime: '19:00',
  onboarded: false,
};

const STORED_PROFILE: Profile = {
  testLevel: 'G',
  testLanguage: 'fr',
  meaningLanguage: 'ar',
  interfaceLanguage: 'ar',
  testDate: '2028-02-29',
  defaultVoice: 'male',
  defaultSpeed: 'slow',
  reminderOn: true,
  reminderTime: '07:30',
  onboarded: true,
};

function parseStoredProfile(overrides: object): Profile {
  return parseProfile(JSON.stringify({ ...STORED_PROFILE, ...overrides }), 'en');
}

test.each([null, '', '{"testLevel":', 'null', '[]', '42'])(
  '%j gives the defaults',
  (storedJson) => {
    expect(parseProfile(storedJson, 'en')).toEqual(DEFAULT_PROFILE);
  },
);

test('a new profile takes the device language', () => {
  expect(parseProfile(null, 'ta')).toMatchObject({
    interfaceLanguage: 'ta',
    meaningLanguage: 'ta',
  });
});

test('a valid profile is kept, without unknown fields', () => {
  expect(parseStoredProfile({ removedField: 1 })).toEqual(STORED_PROFILE);
});

test.each<[keyof Profile, unknown]>([
  ['testLevel', 'G1'],
  ['testLanguage', 'de'],
  ['meaningLanguage', 'en'],
  ['interfaceLanguage', undefined],
  ['testDate', '2027-02-29'],
  ['defaultVoice', null],
  ['defaultSpeed', 0.5],
  ['reminderOn', 'true'],
  ['reminderTime', '24:00'],
  ['onboarded', 1],
])('%s = %j takes its default and keeps the other fields', (field, value) => {
  expect(parseStoredProfile({ [field]: value })).toEqual({
    ...STORED_PROFILE,
    [field]: DEFAULT_PROFILE[field],
  });
});

test('French meanings on a French test switch the test to English', () => {
  expect(isMeaningLanguageAllowed('fr', 'fr')).toBe(false);
  expect(parseStoredProfile({ meaningLanguage: 'fr' }).testLanguage).toBe('en');
});

test('any stored value gives a profile that is unchanged by a second load', () => {
  const fields = fc.dictionary(fc.constantFrom(...Object.keys(DEFAULT_PROFILE)), fc.jsonValue());
  fc.assert(
    fc.property(fields, (overrides) => {
      const profile = parseStoredProfile(overrides);

      expect(parseProfile(JSON.stringify(profile), 'ko')).toEqual(profile);
    }),
    PROPERTY_OPTIONS,
  );
});
