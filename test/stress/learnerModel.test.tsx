import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { createSeededRandom } from '../../scripts/content/seededRandom';
import { getMeanings } from '../../src/data/content';
import { migrateDatabase } from '../../src/db/migrations';
import { writePhraseProgress } from '../../src/db/phraseProgress';
import { getWordings } from '../../src/domain/content';
import { INITIAL_PROGRESS } from '../../src/domain/mastery';
import { renderApp } from '../support/renderApp';
import { checkScreen, checkStoredData } from './appChecks';
import {
  relaunchApp,
  resetProgress,
  scheduleWriteFailure,
  toggleLevel,
  togglePack,
  toggleTestLanguage,
} from './appSteps';
import { createModel, isAsking, PRIOR_COUNTS } from './learnerModel';
import {
  answerItems,
  failClips,
  quitSession,
  repeatClip,
  retrySave,
  startSession,
  visitBackground,
} from './sessionSteps';

// Drawings and a pack of thousands of files cost most of the run time and affect no stored value.
jest.mock('../../src/components/illustrations/Confetti', () => ({ Confetti: () => null }));
jest.mock('../../src/components/illustrations/DriveScenery', () => ({ DriveScenery: () => null }));
jest.mock('../../src/components/illustrations/SpotPicture', () => ({ SpotPicture: () => null }));
jest.mock('../../src/components/phrase/MeaningPicture', () => ({ MeaningPicture: () => null }));
jest.mock('../../src/data/content', () => {
  const content = jest.requireActual('../../src/data/content');
  return { ...content, getAllPhraseIds: () => [content.SAMPLE_PHRASE_ID] };
});

// Other sequences: STRESS_SEED=3 npx jest test/stress
const SEED = Number(process.env.STRESS_SEED ?? 2);
const TIMEOUT_MS = 10 * 60 * 1000;

const unseededRandom = Math.random;

const isOnHome = (model) => model.session === null;
const isInSession = (model) => model.session !== null;
const isAlwaysAllowed = () => true;

function createCommand(step, check, argumentArbitrary = fc.constant(undefined)) {
  return argumentArbitrary.map((argument) => ({
    check,
    async run(model, app) {
      await step(model, app, argument);
      checkStoredData(model, app.services);
      checkScreen(model, app.services);
    },
    toString: () => `${step.name}(${argument ?? ''})`,
  }));
}

function createResponses(minLength, maxLength) {
  const response = fc.oneof(
    { weight: 6, arbitrary: fc.constant('right') },
    { weight: 1, arbitrary: fc.constantFrom('wrong', 'timeout') },
  );
  return fc.array(response, { minLength, maxLength });
}

const modes = fc.constantFrom('quiz', 'drill', 'full');
const outcomes = fc.constantFrom('finished', 'finished', 'interrupted', 'failed');
const hourCounts = fc.constantFrom(0, 0, 15, 24, 24, 48, -10, -24, -48);
const failingTables = fc.constantFrom(null, null, null, 'attempt', 'phrase_progress', 'study_day');
const isFirstPlay = (model) => isAsking(model) && model.session.isFirstPlay;
const hasSaveError = (model) => model.session?.hasSaveError === true;

const WEIGHTED_COMMANDS = [
  [7, createCommand(startSession, isOnHome, modes)],
  [4, createCommand(answerItems, isAsking, createResponses(1, 3))],
  [2, createCommand(answerItems, isAsking, createResponses(32, 32))],
  [6, createCommand(repeatClip, isAsking, outcomes)],
  [2, createCommand(failClips, isFirstPlay, fc.integer({ min: 1, max: 3 }))],
  [3, createCommand(visitBackground, isAlwaysAllowed, hourCounts)],
  [3, createCommand(scheduleWriteFailure, isInSession, fc.oneof(fc.nat(3), fc.nat(75)))],
  [6, createCommand(retrySave, hasSaveError)],
  [2, createCommand(quitSession, isInSession)],
  [6, createCommand(quitSession, (model) => isInSession(model) && !isAsking(model))],
  [1, createCommand(relaunchApp, isAlwaysAllowed)],
  [2, createCommand(toggleLevel, isOnHome)],
  [3, createCommand(toggleTestLanguage, isOnHome)],
  [2, createCommand(togglePack, isOnHome)],
  [2, createCommand(resetProgress, isOnHome, failingTables)],
];

const commandSequences = fc.commands(
  WEIGHTED_COMMANDS.flatMap(([weight, command]) => Array(weight).fill(command)),
  { maxCommands: 260, size: 'max' },
);

/** Stores two correct answers for each of `phraseIds`, so that a short run reaches mastery. */
function writePriorProgress(services, phraseIds) {
  const database = services.databaseFile.open();
  migrateDatabase(database);
  const progress = { ...INITIAL_PROGRESS, ...PRIOR_COUNTS, isLastAnswerCorrect: true };
  for (const phraseId of phraseIds) {
    for (const language of ['en', 'fr'])
      writePhraseProgress(database, language, phraseId, progress);
  }
}

async function runCommands(commands, testLanguage) {
  const priorPhraseIds = getWordings(getMeanings('G2', 'turns')).map(({ phrase }) => phrase.id);
  const services = await renderApp({
    profile: { testLevel: 'G2', testLanguage },
    prepareServices(services) {
      writePriorProgress(services, priorPhraseIds);
      // sql.js names its file with Math.random, so seeding earlier would reuse the last database.
      Math.random = createSeededRandom(SEED);
    },
  });
  const model = createModel({ timestamp: services.clock.timestamp, testLanguage, priorPhraseIds });
  try {
    if (testLanguage === 'fr') await togglePack(model);
    await fc.asyncModelRun(() => ({ model, real: { services, failedWriteCount: 0 } }), commands);
  } finally {
    screen.unmount();
    Math.random = unseededRandom;
  }
}

test(
  'stored counts, mastery, streak and attempts agree with the model after every step',
  // Shrinking would replay the whole app hundreds of times, so a failure prints the full sequence.
  () =>
    fc.assert(fc.asyncProperty(commandSequences, fc.constantFrom('en', 'fr'), runCommands), {
      seed: SEED,
      numRuns: 3,
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    }),
  TIMEOUT_MS,
);
