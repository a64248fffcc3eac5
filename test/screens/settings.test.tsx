import { screen } from '@testing-library/react-native';

import { CREDITS, getLicenceParagraphs } from '../../src/data/licences';
import { getTranslator } from '../../src/i18n/i18n';
import {
  openSettings,
  pressElement,
  pressTestId,
  pressText,
  readRows,
  readStoredProfile,
  renderApp,
} from '../support/renderApp';
import { finishQuiz } from '../support/sessionActions';

async function finishQuickQuiz(services) {
  await pressTestId('tab-home');
  await pressTestId('quick-quiz');
  await finishQuiz(services);
  await pressTestId('done');
  await pressTestId('tab-settings');
}

test('acceptance 2: changing to G shows the Highway section with its phrases', async () => {
  await renderApp();
  await pressTestId('tab-learn');
  expect(screen.queryByText('Highway')).toBeNull();

  await pressTestId('tab-settings');
  await pressTestId('setting-level');
  await pressTestId('level-G');
  await pressTestId('tab-learn');
  expect(screen.getByRole('button', { name: /Highway/ })).toHaveTextContent(/[1-9]\d* phrases/);
});

test('the test date is set and cleared', async () => {
  const services = await openSettings();
  await pressTestId('setting-test-date');
  await pressTestId('date-2027-01-21');
  await pressTestId('save-date');
  expect(screen.getByTestId('setting-test-date')).toHaveTextContent(/January 21, 2027/);

  await pressTestId('setting-test-date');
  await pressText('Clear date');
  expect(readStoredProfile(services).testDate).toBeNull();
});

test('the sample plays in the chosen voice and speed', async () => {
  const services = await openSettings();
  await pressText('Male');
  await pressText('Slow');
  await pressText('Hear a sample');
  expect(services.audioPlayer.activeClip).toMatchObject({ voice: 'male', speed: 'slow' });
  expect(readStoredProfile(services)).toMatchObject({ defaultVoice: 'male', defaultSpeed: 'slow' });
});

test('the row shows a new meaning language in its own script', async () => {
  await openSettings();
  await pressTestId('setting-meaning-language');
  await pressTestId('language-ko');
  expect(screen.getByTestId('setting-meaning-language')).toHaveTextContent(/한국어/);
});

test('the interface language changes without a restart', async () => {
  const services = await openSettings();
  await pressTestId('setting-interface-language');
  await pressTestId('language-es');
  expect(readStoredProfile(services).interfaceLanguage).toBe('es');
  expect(screen.getByText(getTranslator('es')('settings.groups.test'))).toBeOnTheScreen();
});

describe('French as the test language', () => {
  async function selectFrenchTest(meaningLanguage) {
    const services = await openSettings({ testLanguage: 'en', meaningLanguage });
    await pressTestId('setting-test-language');
    await pressTestId('test-language-fr');
    return services;
  }

  test('applies at once and shows the pack', async () => {
    const services = await selectFrenchTest('pa');
    expect(readStoredProfile(services).testLanguage).toBe('fr');
    expect(screen.getByTestId('pack-download')).toBeOnTheScreen();
  });

  test('disables French as a meaning language and says why', async () => {
    await openSettings({ testLanguage: 'fr' });
    await pressTestId('setting-meaning-language');
    expect(screen.getByTestId('language-fr')).toBeDisabled();
    expect(screen.getByText(/cannot also be your meaning language/)).toBeOnTheScreen();
  });

  test('is stored in one write with the meaning language that replaces French', async () => {
    const services = await selectFrenchTest('fr');
    await pressTestId('language-ar');
    expect(services.keyValueStore.setItem).toHaveBeenCalledTimes(1);
    expect(readStoredProfile(services)).toMatchObject({
      testLanguage: 'fr',
      meaningLanguage: 'ar',
    });
  });

  test('changes nothing when the new meaning language is cancelled', async () => {
    const services = await selectFrenchTest('fr');
    await pressTestId('cancel');
    expect(services.keyValueStore.setItem).not.toHaveBeenCalled();
    expect(screen.getByTestId('setting-test-language')).toHaveTextContent(/English/);
  });
});

describe('reset', () => {
  const countRows = (services, table) => readRows(services, `SELECT * FROM ${table}`).length;

  test('acceptance 11: clears streak, attempts and mastery, and keeps profile and pack', async () => {
    const services = await openSettings({ testLanguage: 'fr', testLevel: 'G' });
    await pressTestId('pack-download');
    await finishQuickQuiz(services);
    const expectedProfile = readStoredProfile(services);
    const expectedFileCount = services.packServices.fileStore.files.size;
    await pressTestId('tab-progress');
    await pressText('All practice');
    expect(screen.getByTestId('current-streak')).toHaveTextContent(/1 day/);

    await pressTestId('tab-settings');
    await pressTestId('setting-reset');
    await pressTestId('confirm');
    expect(screen.getByText(/Your progress was reset/)).toBeOnTheScreen();
    expect(screen.getByText('Ready, with no internet needed')).toBeOnTheScreen();
    expect(services.packServices.fileStore.files.size).toBe(expectedFileCount);
    expect(readStoredProfile(services)).toEqual(expectedProfile);
    expect(countRows(services, 'phrase_progress')).toBe(0);

    await pressTestId('tab-progress');
    expect(screen.getByTestId('current-streak')).toHaveTextContent(/0 days/);
    expect(screen.queryByTestId('attempt')).toBeNull();
  });

  test('deletes nothing when it is cancelled', async () => {
    const services = await renderApp();
    await finishQuickQuiz(services);
    await pressTestId('setting-reset');
    await pressTestId('cancel');
    expect(countRows(services, 'attempt')).toBe(1);
  });

  test('reports a failed write instead of success', async () => {
    const services = await openSettings();
    jest.spyOn(services.databaseFile.open(), 'runTransaction').mockImplementation(() => {
      throw new Error('disk I/O error');
    });
    await pressTestId('setting-reset');
    await pressTestId('confirm');
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.queryByText(/Your progress was reset/)).toBeNull();
  });
});

describe('About', () => {
  beforeEach(async () => {
    await openSettings();
    await pressTestId('setting-about');
  });

  test('shows the version, the notices and the honesty notes', () => {
    const expectedTexts = [
      'Version 1.2.3',
      /not affiliated/i,
      /while you drive/,
      /made by a computer/,
      /Native speakers have not checked/,
      /never tells you what to answer/,
      /never sends them/,
    ];
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('opens the licence of every credit, down to its last paragraph', async () => {
    for (const credit of CREDITS) {
      await pressElement(screen.getByText(credit.name));
      expect(screen.getByText(getLicenceParagraphs(credit).at(-1))).toBeOnTheScreen();
      await pressTestId('close-sheet');
    }
  });
});
