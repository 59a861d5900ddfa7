import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INPUT_APPEARANCES } from '@/constants/inputs';
import { SPACING } from '@/constants/spacing';
import { formatDuration } from '@/scoring/quantity-text';
import type { InputResult } from '@/scoring/types';

import { BaselineProgress } from '../morning/BaselineProgress';
import { formatInputNumber, formatNumber, toDisplayValue } from '../text/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Measurement } from '../ui/Measurement';

export function BaselineCards({ result }: { result: InputResult }): ReactElement {
  const { input, baseline, normalRange, baselineNights } = result;
  if (baseline === null || normalRange === null) return <BaselineProgress result={result} />;

  const { unit } = INPUT_APPEARANCES[input];
  return (
    <View style={styles.cards}>
      <MetricCard
        title="Baseline"
        value={formatInputNumber(result, baseline)}
        unit={unit}
        caption={`Median of ${baselineNights} nights`}
      />
      <MetricCard
        title="Normal range"
        value={formatRange(result, normalRange)}
        unit={unit}
        caption={
          input === 'sleep'
            ? `${formatDuration(normalRange.min)} – ${formatDuration(normalRange.max)}`
            : 'From your own nights'
        }
      />
    </View>
  );
}

/** A bound that would round to the displayed value gets tenths, so that the band makes sense. */
function formatRange(result: InputResult, { min, max }: { min: number; max: number }): string {
  const bounds = [min, max].map((bound) => formatInputNumber(result, bound));
  if (!bounds.includes(formatInputNumber(result, result.value))) return bounds.join('–');
  return [min, max].map((bound) => formatNumber(toDisplayValue(result.input, bound), 1)).join('–');
}

interface MetricCardProps {
  title: string;
  value: string;
  unit: string;
  caption: string;
}

function MetricCard({ title, value, unit, caption }: MetricCardProps): ReactElement {
  return (
    <Card accessibilityLabel={`${title} ${value} ${unit}. ${caption}`} style={styles.card}>
      <AppText variant="section">{title}</AppText>
      <Measurement variant="heading" value={value} unit={unit} />
      <AppText variant="caption">{caption}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tile },
  card: { flexGrow: 1, gap: 4, paddingRight: SPACING.tile },
});
