import { existsSync } from 'node:fs';
import path from 'node:path';

import { checkChoiceGroups } from '../../scripts/content/checks/choiceGroups';
import { checkHighwayLevels, checkMinimumCounts } from '../../scripts/content/checks/coverage';
import {
  checkClips,
  checkKeywords,
  checkUniqueIds,
  checkUniquePhraseTexts,
} from '../../scripts/content/checks/phrases';
import { checkSchema } from '../../scripts/content/checks/schema';
import { readMeanings } from '../../scripts/content/readMeanings';
import { PROJECT_DIRECTORY } from '../../scripts/projectPaths';
import { TEST_LANGUAGES } from '../../src/domain/languages';
import { formatFaults } from './fixtures';

const meanings = readMeanings();

test.each([
  ['every meaning matches the schema', checkSchema],
  ['ids are unique', checkUniqueIds],
  ['phrase texts are unique', checkUniquePhraseTexts],
  ['every phrase has a keyword', checkKeywords],
  ['choice groups are valid', checkChoiceGroups],
  ['the minimum counts are met', checkMinimumCounts],
  ['highway meanings are G only', checkHighwayLevels],
])('%s', (_name, check) => {
  expect(formatFaults(check(meanings))).toEqual([]);
});

test.each(TEST_LANGUAGES)('every phrase has its four %s clips', (language) => {
  const hasFile = (file: string) => existsSync(path.join(PROJECT_DIRECTORY, file));

  expect(formatFaults(checkClips(meanings, language, hasFile))).toEqual([]);
});
