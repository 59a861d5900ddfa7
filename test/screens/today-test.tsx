import { act, screen } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';

import { runRefresh } from '@/dev/replay/replay-scenario';

import { buildDevice } from '../builders/app';
import {
  buildBaselineSamples,
  buildHistorySamples,
  buildHourlySamples,
  buildSleep,
} from '../builders/samples';
import {
  flushUpdates,
  getButton,
  getDisplayedScore,
  pressButtons,
  renderApp,
  renderOnDevice,
  returnToForegroundAt,
} from '../builders/screens';
import { TODAY, toMs, TOMORROW, YESTERDAY } from '../builders/time';

describe('a scored morning', () => {
  it('shows a sum that adds up to the score', async () => {
    await renderApp({ samples: buildHistorySamples({ hrv: [51], rhr: 56, sleepMin: 450 }) });
    expect(screen.getByText('62 + 8 − 7 − 4 = 59')).toBeOnTheScreen();
  });

  it('shows a negative sum as limited to 0', async () => {
    await renderApp({ samples: buildHistorySamples({ hrv: [20], rhr: 80, sleepMin: 300 }) });
    expect(screen.getByText('62 − 35 − 25 − 20 = −18, limited to 0')).toBeOnTheScreen();
  });

  it('hides the what-if when sleep points are at their maximum', async () => {
    await renderApp({ samples: buildHistorySamples({ sleepMin: 540 }) });
    expect(getDisplayedScore()).toBe(70);
    expect(screen.queryByText('+1 h sleep')).toBeNull();
  });

  it('says when one more hour would not have changed the score', async () => {
    await renderApp({ samples: buildHistorySamples({ sleepMin: 270 }) });
    expect(screen.getByText(/One more hour would not have changed/)).toBeOnTheScreen();
  });

  it('opens what would raise the confidence from the badge', async () => {
    await renderApp();
    await pressButtons('Medium confidence');
    expect(screen.getByText(/^10 more nights with your watch/)).toBeOnTheScreen();
  });

  it('dismisses a delivered reminder once the score is visible', async () => {
    const device = await buildDevice();
    await device.notifier.scheduleAt(toMs('07:30'), { title: 'Good morning', body: '' });
    await renderOnDevice(device);
    expect(device.notifier.dismissedCount).toBe(1);
  });

  it('cancels the reminder of the morning once the score is visible', async () => {
    const device = await buildDevice({ nowMs: toMs('07:10') });
    device.notifier.permission = 'granted';
    await renderOnDevice(device);
    expect(device.notifier.getPending()[0].timeMs).toBe(toMs('07:30', TOMORROW));
  });
});

describe('a morning without a score', () => {
  it('counts the nights until the first score', async () => {
    await renderApp({ samples: buildBaselineSamples(14, { date: TODAY }) });
    expect(screen.getByText(/for 1 more night and your score appears/)).toBeOnTheScreen();
  });

  it('counts one more night when last night was not recorded', async () => {
    await renderApp({ samples: buildBaselineSamples(13) });
    expect(screen.getByText(/for 2 more nights and your score appears/)).toBeOnTheScreen();
  });

  it('explains sleep tracking for time in bed, also while the baseline is building', async () => {
    const inBed = buildSleep(toMs('23:00', YESTERDAY), toMs('07:00'), { stage: 'inBed' });
    await renderApp({ samples: [inBed] });
    expect(screen.getByText('Turn on sleep tracking')).toBeOnTheScreen();
  });

  it('does not call sleep that an empty battery cut short below normal', async () => {
    const samples = [
      ...buildHistorySamples({ sleepMin: 100, wakeTime: '00:40' }),
      ...buildHourlySamples('heartRate', toMs('22:00', YESTERDAY), 3),
    ];
    await renderApp({ samples });
    expect(getButton('Sleep')).toHaveAccessibleName('Sleep 1.7 h. Only part of your sleep');
  });

  it('shows the score of yesterday only under its date while pending', async () => {
    await renderApp({ nowMs: toMs('04:00') });
    expect(getDisplayedScore()).toBeNull();
    expect(getButton('Monday, March 9. Score 62')).toBeOnTheScreen();
  });
});

describe('Health access', () => {
  async function renderWithDeniedTypes(deniedTypes) {
    const device = await buildDevice();
    device.healthSource.deniedTypes = deniedTypes;
    device.openSystemSettings = jest.fn(async () => undefined);
    return renderOnDevice(device);
  }

  it('names only the missing type', async () => {
    await renderWithDeniedTypes(['sleep']);
    expect(screen.getByText('Turn on Sleep.')).toBeOnTheScreen();
    expect(screen.queryByText('Needs a watch that records HRV.')).toBeNull();
  });

  it('asks for a watch when HRV is missing', async () => {
    await renderWithDeniedTypes(['hrv']);
    expect(screen.getByText('Needs a watch that records HRV.')).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const device = await renderWithDeniedTypes(['sleep']);
    await pressButtons('Open Settings');
    expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('refreshing', () => {
  /** Returns the function that lets the delayed reads end, without samples. */
  function delayReads({ healthSource }) {
    let resolveRead;
    const read = new Promise((resolve) => (resolveRead = resolve));
    healthSource.getSamples = () => read;
    return () => {
      resolveRead([]);
      return flushUpdates();
    };
  }
  it('shows the stored score with a progress indicator while Health has not answered', async () => {
    const device = await buildDevice();
    await runRefresh(device);
    const finishRead = delayReads(device);
    await renderOnDevice(device);

    expect(getDisplayedScore()).toBe(62);
    expect(screen.getByLabelText('Reading Health')).toBeOnTheScreen();
    await finishRead();
  });

  it('rescores on pull', async () => {
    const device = await renderApp();
    device.healthSource.setSamples(buildHistorySamples({ sleepMin: 540 }));
    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
    expect(getDisplayedScore()).toBe(70);
  });

  it('scores on retry after a failed read', async () => {
    const device = await buildDevice();
    device.healthSource.readBehavior = 'error';
    await renderOnDevice(device);
    device.healthSource.readBehavior = 'succeed';
    await pressButtons('Try again');
    expect(getDisplayedScore()).toBe(62);
  });

  it('shows no earlier failure during a new read', async () => {
    const device = await buildDevice();
    device.healthSource.readBehavior = 'locked';
    await renderOnDevice(device);
    const finishRead = delayReads(device);
    await returnToForegroundAt(device, toMs('08:30'));
    expect(screen.queryByText('Health was locked')).toBeNull();
    await finishRead();
  });

  it('shows no score of an earlier day as today’s after a failed read', async () => {
    const device = await renderApp();
    device.healthSource.readBehavior = 'error';
    await returnToForegroundAt(device, toMs('08:00', TOMORROW));
    expect(getDisplayedScore()).toBeNull();
    expect(screen.getByText('No score yet')).toBeOnTheScreen();
  });
});

describe('returning to Today', () => {
  it('happens when a widget opens the app', async () => {
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    addEventListener.mockReturnValue({ remove() {} });
    await renderApp();
    await pressButtons('Settings');
    act(() => addEventListener.mock.lastCall[1]({ url: 'dawnline://today' }));
    expect(getButton('How it works')).toBeOnTheScreen();
  });

  it('happens when the app is opened on a later day', async () => {
    const device = await renderApp();
    await pressButtons('Settings');
    await returnToForegroundAt(device, toMs('08:00', TOMORROW));
    expect(getButton('How it works')).toBeOnTheScreen();
  });

  it('does not happen when the app is opened on the same day', async () => {
    const device = await renderApp();
    await pressButtons('Settings');
    await returnToForegroundAt(device, toMs('09:00'));
    expect(screen.queryByLabelText('How it works')).toBeNull();
  });
});
