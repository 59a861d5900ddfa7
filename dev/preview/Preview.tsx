import { useReducer, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Root from '@/app/root';
import { formatDate } from '@/components/text/format';
import { AppText } from '@/components/ui/AppText';
import { toLocalTime } from '@/scoring/calendar';
import { readTime } from '@/services/AppState';

import type { FakeDevice } from '../fakes/fake-device';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import { readSourceFromUrl, usePreviewDevice } from './usePreviewDevice';

const PHONE_SIZE = { width: 393, height: 852 };
/** A narrower window shows the app alone, at the window's size. */
const MIN_PANEL_WINDOW_WIDTH = 720;
const FRAME_MARGIN = 24;

/** The real app on stand-ins, in a phone-sized frame beside its controls. */
export function Preview(): ReactElement {
  const window = useWindowDimensions();
  const [source, setSource] = useState(readSourceFromUrl);
  const [launchCount, setLaunchCount] = useState(0);
  const { device, errorMessage } = usePreviewDevice(source) ?? {};
  const [, renderClock] = useReducer((count: number) => count + 1, 0);

  function changeDevice(change: (device: FakeDevice) => void): void {
    if (!device) return;
    change(device);
    device.appLifecycle.setInForeground(true);
    renderClock();
  }

  const hasPanel = window.width >= MIN_PANEL_WINDOW_WIDTH;
  const { date, time } = device ? formatClock(device) : { date: '', time: '' };
  return (
    <View style={styles.page}>
      <PhoneFrame
        width={hasPanel ? PHONE_SIZE.width : window.width}
        height={
          hasPanel ? Math.min(PHONE_SIZE.height, window.height - 2 * FRAME_MARGIN) : window.height
        }
        hasBezel={hasPanel}
        statusBarTime={time}
      >
        {device && <Root key={launchCount} dependencies={device} />}
        {errorMessage && (
          <AppText role="alert" style={styles.error}>
            {errorMessage}
          </AppText>
        )}
      </PhoneFrame>
      {hasPanel && (
        <ControlPanel
          source={source}
          clockText={`${date} ${time}`}
          onSelect={setSource}
          onRelaunch={() => setLaunchCount(launchCount + 1)}
          onChangeDevice={changeDevice}
        />
      )}
    </View>
  );
}

function formatClock({ clock }: FakeDevice): { date: string; time: string } {
  const { nowMs, today } = readTime(clock);
  return {
    date: formatDate(today, 'medium'),
    time: toLocalTime(nowMs, clock.getUtcOffsetMin(nowMs)),
  };
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 56,
    backgroundColor: '#26262B',
  },
  error: { marginTop: 96, marginHorizontal: 20 },
});
