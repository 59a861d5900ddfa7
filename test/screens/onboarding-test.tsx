import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_TYPES } from '@/scoring/types';
import { loadSettings } from '@/services/storage/SettingsStore';

import {
  completeOnboarding,
  getDisplayedScore,
  pressButtons,
  renderApp,
  slideSleepTarget,
} from '../builders/screens';

const FRESH_INSTALL = { settings: null };

it('shows the wellness disclaimer first', async () => {
  await renderApp(FRESH_INSTALL);
  expect(screen.getByText(/general wellness only, and not a medical device/)).toBeOnTheScreen();
});

it('requests every Health type', async () => {
  const { healthSource } = await renderApp(FRESH_INSTALL);
  await pressButtons('Get started', 'Continue');
  expect(healthSource.requestedTypes).toEqual(SAMPLE_TYPES);
});

it('continues without Health after a failed request', async () => {
  const { healthSource } = await renderApp(FRESH_INSTALL);
  healthSource.requestPermissions = () => Promise.reject(new Error('unavailable'));
  await pressButtons('Get started', 'Continue', 'Connect later');
  expect(screen.getByText('How much sleep do you aim for?')).toBeOnTheScreen();
});

it('stores the chosen sleep target and time', async () => {
  const { keyValueStore } = await renderApp(FRESH_INSTALL);
  await pressButtons('Get started', 'Continue');
  slideSleepTarget(450);
  await pressButtons('Continue');
  fireEvent.changeText(screen.getByLabelText('Not before'), '06:15');
  await pressButtons('Finish');
  expect(await loadSettings(keyValueStore)).toMatchObject({
    sleepTargetMin: 450,
    notBefore: '06:15',
  });
});

it('does not ask for notifications when the reminder is off', async () => {
  const { notifier } = await renderApp(FRESH_INSTALL);
  await pressButtons('Get started', 'Continue', 'Continue');
  fireEvent(screen.getByLabelText('Morning reminder'), 'valueChange', false);
  await pressButtons('Finish');
  expect(notifier.permission).toBe('undetermined');
});

it('ends with a score even if notifications are refused', async () => {
  const { notifier } = await renderApp(FRESH_INSTALL);
  notifier.promptAnswer = 'denied';
  await completeOnboarding();
  expect(getDisplayedScore()).toBe(62);
});

it('can be retried after a failed save', async () => {
  const { keyValueStore } = await renderApp(FRESH_INSTALL);
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValueOnce(new Error('No space left on device'));
  await completeOnboarding();
  await pressButtons('Try again');
  expect(getDisplayedScore()).toBe(62);
});
