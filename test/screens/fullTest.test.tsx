import { act, fireEvent, screen } from '@testing-library/react-native';

import { getWording } from '../../src/data/content';
import { getTranslation } from '../../src/data/translations';
import { getPlainText } from '../../src/domain/content';
import { endClip, pressTestId, pressText, readRows } from '../support/renderApp';
import {
  answerQuestion,
  finishDrive,
  getChoice,
  getHeardWording,
  renderDrive,
} from '../support/sessionActions';

async function hearRepeat(services) {
  await pressTestId('repeat');
  await endClip(services);
}

describe('acceptance 6: a G test', () => {
  test('plays 32 instructions, highway included, once each in one voice at normal speed', async () => {
    const services = await renderDrive({ profile: { testLevel: 'G', defaultSpeed: 'slow' } });
    await finishDrive(services);

    const clips = services.audioPlayer.playedClips;
    const meanings = clips.map((clip) => getWording(clip.phraseId).meaning);
    expect(clips).toHaveLength(32);
    expect(new Set(meanings).size).toBe(32);
    expect(meanings.filter((meaning) => meaning.collectionId === 'highway')).toHaveLength(7);
    expect(clips.map(({ voice, speed }) => `${voice} ${speed}`)).toEqual(
      Array(32).fill(`${clips[0].voice} normal`),
    );
  });

  test('disables the repeat button after three requests', async () => {
    const services = await renderDrive({ profile: { testLevel: 'G' } });
    await endClip(services);
    for (let count = 0; count < 4; count += 1) await hearRepeat(services);

    expect(screen.getByTestId('repeat')).toBeDisabled();
    expect(screen.getByText('No repeats left')).toBeOnTheScreen();
    expect(services.audioPlayer.playedClips).toHaveLength(4);
  });

  test('passes with 28 of 32', async () => {
    const services = await renderDrive({ profile: { testLevel: 'G' } });
    await finishDrive(services, 4);

    expect(screen.getByText('You passed')).toBeOnTheScreen();
    expect(screen.getByText('1/5')).toBeOnTheScreen();
    expect(readRows(services, 'SELECT correct_count, total_count, is_passed FROM attempt')).toEqual(
      [{ correct_count: 28, total_count: 32, is_passed: 1 }],
    );
  });
});

test('20 of 25 does not pass', async () => {
  await finishDrive(await renderDrive(), 5);
  expect(screen.getByText('Keep practising')).toBeOnTheScreen();
  expect(screen.getByText('21 needed to pass')).toBeOnTheScreen();
});

test('the choices appear only when the clip ends', async () => {
  const services = await renderDrive();
  expect(screen.queryAllByTestId(/^choice-/)).toHaveLength(0);
  await endClip(services);
  expect(screen.getAllByTestId(/^choice-/)).toHaveLength(4);
});

test('the phrase is never shown during the drive', async () => {
  const services = await renderDrive();
  await endClip(services);
  const text = getPlainText(getHeardWording(services).phrase, 'en');
  expect(screen.queryByText(text, { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByLabelText(text, { exact: false })).toBeNull();
});

test('the choices stay during a repeat', async () => {
  const services = await renderDrive();
  await endClip(services);
  await pressTestId('repeat');
  expect(screen.getAllByTestId(/^choice-/)).toHaveLength(4);
});

test('the repeat button says the French sentence in a French test', async () => {
  await renderDrive({ profile: { testLanguage: 'fr' } });
  expect(screen.getByTestId('repeat')).toHaveTextContent(/Pouvez-vous répéter/);
});

test('the answer cards show their meanings', async () => {
  const services = await renderDrive();
  await endClip(services);
  const { meaning } = getHeardWording(services);
  expect(getChoice(services, true)).toHaveTextContent(getTranslation(meaning.id, 'pa').text);
});

test('Pictures only shows no meaning on any card, and the attempt records it', async () => {
  const services = await renderDrive({ isPicturesOnly: true });
  while (screen.queryByTestId('repeat')) {
    await endClip(services);
    expect(screen.queryByText(/\p{Script=Gurmukhi}/u)).toBeNull();
    await answerQuestion(services);
  }
  expect(readRows(services, 'SELECT is_pictures_only FROM attempt')).toEqual([
    { is_pictures_only: 1 },
  ]);
});

test('a double tap on a card answers once and skips nothing', async () => {
  const services = await renderDrive();
  await endClip(services);
  const choice = getChoice(services, true);
  await act(async () => {
    fireEvent.press(choice);
    fireEvent.press(choice);
  });
  expect(screen.getByText('2 / 25')).toBeOnTheScreen();
});

test('a double tap on the repeat button costs one request', async () => {
  const services = await renderDrive();
  await endClip(services);
  await act(async () => {
    fireEvent.press(screen.getByTestId('repeat'));
    fireEvent.press(screen.getByTestId('repeat'));
  });
  expect(screen.getByText('2 repeats left')).toBeOnTheScreen();
});

test('answering during a repeat does not refund it', async () => {
  const services = await renderDrive();
  await endClip(services);
  await pressTestId('repeat');
  await act(async () => fireEvent.press(getChoice(services, true)));
  expect(screen.getByText('2 repeats left')).toBeOnTheScreen();
  expect(screen.getByText('The examiner is speaking')).toBeOnTheScreen();
});

describe('quitting', () => {
  test('asks first, and can be cancelled', async () => {
    await renderDrive();
    await pressTestId('exit');
    await pressText('Keep driving');
    expect(screen.getByText('1 / 25')).toBeOnTheScreen();
  });

  test('leaves nothing stored and nothing playing', async () => {
    const services = await renderDrive();
    await answerQuestion(services);
    await pressTestId('exit');
    await pressText('Quit');

    expect(screen.getByTestId('quick-quiz')).toBeOnTheScreen();
    expect(services.audioPlayer.activeClip).toBeNull();
    for (const table of ['attempt', 'attempt_item', 'phrase_progress', 'study_day']) {
      expect(readRows(services, `SELECT * FROM ${table}`)).toEqual([]);
    }
  });
});

test('a double tap on Keep driving does not reach the repeat button under it', async () => {
  await endClip(await renderDrive());
  await pressTestId('exit');
  await pressText('Keep driving');
  await pressTestId('repeat');
  expect(screen.getByText('3 repeats left')).toBeOnTheScreen();
});
