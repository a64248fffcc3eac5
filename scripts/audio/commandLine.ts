import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import type { Phrase } from '../../src/domain/content';
import { TEST_LANGUAGES, type TestLanguage } from '../../src/domain/languages';

export type AudioOptions = {
  languages: TestLanguage[];
  /** The phrases named by `--phrase-id`, or all of them. */
  phrases: Phrase[];
  jobCount: number;
  picoDirectory: string | undefined;
};

export function parseAudioOptions(args: string[], allPhrases: Phrase[]): AudioOptions {
  const { values } = parseArgs({
    args,
    options: {
      language: { type: 'string' },
      'phrase-id': { type: 'string', multiple: true },
      'job-count': { type: 'string', default: String(availableParallelism()) },
      'pico-directory': { type: 'string' },
    },
  });

  const languages = TEST_LANGUAGES.filter((language) => (values.language ?? language) === language);
  if (languages.length === 0) {
    throw new Error(`--language must be ${TEST_LANGUAGES.join(' or ')}, got "${values.language}".`);
  }

  const jobCount = Number(values['job-count']);
  if (!Number.isInteger(jobCount) || jobCount < 1) {
    throw new Error(`--job-count must be a positive integer, got "${values['job-count']}".`);
  }

  const phrases = values['phrase-id']?.map((phraseId) => {
    const phrase = allPhrases.find(({ id }) => id === phraseId);
    if (!phrase) throw new Error(`--phrase-id "${phraseId}" is not in content/phrases/.`);
    return phrase;
  });

  return {
    languages,
    phrases: phrases ?? allPhrases,
    jobCount,
    picoDirectory: values['pico-directory'],
  };
}
