import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, toTintColor } from '@/constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';

import { BackButton } from '../ui/IconButton';

const STEPS = ['Welcome', 'HealthAccess', 'SleepTarget', 'MorningTime', 'ReadingHistory'] as const;

export interface OnboardingHeaderProps {
  step: (typeof STEPS)[number];
  onBack?: () => void;
}

export function OnboardingHeader({ step, onBack }: OnboardingHeaderProps): ReactElement {
  const stepNumber = STEPS.indexOf(step) + 1;
  return (
    <View style={[styles.header, { marginTop: useSafeAreaInsets().top }]}>
      {onBack && (
        <View style={styles.back}>
          <BackButton color={COLORS.text} onPress={onBack} />
        </View>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepNumber} of ${STEPS.length}`}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(stepNumber / STEPS.length) * 100}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.screen,
  },
  back: { marginLeft: -SPACING.card },
  track: { flex: 1, height: 6, borderRadius: 3, backgroundColor: toTintColor(COLORS.text) },
  fill: { height: 6, borderRadius: 3, backgroundColor: COLORS.accent },
});
