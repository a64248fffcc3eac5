import { parseAudioOptions } from '../../scripts/audio/commandLine';

const PHRASES = ['stop_1', 'stop_2'].map((id) => ({ id, textEn: 'Stop.', textFr: 'Arrêtez.' }));

describe('parseAudioOptions', () => {
  it('defaults to both languages and every phrase', () => {
    expect(parseAudioOptions([], PHRASES)).toMatchObject({
      languages: ['en', 'fr'],
      phrases: PHRASES,
    });
  });

  it('selects a language, a phrase and a job count', () => {
    const args = ['--language', 'fr', '--phrase-id', 'stop_2', '--job-count', '3'];
    expect(parseAudioOptions(args, PHRASES)).toMatchObject({
      languages: ['fr'],
      phrases: [{ id: 'stop_2' }],
      jobCount: 3,
    });
  });

  it.each([
    ['--language', 'de'],
    ['--job-count', '0'],
    ['--job-count', 'many'],
    ['--phrase-id', 'stop_3'],
  ])('rejects %s %s', (option, value) => {
    expect(() => parseAudioOptions([option, value], PHRASES)).toThrow(`"${value}"`);
  });
});
