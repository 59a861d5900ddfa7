import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';

import { createChartGeometry } from './chart-geometry';
import type { ChartSelection } from './chart-selection';
import type { ChartSeries } from './chart-series';
import { ChartPlot } from './ChartPlot';
import { ChartSelector } from './ChartSelector';

const HEIGHTS = { full: 148, compact: 104 };

interface DayChartProps {
  series: ChartSeries;
  /** Without a selection, the chart is a compact picture with no value axis. */
  selection?: ChartSelection;
}

/** Draws one value for each day against its reference line. It serves every chart in the app. */
export function DayChart({ series, selection }: DayChartProps): ReactElement {
  const hasYAxis = selection !== undefined;
  const height = hasYAxis ? HEIGHTS.full : HEIGHTS.compact;
  const [{ width }, onLayout] = useLayoutSize({ width: 320, height });
  const geometry = useMemo(
    () => createChartGeometry(series, { width, height, hasYAxis }),
    [series, width, height, hasYAxis],
  );
  return (
    <View onLayout={onLayout}>
      <View aria-hidden>
        <ChartPlot series={series} geometry={geometry} />
      </View>
      {selection && <ChartSelector series={series} geometry={geometry} selection={selection} />}
    </View>
  );
}
