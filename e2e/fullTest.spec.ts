import {
  answerQuestion,
  getControl,
  getLastClip,
  tapControls,
  updateSettings,
} from '../scripts/automation/previewPage';
import { getWording } from '../src/data/content';
import type { Clip } from '../src/domain/clip';
import {
  expectAnnouncement,
  expectFocusedHeading,
  getMarkDetails,
  getText,
  playClip,
  SUSPENDED_PLAYBACK_RATE,
  waitForQuestion,
} from './support/actions';
import { expect, PLAYBACK_RATE, test } from './support/fixtures';

const ITEM_COUNT = 32;
const MISS_COUNT = 4;

test(
  'acceptance 6: a G full test with three repeats and an interruption passes at 28 of 32',
  { tag: '@large-text' },
  async ({ page, launchApp, audit }) => {
    await launchApp({
      profile: { testLevel: 'G' },
      settings: { playbackRate: SUSPENDED_PLAYBACK_RATE },
    });
    await tapControls(page, 'full-test');
    await audit('briefing');

    await test.step('an interrupted instruction is replaced', async () => {
      await tapControls(page, 'start-drive');
      await expect(getControl(page, 'speaking')).toBeVisible();
      await audit('drive-speaking');
      const interruptedClip = await getLastClip(page);

      await updateSettings(page, { isForeground: false });
      await updateSettings(page, { isForeground: true, playbackRate: PLAYBACK_RATE });
      await expectAnnouncement(page, 'The drive is paused');
      await audit('drive-paused');

      const clip = await playClip(page, getControl(page, 'resume'));
      expect(clip.phraseId).not.toBe(interruptedClip.phraseId);
      await expectFocusedHeading(page, 'What do you do?');
      await audit('drive-choices');
    });

    await test.step('the fourth repeat is disabled', async () => {
      const clip = await getLastClip(page);
      const repeatButton = getControl(page, 'repeat');
      for (const label of ['3 repeats left', '2 repeats left', '1 repeat left']) {
        await expect(repeatButton).toContainText(label);
        expect(await playClip(page, repeatButton)).toEqual(clip);
      }
      await expect(repeatButton).toContainText('No repeats left');
      await expect(repeatButton).toBeDisabled();
    });

    await tapControls(page, 'exit');
    await audit('drive-quit-sheet');
    await tapControls(page, 'cancel');

    for (let position = 1; position <= ITEM_COUNT; position += 1) {
      await waitForQuestion(page, position);
      await answerQuestion(page, position > MISS_COUNT);
    }
    await expectAnnouncement(page, 'You passed. 28 of 32 correct');
    await expect(getText(page, 'Repeats used: 3')).toBeVisible();
    await audit('drive-result');

    const clips = await getMarkDetails<Clip>(page, 'clip-started');
    const sectionIds = clips.map(({ phraseId }) => getWording(phraseId).meaning.collectionId);
    expect(sectionIds).toContain('highway');

    await tapControls(page, 'done');
    await expect(getControl(page, 'full-test')).toContainText('Best: 28 of 32');
  },
);
