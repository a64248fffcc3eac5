// These functions run in the page, so each is self-contained.

type PageProbes = {
  /** Timers of at least this delay do not fire, so that a timed state can be inspected. */
  timerThresholdMs: number;
  /** The CSS animations and transitions started since the last audit. */
  startedAnimations: string[];
  /** The controls that can be reached: those of the open sheet, else those of the top screen. */
  getControls(): HTMLElement[];
  /** The root of the open sheet, else the document's body. */
  getActiveRoot(): Element;
  isRendered(element: Element): boolean;
  describeElement(element: Element): string;
};

declare global {
  interface Window {
    probes: PageProbes;
  }
}

/** Replaces `Math.random` with a Lehmer generator, so that a journey gets the same questions. */
export function seedMathRandom(seed: number): void {
  const MODULUS = 2 ** 31 - 1;
  let state = seed;
  Math.random = () => (state = (state * 48271) % MODULUS) / MODULUS;
}

export function installPageProbes(): void {
  const CONTROL_SELECTOR =
    'button, input, a[href], [role=button], [role=radio], [role=switch], [role=tab], [role=checkbox]';

  const probes: PageProbes = {
    timerThresholdMs: Infinity,
    startedAnimations: [],
    getActiveRoot: () => [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body,
    isRendered: (element) => !element.closest('[aria-hidden=true]') && element.checkVisibility(),
    getControls: () =>
      [...probes.getActiveRoot().querySelectorAll<HTMLElement>(CONTROL_SELECTOR)].filter(
        probes.isRendered,
      ),
    describeElement: (element) =>
      element.getAttribute('data-testid') ??
      element.getAttribute('aria-label') ??
      (element.textContent?.slice(0, 40) || element.outerHTML.slice(0, 200)),
  };
  window.probes = probes;

  for (const type of ['animationstart', 'transitionrun']) {
    document.addEventListener(type, ({ target }) => {
      probes.startedAnimations.push(`${type}: ${probes.describeElement(target as Element)}`);
    });
  }

  const MIN_SUSPENDABLE_DELAY_MS = 500;
  const setNativeTimeout = window.setTimeout.bind(window);
  const setNativeInterval = window.setInterval.bind(window);
  const setSuspendableInterval = (callback: () => void, delayMs: number) =>
    setNativeInterval(() => {
      if (delayMs < Math.max(probes.timerThresholdMs, MIN_SUSPENDABLE_DELAY_MS)) callback();
    }, delayMs);

  // A long timeout is an interval that clears itself. `clearTimeout` also clears an interval.
  function setSuspendableTimeout(callback: () => void, delayMs = 0, ...parameters: []) {
    if (delayMs < MIN_SUSPENDABLE_DELAY_MS) {
      return setNativeTimeout(callback, delayMs, ...parameters);
    }
    const timerId = setSuspendableInterval(() => {
      clearInterval(timerId);
      callback(...parameters);
    }, delayMs);
    return timerId;
  }
  Object.assign(window, { setInterval: setSuspendableInterval, setTimeout: setSuspendableTimeout });
}

/** Describes the elements whose attributes change within the next frames: JavaScript animations. */
export async function findAnimatedElements(): Promise<string[]> {
  const FRAME_COUNT = 3;
  const elements = new Set<Element>();
  const observer = new MutationObserver((records) =>
    records.forEach(({ target }) => elements.add(target as Element)),
  );
  observer.observe(document.body, { attributes: true, subtree: true });
  for (let index = 0; index < FRAME_COUNT; index += 1) await new Promise(requestAnimationFrame);
  observer.disconnect();
  return [...elements].map(window.probes.describeElement);
}

export function findSmallControls(): string[] {
  const MIN_SIZE = 48;
  const MIN_CALENDAR_WIDTH = 7 * MIN_SIZE;
  return window.probes.getControls().flatMap((control) => {
    const { offsetWidth, offsetHeight } = control;
    const isNarrowCalendarDay =
      control.dataset.testid?.startsWith('date-') && innerWidth < MIN_CALENDAR_WIDTH;
    const isSmall = offsetHeight < MIN_SIZE || (offsetWidth < MIN_SIZE && !isNarrowCalendarDay);
    const description = window.probes.describeElement(control);
    return isSmall ? [`${description}: ${offsetWidth}x${offsetHeight}`] : [];
  });
}

/** Describes text that extends outside an ancestor with no scroll container between them. */
export function findOverflowingTexts(): string[] {
  const TOLERANCE = 2;
  const { getActiveRoot, isRendered, describeElement } = window.probes;

  function isOverflowing(text: Element): boolean {
    if (text.scrollWidth > text.clientWidth + TOLERANCE) return true;
    const inner = text.getBoundingClientRect();
    for (let parent = text.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const outer = parent.getBoundingClientRect();
      if (overflowX === 'auto') return false;
      if (Math.max(outer.left - inner.left, inner.right - outer.right) > TOLERANCE) return true;
      if (overflowY === 'auto' || parent.hasAttribute('aria-modal')) return false;
      if (Math.max(outer.top - inner.top, inner.bottom - outer.bottom) > TOLERANCE) return true;
    }
    return false;
  }

  return [...getActiveRoot().querySelectorAll('[dir=auto]')]
    .filter((text) => text.textContent && isRendered(text) && isOverflowing(text))
    .map(describeElement);
}
