import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, toTintColor } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { AppText } from '../ui/AppText';
import type { ChartSeries } from './chart-series';

interface LegendItem {
  symbol: 'dashes' | 'block' | 'dot' | 'hollowDot';
  color: string;
  label: string;
}

export function ChartLegend({ items }: { items: LegendItem[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {items.map((item) => (
        <View key={item.label} style={styles.item}>
          <LegendSymbol {...item} />
          <AppText variant="caption">{item.label}</AppText>
        </View>
      ))}
    </View>
  );
}

/** Labels the reference line and the normal range of `series`, where it has them. */
export function SeriesLegend({ series }: { series: ChartSeries }): ReactElement | null {
  const { points, color, referenceLabel } = series;
  if (referenceLabel === null) return null;
  const items: LegendItem[] = [
    { symbol: 'dashes', color: COLORS.secondaryText, label: referenceLabel },
  ];
  if (points.some(({ normalRange }) => normalRange !== null)) {
    items.push({ symbol: 'block', color: toTintColor(color), label: 'Normal range' });
  }
  return <ChartLegend items={items} />;
}

function LegendSymbol({ symbol, color }: LegendItem): ReactElement {
  if (symbol === 'hollowDot') return <View style={[styles.hollowDot, { borderColor: color }]} />;
  if (symbol !== 'dashes') return <View style={[styles[symbol], { backgroundColor: color }]} />;
  const dash = <View style={[styles.dash, { backgroundColor: color }]} />;
  return (
    <View style={styles.dashes}>
      {dash}
      {dash}
      {dash}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.card, rowGap: 4 },
  item: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  dashes: { flexDirection: 'row', gap: 2 },
  dash: { width: 4, height: 1.5 },
  block: { width: 14, height: 9, borderRadius: 3 },
  dot: { width: 9, height: 9, borderRadius: 4.5 },
  hollowDot: { width: 9, height: 9, borderRadius: 4.5, borderWidth: 1.5 },
});
