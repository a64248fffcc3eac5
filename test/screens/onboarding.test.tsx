import { screen } from '@testing-library/react-native';

import { getTranslator } from '../../src/i18n/i18n';
import { pressTestIds, readStoredProfile, renderApp, restartApp } from '../support/renderApp';

test('the three steps store the profile, and a restart opens Home', async () => {
  const services = await renderApp({ profile: null });
  await pressTestIds('level-G', 'onboarding-date', 'date-2027-01-25', 'save-date', 'confirm-level');
  await pressTestIds('confirm-test-language', 'language-ta', 'finish-onboarding');
  await restartApp(services);

  expect(screen.getByTestId('quick-quiz')).toBeOnTheScreen();
  expect(readStoredProfile(services)).toMatchObject({
    testLevel: 'G',
    testLanguage: 'en',
    meaningLanguage: 'ta',
    interfaceLanguage: 'en',
    testDate: '2027-01-25',
  });
});

test('step 2 states the rule and plays a sample', async () => {
  const { audioPlayer } = await renderApp({ profile: null });
  await pressTestIds('confirm-level', 'play');
  expect(screen.getByText('No interpreter in the car')).toBeOnTheScreen();
  expect(audioPlayer.activeClip).toMatchObject({
    phraseId: 'turn_left_at_lights_1',
    language: 'en',
  });
});

test('step 3 needs a choice', async () => {
  await renderApp({ profile: null });
  await pressTestIds('confirm-level', 'confirm-test-language');
  expect(screen.getByTestId('finish-onboarding')).toBeDisabled();
});

test('a French test disables French as the meaning language and says why', async () => {
  await renderApp({ profile: null });
  await pressTestIds('confirm-level', 'test-language-fr', 'confirm-test-language');
  expect(screen.getByTestId('language-fr')).toBeDisabled();
  expect(screen.getByText(/French is your test language/)).toBeOnTheScreen();
});

test('the interface starts in the language of the phone', async () => {
  await renderApp({
    profile: null,
    prepareServices: ({ device }) => (device.languageTags = ['es-MX']),
  });
  expect(screen.getByText(getTranslator('es')('onboarding.level.title'))).toBeOnTheScreen();
});

test('the switch of step 3 changes the interface at once', async () => {
  await renderApp({ profile: null });
  await pressTestIds('confirm-level', 'confirm-test-language', 'language-ru', 'use-for-app');
  expect(
    screen.getByText(getTranslator('ru')('onboarding.meaningLanguage.start')),
  ).toBeOnTheScreen();
});
