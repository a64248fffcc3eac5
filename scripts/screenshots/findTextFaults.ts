import type { Page } from '@playwright/test';

/** Lists the visible text that is truncated, broken inside a word or outside its container. */
export function findTextFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    // Chinese and Korean can wrap between any two characters, and every language after a hyphen.
    const wordPattern = /[^\s\-–/\u2E80-\uD7AF\uFF00-\uFFEF]{2,}/g;
    const tolerancePx = 1.5;
    const faults = new Set<string>();
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const block = node.parentElement?.closest('[dir]');
      const text = node.textContent ?? '';
      if (!block || !node.parentElement?.checkVisibility() || text.trim() === '') continue;
      if (block.scrollWidth > block.clientWidth + tolerancePx && block.clientWidth > 0) {
        faults.add(`truncated: ${text}`);
      }

      for (const { 0: word, index } of text.matchAll(wordPattern)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const tops = [...range.getClientRects()].map(({ top }) => top);
        if (Math.max(...tops) - Math.min(...tops) > 8) faults.add(`broken word: ${word}`);
      }

      // A negative margin is a deliberate overflow.
      if (parseFloat(getComputedStyle(block).marginLeft) < 0) continue;
      const box = block.getBoundingClientRect();
      for (let parent = block.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        if (overflowX === 'auto' || overflowY === 'auto') break;
        const { left, right, top, bottom, height } = parent.getBoundingClientRect();
        const excessPx = Math.max(
          left - box.left,
          box.right - right,
          top - box.top,
          box.bottom - bottom,
        );
        if (height > 0 && excessPx > tolerancePx) faults.add(`overflows: ${text}`);
      }
    }
    return [...faults];
  });
}
