import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';

import { MIN_TOUCH_SIZE } from '@/constants/spacing';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** A phone has no keyboard focus. */
const KEYBOARD_RULES = ['scrollable-region-focusable'];
/** A switch is left out, because iOS draws it and sets its touch target. */
const CONTROL_SELECTOR = '[role=button],  [role=slider], input:not([role=switch])';

/** Checks labels, roles and text contrast with axe. */
export async function findWcagViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(KEYBOARD_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 160)}`),
  );
}

export function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          if (Math.round(Math.min(width, height)) >= minSize) return [];
          return `"${control.ariaLabel ?? control.textContent}" is ${width} by ${height} pt`;
        }),
      MIN_TOUCH_SIZE,
    );
}

/** Finds each word that leaves the screen or is broken across two lines. */
export function findClippedWords(page: Page): Promise<string[]> {
  return page.getByTestId('phone').evaluate((phone) => {
    const problems: string[] = [];
    const walker = document.createTreeWalker(phone, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (const match of (walker.currentNode.textContent ?? '').matchAll(/[\p{L}\p{N}]+/gu)) {
        const range = document.createRange();
        range.setStart(walker.currentNode, match.index);
        range.setEnd(walker.currentNode, match.index + match[0].length);
        const boxes = Array.from(range.getClientRects()).filter(({ width }) => width > 0);
        const isInDoi = walker.currentNode.textContent?.slice(0, match.index).includes('doi:');
        if (boxes.length > 1 && !isInDoi) problems.push(`"${match[0]}" is broken across lines`);
        if (boxes.some(({ left, right }) => left < 0 || right > phone.clientWidth)) {
          problems.push(`"${match[0]}" leaves the screen`);
        }
      }
    }
    return problems;
  });
}
