import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { getMeanings } from '../../src/data/content';
import { LEVELS } from '../../src/domain/content';
import { generateFullTest } from '../../src/domain/fullTest';
import type { QuestionSource } from '../../src/domain/questions';
import { generateQuiz, QUICK_QUIZ_LENGTH } from '../../src/domain/quiz';
import { runScript } from '../runScript';
import { createSeededRandom } from './seededRandom';

function createIntegerSchema(optionName: string) {
  const message = `--${optionName} must be a non-negative integer.`;
  return v.pipe(v.string(), v.digits(message), v.transform(Number), v.safeInteger(message));
}

const OptionsSchema = v.object({
  mode: v.picklist(['quiz', 'full'], '--mode must be quiz or full.'),
  level: v.picklist(LEVELS, '--level must be G2 or G.'),
  'session-count': createIntegerSchema('session-count'),
  seed: createIntegerSchema('seed'),
});

function printSessions(): void {
  const { values } = parseArgs({
    options: {
      mode: { type: 'string', default: 'quiz' },
      level: { type: 'string', default: 'G2' },
      'session-count': { type: 'string', default: '1' },
      seed: { type: 'string', default: '1' },
    },
  });
  const options = v.parse(OptionsSchema, values);
  const source: QuestionSource = {
    meanings: getMeanings(options.level),
    progressMap: new Map(),
    random: createSeededRandom(options.seed),
  };

  for (let sessionIndex = 0; sessionIndex < options['session-count']; sessionIndex += 1) {
    const questions =
      options.mode === 'full'
        ? generateFullTest(source)
        : generateQuiz(source, { itemCount: QUICK_QUIZ_LENGTH });
    const items = questions.map(({ phrase, choices }) => ({
      phraseId: phrase.id,
      choiceIds: choices.map((choice) => choice.id),
    }));
    console.log(JSON.stringify({ items }));
  }
}

void runScript(printSessions);
