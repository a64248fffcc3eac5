import { checkMessageParity } from '../../scripts/content/checks/messages';
import type { Language } from '../../src/domain/languages';

type Messages = Record<string, string>;

const ENGLISH_PLURAL = { days_one: '{{count}} day', days_other: '{{count}} days' };

function createEntries(messages: Messages, language: Language) {
  const file = `src/i18n/locales/${language}/home.json`;
  return Object.entries(messages).map(([id, text]) => ({ file, id, text }));
}

function checkMessages(english: Messages, messages: Messages, language: Language) {
  return checkMessageParity(
    createEntries(english, 'en'),
    createEntries(messages, language),
    language,
  );
}

function createPluralForms(categories: string[]): Messages {
  return Object.fromEntries(categories.map((category) => [`days_${category}`, '{{count}}']));
}

test.each<[Messages, string, string]>([
  [{}, 'best', 'missing key'],
  [{ best: ' ' }, 'best', 'empty text'],
  [{ best: 'Récord' }, 'best', 'missing placeholder {{best}}'],
  [{ best: 'Récord {{best}} {{días}}' }, 'best', 'unexpected placeholder {{días}}'],
  [{ best: 'Récord {{best}}', removed: 'Antiguo' }, 'removed', 'unexpected key'],
])('reports %j', (messages, id, message) => {
  expect(checkMessages({ best: 'Best {{best}}' }, messages, 'es')).toEqual([
    { file: 'src/i18n/locales/es/home.json', id, message },
  ]);
});

test('reports the plural forms that Russian lacks', () => {
  expect(checkMessages(ENGLISH_PLURAL, createPluralForms(['one', 'other']), 'ru')).toMatchObject([
    { id: 'days_few', message: 'missing key' },
    { id: 'days_many', message: 'missing key' },
  ]);
});

test('reports a plural form that Korean does not have', () => {
  expect(checkMessages(ENGLISH_PLURAL, createPluralForms(['one', 'other']), 'ko')).toMatchObject([
    { id: 'days_one', message: 'unexpected key' },
  ]);
});

test('accepts a form without {{count}} when it stands for one number', () => {
  const messages = {
    ...createPluralForms(['zero', 'few', 'many', 'other']),
    days_one: 'يوم واحد',
    days_two: 'يومان',
  };

  expect(checkMessages(ENGLISH_PLURAL, messages, 'ar')).toEqual([]);
});

test('reports a form without {{count}} when it stands for several numbers', () => {
  const messages = { ...createPluralForms(['few', 'many', 'other']), days_one: 'Один день' };

  expect(checkMessages(ENGLISH_PLURAL, messages, 'ru')).toMatchObject([
    { id: 'days_one', message: 'missing placeholder {{count}}' },
  ]);
});
