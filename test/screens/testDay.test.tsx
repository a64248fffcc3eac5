import { screen } from '@testing-library/react-native';

import { getWording } from '../../src/data/content';
import { getGuideSteps, GUIDE } from '../../src/data/guide';
import { getTranslation } from '../../src/data/translations';
import { getPlainText, LEVELS } from '../../src/domain/content';
import { pressElement, pressTestId, renderApp } from '../support/renderApp';

async function openGuide(profile = {}) {
  const services = await renderApp({ profile });
  await pressTestId('test-day');
  return services;
}

const getPhraseText = (phraseId, language = 'en') =>
  getPlainText(getWording(phraseId).phrase, language);

test('the guide states the language rule and that asking again is allowed', async () => {
  await openGuide();

  expect(screen.getByRole('heading', { name: 'English or French only' })).toBeOnTheScreen();
  expect(screen.getByText(/You are allowed to ask again/)).toBeOnTheScreen();
});

test('the request to repeat plays without opening a step', async () => {
  const services = await openGuide();
  await pressElement(screen.getByLabelText('Play: Could you repeat that, please?'));

  expect(services.audioPlayer.activeClip).toMatchObject({ phraseId: 'say_repeat_1' });
});

test.each(getGuideSteps('G'))('step $id shows its phrases only while open', async (step) => {
  await openGuide({ testLevel: 'G' });
  const texts = [...step.examinerPhraseIds, ...step.learnerPhraseIds].map((phraseId) =>
    getPhraseText(phraseId),
  );
  const getShownTexts = () => texts.filter((text) => screen.queryByText(text));
  expect(getShownTexts()).toEqual([]);

  await pressTestId(`step-${step.id}`);
  expect(getShownTexts()).toEqual(texts);
});

test('closing a step stops its clip', async () => {
  const services = await openGuide();
  await pressTestId('step-result');
  await pressElement(screen.getByLabelText('Play: Did I pass?'));
  await pressTestId('step-result');

  expect(services.audioPlayer.activeClip).toBeNull();
});

test('G has the dated note on the shortened test', async () => {
  await openGuide({ testLevel: 'G' });
  await pressTestId('step-drive');

  expect(screen.getByText(/^As of October 2026/)).toBeOnTheScreen();
});

test('G2 has neither the declaration nor the note on the shortened test', async () => {
  await openGuide({ testLevel: 'G2' });
  await pressTestId('step-drive');

  expect(screen.queryByTestId('step-declaration')).toBeNull();
  expect(screen.queryByText(/^As of/)).toBeNull();
});

test.each(LEVELS)('every examiner phrase in the %s guide belongs to that level', (level) => {
  for (const phraseId of getGuideSteps(level).flatMap((step) => step.examinerPhraseIds)) {
    expect(getWording(phraseId).meaning.levels).toContain(level);
  }
});

test.each(['en', 'fr'])('the examiner card is in %s, with its meaning', async (testLanguage) => {
  await openGuide({ testLanguage });
  await pressTestId('examiner-card');

  const phraseId = GUIDE.examinerCardPhraseId;
  const translation = getTranslation(getWording(phraseId).meaning.id, 'pa');
  expect(screen.getByText(getPhraseText(phraseId, testLanguage))).toBeOnTheScreen();
  expect(screen.getByText(translation.text)).toBeOnTheScreen();
  expect(screen.getByText(/only while parked/)).toBeOnTheScreen();
});

test('the examiner card keeps the screen awake until it is closed', async () => {
  const { device } = await openGuide();
  await pressTestId('examiner-card');
  expect(device.awakeLockCount).toBe(1);

  await pressTestId('exit');
  expect(device.awakeLockCount).toBe(0);
});
