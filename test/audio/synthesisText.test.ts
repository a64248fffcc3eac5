import { PHRASE_FIXES } from '../../scripts/audio/phraseFixes';
import { getSynthesisText } from '../../scripts/audio/synthesisText';
import { readMeanings } from '../../scripts/content/readMeanings';
import { VOICES } from '../../src/domain/clip';

function createPhrase(text: string) {
  return { id: 'example_1', textEn: text, textFr: text };
}

describe('getSynthesisText', () => {
  it('removes keyword brackets and respells whole words in any case', () => {
    const phrase = createPhrase('[Centre] lane, then the centrepiece.');
    expect(getSynthesisText(phrase, 'en', 'male')).toBe('center lane, then the centrepiece.');
  });

  it('keeps "droit" and "droite" distinct', () => {
    const phrase = createPhrase('Tout droit, puis à [droite].');
    expect(getSynthesisText(phrase, 'fr', 'female')).toBe(
      'Tout droi, puis à <phoneme ph="dRwat@"/>.',
    );
  });

  it('does not match a word after an accented letter', () => {
    expect(getSynthesisText(createPhrase('édroite'), 'fr', 'male')).toBe('édroite');
  });

  it('applies a phrase fix only to the voice that it names', () => {
    const phrase = createPhrase('Stop at the line.');
    const fixes = [{ search: 'Stop at', replacement: 'Stop, at', voice: 'male' as const }];
    expect(getSynthesisText(phrase, 'en', 'male', fixes)).toBe('Stop, at the line.');
    expect(getSynthesisText(phrase, 'en', 'female', fixes)).toBe('Stop at the line.');
  });

  it('names the phrase whose fix no longer matches', () => {
    const fixes = [{ search: 'Park', replacement: 'Park,' }];
    expect(() => getSynthesisText(createPhrase('Stop.'), 'en', 'male', fixes)).toThrow(
      '"Park" is not in en phrase example_1',
    );
  });
});

describe('the content', () => {
  const phrases = readMeanings().flatMap((meaning) => meaning.phrases);

  it('has no form of "droit" that reaches Pico without a respelling', () => {
    const texts = phrases.flatMap((phrase) =>
      VOICES.map((voice) => getSynthesisText(phrase, 'fr', voice)),
    );
    expect(texts.filter((text) => /\bdroit/i.test(text))).toEqual([]);
  });

  it('has every phrase that a fix names', () => {
    const phraseIds = phrases.map(({ id }) => id);
    const fixedIds = Object.values(PHRASE_FIXES).flatMap(Object.keys);
    expect(fixedIds.filter((id) => !phraseIds.includes(id))).toEqual([]);
  });
});
