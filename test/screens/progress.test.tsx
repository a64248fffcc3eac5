import { fireEvent, screen } from '@testing-library/react-native';

import { getMeanings, getWording, SAMPLE_PHRASE_ID } from '../../src/data/content';
import { getTranslation } from '../../src/data/translations';
import { insertAttemptItem, writeAttempt } from '../../src/db/attempts';
import { migrateDatabase } from '../../src/db/migrations';
import { writePhraseProgress } from '../../src/db/phraseProgress';
import { writeStudyDay } from '../../src/db/studyDays';
import { INITIAL_PROGRESS } from '../../src/domain/mastery';
import { ATTEMPT_PAGE_SIZE } from '../../src/screens/progress/useAttemptPages';
import { START_TIMESTAMP } from '../fakes/fakeServices';
import { pressTestId, pressText, renderApp } from '../support/renderApp';
import { finishQuiz, getHeardWording } from '../support/sessionActions';

const ATTEMPT = {
  id: 'attempt',
  mode: 'full',
  level: 'G2',
  language: 'en',
  startedAt: START_TIMESTAMP,
  finishedAt: START_TIMESTAMP,
  totalCount: 25,
  correctCount: 22,
  repeatsUsed: 1,
  isPassed: true,
  isPicturesOnly: false,
};

const SAMPLE_MEANING_ID = getWording(SAMPLE_PHRASE_ID).meaning.id;

async function openProgress(seedDatabase = () => {}, profile = {}) {
  const services = await renderApp({
    profile,
    prepareServices({ databaseFile }) {
      const database = databaseFile.open();
      migrateDatabase(database);
      seedDatabase(database);
    },
  });
  await pressTestId('tab-progress');
  return services;
}

async function openReview(items) {
  const services = await openProgress((database) => {
    writeAttempt(database, ATTEMPT);
    items.forEach((item, itemIndex) =>
      insertAttemptItem(database, ATTEMPT.id, {
        itemIndex,
        phraseId: SAMPLE_PHRASE_ID,
        chosenId: SAMPLE_MEANING_ID,
        isCorrect: item.chosenId === undefined,
        responseMs: 900,
        ...item,
      }),
    );
  });
  await pressTestId('attempt');
  return services;
}

function masterTurns(database, language) {
  for (const phrase of getMeanings('G2', 'turns').flatMap((meaning) => meaning.phrases)) {
    writePhraseProgress(database, language, phrase.id, { ...INITIAL_PROGRESS, isKnown: true });
  }
}

test('the empty state leads to a full test', async () => {
  await openProgress();
  await pressText('Take a full test');
  expect(screen.getByTestId('start-drive')).toBeOnTheScreen();
});

test('the calendar and the streaks reflect the study days', async () => {
  await openProgress((database) => {
    for (const date of ['2027-01-02', '2027-01-03', '2027-01-10'])
      writeStudyDay(database, date, 10);
    writeStudyDay(database, '2027-01-11', 4);
  });
  expect(screen.getByLabelText('January 10, 2027: Goal reached')).toBeOnTheScreen();
  expect(screen.getByLabelText('January 11, 2027: Some practice')).toBeOnTheScreen();
  expect(screen.getByTestId('current-streak')).toHaveTextContent(/1 day/);
  expect(screen.getByTestId('best-streak')).toHaveTextContent(/2 days/);
});

test('a mastery row starts a quiz of its section', async () => {
  const services = await openProgress();
  await pressTestId('mastery-manoeuvres');
  expect(getHeardWording(services).meaning.collectionId).toBe('manoeuvres');
});

test('English mastery does not count as French mastery', async () => {
  await openProgress((database) => masterTurns(database, 'en'), { testLanguage: 'fr' });
  expect(screen.getByLabelText('Turns, 100% mastered')).toBeOnTheScreen();

  await pressTestId('tab-settings');
  await pressTestId('pack-download');
  await pressTestId('tab-progress');
  expect(screen.getByLabelText('Turns, 0% mastered')).toBeOnTheScreen();
  expect(screen.getByTestId('mastery-scope')).toHaveTextContent('G2 · French');
});

test('a new quiz appears under All practice, and not under Full tests', async () => {
  const services = await openProgress();
  await pressText('All practice');
  await pressTestId('mastery-turns');
  await finishQuiz(services, 2);
  await pressTestId('done');
  expect(screen.getByText('8 of 10 · Listening quiz')).toBeOnTheScreen();

  await pressText('Full tests');
  expect(screen.queryByTestId('attempt')).toBeNull();
});

test('attempts load one page at a time, newest first', async () => {
  const attemptIds = Array.from({ length: ATTEMPT_PAGE_SIZE + 5 }, (_, index) => `id_${index}`);
  await openProgress((database) =>
    attemptIds.forEach((id, index) =>
      writeAttempt(database, { ...ATTEMPT, id, finishedAt: START_TIMESTAMP - index }),
    ),
  );
  const getList = () => screen.getByTestId('attempt-list');
  expect(getList().props.data).toHaveLength(ATTEMPT_PAGE_SIZE);

  fireEvent(getList(), 'endReached');
  fireEvent(getList(), 'endReached');
  expect(getList().props.data.map(({ id }) => id)).toEqual(attemptIds);
});

describe('the review', () => {
  test('shows the score and plays each instruction', async () => {
    const { audioPlayer } = await openReview([{}]);
    expect(screen.getByText('21 needed to pass')).toBeOnTheScreen();
    await pressTestId('play');
    expect(audioPlayer.activeClip).toMatchObject({ phraseId: SAMPLE_PHRASE_ID, language: 'en' });
  });

  test('shows the choice made and the right one', async () => {
    const chosenId = getMeanings('G2', 'turns').find(({ id }) => id !== SAMPLE_MEANING_ID).id;
    await openReview([{ chosenId }]);
    const list = screen.getByTestId('review-list');
    const getText = (meaningId) => getTranslation(meaningId, 'pa').text;
    expect(list).toHaveTextContent(
      `Your choice${getText(chosenId)}Correct answer${getText(SAMPLE_MEANING_ID)}`,
      { exact: false },
    );
  });

  test('marks an answer that timed out', async () => {
    await openReview([{ chosenId: null }]);
    expect(screen.getByText('Time ran out before you answered')).toBeOnTheScreen();
  });

  test('filters to the missed answers', async () => {
    await openReview([{}, {}, { chosenId: null }]);
    await pressText('Missed (1)');
    expect(screen.getAllByTestId('play')).toHaveLength(1);
  });

  test('ignores a phrase and a meaning that no longer exist', async () => {
    await openReview([{ phraseId: 'removed_phrase' }, { chosenId: 'removed_meaning' }]);
    expect(screen.getAllByTestId('play')).toHaveLength(1);
    expect(screen.queryByText('Your choice')).toBeNull();
  });

  test('closes when a reset deletes its attempt', async () => {
    await openReview([{}]);
    await pressTestId('tab-settings');
    await pressTestId('setting-reset');
    await pressTestId('confirm');
    await pressTestId('tab-progress');
    expect(screen.getByText('Your results will appear here')).toBeOnTheScreen();
  });
});
