import { act, fireEvent, screen } from '@testing-library/react-native';

import { RESPONSE_WINDOW_MS } from '../../src/domain/drill';
import { TAP_GUARD_MS } from '../../src/hooks/useTapGuard';
import { FEEDBACK_DURATIONS_MS } from '../../src/screens/drill/useDrill';
import {
  advanceTime,
  endClip,
  failWrites,
  pressTestId,
  pressText,
  readRows,
  renderApp,
  setForeground,
} from '../support/renderApp';
import { answerQuestion, getChoice } from '../support/sessionActions';

async function tapStart() {
  const services = await renderApp();
  await pressTestId('tab-practise');
  await pressTestId('practise-drill');
  await pressTestId('start-drill');
  return services;
}

async function renderDrill() {
  const services = await tapStart();
  await advanceTime(TAP_GUARD_MS);
  return services;
}

async function advanceClock(services, durationMs) {
  services.clock.timestamp += durationMs;
  await advanceTime(durationMs);
}

const readItems = (services) =>
  readRows(services, 'SELECT chosen_id, is_correct FROM attempt_item');

test('20 instructions follow one another up to the summary', async () => {
  const services = await renderDrill();
  for (let index = 0; index < 20; index += 1) {
    await answerQuestion(services, index >= 2);
    await advanceTime(index >= 2 ? FEEDBACK_DURATIONS_MS.correct : FEEDBACK_DURATIONS_MS.incorrect);
  }
  expect(screen.getByText('18 of 20 correct')).toBeOnTheScreen();
});

test('the screen stays awake during the drill', async () => {
  const { device } = await renderDrill();
  expect(device.awakeLockCount).toBe(1);
});

test('the cards show pictures alone', async () => {
  await endClip(await renderDrill());
  expect(screen.queryByText(/\p{Script=Gurmukhi}/u)).toBeNull();
});

test('the window does not run while the clip plays', async () => {
  const services = await renderDrill();
  await advanceClock(services, RESPONSE_WINDOW_MS * 2);
  expect(readItems(services)).toEqual([]);
});

test('a timeout is a miss', async () => {
  const services = await renderDrill();
  await endClip(services);
  await advanceClock(services, RESPONSE_WINDOW_MS);
  expect(screen.getByText('Time is up')).toBeOnTheScreen();
  expect(readItems(services)).toEqual([{ chosen_id: null, is_correct: 0 }]);
});

test('a tap as the window closes counts once', async () => {
  const services = await renderDrill();
  await endClip(services);
  await advanceClock(services, RESPONSE_WINDOW_MS - 1);
  const choice = getChoice(services, true);
  await act(async () => {
    fireEvent.press(choice);
    jest.advanceTimersByTime(1);
  });
  expect(readItems(services)).toMatchObject([{ is_correct: 1 }]);
});

test('the background pauses the window, which resumes with the time that was left', async () => {
  const services = await renderDrill();
  await endClip(services);
  await advanceClock(services, 4000);
  await setForeground(services, false);
  await advanceClock(services, 60000);
  await setForeground(services, true);
  await pressText('Resume');

  await advanceClock(services, 1999);
  expect(readItems(services)).toHaveLength(0);
  await advanceClock(services, 1);
  expect(readItems(services)).toHaveLength(1);
});

test('a pause during the clip stops it, and resuming plays it again', async () => {
  const { audioPlayer } = await renderDrill();
  await pressTestId('pause');
  expect(audioPlayer.activeClip).toBeNull();
  await pressText('Resume');
  expect(audioPlayer.playedClips).toEqual([audioPlayer.activeClip, audioPlayer.activeClip]);
});

test('quitting keeps the answers given', async () => {
  const services = await renderDrill();
  await answerQuestion(services);
  await pressTestId('pause');
  await pressText('Quit the drill');
  expect(screen.getByTestId('start-quiz')).toBeOnTheScreen();
  expect(readItems(services)).toHaveLength(1);
});

describe('with an unsaved answer', () => {
  async function renderUnsavedDrill() {
    const services = await renderDrill();
    failWrites(services);
    await answerQuestion(services);
    await advanceTime(FEEDBACK_DURATIONS_MS.correct);
    await endClip(services);
    services.onDatabaseWrite.mockReset();
    return services;
  }

  test('the window does not run behind the exit confirmation', async () => {
    const services = await renderUnsavedDrill();
    await pressTestId('exit');
    await advanceClock(services, RESPONSE_WINDOW_MS);
    expect(readItems(services)).toEqual([]);
  });

  // iOS presents one modal at a time.
  test('the exit confirmation replaces the pause sheet', async () => {
    await renderUnsavedDrill();
    await pressTestId('pause');
    await pressText('Quit the drill');
    expect(screen.getAllByTestId('close-sheet', { includeHiddenElements: true })).toHaveLength(1);

    await pressTestId('cancel');
    expect(screen.getByTestId('resume')).toBeOnTheScreen();
  });
});

test('a double tap on Resume does not reach the card under it', async () => {
  const services = await renderDrill();
  await pressTestId('pause');
  await pressText('Resume');
  await answerQuestion(services);
  expect(readItems(services)).toEqual([]);

  await advanceTime(TAP_GUARD_MS);
  await answerQuestion(services);
  expect(readItems(services)).toHaveLength(1);
});

test('the second tap of a double tap on Start does not answer', async () => {
  const services = await tapStart();
  await answerQuestion(services);
  expect(readItems(services)).toEqual([]);
});
