import type { Page } from 'playwright-core';

import type { ScenarioName } from '../scenarios/named-scenarios';
import { dragAcrossChart, findVisibleText, pressControls } from './preview-browser';

/** A control's label to press, or another action. */
type Step = string | ((page: Page) => Promise<void>);

export interface ScreenState {
  name: string;
  scenario: ScenarioName;
  steps: Step[];
  /** Text that is visible once the state is reached. */
  expectedText: string | null;
}

const SELECT_DAY: Step = (page) => dragAcrossChart(page, 0.6);
const TO_LAST_QUESTION = ['Get started', 'Continue', 'Continue'];

/** Every screen and state of the phone app, with the way to reach it. */
const STATES: [name: string, ScenarioName, expectedText: string | null, ...Step[]][] = [
  ['onboarding-welcome', 'onboarding', 'One honest number'],
  ['onboarding-health-access', 'onboarding', 'Connect Apple Health', 'Get started'],
  ['onboarding-sleep-target', 'onboarding', 'How much sleep', 'Get started', 'Continue'],
  ['onboarding-not-before', 'onboarding', 'How early', ...TO_LAST_QUESTION],
  ['onboarding-reading', 'onboarding-slow-read', 'Reading your', ...TO_LAST_QUESTION, 'Finish'],

  ['today-well-above-baseline', 'well-above-baseline', 'Well above baseline'],
  ['today-above-baseline', 'typical', 'Above baseline'],
  ['today-near-baseline', 'near-baseline', 'Near baseline'],
  ['today-below-baseline', 'below-baseline', 'Below baseline'],
  ['today-well-below-baseline', 'illness', 'Well below baseline'],
  ['today-limited-to-zero', 'limited-to-zero', 'limited to 0'],
  ['today-medium-confidence', 'medium-confidence', 'Medium confidence'],
  ['today-missing-resting-hr', 'missing-resting-hr', 'Low confidence'],
  ['today-missing-hrv', 'missing-hrv', 'No HRV was recorded'],
  ['today-notes', 'nap-and-other-source', 'evening nap'],
  ['today-score-changed', 'score-changed', 'until your sleep target changed'],
  ['today-baseline-building', 'baseline-building', 'baseline building'],
  ['today-missing-all-inputs', 'missing-all-inputs', 'no HRV, resting HR or sleep'],
  ['today-missing-hrv-and-resting-hr', 'missing-hrv-and-resting-hr', 'no HRV or resting HR'],
  ['today-missing-sleep', 'missing-sleep', 'hasn’t arrived yet'],
  ['today-in-bed-only', 'in-bed-only', 'Turn on sleep tracking'],
  ['today-evening-nap-only', 'evening-nap-only', 'only an evening nap'],
  ['today-sleep-outside-window', 'sleep-outside-window', 'most sleep came after noon'],
  ['today-insufficient-wear-time', 'insufficient-wear-time', 'watch off overnight'],
  ['today-pending', 'pending', 'Yesterday'],
  ['today-first-read', 'first-read', 'Reading last night'],
  ['today-refreshing', 'refreshing', 'Above baseline'],
  ['today-timed-out', 'refreshing', 'Health took too long'],
  ['today-read-failed', 'read-failed', 'Health couldn’t be read'],
  ['today-device-locked', 'device-locked', 'Health was locked'],
  ['today-health-access-needed', 'health-access-needed', 'Health access needed'],
  ['today-no-watch', 'no-watch', 'Needs a watch that records HRV.'],
  ['today-baseline-reset', 'baseline-reset', 'restarts tonight'],

  ['confidence-high', 'typical', 'High confidence needs', 'High confidence'],
  ['confidence-medium', 'medium-confidence', 'What would raise it', 'Medium confidence'],
  ['confidence-low', 'missing-resting-hr', 'What would raise it', 'Low confidence'],

  ['breakdown-hrv', 'typical', 'Last 14 days', 'HRV'],
  ['breakdown-resting-hr', 'typical', 'Daytime estimate', 'Resting HR'],
  ['breakdown-sleep', 'typical', 'main sleep', 'Sleep'],
  ['breakdown-at-limit', 'limited-to-zero', 'This is the limit', 'HRV'],
  ['breakdown-missing-value', 'missing-resting-hr', 'Not recorded', 'Resting HR'],
  ['breakdown-no-baseline', 'baseline-building', 'so there are no points', 'HRV'],

  ['trends-empty', 'first-score', 'No trends yet', 'Trends'],
  ['trends-7-days', 'typical', 'What moved it', 'Trends'],
  ['trends-30-days', 'typical', 'of 30 mornings', 'Trends', '30 days'],
  ['trends-gaps', 'gaps', 'of 30 mornings', 'Trends', '30 days'],
  ['trends-changed-target', 'changed-target', 'changed from', 'Trends', '30 days'],
  ['trends-worse-week', 'illness', 'This week', 'Trends'],
  ['trends-selected-day', 'typical', 'Open this morning', 'Trends', '30 days', SELECT_DAY],
  ['trends-morning', 'typical', 'In short', 'Trends', SELECT_DAY, 'Open this morning'],

  ['morning-after-empty', 'no-watch', 'No days yet', 'Trends', 'Morning After'],
  ['morning-after-list', 'gaps', 'For context only', 'Trends', 'Morning After'],

  ['how-it-works-menu', 'typical', 'Topics', 'How it works'],
  ['how-it-works-score', 'typical', 'It starts at', 'How it works', 'Score'],
  ['how-it-works-hrv', 'typical', 'What it is', 'How it works', 'HRV'],
  ['how-it-works-resting-hr', 'typical', 'Usually yesterday’s', 'How it works', 'Resting HR'],
  ['how-it-works-sleep', 'typical', 'What counts', 'How it works', 'Sleep'],
  ['how-it-works-confidence', 'typical', 'Three levels', 'How it works', 'Confidence'],
  ['how-it-works-coverage', 'typical', 'Why it matters', 'How it works', 'Coverage'],
  ['how-it-works-sources', 'typical', 'The research', 'How it works', 'Sources'],

  ['settings-default', 'typical', 'CSV, 90 mornings', 'Settings'],
  ['settings-confirm-reset', 'typical', 'Reset your baseline?', 'Settings', 'Reset baseline'],
  ['settings-confirm-delete', 'typical', 'Delete all data?', 'Settings', 'Delete all data'],
  ['settings-baseline-reset', 'baseline-reset', 'Undo reset', 'Settings'],
  ['settings-baseline-restarted', 'baseline-restarted', 'Baseline restarted on', 'Settings'],
  ['settings-nothing-to-export', 'no-watch', 'Nothing to export yet', 'Settings'],
  ['settings-export-failed', 'export-failure', 'didn’t finish', 'Settings', 'Export history'],
  ['settings-notifications-refused', 'notifications-refused', 'turned off', 'Settings'],

  ['app-splash', 'splash', null, (page) => page.getByLabel('Dawnline').waitFor()],
  ['app-storage-failure', 'storage-failure', 'couldn’t be opened'],
  ['app-disk-full', 'disk-full', 'out of storage'],
  ['app-damaged-settings', 'damaged-settings', 'settings couldn’t be read'],
  ['app-newer-database', 'newer-database', 'needs an update'],
  [
    'app-deletion-incomplete',
    'deletion-failure',
    'Deleting didn’t finish',
    'Settings',
    'Delete all data',
    'Delete all data',
  ],
  ['app-error-boundary', 'settings-render-error', 'Something went wrong', 'Settings'],
];

/** Returns the states whose names match the regular expression `namePattern`; by default, all. */
export function selectStates(namePattern = ''): ScreenState[] {
  return STATES.filter(([name]) => new RegExp(namePattern).test(name)).map(
    ([name, scenario, expectedText, ...steps]) => ({ name, scenario, expectedText, steps }),
  );
}

export async function reachState(page: Page, { steps, expectedText }: ScreenState): Promise<void> {
  for (const step of steps) {
    await (typeof step === 'string' ? pressControls(page, step) : step(page));
  }
  if (expectedText !== null) await findVisibleText(page, expectedText).waitFor();
}
