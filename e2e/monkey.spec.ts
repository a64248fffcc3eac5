import type { PreviewSettings } from '../dev/previewSettings';
import type { AppSetup } from '../scripts/automation/previewPage';
import { createSeededRandom } from '../scripts/content/seededRandom';
import type { RandomSource } from '../src/domain/random';
import { expect, SEED, test } from './support/fixtures';
import { performTaps, stepTowardsHome, type RandomTap } from './support/randomTaps';

const ROUND_COUNT = 5;
const TAPS_PER_ROUND = 100;
const SETTING_CHANGE_PROBABILITY = 0.05;
const MAX_PLAYBACK_RATE = 16;

const SETUPS: Record<string, AppSetup> = {
  'a fresh install': { profile: null },
  'a G learner with progress': { profile: { testLevel: 'G' }, attemptCount: 14 },
  'an Arabic interface': {
    profile: { interfaceLanguage: 'ar', meaningLanguage: 'ar' },
    attemptCount: 3,
  },
  'French without its pack': { profile: { testLanguage: 'fr', testDate: '2027-03-10' } },
};

const SEARCH_TEXTS = ['left', 'turn r', 'ਖੱਬੇ', 'يسار', 'arrêt', ' ', '(*[\\', '🚗', 'a'.repeat(300)];

const NO_FAULTS: Partial<PreviewSettings> = {
  isForeground: true,
  audioFault: 'none',
  databaseFault: 'none',
  isNotificationDenied: false,
  speechBehavior: 'transcript',
};
const FAULTS: Partial<PreviewSettings>[] = [
  { isForeground: false },
  { audioFault: 'missing' },
  { databaseFault: 'write' },
  { isNotificationDenied: true, speechBehavior: 'denied' },
  { speechBehavior: 'failed' },
  { speechBehavior: 'unavailable' },
];

function createTap(random: RandomSource): RandomTap {
  const pickItem = <Item>(items: Item[]) => items[Math.floor(random() * items.length)]!;
  const hasSettingChange = random() < SETTING_CHANGE_PROBABILITY;
  return {
    selector: random(),
    offset: random(),
    text: pickItem(SEARCH_TEXTS),
    settings: hasSettingChange ? { ...NO_FAULTS, ...pickItem([{}, pickItem(FAULTS)]) } : undefined,
  };
}

test.use({ reducedMotion: 'no-preference' });

// The seed fixes the taps but not the timing, so runs of one seed can diverge.
Object.entries(SETUPS).forEach(([description, setup], index) => {
  test(`${ROUND_COUNT * TAPS_PER_ROUND} random taps from ${description} cause no error or dead end`, async ({
    page,
    launchApp,
    pageErrors,
  }) => {
    const random = createSeededRandom(SEED + index);
    const routeNames = new Set<string>();
    await launchApp({ ...setup, settings: { isOffline: true, playbackRate: MAX_PLAYBACK_RATE } });

    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
      const taps = Array.from({ length: TAPS_PER_ROUND }, () => createTap(random));
      const roundRouteNames = await page.evaluate(performTaps, taps);
      expect(pageErrors, `errors after ${roundRouteNames.join(' ')}`).toEqual([]);
      roundRouteNames.forEach((name) => routeNames.add(name.replace(/Tab$/, '')));
      await expect
        .poll(() => page.evaluate(stepTowardsHome), {
          message: 'Home is reachable',
          intervals: [50],
        })
        .toBe(true);
    }
    console.info(`Screens reached from ${description}: ${[...routeNames].sort().join(', ')}`);
  });
});
