import { act, fireEvent, screen } from '@testing-library/react-native';

import { STOP_GUARD_MS } from '../../src/screens/speech/useSpeechCheck';
import {
  advanceTime,
  pressTestId,
  pressText,
  readRows,
  renderApp,
  setForeground,
} from '../support/renderApp';

const UNAVAILABLE_MESSAGE = 'On-device speech recognition is not available on this phone';

async function openPhrase(phraseId = 'say_repeat_1', { profile = {}, recognizer = {} } = {}) {
  const services = await renderApp({
    profile,
    prepareServices: (fakes) => Object.assign(fakes.recognizer, recognizer),
  });
  await pressTestId('tab-learn');
  await pressTestId('phrases-you-say');
  await pressTestId(phraseId);
  return services;
}

async function recognizeWith(services, result) {
  await pressTestId('microphone');
  await act(async () => services.recognizer.finish(result));
}

const sayText = (services, transcript) =>
  recognizeWith(services, { status: 'recognized', transcript });

const readAttempts = (services) =>
  readRows(services, 'SELECT language, score, is_passed AS isPassed FROM speak_attempt');

test('acceptance 10: a denied microphone gives an explanation and opens settings', async () => {
  const services = await openPhrase();
  await recognizeWith(services, { status: 'denied' });
  await pressTestId('open-settings');

  expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
  expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('acceptance 10: saying the phrase passes', async () => {
  const services = await openPhrase();
  await sayText(services, 'could you repeat that please');

  expect(screen.getByText('Understood')).toBeOnTheScreen();
  expect(readAttempts(services)).toEqual([{ language: 'en', score: 1, isPassed: 1 }]);
});

test('the microphone returns after it is allowed in settings', async () => {
  const services = await openPhrase('say_repeat_1', { recognizer: { isDenied: true } });
  expect(screen.queryByTestId('microphone')).toBeNull();

  await setForeground(services, false);
  services.recognizer.isDenied = false;
  await setForeground(services, true);
  expect(screen.getByTestId('microphone')).toBeOnTheScreen();
});

test('"right" said for "left" fails and says why', async () => {
  const services = await openPhrase('say_left_or_right_1');
  await sayText(services, 'right or right');

  expect(screen.getByText(/Left and right must match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Words to practise: Left')).toBeOnTheScreen();
  expect(readAttempts(services)).toMatchObject([{ isPassed: 0 }]);
});

test('a dropped negation fails at a passing score and says why', async () => {
  const services = await openPhrase('say_do_not_understand_question_1');
  await sayText(services, 'I do understand the question');

  expect(screen.getByText(/opposite meaning/)).toBeOnTheScreen();
  expect(readAttempts(services)).toMatchObject([{ isPassed: 0 }]);
});

test.each([
  ['an empty', ''],
  ['a very long', 'word '.repeat(2000)],
])('%s transcript scores 0', async (_description, transcript) => {
  const services = await openPhrase();
  await sayText(services, transcript);

  expect(screen.getByText('Try again')).toBeOnTheScreen();
  expect(readAttempts(services)).toMatchObject([{ score: 0 }]);
});

test.each([
  ['timeout', "Didn't hear you, try again"],
  ['failed', 'Your phone could not listen'],
  ['unavailable', UNAVAILABLE_MESSAGE],
])('status %s shows its message and stores nothing', async (status, expectedMessage) => {
  const services = await openPhrase();
  await recognizeWith(services, { status });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(readAttempts(services)).toEqual([]);
});

test('a phone without recognition offers playback only', async () => {
  const services = await openPhrase('say_repeat_1', { recognizer: { isSupported: false } });
  await pressText('Slow');

  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByTestId('microphone')).toBeNull();
  expect(services.audioPlayer.activeClip).toMatchObject({ speed: 'slow' });
});

test('listening stops the clip and blocks playback', async () => {
  const services = await openPhrase();
  await pressText('Listen');
  await pressTestId('microphone');
  await pressText('Slow');

  expect(services.audioPlayer.playedClips).toHaveLength(1);
  expect(services.audioPlayer.activeClip).toBeNull();
});

test('a double tap starts once and keeps listening', async () => {
  const { recognizer } = await openPhrase();
  fireEvent.press(screen.getByTestId('microphone'));
  await pressTestId('microphone');

  expect(recognizer.startedLanguages).toEqual(['en']);
  expect(recognizer.isListening()).toBe(true);
});

test('a later tap stops listening', async () => {
  const { recognizer } = await openPhrase();
  await pressTestId('microphone');
  await advanceTime(STOP_GUARD_MS);
  await pressTestId('microphone');

  expect(recognizer.isListening()).toBe(false);
});

test.each(['exit', 'tab-home', 'next-phrase'])('pressing %s cancels listening', async (testId) => {
  const { recognizer } = await openPhrase();
  await pressTestId('microphone');
  await pressTestId(testId);

  expect(recognizer.isListening()).toBe(false);
});

test('a permission prompt, reported as background, does not cancel listening', async () => {
  const services = await openPhrase();
  await pressTestId('microphone');
  await setForeground(services, false);
  await setForeground(services, true);

  expect(services.recognizer.isListening()).toBe(true);
  expect(screen.getByText(/^Listening\./)).toBeOnTheScreen();
});

test('the next phrase opens without the previous score', async () => {
  const services = await openPhrase();
  await sayText(services, 'could you repeat that please');
  await pressTestId('next-phrase');

  expect(screen.getByText('Could you speak more slowly, please?')).toBeOnTheScreen();
  expect(screen.queryByTestId('speech-score')).toBeNull();
});

test('the list marks a passed phrase on return', async () => {
  const services = await openPhrase('say_thank_you_1');
  await sayText(services, 'thank you have a good day');
  await pressText('Done');

  expect(screen.getAllByLabelText('Said clearly')).toHaveLength(1);
});

test('French is recognised and stored as French without the audio pack', async () => {
  const services = await openPhrase('say_repeat_1', { profile: { testLanguage: 'fr' } });
  await sayText(services, "pouvez-vous répéter s'il vous plaît");

  expect(services.recognizer.startedLanguages).toEqual(['fr']);
  expect(readAttempts(services)).toEqual([{ language: 'fr', score: 1, isPassed: 1 }]);
});

test('a failed save is reported and the score stays', async () => {
  const services = await openPhrase();
  services.onDatabaseWrite.mockImplementation(() => {
    throw new Error('database or disk is full');
  });
  await sayText(services, 'could you repeat that please');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByText('Understood')).toBeOnTheScreen();
});
