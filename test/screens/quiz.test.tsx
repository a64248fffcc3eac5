import { act, fireEvent, screen } from '@testing-library/react-native';

import { getTranslation } from '../../src/data/translations';
import { getPlainText, splitKeywords } from '../../src/domain/content';
import {
  endClip,
  failWrites,
  pressTestId,
  pressText,
  readRows,
  renderApp,
} from '../support/renderApp';
import { answerQuestion, finishQuiz, getChoice, getHeardWording } from '../support/sessionActions';

async function startQuiz(profile = {}) {
  const services = await renderApp({ profile });
  await pressTestId('quick-quiz');
  return services;
}

test('acceptance 4: the phrase is nowhere in the tree before the answer', async () => {
  const services = await startQuiz();
  await endClip(services);

  const text = getPlainText(getHeardWording(services).phrase, 'en');
  const labels = screen.root.findAll(({ props }) =>
    [props['aria-label'], props.accessibilityLabel, props.accessibilityHint].some((label) =>
      label?.includes(text),
    ),
  );
  expect(labels).toHaveLength(0);
  expect(screen.queryByText(text, { exact: false, includeHiddenElements: true })).toBeNull();
});

test('acceptance 4: the answer reveals the English text and marks the right meaning', async () => {
  const services = await startQuiz();
  await answerQuestion(services, false);

  const { meaning, phrase } = getHeardWording(services);
  expect(screen.getByText(getPlainText(phrase, 'en'))).toBeOnTheScreen();
  const choice = screen.getByTestId(`choice-${meaning.id}`);
  expect(choice).toHaveTextContent(getTranslation(meaning.id, 'pa').text);
  expect(choice).toContainElement(screen.getByLabelText('Correct answer'));
});

test('the feedback highlights the keywords', async () => {
  const services = await startQuiz();
  await answerQuestion(services);

  const keyword = splitKeywords(getHeardWording(services).phrase.textEn).find(
    (part) => part.isKeyword,
  );
  expect(screen.getAllByText(keyword.text).at(-1)).toHaveStyle({ backgroundColor: '#FFE9A8' });
});

test('the first clip plays by itself in the default voice and speed', async () => {
  const { audioPlayer } = await startQuiz({ defaultVoice: 'male', defaultSpeed: 'slow' });
  expect(audioPlayer.playedClips).toMatchObject([{ language: 'en', voice: 'male', speed: 'slow' }]);
});

test('Slow plays the same phrase slowly', async () => {
  const { audioPlayer } = await startQuiz();
  await pressText('Slow');
  expect(audioPlayer.activeClip).toEqual({ ...audioPlayer.playedClips[0], speed: 'slow' });
});

test('Your choice plays the meaning that was wrongly chosen', async () => {
  const services = await startQuiz();
  const chosenTestId = getChoice(services, false).props.testID;
  await answerQuestion(services, false);
  await pressText('Your choice');
  expect(`choice-${getHeardWording(services).meaning.id}`).toBe(chosenTestId);
});

test('each answer is stored at once', async () => {
  const services = await startQuiz();
  await answerQuestion(services);
  expect(readRows(services, 'SELECT phrase_id, correct_count FROM phrase_progress')).toEqual([
    { phrase_id: getHeardWording(services).phrase.id, correct_count: 1 },
  ]);
});

test('two taps before a render answer once', async () => {
  const services = await startQuiz();
  const [wrongChoice, rightChoice] = [getChoice(services, false), getChoice(services, true)];
  await act(async () => {
    fireEvent.press(wrongChoice);
    fireEvent.press(rightChoice);
  });
  expect(readRows(services, 'SELECT is_correct FROM attempt_item')).toEqual([{ is_correct: 0 }]);
});

test('a double tap on Next skips nothing', async () => {
  const services = await startQuiz();
  await answerQuestion(services);
  await act(async () => {
    fireEvent.press(screen.getByTestId('next'));
    fireEvent.press(screen.getByTestId('next'));
  });
  await pressTestId('next');
  expect(screen.getByText('2 / 10')).toBeOnTheScreen();
});

test('an answer gives one haptic', async () => {
  const services = await startQuiz();
  await answerQuestion(services, false);
  expect(services.device.playHaptic.mock.calls).toEqual([['error']]);
});

test('the result shows the score and the number missed', async () => {
  await finishQuiz(await startQuiz(), 3);
  expect(screen.getByText('7 of 10 correct')).toBeOnTheScreen();
  expect(screen.getByText('Review missed (3)')).toBeOnTheScreen();
});

test('Retry missed asks exactly the missed phrases', async () => {
  const services = await startQuiz();
  const getPlayedIds = () => services.audioPlayer.playedClips.map((clip) => clip.phraseId);
  await finishQuiz(services, 3);
  await pressTestId('retry-missed');
  await finishQuiz(services);
  expect(getPlayedIds().slice(10).sort()).toEqual(getPlayedIds().slice(0, 3).sort());
});

test('the hub starts a quiz of the chosen section and length', async () => {
  const services = await renderApp();
  await pressTestId('tab-practise');
  await pressTestId('section-picker');
  await pressText('Turns');
  await pressText('20');
  await pressTestId('start-quiz');
  expect(screen.getByText('1 / 20')).toBeOnTheScreen();
  expect(getHeardWording(services).meaning.collectionId).toBe('turns');
});

test('leaving stops the clip', async () => {
  const { audioPlayer } = await startQuiz();
  await pressTestId('exit');
  expect(audioPlayer.activeClip).toBeNull();
});

test('the screen stays awake only during the session', async () => {
  const { device } = await startQuiz();
  expect(device.awakeLockCount).toBe(1);
  await pressTestId('exit');
  expect(device.awakeLockCount).toBe(0);
});

describe('a clip that cannot play', () => {
  test('shows the toast and the text', async () => {
    const services = await startQuiz();
    await endClip(services, 'failed');
    expect(screen.getByText('Recording unavailable')).toBeOnTheScreen();
    expect(
      screen.getByText(getPlainText(getHeardWording(services).phrase, 'en')),
    ).toBeOnTheScreen();
  });

  test('is not scored, and the quiz goes on', async () => {
    const services = await startQuiz();
    await endClip(services, 'failed');
    await pressTestId('next');
    await finishQuiz(services);
    expect(screen.getByText('9 of 9 correct')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  test('is shown beside the feedback', async () => {
    const services = await startQuiz();
    failWrites(services);
    await answerQuestion(services);
    expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('is made up by the next answer', async () => {
    const services = await startQuiz();
    failWrites(services);
    await answerQuestion(services);
    await pressTestId('next');
    services.onDatabaseWrite.mockReset();
    await answerQuestion(services);
    expect(readRows(services, 'SELECT items_answered FROM study_day')).toEqual([
      { items_answered: 2 },
    ]);
  });

  test('makes leaving ask first', async () => {
    const services = await startQuiz();
    failWrites(services);
    await answerQuestion(services);
    await pressTestId('exit');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

test('a replay that fails shows the text and leaves the item unscored', async () => {
  const services = await renderApp();
  await pressTestId('quick-quiz');
  await pressTestId('replay');
  await endClip(services, 'failed');
  expect(screen.getByText(getPlainText(getHeardWording(services).phrase, 'en'))).toBeOnTheScreen();
  expect(screen.getByTestId('next')).toBeEnabled();
});
