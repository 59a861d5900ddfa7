import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import {
  DISPLAYS,
  dragAcrossChart,
  findVisibleText,
  openScenario,
  pressControls,
  type PreviewBrowser,
} from './preview-browser';

const TOPIC_LABELS = ['Score', 'HRV', 'Resting HR', 'Sleep', 'Confidence', 'Coverage', 'Sources'];

/** Visits every screen from onboarding to Delete all, and returns the problems that it logged. */
export async function runWalkthrough(preview: PreviewBrowser): Promise<string[]> {
  const { page, problems } = await openScenario(preview, 'onboarding', DISPLAYS.standard);
  async function visitScreen(label: string, expectedText: string): Promise<void> {
    await pressControls(page, label);
    await findVisibleText(page, expectedText).waitFor();
    await pressControls(page, 'Back');
  }

  await pressControls(page, 'Get started', 'Continue', 'Continue', 'Finish');
  await page.getByRole('img', { name: /^Score \d+ of 100/ }).waitFor();

  await visitScreen('High confidence', 'High confidence needs');
  for (const label of ['HRV', 'Resting HR', 'Sleep']) await visitScreen(label, 'Last 14 days');

  await pressControls(page, 'Trends', '30 days');
  await dragAcrossChart(page, 0.5);
  await visitScreen('Open this morning', 'In short');
  await visitScreen('Morning After', 'For context only');

  await pressControls(page, 'Back', 'How it works');
  for (const label of TOPIC_LABELS) await visitScreen(label, 'papers');

  await pressControls(page, 'Back', 'Settings');
  await page.getByLabel('Not before').fill('06:30');
  await pressControls(page, 'Reset baseline');
  await confirmAlert(page, 'Reset baseline');
  await pressControls(page, 'Undo reset');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControls(page, 'Export history'),
  ]);
  const csv = await readFile(await download.path(), 'utf8');
  assert.equal(csv.trim().split('\r\n').length, 91, 'The CSV must have a header and 90 mornings');

  await pressControls(page, 'Delete all data');
  await confirmAlert(page, 'Delete all data');
  await findVisibleText(page, 'One honest number').waitFor();
  await page.context().close();
  return problems;
}

function confirmAlert(page: Page, name: string): Promise<void> {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
}
