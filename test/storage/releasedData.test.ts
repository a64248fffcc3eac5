// The files in released/ are what a released version wrote. They never change: when the format
// does, add a migration and a new directory.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readAttemptItems, readFinishedAttempts } from '../../src/db/attempts';
import { readPackRecord } from '../../src/db/packRecord';
import { readProgressMap } from '../../src/db/phraseProgress';
import { readPassedSpeechPhraseIds } from '../../src/db/speakAttempts';
import { readStudyDays } from '../../src/db/studyDays';
import { isMastered } from '../../src/domain/mastery';
import { parseProfile } from '../../src/domain/profile';
import { createTestDatabase } from '../support/testDatabase';

const readReleasedFile = (name) => readFileSync(join(__dirname, 'released/v1', name));

describe('data of format version 1', () => {
  let database;
  beforeAll(async () => {
    database = await createTestDatabase({ initialBytes: readReleasedFile('database.sqlite') });
  });

  test('keeps every profile field', () => {
    const storedJson = readReleasedFile('profile.json').toString();
    expect(parseProfile(storedJson, 'en')).toMatchObject(JSON.parse(storedJson));
  });

  test('keeps mastery, known phrases and stars', () => {
    const progressMap = readProgressMap(database, 'en');
    expect(isMastered(progressMap.get('turn_left_at_lights_1'))).toBe(true);
    expect(progressMap.get('vehicle_check_horn_1')).toMatchObject({
      isKnown: true,
      isStarred: true,
    });
  });

  test('keeps French progress apart', () => {
    expect(readProgressMap(database, 'fr').get('vehicle_check_horn_1')).toMatchObject({
      wrongCount: 1,
      isKnown: false,
    });
  });

  test('keeps the attempts', () => {
    expect(readFinishedAttempts(database, { limit: 10 })).toMatchObject([
      {
        mode: 'full',
        level: 'G',
        language: 'fr',
        repeatsUsed: 2,
        isPassed: false,
        isPicturesOnly: true,
      },
      { mode: 'quiz', level: 'G2', language: 'en', correctCount: 3, totalCount: 3, isPassed: null },
    ]);
  });

  test('keeps the answers of an attempt', () => {
    expect(readAttemptItems(database, 'full-1')).toMatchObject([
      { phraseId: 'vehicle_check_horn_1', chosenId: 'vehicle_check_press_brake', isCorrect: false },
      { phraseId: 'turn_left_at_lights_2', chosenId: null, responseMs: 1201 },
    ]);
  });

  test('keeps the study days', () => {
    expect(readStudyDays(database)).toEqual([
      { date: '2027-01-10', itemsAnswered: 3 },
      { date: '2027-01-11', itemsAnswered: 2 },
    ]);
  });

  test('keeps the speech attempts', () => {
    expect(readPassedSpeechPhraseIds(database, 'en')).toEqual(['say_repeat_1']);
  });

  test('keeps the pack record', () => {
    expect(readPackRecord(database)).toMatchObject({ state: 'ready', version: 1 });
  });
});
