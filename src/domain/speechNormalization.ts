import writtenNumber from 'written-number';

import type { TestLanguage } from './languages';

/** Each group lists the normalised forms that a recogniser may return for the same speech. */
const EQUIVALENT_FORMS: Record<TestLanguage, string[][]> = {
  en: [
    ['im', 'i am'],
    ['ive', 'i have'],
    ['ill', 'i will'],
    ['id', 'i would'],
    ['its', 'it is'],
    ['thats', 'that is'],
    ['whats', 'what is'],
    ['wheres', 'where is'],
    ['heres', 'here is'],
    ['theres', 'there is'],
    ['youre', 'you are'],
    ['dont', 'do not'],
    ['doesnt', 'does not'],
    ['didnt', 'did not'],
    ['isnt', 'is not'],
    ['wasnt', 'was not'],
    ['havent', 'have not'],
    ['couldnt', 'could not'],
    ['wont', 'will not'],
    ['cant', 'cannot', 'can not'],
    ['its not', 'it is not', 'it isnt'],
    ['okay', 'ok', 'o k'],
    ['licence', 'license'],
    ['practise', 'practice'],
    ['centre', 'center'],
    ['curb', 'kerb'],
    ['manoeuvre', 'maneuver'],
    ['first', '1st'],
    ['second', '2nd'],
    ['third', '3rd'],
    ['g2', 'g two'],
  ],
  fr: [
    ['je nai pas', 'jai pas'],
    ['ce nest pas', 'cest pas'],
    ['il ny a pas', 'il y a pas', 'y a pas'],
    ['sil vous plait', 'svp'],
    ['okay', 'ok', 'o k'],
    ['quelle', 'quel'],
    ['voie', 'voix'],
    ['un', 'une', '1'],
    ['premiere', '1re', '1ere'],
    ['deuxieme', '2e', '2eme'],
    ['g2', 'g deux'],
  ],
};

/** Returns lowercase words without accents or apostrophes; other punctuation separates words. */
export function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʼ`´]/g, '')
    .replace(/œ/g, 'oe')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

function getNumberForms(words: string[], language: TestLanguage): string[][] {
  return [...new Set(words)]
    .filter((word) => /^\d{1,6}$/.test(word))
    .map((digits) => {
      const numberText = writtenNumber(Number(digits), { lang: language, noAnd: true });
      return [digits, splitWords(numberText).join(' ')];
    });
}

/** Pairs each word with its splits ("uphill", "up hill") and each word pair with its join. */
function getSpacingForms(words: string[]): string[][] {
  const splitForms = words.flatMap((word) =>
    Array.from({ length: word.length - 1 }, (_, index) => [
      word,
      `${word.slice(0, index + 1)} ${word.slice(index + 1)}`,
    ]),
  );
  const joinedForms = words
    .slice(1)
    .map((word, index) => [`${words[index]} ${word}`, `${words[index]}${word}`]);
  return [...splitForms, ...joinedForms];
}

function replaceVariants(transcript: string, expectedText: string, groups: string[][]): string {
  const isExpected = (form: string) => ` ${expectedText} `.includes(` ${form} `);
  const expectedFormByVariant = new Map<string, string>();
  for (const forms of groups) {
    const expectedForm = forms.find(isExpected);
    if (expectedForm === undefined) continue;
    for (const variant of forms.filter((form) => !isExpected(form))) {
      expectedFormByVariant.set(variant, expectedForm);
    }
  }
  if (expectedFormByVariant.size === 0) return transcript;

  const variants = [...expectedFormByVariant.keys()].sort((a, b) => b.length - a.length);
  const variantPattern = new RegExp(`\\b(?:${variants.join('|')})\\b`, 'g');
  return transcript.replace(variantPattern, (match) => expectedFormByVariant.get(match) ?? match);
}

/** Spoken French omits "ne": "je comprends pas" is "je ne comprends pas". */
function restoreDroppedNe(transcript: string, expectedText: string): string {
  const negatedVerbs = expectedText.match(/\bne (?:\w+ ){1,2}pas\b/g) ?? [];
  return [...negatedVerbs].reduce(
    (text, negatedVerb) =>
      text.replace(new RegExp(`\\b${negatedVerb.replace('ne ', '(?:ne )?')}\\b`, 'g'), negatedVerb),
    transcript,
  );
}

/**
 * Returns the words of `transcript`, with each variant rewritten to the form that `expectedWords`
 * uses. Only the transcript changes, so the score's denominator is the count of written words.
 */
export function normalizeTranscript(
  transcript: string,
  expectedWords: string[],
  language: TestLanguage,
): string[] {
  const transcriptWords = splitWords(transcript);
  const expectedText = expectedWords.join(' ');
  const respacedText = replaceVariants(
    transcriptWords.join(' '),
    expectedText,
    getSpacingForms(expectedWords),
  );
  const text = replaceVariants(respacedText, expectedText, [
    ...EQUIVALENT_FORMS[language],
    ...getNumberForms([...expectedWords, ...transcriptWords], language),
  ]);
  return splitWords(language === 'fr' ? restoreDroppedNe(text, expectedText) : text);
}
