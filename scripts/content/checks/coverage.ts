import { getSectionIds, LEVELS, SECTION_IDS, type Meaning } from '../../../src/domain/content';
import { getPhraseFile, type Fault } from './fault';

const MINIMUM_COUNTS = {
  meanings: 260,
  phrases: 620,
  sectionPhrases: 50,
  sectionPictures: 12,
  gestures: 12,
  armSignals: 3,
};

function checkMinimum(file: string, id: string, count: number, minimumCount: number): Fault[] {
  return count < minimumCount
    ? [{ file, id, message: `count is ${count}, expected at least ${minimumCount}` }]
    : [];
}

function countPhrases(meanings: readonly Meaning[]): number {
  return meanings.reduce((sum, meaning) => sum + meaning.phrases.length, 0);
}

export function checkMinimumCounts(meanings: readonly Meaning[]): Fault[] {
  const instructions = meanings.filter((meaning) => meaning.kind === 'instruction');
  const signals = meanings.filter((meaning) => meaning.kind === 'signal');
  const armSignalCount = signals.filter((signal) => signal.signalType === 'driver_arm').length;
  const signalFile = getPhraseFile({ collectionId: 'signals' });

  const sectionFaults = SECTION_IDS.flatMap((collectionId) => {
    const file = getPhraseFile({ collectionId });
    const section = instructions.filter((meaning) => meaning.collectionId === collectionId);
    const levels = LEVELS.filter((level) => getSectionIds(level).includes(collectionId));
    return [
      ...checkMinimum(file, 'phrases', countPhrases(section), MINIMUM_COUNTS.sectionPhrases),
      ...levels.flatMap((level) =>
        checkMinimum(
          file,
          `pictured ${level} meanings`,
          section.filter((meaning) => meaning.illustrationId && meaning.levels.includes(level))
            .length,
          MINIMUM_COUNTS.sectionPictures,
        ),
      ),
    ];
  });

  return [
    ...checkMinimum('content/phrases', 'meanings', instructions.length, MINIMUM_COUNTS.meanings),
    ...checkMinimum(
      'content/phrases',
      'phrases',
      countPhrases(instructions),
      MINIMUM_COUNTS.phrases,
    ),
    ...sectionFaults,
    ...checkMinimum(
      signalFile,
      'gestures',
      signals.length - armSignalCount,
      MINIMUM_COUNTS.gestures,
    ),
    ...checkMinimum(signalFile, 'arm signals', armSignalCount, MINIMUM_COUNTS.armSignals),
  ];
}

export function checkHighwayLevels(meanings: readonly Meaning[]): Fault[] {
  return meanings
    .filter((meaning) => meaning.collectionId === 'highway' && meaning.levels.includes('G2'))
    .map((meaning) => ({
      file: getPhraseFile(meaning),
      id: meaning.id,
      message: 'levels of a highway meaning must not include G2',
    }));
}
