import { checkChoiceGroups } from '../../scripts/content/checks/choiceGroups';
import { checkHighwayLevels, checkMinimumCounts } from '../../scripts/content/checks/coverage';
import {
  checkClips,
  checkKeywords,
  checkUniqueIds,
  checkUniquePhraseTexts,
} from '../../scripts/content/checks/phrases';
import { checkSchema } from '../../scripts/content/checks/schema';
import type { Meaning, Phrase } from '../../src/domain/content';
import { createMeaning, formatFaults } from './fixtures';

const FILE = 'content/phrases/turns.json';

function createWithPhrase(id: string, overrides: Partial<Phrase>): Meaning {
  return createMeaning(id, { phrases: [{ ...createMeaning(id).phrases[0], ...overrides }] });
}

function createGroup(lastMemberOverrides: Partial<Meaning>): Meaning[] {
  return [
    ...['a', 'b', 'c'].map((id) => createMeaning(id)),
    createMeaning('d', lastMemberOverrides),
  ];
}

describe('checkSchema', () => {
  test.each([
    ['id', { id: 'Turn-Left' }],
    ['levels.0', { levels: ['G1'] }],
    ['sourceText', { sourceText: '' }],
    ['kind', { kind: 'signal' }],
    ['choiceGroupId', { choiceGroupId: null }],
    ['phrases', { phrases: [] }],
    ['phrases.0.textFr', { phrases: [{ id: 'a_1', textEn: '[Go].' }] }],
    ['notes', { notes: 'A misspelled field.' }],
  ])('reports an invalid %s', (fieldPath, overrides) => {
    const meaning = createMeaning('a', overrides as Partial<Meaning>);

    expect(formatFaults(checkSchema([meaning]))).toEqual([
      expect.stringContaining(`${FILE}: ${meaning.id}: ${fieldPath}: `),
    ]);
  });

  test('reports an arm signal in a choice group', () => {
    const signal = createMeaning('a', {
      collectionId: 'signals',
      kind: 'signal',
      signalType: 'driver_arm',
    });

    expect(formatFaults(checkSchema([signal]))).toEqual([expect.stringContaining('driver_arm')]);
  });
});

test('checkUniqueIds reports ids that two files share', () => {
  const meanings = [createMeaning('a', { collectionId: 'highway' }), createMeaning('a')];

  expect(formatFaults(checkUniqueIds(meanings))).toEqual([
    `${FILE}: a: same meaning id as a in content/phrases/highway.json`,
    `${FILE}: a_1: same phrase id as a_1 in content/phrases/highway.json`,
  ]);
});

test.each([
  ['en', { textEn: '[say] A!' }],
  ['fr', { textFr: '[dites], a' }],
])('checkUniquePhraseTexts ignores case and punctuation in %s', (language, overrides) => {
  const meanings = [createMeaning('a'), createWithPhrase('b', overrides)];

  expect(formatFaults(checkUniquePhraseTexts(meanings))).toEqual([
    `${FILE}: b_1: same ${language} text as a_1 in ${FILE}`,
  ]);
});

test.each(['Turn left.', 'Turn [left.', 'Turn [].', '[Turn [left]].', '[Turn] left].'])(
  'checkKeywords reports "%s"',
  (textEn) => {
    expect(formatFaults(checkKeywords([createWithPhrase('a', { textEn })]))).toEqual([
      expect.stringContaining(`${FILE}: a_1: en text needs at least one [keyword]`),
    ]);
  },
);

test.each([
  ['en', 'assets/audio/a_1/male_slow.mp3'],
  ['fr', 'packs/fr/a_1/female_normal.mp3'],
] as const)('checkClips reports a missing %s clip', (language, missingFile) => {
  const faults = checkClips([createMeaning('a')], language, (file) => file !== missingFile);

  expect(formatFaults(faults)).toEqual([`${FILE}: a_1: missing clip ${missingFile}`]);
});

describe('checkChoiceGroups', () => {
  test.each<[Partial<Meaning>, string]>([
    [{ levels: ['G'] }, 'group has 3 meanings at level G2, expected 4 to 8'],
    [{ levels: ['G2'] }, 'group has 3 meanings at level G, expected 4 to 8'],
    [{ illustrationId: null }, 'group is partly pictured: no illustrationId for d'],
    [{ collectionId: 'manoeuvres' }, 'group spans turns and manoeuvres'],
  ])('reports a member with %j', (overrides, message) => {
    expect(formatFaults(checkChoiceGroups(createGroup(overrides)))).toEqual([
      `${FILE}: group: ${message}`,
    ]);
  });

  test('reports a group of nine', () => {
    const members = [...'abcdefghi'].map((id) => createMeaning(id, { levels: ['G'] }));

    expect(formatFaults(checkChoiceGroups(members))).toEqual([
      `${FILE}: group: group has 9 meanings at level G, expected 4 to 8`,
    ]);
  });
});

test('checkMinimumCounts reports each count that is too low', () => {
  expect(formatFaults(checkMinimumCounts(createGroup({ levels: ['G'] })))).toEqual(
    expect.arrayContaining([
      'content/phrases: meanings: count is 4, expected at least 260',
      'content/phrases: phrases: count is 4, expected at least 620',
      `${FILE}: phrases: count is 4, expected at least 50`,
      `${FILE}: pictured G2 meanings: count is 3, expected at least 12`,
      'content/phrases/signals.json: gestures: count is 0, expected at least 12',
      'content/phrases/signals.json: arm signals: count is 0, expected at least 3',
    ]),
  );
});

test('checkHighwayLevels reports a highway meaning at level G2', () => {
  expect(
    formatFaults(checkHighwayLevels([createMeaning('a', { collectionId: 'highway' })])),
  ).toEqual(['content/phrases/highway.json: a: levels of a highway meaning must not include G2']);
});
