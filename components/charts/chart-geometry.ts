import { extent, range } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { clampValue } from '@/scoring/statistics';

import type { ChartSeries } from './chart-series';

const PLOT_TOP = 8;
const X_AXIS_HEIGHT = 26;
const Y_AXIS_WIDTH = 28;
const Y_TICK_COUNT = 4;
const BAR_TICK_STEP = 4;
/** The space above and below the data, as a share of its span. */
const Y_PADDING_FRACTION = 0.12;

export interface ChartGeometry {
  width: number;
  height: number;
  plotWidth: number;
  plotBottom: number;
  /** The width of one day. */
  dayWidth: number;
  /** Returns the centre of the day at `index`. */
  getX: (index: number) => number;
  getY: ScaleLinear<number, number>;
  /** Returns the index of the day nearest to `x`. */
  findIndex: (x: number) => number;
  yTicks: number[];
}

export function createChartGeometry(
  series: ChartSeries,
  { width, height, hasYAxis }: { width: number; height: number; hasYAxis: boolean },
): ChartGeometry {
  const plotWidth = width - (hasYAxis ? Y_AXIS_WIDTH : 0);
  const plotBottom = height - X_AXIS_HEIGHT;
  const dayWidth = plotWidth / series.points.length;
  const getY = scaleLinear(getYDomain(series), [plotBottom, PLOT_TOP]);
  return {
    width,
    height,
    plotWidth,
    plotBottom,
    dayWidth,
    getX: (index) => (index + 0.5) * dayWidth,
    getY,
    findIndex: (x) => clampValue(Math.floor(x / dayWidth), 0, series.points.length - 1),
    yTicks: hasYAxis ? listYTicks(series, getY) : [],
  };
}

function listYTicks({ mark }: ChartSeries, getY: ScaleLinear<number, number>): number[] {
  return mark === 'bars'
    ? range(0, getY.domain()[1], BAR_TICK_STEP)
    : getY.ticks(Y_TICK_COUNT).filter(Number.isInteger);
}

function getYDomain({ points, mark }: ChartSeries): [number, number] {
  const [min = 0, max = 0] = extent(
    points.flatMap(({ value, reference, normalRange }) => [
      value,
      reference,
      normalRange?.min,
      normalRange?.max,
    ]),
    (value) => value,
  );
  if (mark === 'bars') return [0, max * (1 + Y_PADDING_FRACTION / 2)];
  const padding = Math.max(1, (max - min) * Y_PADDING_FRACTION);
  return [min - padding, max + padding];
}
