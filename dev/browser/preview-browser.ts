import { chromium, type Browser, type Locator, type Page } from 'playwright-core';
import which from 'which';

import type { ScenarioName } from '../scenarios/named-scenarios';
import { startPreviewServer } from './preview-server';

/** The first page load waits for Metro to build the bundle. */
export const LOAD_TIMEOUT_MS = 300_000;

export interface Display {
  width: number;
  height: number;
  textScale: number;
}

export const DISPLAYS = {
  standard: { width: 393, height: 852, textScale: 1 },
  small: { width: 375, height: 667, textScale: 1 },
  large: { width: 440, height: 956, textScale: 1 },
  'large-text': { width: 375, height: 667, textScale: 2 },
} satisfies Record<string, Display>;

export interface PreviewBrowser {
  browser: Browser;
  url: string;
}

export interface OpenPreview {
  page: Page;
  /** Console errors, uncaught exceptions, and requests to any other origin. */
  problems: string[];
}

/** Runs `task` with Chromium (`CHROMIUM_PATH`, or `chromium` on the PATH) and a preview server. */
export async function runWithPreview(
  serverArguments: string[],
  task: (preview: PreviewBrowser) => Promise<void>,
): Promise<void> {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium'));
  const server = await startPreviewServer(serverArguments);
  try {
    const browser = await chromium.launch({ executablePath });
    await task({ browser, url: server.url }).finally(() => browser.close());
  } finally {
    await server.stop();
  }
}

export async function openScenario(
  { browser, url }: PreviewBrowser,
  scenario: ScenarioName,
  { width, height, textScale }: Display,
): Promise<OpenPreview> {
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`Uncaught: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`Console: ${message.text()}`);
  });
  page.on('request', (request) => {
    if (new URL(request.url()).origin !== url) problems.push(`Request: ${request.url()}`);
  });
  await page.goto(`${url}/?scenario=${scenario}&textScale=${textScale}`, {
    timeout: LOAD_TIMEOUT_MS,
  });
  return { page, problems };
}

/** Finds the visible button whose label starts with `label`. */
export function findControl(page: Page, label: string): Locator {
  const name = new RegExp(`^${label}`);
  return page.getByRole('button', { name }).last();
}

export async function pressControls(page: Page, ...labels: string[]): Promise<void> {
  for (const label of labels) await findControl(page, label).click();
}

export function findVisibleText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Drags across the first chart, and stops at `fraction` of its width. */
export async function dragAcrossChart(page: Page, fraction: number): Promise<void> {
  const chart = page.getByRole('slider', { name: /chart/ }).first();
  await chart.scrollIntoViewIfNeeded();
  const box = await chart.boundingBox();
  if (box === null) throw new Error('The chart has no bounding box');
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + 4, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * fraction, y, { steps: 8 });
  await page.mouse.up();
}
