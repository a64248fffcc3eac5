import { screen } from '@testing-library/react-native';

import { getMeanings } from '../../src/data/content';
import { getTranslation } from '../../src/data/translations';
import { pressElement, pressTestId, readRows, renderApp } from '../support/renderApp';

const SIGNALS = getMeanings('G2', 'signals');

async function openSignals() {
  const services = await renderApp();
  await pressTestId('tab-learn');
  await pressTestId('hand-signals');
  return services;
}

async function startSignalQuiz() {
  const services = await openSignals();
  await pressTestId('quiz-signals');
  return services;
}

/** Identifies the quiz's picture by its accessibility label. */
function getShownSignal() {
  return SIGNALS.find(({ id }) => screen.queryByLabelText(getTranslation(id, 'pa').note));
}

test('every signal has a card, and the gestures are labelled as not official', async () => {
  await openSignals();

  expect(screen.getAllByTestId(/^signal_/)).toHaveLength(SIGNALS.length);
  expect(screen.getByText(/common, not official/)).toBeOnTheScreen();
});

test('a card flips to its phrase, meaning and note', async () => {
  await openSignals();
  expect(screen.queryByText('Turn left.')).toBeNull();
  await pressTestId('signal_turn_left');

  const { text, note } = getTranslation('signal_turn_left', 'pa');
  for (const expectedText of ['Turn left.', text, note]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test('a flipped card plays its phrase until it is flipped back', async () => {
  const { audioPlayer } = await openSignals();
  await pressTestId('signal_turn_left');
  await pressElement(screen.getByLabelText('Play: Turn left.'));
  expect(audioPlayer.activeClip).toMatchObject({ phraseId: 'signal_turn_left_1' });

  await pressTestId('signal_turn_left');
  expect(audioPlayer.activeClip).toBeNull();
});

test('the quiz shows a picture and four meanings, and plays nothing', async () => {
  const { audioPlayer } = await startSignalQuiz();

  expect(screen.getAllByTestId(/^choice-/)).toHaveLength(4);
  expect(screen.getByTestId(`choice-${getShownSignal().id}`)).toBeOnTheScreen();
  expect(audioPlayer.playedClips).toEqual([]);
});

test('a finished quiz of examiner gestures is stored with its score', async () => {
  const services = await startSignalQuiz();
  const signalTypes = [];
  while (screen.queryByTestId('next')) {
    const { id, signalType } = getShownSignal();
    signalTypes.push(signalType);
    await pressTestId(`choice-${id}`);
    await pressTestId('next');
  }

  expect(signalTypes).not.toContain('driver_arm');
  expect(screen.getByText('All correct')).toBeOnTheScreen();
  expect(readRows(services, 'SELECT mode, correct_count AS correctCount FROM attempt')).toEqual([
    { mode: 'signals', correctCount: signalTypes.length },
  ]);
});
