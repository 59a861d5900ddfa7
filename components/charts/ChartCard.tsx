import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../text/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Measurement } from '../ui/Measurement';
import { SplitRow } from '../ui/SplitRow';
import { useSelectedIndex, type ChartSelection } from './chart-selection';
import type { ChartSeries } from './chart-series';
import { SeriesLegend } from './ChartLegend';
import { DayChart } from './DayChart';

interface ChartCardProps {
  title: string;
  series: ChartSeries;
  selection: ChartSelection;
}

export function ChartCard({ title, series, selection }: ChartCardProps): ReactElement {
  const { points } = series;
  const valueCount = points.filter(({ value }) => value !== null).length;
  if (valueCount === 0) {
    return (
      <Card>
        <SplitRow>
          <AppText variant="label">{title}</AppText>
          <AppText variant="secondary">Nothing in these {points.length} days</AppText>
        </SplitRow>
      </Card>
    );
  }

  return (
    <Card>
      <ChartHeader title={title} series={series} selection={selection} valueCount={valueCount} />
      <DayChart series={series} selection={selection} />
      <SeriesLegend series={series} />
    </Card>
  );
}

/** Shows the period's average, or the value of the selected day. */
function ChartHeader(props: ChartCardProps & { valueCount: number }): ReactElement {
  const { title, series, selection, valueCount } = props;
  const { points, unit, averageText } = series;
  const selectedIndex = useSelectedIndex(selection, series);
  const selected = selectedIndex < 0 ? null : points[selectedIndex];
  return (
    <View accessible style={styles.header}>
      <View style={styles.column}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="secondary">{`${valueCount} of ${points.length} mornings`}</AppText>
      </View>
      <View style={styles.valueColumn}>
        <Measurement
          variant="heading"
          value={selected?.valueText ?? averageText}
          unit={selected?.value === null ? '' : unit}
        />
        <AppText variant="secondary">
          {selected ? formatDate(selected.date, 'medium') : 'Average'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  column: { flexShrink: 1, gap: 1 },
  valueColumn: { alignItems: 'flex-end', marginLeft: 'auto' },
});
