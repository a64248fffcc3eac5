import fc from 'fast-check';

import learnerMeanings from '../../content/phrases/learner_says.json';
import { getPlainText } from '../../src/domain/content';
import { TEST_LANGUAGES } from '../../src/domain/languages';
import { scoreSpeech } from '../../src/domain/speechScore';

const SEED = 20;

describe('score', () => {
  test.each([
    ['an exact match', 'could you repeat that please', 1],
    ['a substitution', 'could you repeat this please', 0.8],
    ['a deletion', 'could you repeat that', 0.8],
    ['an insertion', 'could you repeat that again please', 0.8],
    ['a transposition', 'you could repeat that please', 0.6],
    ['more errors than words', 'a b c d e f g h', 0],
    ['an empty transcript', '', 0],
    ['only punctuation', ' ?! ', 0],
    ['another script', 'ਦੁਬਾਰਾ ਕਹੋ', 0],
  ])('%s', (_, transcript, score) => {
    expect(scoreSpeech('Could you repeat that, please?', transcript, 'en')).toMatchObject({
      score,
      passed: score >= 0.8,
    });
  });

  test.each([5, 10, 15, 20, 35, 55])('exactly 0.8 of %i words passes', (wordCount) => {
    const words = Array.from({ length: wordCount }, (_, index) => `word${index}`);
    const transcript = words.slice(wordCount / 5).join(' ');

    expect(scoreSpeech(words.join(' '), transcript, 'en')).toMatchObject({
      score: 0.8,
      passed: true,
    });
  });

  test('a contraction counts as one expected word', () => {
    expect(scoreSpeech("Sorry, I don't understand.", 'I do not understand', 'en').score).toBe(0.75);
  });

  test('a very long transcript scores 0', () => {
    const transcript = 'one moment please 12 '.repeat(5000);

    expect(scoreSpeech('One moment, please.', transcript, 'en').score).toBe(0);
  });

  test('an empty expected text scores 0', () => {
    expect(scoreSpeech('', '', 'en')).toMatchObject({ score: 0, passed: false, words: [] });
  });

  test('any two strings score between 0 and 1', () => {
    const text = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(text, text, fc.constantFrom(...TEST_LANGUAGES), (expected, heard, language) => {
        const { score } = scoreSpeech(expected, heard, language);
        expect(score).toBeGreaterThanOrEqual(0);
        expect(score).toBeLessThanOrEqual(1);
      }),
      { seed: SEED },
    );
  });
});

describe('equivalent forms', () => {
  describe.each([
    ['en', "I don't understand.", 'I don’t understand'],
    ['en', "I don't understand.", 'i dont understand'],
    ['en', "I don't understand.", 'I do not understand'],
    ['en', "Yes, I'm ready.", 'yes I am ready'],
    ['en', "It's not safe yet.", "it isn't safe yet"],
    ['en', "I can't see.", 'I cannot see'],
    ['en', 'Okay, I understand.', 'OK I understand'],
    ['en', 'Here is my licence.', "here's my license"],
    ['en', 'What should I practise?', 'what should I practice'],
    ['en', 'A three-point turn?', 'a 3 point turn'],
    ['en', 'Is it forty-five here?', 'is it 45 here'],
    ['en', 'The second street?', 'the 2nd street'],
    ['en', 'Uphill or downhill?', 'up hill or down-hill'],
    ['en', 'My G2 test.', 'my G two test'],
    ['fr', "Pouvez-vous répéter, s'il vous plaît?", 'pouvez vous repeter s’il vous plait'],
    ['fr', "Je m'arrête ici?", "je m' arrête ici"],
    ['fr', 'Une manœuvre.', 'une manoeuvre'],
    ['fr', 'Un instant.', '1 instant'],
    ['fr', 'À quatre-vingts?', 'à 80'],
    ['fr', "Je n'ai pas entendu.", "j'ai pas entendu"],
    ['fr', "Ce n'est pas sécuritaire.", "c'est pas sécuritaire"],
    ['fr', 'Quelle voie?', 'quel voix'],
  ] as const)('%s: "%s" and "%s"', (language, first, second) => {
    test('match in both directions', () => {
      expect(scoreSpeech(first, second, language)).toMatchObject({ score: 1, passed: true });
      expect(scoreSpeech(second, first, language)).toMatchObject({ score: 1, passed: true });
    });
  });

  test.each([
    ['Je ne comprends pas.', 'je comprends pas'],
    ['Je ne vous entends pas.', 'je vous entends pas'],
    ['Ne tournez pas.', 'tournez pas'],
  ])('"%s" may drop "ne"', (expectedText, transcript) => {
    expect(scoreSpeech(expectedText, transcript, 'fr').score).toBe(1);
  });

  test('different numbers do not match', () => {
    expect(scoreSpeech('Fifty?', '15', 'en').score).toBe(0);
  });
});

describe('mismatch', () => {
  test.each([
    ['en', 'Should I turn left here?', 'should I turn right here', 'side'],
    ['en', 'Should I turn left here?', 'should I turn here', 'side'],
    ['en', 'Should I turn here now?', 'should I turn left here now', 'side'],
    ['fr', 'Est-ce que je continue tout droit?', 'est-ce que je continue tout droite', 'side'],
    ['fr', 'Est-ce que je tourne à droite ici?', 'est-ce que je tourne à droit ici', 'side'],
    ['en', "I don't understand the question.", 'I understand the question', 'negation'],
    ['en', 'Okay, I do understand you.', "okay I don't understand you", 'negation'],
    ['fr', 'Je ne comprends pas la question.', 'je ne comprends la question', 'negation'],
  ] as const)('%s: "%s" against "%s"', (language, expectedText, transcript, mismatch) => {
    const result = scoreSpeech(expectedText, transcript, language);

    expect(result.score).toBeGreaterThanOrEqual(0.8);
    expect(result).toMatchObject({ mismatch, passed: false });
  });

  test('a repeated side word is not a mismatch', () => {
    const result = scoreSpeech('Should I turn left here?', 'should I turn left left here', 'en');

    expect(result).toMatchObject({ mismatch: null, passed: true });
  });

  test.each([
    ['en', 'left', 'right'],
    ['en', 'right', 'left'],
    ['fr', 'gauche', 'droite'],
    ['fr', 'droite', 'gauche'],
  ] as const)('%s: "%s" replaced by "%s" never passes', (language, expectedSide, heardSide) => {
    const words = fc.array(
      fc.constantFrom('turn', 'at', 'the', 'à', 'tout', 'not', '2', expectedSide, heardSide),
      { maxLength: 20 },
    );
    fc.assert(
      fc.property(words, words, (prefix, suffix) => {
        const createText = (side: string) => [...prefix, side, ...suffix].join(' ');
        const result = scoreSpeech(createText(expectedSide), createText(heardSide), language);
        expect(result).toMatchObject({ passed: false, mismatch: 'side' });
      }),
      { seed: SEED },
    );
  });
});

describe('words', () => {
  test('keep their displayed form and mark what was not heard', () => {
    expect(scoreSpeech("Sorry, I didn't hear you.", 'I did not fear you', 'en').words).toEqual([
      { text: 'Sorry,', isHeard: false },
      { text: 'I', isHeard: true },
      { text: "didn't", isHeard: true },
      { text: 'hear', isHeard: false },
      { text: 'you.', isHeard: true },
    ]);
  });

  test('a hyphenated word needs every part, and spaced punctuation joins its word', () => {
    expect(scoreSpeech('Pouvez-vous répéter ?', 'vous répéter', 'fr').words).toEqual([
      { text: 'Pouvez-vous', isHeard: false },
      { text: 'répéter ?', isHeard: true },
    ]);
  });
});

describe.each(TEST_LANGUAGES)('learner phrases in %s', (language) => {
  const texts = learnerMeanings.flatMap((meaning) =>
    meaning.phrases.map((phrase) => getPlainText(phrase, language)),
  );

  test('each scores 1 against its unpunctuated text, with every word marked', () => {
    for (const text of texts) {
      const result = scoreSpeech(text, text.toLowerCase().replace(/[.,?!-]/g, ' '), language);
      expect(result).toMatchObject({ score: 1, passed: true });
      expect(result.words).toEqual(text.split(' ').map((word) => ({ text: word, isHeard: true })));
    }
  });
});
