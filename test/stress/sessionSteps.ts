// Each step drives the app and updates the model. `app` is `{ services, failedWriteCount }`.

import { screen } from '@testing-library/react-native';

import { RESPONSE_WINDOW_MS } from '../../src/domain/drill';
import { TAP_GUARD_MS } from '../../src/hooks/useTapGuard';
import { FEEDBACK_DURATIONS_MS } from '../../src/screens/drill/useDrill';
import { advanceTime, endClip, pressTestId, pressText, setForeground } from '../support/renderApp';
import { answerQuestion, getHeardWording, startDrive } from '../support/sessionActions';
import { checkStoredData } from './appChecks';
import {
  getLocalDate,
  isAborted,
  isAsking,
  isFinished,
  openSession,
  recordSave,
} from './learnerModel';

const HOUR_MS = 60 * 60 * 1000;

async function runSavingAction(model, app, action) {
  const { failedWriteCount } = app;
  await action();
  recordSave(model, app.failedWriteCount > failedWriteCount);
  checkStoredData(model, app.services);
}

/** Leaves an answered or unplayable item of a quiz or a drill. */
async function advanceItem(model, app, feedbackDurationMs) {
  const { session } = model;
  const advance = () =>
    session.mode === 'quiz' ? pressTestId('next') : advanceTime(feedbackDurationMs);
  session.remainingCount -= 1;
  session.isFirstPlay = true;
  await (isFinished(session) ? runSavingAction(model, app, advance) : advance());
}

export async function startSession(model, _app, mode) {
  if (mode === 'quiz') await pressTestId('quick-quiz');
  if (mode === 'full') await startDrive();
  if (mode === 'drill') {
    for (const testId of ['tab-practise', 'practise-drill', 'start-drill']) {
      await pressTestId(testId);
    }
    await advanceTime(TAP_GUARD_MS);
  }
  openSession(model, mode);
}

/** `response` is `right`, `wrong` or `timeout`; outside the drill a timeout is a wrong choice. */
async function answerItem(model, app, response) {
  const { session } = model;
  const { services } = app;
  const isCorrect = response === 'right';
  const phraseId = getHeardWording(services).phrase.id;
  session.answers.push({ phraseId, isCorrect, date: getLocalDate(model) });
  if (session.mode === 'full') {
    session.remainingCount -= 1;
    session.failureCount = 0;
    session.isFirstPlay = true;
  }

  await runSavingAction(model, app, async () => {
    if (response !== 'timeout' || session.mode !== 'drill') {
      return answerQuestion(services, isCorrect);
    }
    await endClip(services);
    await advanceTime(RESPONSE_WINDOW_MS);
  });
  if (session.mode !== 'full') await advanceItem(model, app, FEEDBACK_DURATIONS_MS.incorrect);
}

export async function answerItems(model, app, responses) {
  for (const response of responses) {
    if (isAsking(model)) await answerItem(model, app, response);
  }
}

async function replaceInstruction(session) {
  session.isFirstPlay = true;
  if (!isAborted(session)) await pressTestId('resume');
}

async function resumeDrill() {
  await pressTestId('resume');
  await advanceTime(TAP_GUARD_MS);
}

async function requestRepeat({ session }, { services }, outcome) {
  await endClip(services);
  session.isFirstPlay = false;
  session.failureCount = 0;
  await pressTestId('repeat');
  const isAllowed = session.repeatCount < 3;
  expect(services.audioPlayer.activeClip !== null).toBe(isAllowed);
  if (!isAllowed) return;

  await endClip(services, outcome);
  if (outcome === 'finished') {
    session.repeatCount += 1;
  } else {
    if (outcome === 'failed') session.failureCount = 1;
    await replaceInstruction(session);
  }
}

/** A repeat request in the full test, Replay in the quiz, pause and resume in the drill. */
export async function repeatClip(model, app, outcome) {
  const { session } = model;
  if (session.mode === 'full') return requestRepeat(model, app, outcome);
  if (session.mode === 'drill') {
    await pressTestId('pause');
    return resumeDrill();
  }
  await pressTestId('replay');
  await endClip(app.services, outcome);
  session.isFirstPlay = false;
  if (outcome === 'failed') await advanceItem(model, app);
}

export async function failClips(model, app, clipCount) {
  const { session } = model;
  for (let index = 0; index < clipCount && isAsking(model); index += 1) {
    await endClip(app.services, 'failed');
    session.failureCount += 1;
    if (session.mode === 'full') await replaceInstruction(session);
    else await advanceItem(model, app, FEEDBACK_DURATIONS_MS.unplayable);
  }
}

/** Sends the app to the background, moves the clock by `hourCount`, and returns. */
export async function visitBackground(model, { services }, hourCount) {
  await setForeground(services, false);
  model.timestamp += hourCount * HOUR_MS;
  services.clock.timestamp = model.timestamp;
  await setForeground(services, true);
  if (!isAsking(model)) return;

  const { session } = model;
  if (session.mode === 'quiz') session.isFirstPlay = false;
  if (session.mode === 'drill') await resumeDrill();
  if (session.mode === 'full' && session.isFirstPlay) {
    session.failureCount = 0;
    await replaceInstruction(session);
  }
}

export async function retrySave(model, app) {
  await advanceTime(TAP_GUARD_MS);
  await runSavingAction(model, app, () => pressText('Try again'));
}

export async function quitSession(model) {
  const { mode, hasSaveError } = model.session;
  await advanceTime(TAP_GUARD_MS);
  await pressTestId('exit');
  const isConfirmed = hasSaveError || (mode === 'full' && isAsking(model));
  expect(screen.queryByTestId('confirm') !== null).toBe(isConfirmed);
  if (isConfirmed) await pressTestId('confirm');
  await pressTestId('tab-home');
  model.session = null;
}
