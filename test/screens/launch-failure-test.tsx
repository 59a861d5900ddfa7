import { screen } from '@testing-library/react-native';

import { loadStoredHistory, runRefresh } from '@/dev/replay/replay-scenario';
import { DEVICE_FAULTS } from '@/dev/scenarios/device-faults';

import { buildDevice } from '../builders/app';
import {
  completeOnboarding,
  getButton,
  getDisplayedScore,
  pressButtons,
  renderApp,
  renderOnDevice,
} from '../builders/screens';

async function renderWithFault(applyFault) {
  const device = await buildDevice();
  await runRefresh(device);
  await applyFault(device);
  return renderOnDevice(device);
}

it.each([
  ['failToOpen', 'Your history couldn’t be opened'],
  ['fillDisk', 'Your iPhone is out of storage'],
  ['damageSettings', 'Your settings couldn’t be read'],
  ['upgradeDatabase', 'Dawnline needs an update'],
])('names the cause after the fault %s', async (faultName, title) => {
  await renderWithFault(DEVICE_FAULTS[faultName]);
  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('opens on retry after a passing failure', async () => {
  await renderWithFault(({ databaseFile }) =>
    jest.spyOn(databaseFile, 'open').mockRejectedValueOnce(new Error('disk I/O error')),
  );
  await pressButtons('Try again');
  expect(getDisplayedScore()).toBe(62);
});

it('keeps the history when damaged settings are chosen again', async () => {
  const device = await renderWithFault(DEVICE_FAULTS.damageSettings);
  const history = await loadStoredHistory(device);
  await pressButtons('Choose settings again');
  await completeOnboarding();
  expect(await loadStoredHistory(device)).toEqual(history);
});

it('offers a confirmed Delete all for a database that cannot be opened', async () => {
  const device = await renderWithFault(DEVICE_FAULTS.failToOpen);
  device.requestConfirmation = async () => true;
  await pressButtons('Delete all data');
  expect(getButton('Get started')).toBeOnTheScreen();
});

it('does not claim that data is safe after a Delete all that failed midway', async () => {
  const device = await renderApp();
  device.requestConfirmation = async () => true;
  jest
    .spyOn(device.syncChannel, 'writeSnapshot')
    .mockRejectedValue(new Error('No space left on device'));
  await pressButtons('Settings', 'Delete all data');
  expect(screen.getByText('Deleting didn’t finish')).toBeOnTheScreen();
});

it('returns to Today from a screen that fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  DEVICE_FAULTS.throwInTimePicker(await renderApp());
  await pressButtons('Settings', 'Back to Dawnline');
  expect(getDisplayedScore()).toBe(62);
});
