import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressTestId,
  pressText,
  readRows,
  readStoredProfile,
  renderApp,
  returnAfterDays,
} from '../support/renderApp';
import { answerQuestion, finishDrive, finishQuiz, startDrive } from '../support/sessionActions';

const BEFORE_MIDNIGHT = Date.parse('2027-01-11T23:59:00-05:00');

async function answerTenItems(services) {
  await pressTestId('quick-quiz');
  await finishQuiz(services);
  await pressTestId('done');
}

test('acceptance 7: a date 10 days ahead shows 10 days, and 9 on the next day', async () => {
  const services = await renderApp();
  await pressText('Set your test date');
  await pressTestId('date-2027-01-21');
  await pressTestId('save-date');
  expect(screen.getByTestId('days-left')).toHaveTextContent('10');

  await returnAfterDays(services, 1);
  expect(screen.getByTestId('days-left')).toHaveTextContent('9');
});

test('acceptance 8: two days of 10 items make a streak of 2, and a skipped day ends it', async () => {
  const services = await renderApp();
  await answerTenItems(services);
  await returnAfterDays(services, 1);
  await answerTenItems(services);
  expect(screen.getByTestId('streak')).toHaveTextContent('2 days');

  await returnAfterDays(services, 2);
  expect(screen.getByTestId('streak')).toHaveTextContent('0 days');
  expect(screen.getByText('Streak · best 2')).toBeOnTheScreen();
});

test('the countdown changes at midnight while the app stays open', async () => {
  const services = await renderApp({
    profile: { testDate: '2027-01-12' },
    prepareServices: ({ clock }) => (clock.timestamp = BEFORE_MIDNIGHT),
  });
  expect(screen.getByText('day left')).toBeOnTheScreen();
  services.clock.timestamp += 60000;
  await advanceTime(60000);
  expect(screen.getByText('Test day — good luck')).toBeOnTheScreen();
});

test('a quiz across midnight counts each answer on its own day', async () => {
  const services = await renderApp({
    prepareServices: ({ clock }) => (clock.timestamp = BEFORE_MIDNIGHT),
  });
  await pressTestId('quick-quiz');
  for (let index = 0; index < 5; index += 1) {
    await answerQuestion(services);
    await pressTestId('next');
  }
  services.clock.timestamp += 120000;
  await finishQuiz(services);
  expect(readRows(services, 'SELECT date, items_answered FROM study_day')).toEqual([
    { date: '2027-01-11', items_answered: 5 },
    { date: '2027-01-12', items_answered: 5 },
  ]);
});

test('a past date can be cleared', async () => {
  const services = await renderApp({ profile: { testDate: '2027-01-04' } });
  await pressText('Your test date has passed');
  await pressText('Clear date');
  expect(screen.getByText('Set your test date')).toBeOnTheScreen();
  expect(readStoredProfile(services).testDate).toBeNull();
});

test('the picker allows today and refuses yesterday', async () => {
  await renderApp();
  await pressTestId('countdown');
  expect(screen.getByTestId('date-2027-01-10')).toBeDisabled();
  expect(screen.getByTestId('date-2027-01-11')).toBeEnabled();
});

test.each(['ar', 'pa'])(
  'a date picked under the %s interface is stored in ASCII',
  async (language) => {
    const services = await renderApp({ profile: { interfaceLanguage: language } });
    await pressTestId('countdown');
    await pressTestId('date-2027-01-21');
    await pressTestId('save-date');
    expect(readStoredProfile(services).testDate).toBe('2027-01-21');
  },
);

test('the first day shows a welcome in place of the goal', async () => {
  await renderApp();
  expect(screen.getByText('Welcome to ClearTurn')).toBeOnTheScreen();
  expect(screen.queryByText('0 / 10')).toBeNull();
});

test('the goal counts an answer from a quiz that was left', async () => {
  const services = await renderApp();
  await pressTestId('quick-quiz');
  await answerQuestion(services);
  await pressTestId('exit');
  expect(screen.getByText('1 / 10')).toBeOnTheScreen();
});

test('the Full test tile shows the best score', async () => {
  const services = await renderApp();
  await startDrive();
  await finishDrive(services, 2);
  await pressTestId('done');
  expect(screen.getByText('Best: 23 of 25')).toBeOnTheScreen();
});
