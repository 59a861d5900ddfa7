import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { COLORS } from '@/constants/colors';

import { PreviewAlert } from './PreviewAlert';

/** The iPhone SE has a Home button, and so a short status bar and no home indicator. */
const HOME_BUTTON_PHONE_WIDTH = 375;
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const FACE_ID_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

interface PhoneFrameProps {
  width: number;
  height: number;
  hasBezel: boolean;
  statusBarTime: string;
  children: ReactNode;
}

export function PhoneFrame(props: PhoneFrameProps): ReactElement {
  const { width, height, hasBezel, statusBarTime, children } = props;
  const insets = width <= HOME_BUTTON_PHONE_WIDTH ? HOME_BUTTON_INSETS : FACE_ID_INSETS;
  return (
    <View testID="phone" style={[styles.phone, hasBezel && styles.bezel, { width, height }]}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <View aria-hidden style={[styles.statusBar, { height: insets.top }]}>
        <AppText variant={insets.bottom > 0 ? 'label' : 'badge'} isFixedSize>
          {statusBarTime}
        </AppText>
      </View>
      {insets.bottom > 0 && <View style={styles.homeIndicator} />}
      <PreviewAlert />
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { overflow: 'hidden', backgroundColor: COLORS.background },
  bezel: { borderRadius: 48, boxShadow: '0 0 0 8px #0B0B0C, 0 0 0 10px #48484A' },
  statusBar: { position: 'absolute', left: 44, justifyContent: 'center', pointerEvents: 'none' },
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: 3,
    backgroundColor: COLORS.text,
    pointerEvents: 'none',
  },
});
