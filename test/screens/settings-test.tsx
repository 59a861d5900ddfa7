import { fireEvent, screen } from '@testing-library/react-native';

import {
  flushUpdates,
  getButton,
  getDisplayedScore,
  pressButtons,
  renderApp,
  slideSleepTarget,
  waitForSettings,
} from '../builders/screens';
import { toMs } from '../builders/time';

const DISK_FULL_ERROR = new Error('No space left on device');

async function openSettings(options = {}) {
  const device = await renderApp(options);
  device.requestConfirmation = jest.fn(async () => true);
  await pressButtons('Settings');
  return device;
}

describe('sleep target', () => {
  it('rescores today before noon, also when the screen is left at once', async () => {
    const device = await openSettings();
    slideSleepTarget(420);
    await pressButtons('Back');
    await waitForSettings(device, { sleepTargetMin: 420 });
    expect(getDisplayedScore()).toBe(70);
  });

  it.each([
    ['08:00', 'today’s'],
    ['12:00', 'tomorrow’s'],
  ])('says at %s that a change applies from %s score', async (time, day) => {
    await openSettings({ nowMs: toMs(time) });
    expect(screen.getByText(new RegExp(`applies from ${day} score`))).toBeOnTheScreen();
  });

  it('changes by 15 minutes with a VoiceOver swipe', async () => {
    const device = await openSettings();
    fireEvent(screen.getByLabelText('Sleep target'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await waitForSettings(device, { sleepTargetMin: 495 });
    expect(screen.getByLabelText('Sleep target')).toHaveAccessibilityValue({ text: '8 h 15 min' });
  });

  it('shows the stored value again after a failed save', async () => {
    const { keyValueStore } = await openSettings();
    jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(DISK_FULL_ERROR);
    slideSleepTarget(420);
    await screen.findByText(/That change wasn’t saved/);
    expect(screen.getByText('8 h')).toBeOnTheScreen();
  });
});

describe('Not before', () => {
  it('is limited to a time before noon', async () => {
    const device = await openSettings();
    fireEvent.changeText(screen.getByLabelText('Not before'), '14:00');
    await waitForSettings(device, { notBefore: '11:59' });
    expect(screen.getByLabelText('Not before')).toHaveDisplayValue('11:59');
  });
});

describe('baseline reset', () => {
  it('says that scores pause for 14 nights before it happens', async () => {
    const { requestConfirmation } = await openSettings();
    await pressButtons('Reset baseline');
    expect(requestConfirmation.mock.calls[0][0].message).toContain('scores pause for 14 nights');
  });

  it('keeps the score of today, and says that the baseline restarts tonight', async () => {
    await openSettings();
    await pressButtons('Reset baseline', 'Back');
    expect(getDisplayedScore()).toBe(62);
    expect(screen.getByText('Your baseline restarts tonight')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await openSettings();
    await pressButtons('Reset baseline', 'Undo reset');
    expect(screen.queryByText('Your baseline restarts tonight')).toBeNull();
  });
});

describe('export', () => {
  it('shares a CSV file', async () => {
    const { fileSharer } = await openSettings();
    await pressButtons('Export history');
    expect(fileSharer.sharedFiles.map(({ fileName }) => fileName)).toEqual([
      'Dawnline-2026-03-10.csv',
    ]);
  });

  it('is disabled without any data', async () => {
    await openSettings({ samples: [] });
    expect(getButton('Export history. Nothing to export yet')).toBeDisabled();
  });

  it('shows a failure', async () => {
    const { fileSharer } = await openSettings();
    jest.spyOn(fileSharer, 'writeTemporaryFile').mockRejectedValue(DISK_FULL_ERROR);
    await pressButtons('Export history');
    expect(screen.getByText('The export didn’t finish')).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  async function turnOnReminder(promptAnswer) {
    const { notifier } = await openSettings({ settings: { isReminderEnabled: false } });
    notifier.promptAnswer = promptAnswer;
    fireEvent(screen.getByLabelText('Morning reminder'), 'valueChange', true);
    await flushUpdates();
  }

  it('shows the usual wake time once it is on', async () => {
    await turnOnReminder('granted');
    expect(screen.getByText('Soon after 7:00 AM')).toBeOnTheScreen();
  });

  it('drops the warning about a refusal when it is turned off', async () => {
    await turnOnReminder('denied');
    fireEvent(screen.getByLabelText('Morning reminder'), 'valueChange', false);
    await flushUpdates();
    expect(screen.queryByText(/Notifications are turned off/)).toBeNull();
  });

  it('points to the system settings when permission is refused', async () => {
    await turnOnReminder('denied');
    expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
  });
});
