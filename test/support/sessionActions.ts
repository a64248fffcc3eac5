import { screen } from '@testing-library/react-native';

import { getWording } from '../../src/data/content';
import { TAP_GUARD_MS } from '../../src/hooks/useTapGuard';
import { advanceTime, endClip, pressElement, pressTestId, renderApp } from './renderApp';

/** Returns the meaning and the phrase of the last clip that was played. */
export function getHeardWording(services) {
  return getWording(services.audioPlayer.playedClips.at(-1).phraseId);
}

export function getChoice(services, isCorrect) {
  const correctTestId = `choice-${getHeardWording(services).meaning.id}`;
  return screen
    .getAllByTestId(/^choice-/)
    .find((choice) => (choice.props.testID === correctTestId) === isCorrect);
}

/** Lets the clip finish, then taps the right choice or a wrong one. */
export async function answerQuestion(services, isCorrect = true) {
  await endClip(services);
  await pressElement(getChoice(services, isCorrect));
}

/** Answers an open quiz up to its result; the first `missCount` answers are wrong. */
export async function finishQuiz(services, missCount = 0) {
  for (let index = 0; screen.queryByTestId('next'); index += 1) {
    await answerQuestion(services, index >= missCount);
    await pressTestId('next');
  }
  await advanceTime(TAP_GUARD_MS);
}

/** Starts a full test from Home. */
export async function startDrive({ isPicturesOnly = false } = {}) {
  await pressTestId('full-test');
  if (isPicturesOnly) await pressTestId('pictures-only');
  await pressTestId('start-drive');
}

export async function renderDrive({ profile = {}, isPicturesOnly = false } = {}) {
  const services = await renderApp({ profile });
  await startDrive({ isPicturesOnly });
  return services;
}

/** Answers an open drive up to its result; the first `missCount` answers are wrong. */
export async function finishDrive(services, missCount = 0) {
  for (let index = 0; screen.queryByTestId('repeat'); index += 1) {
    await answerQuestion(services, index >= missCount);
  }
  await advanceTime(TAP_GUARD_MS);
}
