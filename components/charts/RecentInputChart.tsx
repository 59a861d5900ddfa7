import { useMemo, type ReactElement } from 'react';

import { useTrends } from '@/hooks/useTrends';
import type { InputName, IsoDate } from '@/scoring/types';

import { useChartSelection } from './chart-selection';
import { createInputSeries } from './chart-series';
import { ChartCard } from './ChartCard';

const DAY_COUNT = 14;

interface RecentInputChartProps {
  input: InputName;
  lastDate: IsoDate;
}

export function RecentInputChart({ input, lastDate }: RecentInputChartProps): ReactElement {
  const trends = useTrends(lastDate, DAY_COUNT);
  const series = useMemo(() => createInputSeries(trends, input), [trends, input]);
  const selection = useChartSelection();
  return <ChartCard title={`Last ${DAY_COUNT} days`} series={series} selection={selection} />;
}
