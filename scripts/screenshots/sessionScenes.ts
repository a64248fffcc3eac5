import { DRILL_LENGTH, RESPONSE_WINDOW_MS } from '../../src/domain/drill';
import { getFullTestLength } from '../../src/domain/fullTest';
import { QUICK_QUIZ_LENGTH } from '../../src/domain/quiz';
import {
  answerItems,
  captureScreen,
  MAX_PLAYBACK_RATE,
  simulateSettings,
  simulateInBackground,
  suspendTimers,
  tapTestIds,
  waitForControl,
  type Scene,
} from './steps';

const DRIVE_LENGTH = getFullTestLength('G2');

/** The quiz, the drill and the full test. */
export const SESSION_SCENES: Scene[] = [
  {
    // Short enough to run with `--languages all`.
    name: 'main-screens',
    steps: [
      captureScreen('home'),
      tapTestIds('tab-settings'),
      captureScreen('settings', 3),
      tapTestIds('tab-home', 'quick-quiz'),
      answerItems(1, 1),
      waitForControl('feedback'),
      captureScreen('quiz'),
      tapTestIds('exit', 'full-test', 'start-drive'),
      waitForControl(/^choice-/),
      captureScreen('drive'),
    ],
  },
  {
    name: 'practise',
    steps: [
      tapTestIds('tab-practise'),
      captureScreen('overview', 2),
      tapTestIds('section-picker'),
      captureScreen('section-sheet'),
    ],
  },
  {
    name: 'quiz',
    steps: [
      tapTestIds('quick-quiz'),
      captureScreen('question'),
      answerItems(1, 1),
      waitForControl('feedback'),
      captureScreen('incorrect', 2),
      tapTestIds('next'),
      answerItems(1, 0),
      waitForControl('feedback'),
      captureScreen('correct'),
    ],
  },
  {
    name: 'quiz-result',
    steps: [
      tapTestIds('quick-quiz'),
      answerItems(QUICK_QUIZ_LENGTH, 2, 'next'),
      captureScreen('missed'),
      tapTestIds('retry-missed'),
      answerItems(2, 0, 'next'),
      captureScreen('perfect'),
    ],
  },
  {
    name: 'audio-error',
    setup: { settings: { audioFault: 'missing' } },
    steps: [
      tapTestIds('quick-quiz'),
      waitForControl('feedback'),
      captureScreen('quiz-clip-missing'),
      tapTestIds('exit', 'full-test', 'start-drive'),
      captureScreen('drive-clip-missing'),
      tapTestIds('resume', 'resume'),
      captureScreen('no-audio'),
    ],
  },
  {
    name: 'write-error',
    steps: [
      tapTestIds('quick-quiz'),
      simulateSettings({ databaseFault: 'write' }),
      answerItems(1, 0),
      waitForControl('feedback'),
      captureScreen('quiz'),
      tapTestIds('exit'),
      captureScreen('unsaved-dialog'),
    ],
  },
  {
    name: 'drill',
    steps: [
      tapTestIds('tab-practise', 'practise-drill'),
      captureScreen('intro', 2),
      suspendTimers(1000),
      tapTestIds('start-drill'),
      waitForControl(/^choice-/),
      captureScreen('countdown'),
      answerItems(1, 1),
      captureScreen('incorrect'),
      tapTestIds('pause'),
      captureScreen('pause-sheet'),
    ],
  },
  {
    name: 'drill-result',
    steps: [
      suspendTimers(RESPONSE_WINDOW_MS),
      tapTestIds('tab-practise', 'practise-drill', 'start-drill'),
      answerItems(DRILL_LENGTH, 1),
      waitForControl('done'),
      captureScreen('score', 2),
    ],
  },
  {
    name: 'drive',
    setup: { profile: { testLevel: 'G' }, settings: { playbackRate: 0 } },
    steps: [
      tapTestIds('full-test'),
      captureScreen('briefing', 2),
      tapTestIds('start-drive'),
      captureScreen('speaking'),
      simulateInBackground({ playbackRate: MAX_PLAYBACK_RATE }),
      captureScreen('interrupted'),
      tapTestIds('resume'),
      answerItems(6, 0),
      waitForControl(/^choice-/),
      captureScreen('choices', 2),
      tapTestIds('exit'),
      captureScreen('quit-dialog'),
    ],
  },
  {
    name: 'drive-pass',
    steps: [
      tapTestIds('full-test', 'start-drive'),
      answerItems(DRIVE_LENGTH, 2),
      waitForControl('done'),
      captureScreen('result', 2),
    ],
  },
  {
    name: 'drive-fail',
    steps: [
      tapTestIds('full-test', 'pictures-only', 'start-drive'),
      waitForControl(/^choice-/),
      captureScreen('pictures-only'),
      answerItems(DRIVE_LENGTH, 9),
      waitForControl('done'),
      captureScreen('result'),
    ],
  },
];
