import { screen } from '@testing-library/react-native';

import { readProgressMap } from '../../src/db/phraseProgress';
import { isMastered } from '../../src/domain/mastery';
import { readRows, readStoredProfile } from '../support/renderApp';
import {
  getExpectedAnswers,
  getExpectedAttempts,
  getExpectedDayCounts,
  getExpectedProgress,
  getExpectedStreak,
} from './learnerModel';

function readAttempts(services) {
  return readRows(
    services,
    `SELECT mode, level, language, finished_at IS NOT NULL AS isFinished,
       total_count AS totalCount, correct_count AS correctCount, repeats_used AS repeatCount,
       is_passed AS isPassed
     FROM attempt ORDER BY rowid`,
  );
}

function readAnswers(services) {
  return readRows(
    services,
    `SELECT phrase_id, is_correct FROM attempt_item LEFT JOIN attempt ON attempt.id = attempt_id
     ORDER BY attempt.rowid, item_index`,
  ).map((row) => [row.phrase_id, row.is_correct === 1]);
}

function readProgress(services, language) {
  return Object.fromEntries(
    [...readProgressMap(services.databaseFile.open(), language)].map(([phraseId, progress]) => {
      const { seenCount, correctCount, wrongCount } = progress;
      return [phraseId, { seenCount, correctCount, wrongCount, isMastered: isMastered(progress) }];
    }),
  );
}

function readDayCounts(services) {
  const rows = readRows(services, 'SELECT date, items_answered FROM study_day');
  return Object.fromEntries(rows.map((row) => [row.date, row.items_answered]));
}

/** Every table must equal the model, so a half-stored save fails here. */
export function checkStoredData(model, services) {
  expect(readAttempts(services)).toEqual(getExpectedAttempts(model));
  expect(readAnswers(services)).toEqual(
    getExpectedAnswers(model).map(({ phraseId, isCorrect }) => [phraseId, isCorrect]),
  );
  expect(readProgress(services, 'en')).toEqual(getExpectedProgress(model, 'en'));
  expect(readProgress(services, 'fr')).toEqual(getExpectedProgress(model, 'fr'));
  expect(readDayCounts(services)).toEqual(getExpectedDayCounts(model));
  expect(readStoredProfile(services)).toMatchObject({
    testLevel: model.level,
    testLanguage: model.testLanguage,
  });
}

export function checkScreen(model, services) {
  if (model.session) {
    expect(screen.queryByText(/not saved yet/) !== null).toBe(model.session.hasSaveError);
    expect(services.audioPlayer.playedClips.at(-1).language).toBe(model.session.language);
    return;
  }
  const streak = getExpectedStreak(model);
  expect(screen.getByTestId('streak')).toHaveTextContent(new RegExp(`^${streak} days?$`));
  expect(services.audioPlayer.activeClip).toBeNull();
  expect(services.device.awakeLockCount).toBe(0);
}
