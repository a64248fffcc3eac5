import { act, fireEvent, screen } from '@testing-library/react-native';

import { getMeanings } from '../../src/data/content';
import { getTranslation } from '../../src/data/translations';
import { getPlainText } from '../../src/domain/content';
import { advanceTime, pressTestId, renderApp } from '../support/renderApp';

async function searchPhrases(query, profile = {}) {
  const services = await renderApp({ profile });
  await pressTestId('tab-learn');
  fireEvent.changeText(screen.getByTestId('search'), query);
  await advanceTime();
  return services;
}

test('a result opens Phrase detail', async () => {
  await searchPhrases('at the LIGHTS turn left');
  await pressTestId('result-turn_left_at_lights_1');
  expect(screen.getByTestId('mark-known')).toBeOnTheScreen();
});

test('search finds a phrase by its meaning', async () => {
  await searchPhrases(getTranslation('turn_left_at_lights', 'zh').text, { meaningLanguage: 'zh' });
  expect(screen.getByTestId('result-turn_left_at_lights_1')).toBeOnTheScreen();
});

test.each(['learner_says', 'signals', 'highway'])('search covers %s for G', async (collection) => {
  const [phrase] = getMeanings('G', collection).at(-1).phrases;
  await searchPhrases(getPlainText(phrase, 'en'), { testLevel: 'G' });
  expect(screen.getByTestId(`result-${phrase.id}`)).toBeOnTheScreen();
});

test('search omits highway phrases for G2', async () => {
  const [phrase] = getMeanings('G', 'highway').at(-1).phrases;
  await searchPhrases(getPlainText(phrase, 'en'), { testLevel: 'G2' });
  expect(screen.queryByTestId(`result-${phrase.id}`)).toBeNull();
});

test('a query without results shows the empty state, and clearing restores the sections', async () => {
  await searchPhrases('zzzz');
  expect(screen.getByText('No phrase found')).toBeOnTheScreen();
  await pressTestId('clear-search');
  expect(screen.getByTestId('section-turns')).toBeOnTheScreen();
});

test('Android back clears the search, then has its default action again', async () => {
  const { device } = await searchPhrases('left');
  await act(async () => device.backPressHandler());
  expect(screen.getByTestId('search')).toHaveDisplayValue('');
  expect(device.backPressHandler).toBeNull();
});

test('Android back is not intercepted while a result is open', async () => {
  const { device } = await searchPhrases('at the lights turn left');
  await pressTestId('result-turn_left_at_lights_1');
  expect(device.backPressHandler).toBeNull();
});
