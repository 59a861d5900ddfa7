import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { formatDuration } from '@/scoring/reading-text';
import { SLEEP_TARGET_RANGE } from '@/services/storage/settings';

import { AppText } from '../ui/AppText';
import { SplitRow } from '../ui/SplitRow';

interface SleepTargetSliderProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function SleepTargetSlider({ minutes, onChange }: SleepTargetSliderProps): ReactElement {
  const { min, max, step } = SLEEP_TARGET_RANGE;
  return (
    <View>
      <Slider
        aria-label="Sleep target"
        aria-valuenow={minutes}
        aria-valuetext={formatDuration(minutes)}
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
      <View aria-hidden>
        <SplitRow>
          <AppText variant="caption">{formatDuration(min)}</AppText>
          <AppText variant="caption">{formatDuration(max)}</AppText>
        </SplitRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
