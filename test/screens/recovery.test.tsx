import { screen } from '@testing-library/react-native';

import { migrateDatabase } from '../../src/db/migrations';
import { PROFILE_KEY } from '../../src/store/profileStore';
import * as fonts from '../../src/theme/fonts';
import { pressTestId, pressText, readRows, renderApp } from '../support/renderApp';

function writeNewerDatabase({ databaseFile }) {
  databaseFile
    .open()
    .execute('CREATE TABLE later (id); INSERT INTO later VALUES (7); PRAGMA user_version = 99');
}

describe('a database from a newer version', () => {
  test('is reported and left unchanged', async () => {
    const services = await renderApp({ prepareServices: writeNewerDatabase });
    await pressText('Try again');
    expect(screen.getByText('Please update ClearTurn')).toBeOnTheScreen();
    expect(readRows(services, 'SELECT * FROM later')).toEqual([{ id: 7 }]);
  });

  test('is kept when the learner cancels the deletion', async () => {
    const services = await renderApp({ prepareServices: writeNewerDatabase });
    await pressText('Start again from zero');
    await pressTestId('cancel');
    expect(readRows(services, 'SELECT * FROM later')).toEqual([{ id: 7 }]);
  });

  test('is replaced after the learner confirms', async () => {
    await renderApp({ prepareServices: writeNewerDatabase });
    await pressText('Start again from zero');
    await pressText('Delete progress');
    expect(screen.getByTestId('quick-quiz')).toBeOnTheScreen();
  });
});

test('a database that will not open is reported, and a retry can succeed', async () => {
  await renderApp({
    prepareServices: ({ databaseFile }) =>
      jest.spyOn(databaseFile, 'open').mockImplementationOnce(() => {
        throw new Error('unable to open database file');
      }),
  });
  expect(screen.getByText('Your progress could not be opened')).toBeOnTheScreen();
  await pressText('Try again');
  expect(screen.getByTestId('quick-quiz')).toBeOnTheScreen();
});

test('a profile that cannot be read is reported and not overwritten', async () => {
  const { keyValueStore } = await renderApp({
    prepareServices: (services) =>
      services.keyValueStore.getItem.mockRejectedValue(new Error('I/O')),
  });
  expect(screen.getByText('ClearTurn could not start')).toBeOnTheScreen();
  expect(keyValueStore.setItem).not.toHaveBeenCalledWith(PROFILE_KEY, expect.anything());
});

test('a failed profile write is shown', async () => {
  const { keyValueStore } = await renderApp({ profile: null });
  keyValueStore.setItem.mockRejectedValue(new Error('disk is full'));
  await pressTestId('level-G');
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
});

test('progress for a phrase that no longer exists is ignored', async () => {
  await renderApp({
    prepareServices({ databaseFile }) {
      migrateDatabase(databaseFile.open());
      databaseFile
        .open()
        .execute(`INSERT INTO phrase_progress VALUES ('en', 'removed_1', 3, 3, 0, 1, 1, 1, 0)`);
    },
  });
  expect(screen.getByLabelText('0% mastered')).toBeOnTheScreen();
});

test('a rendering error is reported, and the recovery screen restarts the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp();
  const error = new Error('Simulated failure');
  services.device.createUuid = () => {
    throw error;
  };
  await pressTestId('quick-quiz');
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);

  await pressText('Restart ClearTurn');
  expect(screen.getByTestId('quick-quiz')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a font that does not load is reported, and the app still starts', async () => {
  const error = new Error('Font registration failed');
  jest.spyOn(fonts, 'loadFonts').mockRejectedValueOnce(error);
  const { crashReporter } = await renderApp();
  expect(screen.getByTestId('quick-quiz')).toBeOnTheScreen();
  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});
