import { screen, within } from '@testing-library/react-native';

import { loadStoredHistory } from '@/dev/replay/replay-scenario';

import { buildBaselineSamples, buildHistorySamples, buildHourlySamples } from '../builders/samples';
import { getButton, pressButtons, renderApp } from '../builders/screens';
import { TODAY, toMs, YESTERDAY } from '../builders/time';

describe('check 7: Trends', () => {
  it('shows the empty state with one scored morning', async () => {
    await renderApp({ samples: buildBaselineSamples(15, { date: TODAY }) });
    await pressButtons('Trends');
    expect(screen.getByText('No trends yet')).toBeOnTheScreen();
    expect(screen.queryAllByRole('adjustable')).toEqual([]);
  });

  it('shows four charts with their baseline lines after seven scored mornings', async () => {
    await renderApp({ samples: buildBaselineSamples(21, { date: TODAY }) });
    await pressButtons('Trends');
    expect(screen.getAllByRole('adjustable').map(({ props }) => props['aria-label'])).toEqual([
      'Score chart, 7 days. Average 62. Baseline 62',
      'HRV chart, 7 days. Average 50 ms. Baseline 50 ms',
      'Resting HR chart, 7 days. Average 55 bpm. Baseline 55 bpm',
      'Sleep chart, 7 days. Average 8.0 h. Target 8.0 h',
    ]);
  });
});

describe('check 8: Morning After', () => {
  async function openYesterday(wornHours) {
    const start = toMs('08:00', YESTERDAY);
    await renderApp({
      samples: [
        ...buildHistorySamples(),
        ...buildHourlySamples('heartRate', start, wornHours),
        ...buildHourlySamples('activeEnergy', start, 6, 100),
      ],
    });
    await pressButtons('Trends', 'Morning After');
    return within(screen.getByLabelText(/^Monday, March 9/));
  }

  it('shows a dash for a day with 6 worn hours, beside an unchanged score', async () => {
    const row = await openYesterday(6);
    expect(row.getByText('—')).toBeOnTheScreen();
    expect(row.getByText('62')).toBeOnTheScreen();
  });

  it('shows the energy of a day with 12 worn hours, beside the same score', async () => {
    const row = await openYesterday(12);
    expect(row.getByText('600')).toBeOnTheScreen();
    expect(row.getByText('62')).toBeOnTheScreen();
  });
});

describe('check 11: Delete all data', () => {
  async function pressDeleteAll(isConfirmed) {
    const device = await renderApp();
    device.requestConfirmation = jest.fn(async () => isConfirmed);
    await pressButtons('Settings', 'Delete all data');
    return device;
  }

  it('returns to onboarding', async () => {
    await pressDeleteAll(true);
    expect(getButton('Get started')).toBeOnTheScreen();
  });

  it('leaves no stored record', async () => {
    const device = await pressDeleteAll(true);
    expect(await loadStoredHistory(device)).toEqual({ readings: [], activity: [] });
    expect(await device.keyValueStore.getAllKeys()).toEqual([]);
  });

  it('says that Apple Health is untouched', async () => {
    const { requestConfirmation } = await pressDeleteAll(false);
    expect(requestConfirmation.mock.calls[0][0].message).toContain(
      'Apple Health itself is untouched',
    );
  });

  it('deletes nothing when cancelled', async () => {
    const device = await pressDeleteAll(false);
    expect((await loadStoredHistory(device)).readings).toHaveLength(90);
  });
});
