import { getPhraseClipPaths } from '../../../src/domain/clip';
import { getMarkedText, type Meaning } from '../../../src/domain/content';
import { TEST_LANGUAGES, type TestLanguage } from '../../../src/domain/languages';
import { CLIP_DIRECTORIES } from '../../projectPaths';
import { findDuplicates, getPhraseFile, normalizeText, type Fault } from './fault';

// One or more non-empty [keywords], balanced and not nested.
const MARKED_TEXT_PATTERN = /^[^[\]]*(\[[^[\]]+\][^[\]]*)+$/;

function listPhrases(meanings: readonly Meaning[]) {
  return meanings.flatMap((meaning) =>
    meaning.phrases.map((phrase) => ({
      file: getPhraseFile(meaning),
      id: phrase.id,
      kind: meaning.kind,
      phrase,
    })),
  );
}

export function checkUniqueIds(meanings: readonly Meaning[]): Fault[] {
  const meaningEntries = meanings.map((meaning) => ({
    file: getPhraseFile(meaning),
    id: meaning.id,
    key: meaning.id,
  }));
  const phraseEntries = listPhrases(meanings).map(({ file, id }) => ({ file, id, key: id }));
  return [
    ...findDuplicates(meaningEntries, 'meaning id'),
    ...findDuplicates(phraseEntries, 'phrase id'),
  ];
}

/** Compares within a kind, since a hand signal can carry the words of an instruction. */
export function checkUniquePhraseTexts(meanings: readonly Meaning[]): Fault[] {
  return TEST_LANGUAGES.flatMap((language) =>
    findDuplicates(
      listPhrases(meanings).map(({ file, id, kind, phrase }) => ({
        file,
        id,
        key: `${kind}:${normalizeText(getMarkedText(phrase, language))}`,
      })),
      `${language} text`,
    ),
  );
}

export function checkKeywords(meanings: readonly Meaning[]): Fault[] {
  return listPhrases(meanings).flatMap(({ file, id, phrase }) =>
    TEST_LANGUAGES.filter(
      (language) => !MARKED_TEXT_PATTERN.test(getMarkedText(phrase, language)),
    ).map((language) => ({
      file,
      id,
      message: `${language} text needs at least one [keyword], in balanced brackets`,
    })),
  );
}

/** `hasFile` takes a path relative to the project directory. */
export function checkClips(
  meanings: readonly Meaning[],
  language: TestLanguage,
  hasFile: (file: string) => boolean,
): Fault[] {
  return listPhrases(meanings).flatMap(({ file, id }) =>
    getPhraseClipPaths(id)
      .map((clipPath) => `${CLIP_DIRECTORIES[language]}/${clipPath}`)
      .filter((clipFile) => !hasFile(clipFile))
      .map((clipFile) => ({ file, id, message: `missing clip ${clipFile}` })),
  );
}
