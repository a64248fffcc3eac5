import * as v from 'valibot';

import { SPEEDS, VOICES } from './clip';
import { LEVELS } from './content';
import {
  INTERFACE_LANGUAGES,
  MEANING_LANGUAGES,
  TEST_LANGUAGES,
  type Language,
  type MeaningLanguage,
  type TestLanguage,
} from './languages';
import { isLocalDate } from './localDate';

function createProfileSchema(deviceLanguage: Language) {
  return v.object({
    testLevel: v.fallback(v.picklist(LEVELS), 'G2'),
    testLanguage: v.fallback(v.picklist(TEST_LANGUAGES), 'en'),
    meaningLanguage: v.fallback(
      v.picklist(MEANING_LANGUAGES),
      deviceLanguage === 'en' ? 'pa' : deviceLanguage,
    ),
    interfaceLanguage: v.fallback(v.picklist(INTERFACE_LANGUAGES), deviceLanguage),
    testDate: v.fallback(v.nullable(v.pipe(v.string(), v.check(isLocalDate))), null),
    defaultVoice: v.fallback(v.picklist(VOICES), 'female'),
    defaultSpeed: v.fallback(v.picklist(SPEEDS), 'normal'),
    reminderOn: v.fallback(v.boolean(), false),
    reminderTime: v.fallback(v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/)), '19:00'),
    onboarded: v.fallback(v.boolean(), false),
  });
}

export type Profile = v.InferOutput<ReturnType<typeof createProfileSchema>>;

const StoredFieldsSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.unknown())),
  {},
);

/** French cannot explain a French test. */
export function isMeaningLanguageAllowed(
  meaningLanguage: MeaningLanguage,
  testLanguage: TestLanguage,
): boolean {
  return meaningLanguage !== testLanguage;
}

/** Reads stored JSON. Each missing or invalid field takes its default; the others are kept. */
export function parseProfile(storedJson: string | null, deviceLanguage: Language): Profile {
  const storedFields = v.parse(StoredFieldsSchema, storedJson);
  const profile = v.parse(createProfileSchema(deviceLanguage), storedFields);
  return isMeaningLanguageAllowed(profile.meaningLanguage, profile.testLanguage)
    ? profile
    : { ...profile, testLanguage: 'en' };
}
