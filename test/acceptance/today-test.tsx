import { screen, within } from '@testing-library/react-native';

import { listDates } from '@/scoring/calendar';

import { BASELINE, buildHistorySamples, buildNightSamples } from '../builders/samples';
import { completeOnboarding, getButton, getDisplayedScore, renderApp } from '../builders/screens';
import { YESTERDAY } from '../builders/time';

describe('check 1: fresh install without data', () => {
  it('starts with onboarding', async () => {
    await renderApp({ settings: null, samples: [] });
    expect(getButton('Get started')).toBeOnTheScreen();
  });

  it('then says that the baseline is building, without a number', async () => {
    await renderApp({ settings: null, samples: [] });
    await completeOnboarding();
    expect(screen.getByText('No score today – baseline building')).toBeOnTheScreen();
    expect(getDisplayedScore()).toBeNull();
  });
});

describe('check 2: normal night', () => {
  it('scores 62', async () => {
    await renderApp();
    expect(getDisplayedScore()).toBe(62);
  });

  it.each([
    ['HRV', '50.0 ms'],
    ['Resting HR', '55.0 bpm'],
    ['Sleep', '8.0 h'],
  ])('shows %s as %s with 0 points', async (label, value) => {
    await renderApp();
    expect(within(getButton(label)).getByText(value)).toBeOnTheScreen();
    expect(within(getButton(label)).getByText('0')).toBeOnTheScreen();
  });
});

describe('check 3: resting HR 2 MAD above baseline', () => {
  // The baseline alternates between 53 and 57 bpm, so its median is 55 and its MAD is 2.
  const samples = [
    ...listDates(YESTERDAY, 20).flatMap((date, index) =>
      buildNightSamples({ date, rhr: index % 2 === 0 ? 53 : 57 }),
    ),
    ...buildNightSamples({ rhr: 59 }),
  ];

  it('shows negative points for resting HR', async () => {
    await renderApp({ samples });
    expect(within(getButton('Resting HR')).getByText('−13')).toBeOnTheScreen();
  });

  it('scores lower than a normal night', async () => {
    await renderApp({ samples });
    expect(getDisplayedScore()).toBe(49);
  });
});

describe('check 4: no HRV and no resting HR', () => {
  it('has no score, and names both inputs', async () => {
    await renderApp({ samples: buildHistorySamples({ hrv: [], rhr: null }) });
    expect(screen.getByText('No score today – no HRV or resting HR')).toBeOnTheScreen();
    expect(getDisplayedScore()).toBeNull();
  });
});

describe('check 5: one HRV reading', () => {
  const samples = buildHistorySamples({ hrv: [BASELINE.hrv] });

  it('has medium confidence', async () => {
    await renderApp({ samples });
    expect(screen.getByText('Medium confidence')).toBeOnTheScreen();
  });

  it('shows one reading in the coverage bar', async () => {
    await renderApp({ samples });
    expect(within(screen.getByLabelText(/^HRV coverage/)).getByText('1 reading')).toBeOnTheScreen();
  });
});

describe('check 6: 6 h of sleep against an 8 h target', () => {
  it('shows a what-if score that is 8 points higher', async () => {
    await renderApp({ samples: buildHistorySamples({ sleepMin: 360 }) });
    expect(getDisplayedScore()).toBe(46);
    expect(within(screen.getByLabelText(/^\+1 h sleep/)).getByText('54')).toBeOnTheScreen();
  });
});
