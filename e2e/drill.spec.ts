import {
  answerQuestion,
  getControl,
  tapControls,
  updateSettings,
} from '../scripts/automation/previewPage';
import { RESPONSE_WINDOW_MS } from '../src/domain/drill';
import {
  expectAnnouncement,
  expectFocusedHeading,
  getItemCount,
  playClip,
  resumeTimers,
  suspendTimers,
  SUSPENDED_PLAYBACK_RATE,
  waitForClipEnd,
  waitForQuestion,
} from './support/actions';
import { expect, PLAYBACK_RATE, test } from './support/fixtures';

test(
  'a drill pauses, resumes and shows a verdict',
  { tag: '@large-text' },
  async ({ page, launchApp, audit }) => {
    await launchApp({ settings: { playbackRate: SUSPENDED_PLAYBACK_RATE } });
    await tapControls(page, 'tab-practise');
    await audit('practise');
    await tapControls(page, 'section-picker');
    await audit('section-sheet');
    await tapControls(page, 'close-sheet', 'practise-drill');
    await audit('drill-intro');

    await tapControls(page, 'start-drill');
    await audit('drill-listening');
    // Focus would make a screen reader speak over the clip.
    await expect(page.getByRole('heading', { name: 'Tap the action' })).not.toBeFocused();
    await tapControls(page, 'pause');
    await audit('drill-paused');

    // The tap guard after Resume is shorter than this, and the feedback on a miss is longer.
    await suspendTimers(page, 1000);
    await updateSettings(page, { playbackRate: PLAYBACK_RATE });
    await playClip(page, getControl(page, 'resume'));
    await expectFocusedHeading(page, 'Tap the action');
    await audit('drill-window');
    await answerQuestion(page, false);
    await expectFocusedHeading(page, 'Not quite');
    await audit('drill-incorrect');
  },
);

test('a drill advances by itself, and counts a timeout as a miss', async ({
  page,
  launchApp,
  audit,
}) => {
  await launchApp();
  // The feedback timers run; the response window stays open however slow the machine is.
  await suspendTimers(page, RESPONSE_WINDOW_MS);
  await tapControls(page, 'tab-practise', 'practise-drill', 'start-drill');
  const itemCount = await getItemCount(page);
  for (let position = 1; position < itemCount; position += 1) {
    await waitForQuestion(page, position);
    await waitForClipEnd(page);
    await answerQuestion(page);
  }

  await waitForQuestion(page, itemCount);
  await resumeTimers(page);
  await expectAnnouncement(page, `${itemCount - 1} of ${itemCount} correct`);
  await audit('drill-result');
  await tapControls(page, 'done');
  await expect(getControl(page, 'practise-drill')).toBeVisible();
});
