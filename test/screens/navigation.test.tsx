import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressElement, pressTestId, pressTestIds, renderApp } from '../support/renderApp';

async function pressTwice(testId) {
  const element = screen.getByTestId(testId);
  await act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

test('a quiz started while a row plays keeps its first clip playing', async () => {
  const { audioPlayer } = await renderApp();
  await pressTestIds('tab-learn', 'section-turns');
  await pressElement(screen.getAllByTestId('play')[0]);
  await pressTestId('quiz-shown');
  expect(audioPlayer.playedClips).toHaveLength(2);
  expect(audioPlayer.activeClip).toBe(audioPlayer.playedClips[1]);
});

test('an open Highway section closes after a change to G2', async () => {
  await renderApp({ profile: { testLevel: 'G' } });
  await pressTestIds('tab-learn', 'section-highway', 'tab-settings', 'setting-level');
  await pressTestIds('level-G2', 'tab-learn');
  expect(screen.getByTestId('section-turns')).toBeOnTheScreen();
  expect(screen.queryByTestId('section-highway')).toBeNull();
});

describe('a double tap', () => {
  test('on Back stays in the tab', async () => {
    await renderApp();
    await pressTestIds('tab-learn', 'section-turns');
    await pressTwice('exit');
    expect(screen.getByTestId('section-turns')).toBeOnTheScreen();
  });

  test('on Continue after a download returns to the quiz under it', async () => {
    await renderApp({ profile: { testLanguage: 'fr' } });
    await pressTestIds('quick-quiz', 'english-audio-banner', 'pack-download');
    await pressTwice('pack-done');
    expect(screen.getByText('1 / 10')).toBeOnTheScreen();
  });

  test('on Quick quiz opens one quiz', async () => {
    await renderApp();
    await pressTwice('quick-quiz');
    await pressTestId('exit');
    expect(screen.getByTestId('quick-quiz')).toBeOnTheScreen();
  });

  test('on Start plays one drive', async () => {
    const { audioPlayer } = await renderApp();
    await pressTestId('full-test');
    await pressTwice('start-drive');
    expect(audioPlayer.playedClips).toHaveLength(1);
  });
});
