import { screen, within } from '@testing-library/react-native';

import { getMeanings } from '../../src/data/content';
import { getTranslation } from '../../src/data/translations';
import { getPlainText, getWordings } from '../../src/domain/content';
import { PROFILE_KEY } from '../../src/store/profileStore';
import { writeKnownPhrases } from '../support/progressFixtures';
import {
  pressElement,
  pressTestId,
  pressText,
  readStoredProfile,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { finishQuiz, getHeardWording } from '../support/sessionActions';

const meaning = getMeanings('G2', 'turns').find(({ isEssential }) => isEssential);
const [phrase, secondPhrase] = meaning.phrases;

const getRow = (phraseId = phrase.id) => within(screen.getByTestId(`row-${phraseId}`));
const pressInRow = (testId, phraseId?) => pressElement(getRow(phraseId).getByTestId(testId));

async function openTurns(options = {}) {
  const services = await renderApp(options);
  await pressTestId('tab-learn');
  await pressTestId('section-turns');
  return services;
}

async function openPhrase(options = {}) {
  const services = await openTurns(options);
  await pressTestId(`phrase-${phrase.id}`);
  return services;
}

async function restartAtLevel(services, testLevel) {
  const profile = { ...readStoredProfile(services), testLevel };
  services.keyValueStore.values.set(PROFILE_KEY, JSON.stringify(profile));
  await restartApp(services);
  await pressTestId('tab-learn');
}

test('acceptance 1: a fresh offline install reaches Home, and Learn lists six sections', async () => {
  await renderApp({
    profile: null,
    prepareServices: (services) => services.packServices.setOffline(true),
  });
  for (const testId of [
    'level-G2',
    'confirm-level',
    'test-language-en',
    'confirm-test-language',
    'language-pa',
    'finish-onboarding',
  ]) {
    await pressTestId(testId);
  }
  expect(screen.getByText('Set your test date')).toBeOnTheScreen();
  expect(screen.getByText('0 days')).toBeOnTheScreen();

  await pressTestId('tab-learn');
  expect(screen.getAllByTestId(/^section-/)).toHaveLength(6);
  expect(screen.queryByText('Highway')).toBeNull();
});

test('G to G2 and back keeps highway progress', async () => {
  const services = await renderApp({
    profile: { testLevel: 'G' },
    prepareServices: (services) => writeKnownPhrases(services, getMeanings('G', 'highway')),
  });
  await restartAtLevel(services, 'G2');
  expect(screen.queryByTestId('section-highway')).toBeNull();

  await restartAtLevel(services, 'G');
  expect(screen.getByTestId('section-highway')).toHaveTextContent(/100% mastered/);
});

describe('Section detail', () => {
  test('the wordings of a meaning share one heading', async () => {
    await openTurns();
    expect(screen.getAllByText(getTranslation(meaning.id, 'pa').text)).toHaveLength(1);
    expect(getRow(secondPhrase.id).getByText(getPlainText(secondPhrase, 'en'))).toBeOnTheScreen();
  });

  test('the voice and speed toggles apply to their own row only', async () => {
    const { audioPlayer } = await openTurns();
    await pressInRow('toggle-voice');
    await pressInRow('toggle-speed');
    await pressInRow('play');
    await pressInRow('play', secondPhrase.id);
    expect(audioPlayer.playedClips).toMatchObject([
      { phraseId: phrase.id, voice: 'male', speed: 'slow' },
      { phraseId: secondPhrase.id, voice: 'female', speed: 'normal' },
    ]);
  });

  test('a star survives a restart, and Starred lists only that phrase', async () => {
    const services = await openTurns();
    await pressInRow('star', secondPhrase.id);
    await restartAtLevel(services, 'G2');
    await pressTestId('section-turns');
    await pressText('Starred');
    expect(screen.getAllByTestId(/^row-/)).toHaveLength(1);
    expect(getRow(secondPhrase.id).getByLabelText('Remove star')).toBeOnTheScreen();
  });

  test('an empty Starred filter explains itself and leads back to all phrases', async () => {
    await openTurns();
    await pressText('Starred');
    expect(screen.getByText('No starred phrases yet')).toBeOnTheScreen();
    await pressTestId('show-all');
    expect(screen.getByTestId(`row-${phrase.id}`)).toBeOnTheScreen();
  });

  test('Not mastered says so when the section is mastered', async () => {
    await openTurns({
      prepareServices: (services) => writeKnownPhrases(services, getMeanings('G2', 'turns')),
    });
    await pressText('Not mastered');
    expect(screen.getByText('You have mastered this section')).toBeOnTheScreen();
  });

  test('a failed write shows the toast and leaves the phrase unstarred', async () => {
    const services = await openTurns();
    services.onDatabaseWrite.mockImplementation(() => {
      throw new Error('database or disk is full');
    });
    await pressInRow('star');
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(getRow().getByLabelText('Add star')).toBeOnTheScreen();
  });

  test('acceptance 5: three correct answers master a phrase and raise the section', async () => {
    const services = await openTurns();
    const { length: phraseCount } = getWordings(getMeanings('G2', 'turns'));
    await pressInRow('star');
    await pressText('Starred');
    for (let quizIndex = 0; quizIndex < 3; quizIndex += 1) {
      expect(screen.getByText(`0 of ${phraseCount} mastered`)).toBeOnTheScreen();
      await pressTestId('quiz-shown');
      expect(getHeardWording(services).phrase.id).toBe(phrase.id);
      await finishQuiz(services);
      await pressText('Done');
    }
    expect(getRow().getByText('Mastered')).toBeOnTheScreen();
    await pressTestId('exit');
    expect(screen.getByTestId('section-turns')).toHaveTextContent(/· 1% mastered/);
  });

  test('without the French pack a row shows French text and offers the download', async () => {
    await openTurns({ profile: { testLanguage: 'fr' } });
    expect(getRow().getByText(getPlainText(phrase, 'fr'))).toBeOnTheScreen();
    expect(getRow().getByText('Download French audio')).toBeOnTheScreen();
  });
});

describe('Phrase detail', () => {
  test('acceptance 3: each button plays its voice and speed', async () => {
    const { audioPlayer } = await openPhrase();
    const clip = { phraseId: phrase.id, language: 'en' };
    await pressText('Male, slow');
    expect(audioPlayer.activeClip).toEqual({ ...clip, voice: 'male', speed: 'slow' });
    await pressText('Female');
    expect(audioPlayer.activeClip).toEqual({ ...clip, voice: 'female', speed: 'normal' });
  });

  test('a known phrase leaves the Not mastered list', async () => {
    await openPhrase();
    await pressTestId('mark-known');
    await pressTestId('exit');
    expect(getRow().getByText('Mastered')).toBeOnTheScreen();
    await pressText('Not mastered');
    expect(screen.queryByTestId(`row-${phrase.id}`)).toBeNull();
  });

  test('Undo reverts a known phrase', async () => {
    await openPhrase();
    await pressTestId('mark-known');
    await pressTestId('undo-known');
    await pressTestId('exit');
    expect(getRow().queryByText('Mastered')).toBeNull();
  });

  test('another wording replaces the phrase on the same screen', async () => {
    const { audioPlayer } = await openPhrase();
    await pressTestId(`wording-${secondPhrase.id}`);
    await pressText('Male');
    expect(audioPlayer.activeClip.phraseId).toBe(secondPhrase.id);
    await pressTestId('exit');
    expect(screen.getByTestId('quiz-shown')).toBeOnTheScreen();
  });

  test('without the French pack one download button replaces the four', async () => {
    await openPhrase({ profile: { testLanguage: 'fr' } });
    expect(screen.getAllByText('Download French audio')).toHaveLength(1);
    expect(screen.queryByText('Male, slow')).toBeNull();
  });
});
