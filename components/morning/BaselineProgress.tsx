import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { INPUT_APPEARANCES } from '@/constants/inputs';
import { SPACING } from '@/constants/spacing';
import { MIN_BASELINE_NIGHTS } from '@/scoring/constants';
import { INPUT_LABELS } from '@/scoring/reading-text';
import type { InputResult } from '@/scoring/types';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { SplitRow } from '../ui/SplitRow';

export function BaselineProgress({ result }: { result: InputResult }): ReactElement {
  const { input, baselineNights } = result;
  const { icon, color } = INPUT_APPEARANCES[input];
  const status =
    baselineNights < MIN_BASELINE_NIGHTS
      ? `${baselineNights} of ${MIN_BASELINE_NIGHTS} nights`
      : `Ready · ${baselineNights} nights`;
  return (
    <Card accessibilityLabel={`${INPUT_LABELS[input]} baseline. ${status}`}>
      <IconRow
        icon={icon}
        color={color}
        title={
          <>
            <SplitRow>
              <AppText variant="label">{INPUT_LABELS[input]}</AppText>
              <AppText variant="secondary">{status}</AppText>
            </SplitRow>
            <View style={styles.segments}>
              {range(MIN_BASELINE_NIGHTS).map((index) => (
                <View
                  key={index}
                  style={[styles.segment, index < baselineNights && { backgroundColor: color }]}
                />
              ))}
            </View>
          </>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 3, marginTop: SPACING.tile },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: COLORS.selected },
});
