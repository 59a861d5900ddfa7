import { screen } from '@testing-library/react-native';

import { buildHistorySamples, buildSleep } from '../builders/samples';
import { pressButtons, renderApp } from '../builders/screens';
import { toMs } from '../builders/time';

async function openBreakdown(label, lastNight = {}) {
  await renderApp({ samples: buildHistorySamples(lastNight) });
  await pressButtons(label);
}

it('shows the baseline median and its night count', async () => {
  await openBreakdown('HRV');
  expect(screen.getByLabelText('Baseline 50.0 ms. Median of 20 nights')).toBeOnTheScreen();
});

it('shows the normal range', async () => {
  await openBreakdown('HRV');
  expect(screen.getByText('49.3–50.7 ms')).toBeOnTheScreen();
});

it('shows points with one decimal', async () => {
  await openBreakdown('HRV', { hrv: [51] });
  expect(screen.getByText('+8.1')).toBeOnTheScreen();
});

it('shows a whole number beyond 5% of baseline', async () => {
  await openBreakdown('HRV', { hrv: [56.4] });
  expect(screen.getByText('56')).toBeOnTheScreen();
});

it('says when the points are at their limit', async () => {
  await openBreakdown('HRV', { hrv: [90] });
  expect(screen.getByText('This is the limit: it can’t add more.')).toBeOnTheScreen();
});

it('names the day on which resting HR was measured', async () => {
  await openBreakdown('Resting HR');
  expect(screen.getByText('Daytime estimate from Monday, March 9')).toBeOnTheScreen();
});

it('adds hours and minutes to sleep', async () => {
  await openBreakdown('Sleep', { sleepMin: 438 });
  expect(screen.getByText(/^7 h 18 min in all/)).toBeOnTheScreen();
});

it('shows clock times across a daylight-saving change', async () => {
  const samples = [buildSleep(toMs('22:00', '2026-03-28'), toMs('05:00', '2026-03-29'))];
  await renderApp({ samples, timeZone: 'Europe/Berlin', nowMs: toMs('07:00', '2026-03-29') });
  await pressButtons('Sleep');
  expect(screen.getByText(/main sleep 11:00 PM to 7:00 AM/)).toBeOnTheScreen();
});

it('explains a missing value', async () => {
  await openBreakdown('Resting HR', { rhr: null });
  expect(
    screen.getByText('A missing input adds 0 points and lowers confidence.'),
  ).toBeOnTheScreen();
});

it('links to the input’s topic', async () => {
  await openBreakdown('Resting HR');
  await pressButtons('How resting HR is scored');
  expect(screen.getByText(/is a daytime estimate/)).toBeOnTheScreen();
});

it('links from a topic to only that topic’s sources', async () => {
  await openBreakdown('Sleep');
  await pressButtons('How sleep is scored', 'Sources');
  expect(screen.getAllByText(/doi:/)).toHaveLength(3);
});
