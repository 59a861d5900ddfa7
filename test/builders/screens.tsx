import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import Root from '@/app/root';
import type { FakeDevice } from '@/dev/fakes/fake-device';
import { loadSettings } from '@/services/storage/SettingsStore';

import { buildDevice, flushPromises, type DeviceOptions } from './app';

configure({ asyncUtilTimeout: 60_000 });

const SPLASH_LABEL = 'Dawnline';
const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 59, bottom: 34, left: 0, right: 0 },
};

function TextTimePicker({ accessibilityLabel, value, onChange }) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}

/** Renders the root component on `device`, and waits for the refresh that the launch starts. */
export async function renderOnDevice(device: FakeDevice): Promise<FakeDevice> {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  device.TimePicker = TextTimePicker;
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA}>
      <Root dependencies={device} />
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(screen.queryByLabelText(SPLASH_LABEL)).toBeNull());
  await flushUpdates();
  return device;
}

export async function renderApp(options: DeviceOptions = {}): Promise<FakeDevice> {
  return renderOnDevice(await buildDevice(options));
}

/** The second pass runs the work that the first pass's renders start. */
export async function flushUpdates(): Promise<void> {
  await act(flushPromises);
  await act(flushPromises);
}

export function getButton(labelStart: string) {
  return screen.getByRole('button', { name: new RegExp(`^${labelStart}`) });
}

/** Presses the button whose label starts with each of `labels`, in order. */
export async function pressButtons(...labels: string[]): Promise<void> {
  for (const label of labels) {
    fireEvent.press(getButton(label));
    await flushUpdates();
  }
}

export function completeOnboarding(): Promise<void> {
  return pressButtons('Get started', 'Continue', 'Continue', 'Finish');
}

/** Returns the number in the score ring, or null if there is no ring. */
export function getDisplayedScore(): number | null {
  const label = screen.queryByLabelText(/^Score \d+ of 100/)?.props['aria-label'];
  return label ? Number(label.split(' ')[1]) : null;
}

/** `xValues` are distances from the left edge of the chart named `seriesName`. */
export function dragAcrossChart(seriesName: string, xValues: number[]): void {
  act(() =>
    fireGestureHandler(getByGestureTestId(`${seriesName}-drag`), [
      { state: State.BEGAN, x: xValues[0] },
      ...xValues.map((x) => ({ state: State.ACTIVE, x })),
      { state: State.END, x: xValues.at(-1) },
    ]),
  );
}

/** Waits for the debounced save of a slider or picker, and for the refresh that follows it. */
export async function waitForSettings(device: FakeDevice, expected: object): Promise<void> {
  await waitFor(async () =>
    expect(await loadSettings(device.keyValueStore)).toMatchObject(expected),
  );
  await flushUpdates();
}

export async function returnToForegroundAt(device: FakeDevice, nowMs: number): Promise<void> {
  act(() => device.appLifecycle.setInForeground(false));
  device.clock.nowMs = nowMs;
  act(() => device.appLifecycle.setInForeground(true));
  await flushUpdates();
}

export function slideSleepTarget(minutes: number): void {
  const slider = screen.getByTestId('sleep-target-slider', { includeHiddenElements: true });
  fireEvent(slider, 'valueChange', minutes);
}
