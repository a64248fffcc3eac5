import { screen, within } from '@testing-library/react-native';

import { ESTIMATED_PACK_BYTES } from '../../src/data/packSize';
import { getPlainText } from '../../src/domain/content';
import { STALL_TIMEOUT_MS } from '../../src/services/frenchPack/fetchBytes';
import {
  advanceTime,
  pressTestId,
  pressText,
  readRows,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { answerQuestion, getHeardWording } from '../support/sessionActions';

const FRENCH_PROFILE = { testLanguage: 'fr' };
const READY_TEXT = 'Ready, with no internet needed';
const DOWNLOAD_LABEL = `Download French recordings (${Math.ceil(ESTIMATED_PACK_BYTES / 1e6)} MB)`;

const getPanel = () => within(screen.getByTestId('pack-panel'));

async function openPackScreen(prepareServices = () => {}) {
  const services = await renderApp({ profile: FRENCH_PROFILE, prepareServices });
  await pressTestId('english-audio-banner');
  return services;
}

async function startStalledDownload() {
  const services = await openPackScreen(({ packServices }) => packServices.setFault('stall'));
  await pressTestId('pack-download');
  return services;
}

async function answerOneQuestion(services) {
  await pressTestId('quick-quiz');
  await answerQuestion(services);
  await pressTestId('exit');
}

test('acceptance 9: offline asks to connect; online downloads; French then plays offline', async () => {
  const services = await openPackScreen(({ packServices }) => packServices.setOffline(true));
  await pressText(DOWNLOAD_LABEL);
  expect(screen.getByText('Connect once to download')).toBeOnTheScreen();

  services.packServices.setOffline(false);
  await pressText('Try again');
  expect(screen.getByText(READY_TEXT)).toBeOnTheScreen();

  services.packServices.setOffline(true);
  await restartApp(services);
  await pressTestId('quick-quiz');
  expect(services.audioPlayer.activeClip.language).toBe('fr');
  expect(screen.queryByTestId('english-audio-banner')).toBeNull();
});

test('the ready screen leads back to where the learner was', async () => {
  await openPackScreen();
  expect(screen.queryByTestId('pack-done')).toBeNull();
  await pressTestId('pack-download');
  await pressTestId('pack-done');
  expect(screen.getByTestId('quick-quiz')).toBeOnTheScreen();
});

test('onboarding offers the download with its size, or later', async () => {
  await renderApp({ profile: null });
  await pressTestId('confirm-level');
  await pressTestId('test-language-fr');
  expect(screen.getByText('Download later')).toBeOnTheScreen();
  await pressText(DOWNLOAD_LABEL);
  expect(screen.getByText(READY_TEXT)).toBeOnTheScreen();
});

describe('a failed download', () => {
  const rejectMoves = (pack) => (pack.fileStore.moveDirectory = () => Promise.reject(new Error()));

  test.each([
    ['server', (pack) => pack.setFault('refuse'), /not available right now/],
    ['checksum', (pack) => pack.setFault('corrupt'), /was damaged/],
    ['invalid_manifest', (pack) => pack.setFault('login_page'), /login page/],
    ['outdated_server', (pack) => pack.publishPack(['turn_left']), /not ready yet/],
    ['storage', rejectMoves, /could not be saved/],
    ['not_configured', (pack) => (pack.manifestUrl = null), /cannot download/],
  ])('explains %s and offers a retry', async (_reason, injectFault, expectedMessage) => {
    await openPackScreen(({ packServices }) => void injectFault(packServices));
    await pressTestId('pack-download');
    expect(getPanel().getByText(expectedMessage)).toBeOnTheScreen();
    expect(getPanel().getByText('Try again')).toBeOnTheScreen();
  });

  test('states the free space needed', async () => {
    await openPackScreen(({ packServices }) => packServices.setStorageLow(true));
    await pressTestId('pack-download');
    expect(getPanel().getByText(/needs [1-9]\d* MB of free space/)).toBeOnTheScreen();
  });

  test('explains a stall after the timeout', async () => {
    await startStalledDownload();
    await advanceTime(STALL_TIMEOUT_MS * 2);
    expect(getPanel().getByText(/too slow/)).toBeOnTheScreen();
  });
});

test('a download shows progress, pauses and resumes', async () => {
  const { packServices } = await startStalledDownload();
  expect(getPanel().getByRole('progressbar')).toBeOnTheScreen();
  await pressTestId('pack-pause');
  expect(getPanel().getByText('Paused')).toBeOnTheScreen();

  packServices.setFault(null);
  await pressText('Resume');
  expect(getPanel().getByText(READY_TEXT)).toBeOnTheScreen();
});

test('Cancel deletes the partial download', async () => {
  const { packServices } = await startStalledDownload();
  await pressTestId('pack-cancel');
  expect(getPanel().getByText(DOWNLOAD_LABEL)).toBeOnTheScreen();
  expect([...packServices.fileStore.files.keys()]).toEqual([]);
});

test('a download continues after its screen is closed', async () => {
  await startStalledDownload();
  await pressTestId('exit');
  await pressTestId('tab-settings');
  expect(getPanel().getByText('Downloading')).toBeOnTheScreen();
});

test('Delete removes the pack only after the confirmation', async () => {
  const { packServices } = await openPackScreen();
  await pressTestId('pack-download');
  await pressTestId('pack-delete');
  await pressTestId('cancel');
  expect(getPanel().getByText(READY_TEXT)).toBeOnTheScreen();

  await pressTestId('pack-delete');
  await pressTestId('confirm');
  expect(getPanel().getByText(DOWNLOAD_LABEL)).toBeOnTheScreen();
  expect([...packServices.fileStore.files.keys()]).toEqual([]);
});

test('without the pack, English plays under the banner and is stored as English', async () => {
  const services = await renderApp({ profile: FRENCH_PROFILE });
  await pressTestId('quick-quiz');
  expect(screen.getByTestId('english-audio-banner')).toBeOnTheScreen();
  expect(services.audioPlayer.activeClip.language).toBe('en');

  await answerQuestion(services);
  expect(readRows(services, 'SELECT language FROM phrase_progress')).toEqual([{ language: 'en' }]);
});

test('without the pack, the French text is under the revealed English', async () => {
  const services = await renderApp({ profile: FRENCH_PROFILE });
  await pressTestId('quick-quiz');
  await answerQuestion(services);

  const { phrase } = getHeardWording(services);
  const texts = [getPlainText(phrase, 'en'), getPlainText(phrase, 'fr')];
  expect(screen.getByTestId('feedback')).toHaveTextContent(texts.join(''), { exact: false });
});

test('answers before and after the download are stored per language', async () => {
  const services = await renderApp({ profile: FRENCH_PROFILE });
  await answerOneQuestion(services);
  await pressTestId('english-audio-banner');
  await pressTestId('pack-download');
  await pressTestId('pack-done');
  await answerOneQuestion(services);

  expect(
    readRows(services, 'SELECT language, seen_count FROM phrase_progress ORDER BY language'),
  ).toEqual([
    { language: 'en', seen_count: 1 },
    { language: 'fr', seen_count: 1 },
  ]);
});
