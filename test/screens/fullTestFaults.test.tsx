import { screen } from '@testing-library/react-native';

import { getPlainText } from '../../src/domain/content';
import {
  endClip,
  failWrites,
  pressTestId,
  pressText,
  readRows,
  setForeground,
} from '../support/renderApp';
import {
  answerQuestion,
  finishDrive,
  getHeardWording,
  renderDrive,
} from '../support/sessionActions';

describe('an interruption', () => {
  async function interruptAndResume(services) {
    await setForeground(services, false);
    await setForeground(services, true);
    await pressText('Continue the drive');
  }

  test('of the first play resumes with another instruction of the section, at no cost', async () => {
    const services = await renderDrive();
    const interrupted = getHeardWording(services).meaning;
    await interruptAndResume(services);

    const replacement = getHeardWording(services).meaning;
    expect(replacement).not.toBe(interrupted);
    expect(replacement.collectionId).toBe(interrupted.collectionId);
    expect(screen.getByText('1 / 25')).toBeOnTheScreen();
    expect(screen.getByText('3 repeats left')).toBeOnTheScreen();
  });

  test('of a repeat refunds it and replaces the instruction', async () => {
    const services = await renderDrive();
    const interrupted = getHeardWording(services).meaning;
    await endClip(services);
    await pressTestId('repeat');
    await interruptAndResume(services);

    expect(getHeardWording(services).meaning).not.toBe(interrupted);
    expect(screen.getByText('3 repeats left')).toBeOnTheScreen();
  });

  test('while choosing replays nothing', async () => {
    const services = await renderDrive();
    await endClip(services);
    await setForeground(services, false);
    await setForeground(services, true);
    expect(services.audioPlayer.playedClips).toHaveLength(1);
    expect(screen.getAllByTestId(/^choice-/)).toHaveLength(4);
  });
});

describe('a clip that cannot play', () => {
  test('shows the toast and its text', async () => {
    const services = await renderDrive();
    await endClip(services, 'failed');
    expect(screen.getByText('Recording unavailable')).toBeOnTheScreen();
    expect(
      screen.getByText(getPlainText(getHeardWording(services).phrase, 'en')),
    ).toBeOnTheScreen();
  });

  test('is replaced and costs no point', async () => {
    const services = await renderDrive();
    await endClip(services, 'failed');
    await pressTestId('resume');
    await finishDrive(services);
    expect(readRows(services, 'SELECT correct_count FROM attempt')).toEqual([
      { correct_count: 25 },
    ]);
  });

  test('ends the drive with no result the third time in a row', async () => {
    const services = await renderDrive();
    await answerQuestion(services);
    for (let count = 0; count < 2; count += 1) {
      await endClip(services, 'failed');
      await pressTestId('resume');
    }
    await endClip(services, 'failed');
    expect(screen.getByText('The recordings cannot play')).toBeOnTheScreen();
    expect(readRows(services, 'SELECT * FROM attempt')).toEqual([]);
  });

  test('lets the screen sleep once it has ended the drive', async () => {
    const services = await renderDrive();
    for (let count = 0; count < 2; count += 1) {
      await endClip(services, 'failed');
      await pressTestId('resume');
    }
    expect(services.device.awakeLockCount).toBe(1);
    await endClip(services, 'failed');
    expect(services.device.awakeLockCount).toBe(0);
  });
});

test('a failed save keeps the result on screen, and a retry stores it once', async () => {
  const services = await renderDrive();
  failWrites(services);
  await finishDrive(services);
  expect(screen.getByText('You passed')).toBeOnTheScreen();
  expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();

  services.onDatabaseWrite.mockReset();
  await pressText('Try again');
  expect(screen.queryByText(/not saved yet/)).toBeNull();
  expect(readRows(services, 'SELECT items_answered FROM study_day')).toEqual([
    { items_answered: 25 },
  ]);
});
