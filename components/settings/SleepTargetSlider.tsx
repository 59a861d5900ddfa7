import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { formatDuration } from '@/scoring/quantity-text';
import { clampValue } from '@/scoring/statistics';
import { SLEEP_TARGET_RANGE } from '@/services/storage/settings';

import { Adjustable } from '../ui/Adjustable';
import { AppText } from '../ui/AppText';
import { SplitRow } from '../ui/SplitRow';

interface SleepTargetSliderProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function SleepTargetSlider({ minutes, onChange }: SleepTargetSliderProps): ReactElement {
  const { min, max, step } = SLEEP_TARGET_RANGE;
  // The native slider is hidden from VoiceOver by its own wrapper, so this view represents it.
  return (
    <Adjustable
      accessibilityLabel="Sleep target"
      value={{ min, max, now: minutes, text: formatDuration(minutes) }}
      onAdjust={(direction) => onChange(clampValue(minutes + direction * step, min, max))}
    >
      <View aria-hidden>
        <Slider
          testID="sleep-target-slider"
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={minutes}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor={COLORS.accent}
          maximumTrackTintColor={COLORS.selected}
          thumbTintColor={COLORS.text}
          style={styles.slider}
        />
        <SplitRow>
          <AppText variant="caption">{formatDuration(min)}</AppText>
          <AppText variant="caption">{formatDuration(max)}</AppText>
        </SplitRow>
      </View>
    </Adjustable>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
