import pLimit from 'p-limit';
import type { Page } from 'playwright-core';

import { DISPLAYS, openScenario, type Display, type PreviewBrowser } from './preview-browser';
import { reachState, type ScreenState } from './screen-states';

const CONCURRENT_PAGE_COUNT = 2;
/** Lets `onLayout` and the render that follows it finish. */
const LAYOUT_DELAY_MS = 150;
/** A virtualised list grows as the viewport does, so the height has a limit. */
const MAX_PAGE_HEIGHT = 4000;

export interface StateVisit {
  page: Page;
  state: ScreenState;
  displayName: string;
}

/** Reaches each state, and calls `inspect` on each display with the whole content in view. */
export async function visitStates(
  preview: PreviewBrowser,
  states: ScreenState[],
  inspect: (visit: StateVisit) => Promise<void>,
): Promise<void> {
  await pLimit(CONCURRENT_PAGE_COUNT).map(states, async (state) => {
    const { page } = await openScenario(preview, state.scenario, DISPLAYS.standard);
    await reachState(page, state).catch((cause: unknown) => {
      throw new Error(`The state "${state.name}" was not reached`, { cause });
    });
    for (const [displayName, display] of Object.entries(DISPLAYS)) {
      await showWholeScreen(page, display);
      await inspect({ page, state, displayName });
    }
    await page.context().close();
  });
}

async function showWholeScreen(page: Page, { width, height, textScale }: Display): Promise<void> {
  await page.evaluate(`document.documentElement.style.setProperty('--text-scale', ${textScale})`);
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const overflows = await page
    .getByTestId('screen')
    .evaluateAll((screens) => screens.map((screen) => screen.scrollHeight - screen.clientHeight));
  const fullHeight = Math.min(MAX_PAGE_HEIGHT, height + Math.max(0, ...overflows));
  await page.setViewportSize({ width, height: fullHeight });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}
