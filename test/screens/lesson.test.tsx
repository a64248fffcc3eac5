import { screen } from '@testing-library/react-native';

import { getInstructions } from '../../src/data/content';
import { getTranslation } from '../../src/data/translations';
import { getPlainText } from '../../src/domain/content';
import { planLesson } from '../../src/domain/lesson';
import { writeKnownPhrases } from '../support/progressFixtures';
import { pressTestId, pressText, renderApp } from '../support/renderApp';
import { finishQuiz, getHeardWording } from '../support/sessionActions';

const { cards, quizPhraseIds } = planLesson(getInstructions('G2'), new Map());
const [{ meaning, phrase }] = cards;

async function startLesson(profile = {}) {
  const services = await renderApp({ profile });
  await pressTestId('continue-learning');
  return services;
}

async function finishCards() {
  while (screen.queryByTestId('next-card')) await pressTestId('next-card');
}

test('a card shows its phrase and meaning, and plays in the default voice and speed', async () => {
  const { audioPlayer } = await startLesson({ defaultVoice: 'male', defaultSpeed: 'slow' });
  expect(screen.getByText(getPlainText(phrase, 'en'))).toBeOnTheScreen();
  expect(screen.getByText(getTranslation(meaning.id, 'pa').text)).toBeOnTheScreen();
  expect(audioPlayer.playedClips).toEqual([
    { phraseId: phrase.id, language: 'en', voice: 'male', speed: 'slow' },
  ]);
});

test('Next and Back each play the card that they show', async () => {
  const { audioPlayer } = await startLesson();
  await pressTestId('next-card');
  expect(audioPlayer.activeClip.phraseId).toBe(cards[1].phrase.id);
  await pressTestId('previous-card');
  expect(audioPlayer.activeClip.phraseId).toBe(phrase.id);
});

test('Slow plays the card slowly', async () => {
  const { audioPlayer } = await startLesson();
  await pressText('Slow');
  expect(audioPlayer.activeClip).toMatchObject({ phraseId: phrase.id, speed: 'slow' });
});

test('the quiz asks the phrases of the cards', async () => {
  const services = await startLesson();
  await finishCards();
  expect(services.audioPlayer.activeClip).not.toBeNull();
  await finishQuiz(services);
  const quizClips = services.audioPlayer.playedClips.slice(cards.length);
  expect(quizClips.map((clip) => clip.phraseId).sort()).toEqual([...quizPhraseIds].sort());
});

test('the quiz ends on Home, and the next lesson has new meanings', async () => {
  const services = await startLesson();
  await finishCards();
  await finishQuiz(services);
  await pressText('Done');
  await pressTestId('continue-learning');
  expect(cards.map((card) => card.meaning)).not.toContain(getHeardWording(services).meaning);
});

test('closing the lesson stops the clip and lets the screen sleep', async () => {
  const { audioPlayer, device } = await startLesson();
  expect(device.awakeLockCount).toBe(1);
  await pressTestId('exit');
  expect(device.awakeLockCount).toBe(0);
  expect(audioPlayer.activeClip).toBeNull();
});

test('without the French pack a card plays English and shows both texts', async () => {
  const { audioPlayer } = await startLesson({ testLanguage: 'fr' });
  expect(audioPlayer.activeClip.language).toBe('en');
  expect(screen.getByTestId('english-audio-banner')).toBeOnTheScreen();
  expect(screen.getByText(getPlainText(phrase, 'en'))).toBeOnTheScreen();
  expect(screen.getByText(getPlainText(phrase, 'fr'))).toBeOnTheScreen();
});

test('no lesson is offered once every phrase is mastered', async () => {
  await renderApp({
    prepareServices: (services) => writeKnownPhrases(services, getInstructions('G2')),
  });
  expect(screen.getByText('You have mastered every phrase')).toBeOnTheScreen();
  expect(screen.queryByTestId('continue-learning')).toBeNull();
});
