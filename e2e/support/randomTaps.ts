import type { PreviewSettings } from '../../dev/previewSettings';

/** One tap. `selector` and `offset`, both in [0, 1), choose the control. */
export type RandomTap = {
  selector: number;
  offset: number;
  /** Typed if the control is a text field. */
  text: string;
  /** Applied before the tap. */
  settings?: Partial<PreviewSettings>;
};

/** Runs in the page. Returns the route name of the screen after each tap. */
export async function performTaps(taps: RandomTap[]): Promise<string[]> {
  // Exits are rare, so that sessions reach their results.
  const EXIT_PATTERN = /^(exit|tab-.*|pause|previous-card|close-sheet)$/;
  const ADVANCE_PATTERN = /^(choice|next|next-card|resume)$/;
  const LIST_ITEM_PATTERN =
    /^(choice|date|language|phrase|result|wording|say|signal|mastery|step)[-_]/;
  const DEAD_END_FRAME_COUNT = 600;

  function getWeight(groupName: string): number {
    if (EXIT_PATTERN.test(groupName)) return 1;
    return ADVANCE_PATTERN.test(groupName) ? 40 : 3;
  }

  /** The items of a list form one group, so that a long list does not take every tap. */
  function selectControl({ selector, offset }: RandomTap): HTMLElement | undefined {
    const controls = window.probes
      .getControls()
      .filter((control) => !control.matches(':disabled, [aria-disabled=true]'));
    const groups = Map.groupBy(controls, ({ dataset: { testid = '' } }) => {
      return LIST_ITEM_PATTERN.exec(testid)?.[1] ?? testid;
    });
    const candidates = [...groups].flatMap(([name, group]) =>
      Array<HTMLElement>(getWeight(name)).fill(group[Math.floor(offset * group.length)]!),
    );
    return candidates[Math.floor(selector * candidates.length)];
  }

  function isHittable(control: HTMLElement): boolean {
    control.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = control.getBoundingClientRect();
    return control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  }

  async function waitForControl(tap: RandomTap): Promise<HTMLElement> {
    for (let frameIndex = 0; frameIndex < DEAD_END_FRAME_COUNT; frameIndex += 1) {
      const control = selectControl({ ...tap, selector: (tap.selector + frameIndex / 7.3) % 1 });
      if (control && isHittable(control)) return control;
      await new Promise(requestAnimationFrame);
    }
    throw new Error(`No control on ${document.title} accepts a tap`);
  }

  function typeText(input: HTMLInputElement, text: string): void {
    input.focus();
    input.select();
    document.execCommand('insertText', false, text);
  }

  const routeNames: string[] = [];
  for (const tap of taps) {
    if (tap.settings) {
      window.preview!.updateSettings(tap.settings);
      await new Promise(requestAnimationFrame);
    }
    const control = await waitForControl(tap);
    if (control instanceof HTMLInputElement) typeText(control, tap.text);
    else control.click();
    await new Promise(requestAnimationFrame);
    // React Navigation sets the title to the focused route's name.
    routeNames.push(document.title);
  }
  return routeNames;
}

/** Runs in the page. Takes one step towards Home, and returns true once it is there. */
export function stepTowardsHome(): boolean {
  const TEST_IDS_BY_PRIORITY = [
    'confirm',
    'close-sheet',
    'tab-home',
    'finish-onboarding',
    'language-pa',
    'confirm-test-language',
    'confirm-level',
    'exit',
  ];
  const controls = window.probes.getControls().filter((control) => !control.matches(':disabled'));
  const findControl = (testId: string) => controls.find(({ dataset }) => dataset.testid === testId);
  if (findControl('quick-quiz')) return true;

  TEST_IDS_BY_PRIORITY.map(findControl).find(Boolean)?.click();
  return false;
}
