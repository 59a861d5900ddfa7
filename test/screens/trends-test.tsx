import { fireEvent, screen } from '@testing-library/react-native';

import * as chartPlot from '@/components/charts/ChartPlot';
import { addDays, listDates } from '@/scoring/calendar';

import { buildBaselineSamples, buildNightSamples } from '../builders/samples';
import {
  dragAcrossChart,
  getButton,
  getDisplayedScore,
  pressButtons,
  renderApp,
  slideSleepTarget,
  returnToForegroundAt,
  waitForSettings,
} from '../builders/screens';
import { TODAY, toMs } from '../builders/time';

/** The centre of the second of seven days, Thursday 5 March, in a chart of the default width. */
const SECOND_DAY_X = 62;

/** `getNight` returns the options of each of the last seven nights, by index. */
function buildWeekSamples(getNight) {
  return [
    ...buildBaselineSamples(40, { date: addDays(TODAY, -7) }),
    ...listDates(TODAY, 7).flatMap((date, index) =>
      buildNightSamples({ date, ...getNight(index) }),
    ),
  ];
}

async function openTrends(getNight = () => ({})) {
  const device = await renderApp({ samples: buildWeekSamples(getNight) });
  await pressButtons('Trends');
  return device;
}

function getPaths(testId) {
  return screen.getAllByTestId(testId, { includeHiddenElements: true }).map(({ props }) => props.d);
}

it('switches to 30 days', async () => {
  await openTrends();
  fireEvent.press(screen.getByRole('button', { name: '30 days' }));
  expect(screen.getAllByText('30 of 30 mornings')).toHaveLength(4);
});

it('leaves a gap in the score line for a morning without a score', async () => {
  await openTrends((index) => (index === 3 ? { sleepMin: 0 } : {}));
  const [, scorePath] = getPaths('value-line');
  expect(scorePath.match(/M/g)).toHaveLength(2);
});

it('shows the average points of each input', async () => {
  await openTrends(() => ({ sleepMin: 450 }));
  expect(screen.getByLabelText('Sleep, −4.0 points')).toBeOnTheScreen();
});

it('states that an input was worse on 5 of 7 nights', async () => {
  await openTrends((index) => (index < 5 ? { rhr: 60 } : {}));
  expect(
    screen.getByText('Resting HR was above your normal range on 5 of the last 7 nights.'),
  ).toBeOnTheScreen();
});

it('states nothing when an input was worse on 4 of 7 nights', async () => {
  await openTrends((index) => (index < 4 ? { rhr: 60 } : {}));
  expect(screen.queryByText(/of the last 7 nights/)).toBeNull();
});

it('names a changed sleep target', async () => {
  const device = await renderApp({
    samples: buildWeekSamples(() => ({})),
    nowMs: toMs('13:00', addDays(TODAY, -3)),
  });
  await pressButtons('Settings');
  slideSleepTarget(420);
  await waitForSettings(device, { sleepTargetMin: 420 });
  await returnToForegroundAt(device, toMs('08:00'));
  await pressButtons('Trends');
  expect(screen.getByText('Target 7.0 h, changed from 8.0 h')).toBeOnTheScreen();
});

describe('selecting a day', () => {
  it('opens that morning’s explanation', async () => {
    await openTrends((index) => (index === 1 ? { sleepMin: 360 } : {}));
    dragAcrossChart('HRV', [SECOND_DAY_X]);
    await pressButtons('Open this morning');
    expect(getDisplayedScore()).toBe(46);
  });

  it('plays one haptic for each day that a drag enters', async () => {
    const { haptics } = await openTrends();
    const playSelection = jest.spyOn(haptics, 'playSelection');
    dragAcrossChart('Score', [5, 10, SECOND_DAY_X, SECOND_DAY_X + 1]);
    expect(playSelection).toHaveBeenCalledTimes(2);
  });

  it('renders no plot again', async () => {
    const renderPlot = jest.spyOn(chartPlot, 'ChartPlot');
    await openTrends();
    const renderCount = renderPlot.mock.calls.length;
    dragAcrossChart('Score', [5, SECOND_DAY_X]);

    expect(getButton('Open this morning. Thu, Mar 5')).toBeOnTheScreen();
    expect(renderCount).toBeGreaterThan(0);
    expect(renderPlot).toHaveBeenCalledTimes(renderCount);
  });

  it('works with a VoiceOver swipe', async () => {
    await openTrends();
    fireEvent(screen.getByLabelText(/^Score chart/), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(screen.getByLabelText(/^Score chart/)).toHaveAccessibilityValue({
      text: 'Monday, March 9, 62',
    });
  });
});
