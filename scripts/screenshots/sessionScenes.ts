import { DRILL_LENGTH, RESPONSE_WINDOW_MS } from '../../src/domain/drill';
import { getFullTestLength } from '../../src/domain/fullTest';
import { QUICK_QUIZ_LENGTH } from '../../src/domain/quiz';
import {
  answerItems,
  capture,
  MAX_PLAYBACK_RATE,
  simulate,
  simulateInBackground,
  suspendTimers,
  tap,
  waitFor,
  type Scene,
} from './steps';

const DRIVE_LENGTH = getFullTestLength('G2');

/** The quiz, the drill and the full test. */
export const SESSION_SCENES: Scene[] = [
  {
    // Short enough to run with `--languages all`.
    name: 'main-screens',
    steps: [
      capture('home'),
      tap('tab-settings'),
      capture('settings', 3),
      tap('tab-home', 'quick-quiz'),
      answerItems(1, 1),
      waitFor('feedback'),
      capture('quiz'),
      tap('exit', 'full-test', 'start-drive'),
      waitFor(/^choice-/),
      capture('drive'),
    ],
  },
  {
    name: 'practise',
    steps: [
      tap('tab-practise'),
      capture('overview', 2),
      tap('section-picker'),
      capture('section-sheet'),
    ],
  },
  {
    name: 'quiz',
    steps: [
      tap('quick-quiz'),
      capture('question'),
      answerItems(1, 1),
      waitFor('feedback'),
      capture('incorrect', 2),
      tap('next'),
      answerItems(1, 0),
      waitFor('feedback'),
      capture('correct'),
    ],
  },
  {
    name: 'quiz-result',
    steps: [
      tap('quick-quiz'),
      answerItems(QUICK_QUIZ_LENGTH, 2, 'next'),
      capture('missed'),
      tap('retry-missed'),
      answerItems(2, 0, 'next'),
      capture('perfect'),
    ],
  },
  {
    name: 'audio-error',
    setup: { settings: { audioFault: 'missing' } },
    steps: [
      tap('quick-quiz'),
      waitFor('feedback'),
      capture('quiz-clip-missing'),
      tap('exit', 'full-test', 'start-drive'),
      capture('drive-clip-missing'),
      tap('resume', 'resume'),
      capture('no-audio'),
    ],
  },
  {
    name: 'write-error',
    steps: [
      tap('quick-quiz'),
      simulate({ databaseFault: 'write' }),
      answerItems(1, 0),
      waitFor('feedback'),
      capture('quiz'),
      tap('exit'),
      capture('unsaved-dialog'),
    ],
  },
  {
    name: 'drill',
    steps: [
      tap('tab-practise', 'practise-drill'),
      capture('intro', 2),
      suspendTimers(1000),
      tap('start-drill'),
      waitFor(/^choice-/),
      capture('countdown'),
      answerItems(1, 1),
      capture('incorrect'),
      tap('pause'),
      capture('pause-sheet'),
    ],
  },
  {
    name: 'drill-result',
    steps: [
      suspendTimers(RESPONSE_WINDOW_MS),
      tap('tab-practise', 'practise-drill', 'start-drill'),
      answerItems(DRILL_LENGTH, 1),
      waitFor('done'),
      capture('score', 2),
    ],
  },
  {
    name: 'drive',
    setup: { profile: { testLevel: 'G' }, settings: { playbackRate: 0 } },
    steps: [
      tap('full-test'),
      capture('briefing', 2),
      tap('start-drive'),
      capture('speaking'),
      simulateInBackground({ playbackRate: MAX_PLAYBACK_RATE }),
      capture('interrupted'),
      tap('resume'),
      answerItems(6, 0),
      waitFor(/^choice-/),
      capture('choices', 2),
      tap('exit'),
      capture('quit-dialog'),
    ],
  },
  {
    name: 'drive-pass',
    steps: [
      tap('full-test', 'start-drive'),
      answerItems(DRIVE_LENGTH, 2),
      waitFor('done'),
      capture('result', 2),
    ],
  },
  {
    name: 'drive-fail',
    steps: [
      tap('full-test', 'pictures-only', 'start-drive'),
      waitFor(/^choice-/),
      capture('pictures-only'),
      answerItems(DRIVE_LENGTH, 9),
      waitFor('done'),
      capture('result'),
    ],
  },
];
