import { area, line } from 'd3-shape';
import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { COLORS, toTintColor } from '@/constants/colors';

import { formatDate, formatNumber } from '../text/format';
import { AxisLabel } from './AxisLabel';
import type { ChartGeometry } from './chart-geometry';
import type { ChartPoint, ChartSeries } from './chart-series';

const MAX_WEEKDAY_LABELS = 7;
const DATE_LABEL_COUNT = 4;
/** A longer line has a dot only where a value has no neighbour to connect to. */
const MAX_DOTTED_DAYS = 14;
const MAX_BAR_WIDTH = 22;

interface PlotProps {
  series: ChartSeries;
  geometry: ChartGeometry;
}

/** Everything in a chart that does not depend on the selection. */
export function ChartPlot({ series, geometry }: PlotProps): ReactElement {
  const hasBars = series.mark === 'bars';
  // Each day's reference spans that day's whole width, so a change is drawn as a step.
  const edges = series.points.flatMap((point, index) => [
    { ...point, x: index * geometry.dayWidth },
    { ...point, x: (index + 1) * geometry.dayWidth },
  ]);
  const getRangePath = area<(typeof edges)[number]>()
    .defined(({ normalRange }) => normalRange !== null)
    .x(({ x }) => x)
    .y0(({ normalRange }) => geometry.getY(normalRange?.min ?? 0))
    .y1(({ normalRange }) => geometry.getY(normalRange?.max ?? 0));
  const getReferencePath = line<(typeof edges)[number]>()
    .defined(({ reference }) => reference !== null)
    .x(({ x }) => x)
    .y(({ reference }) => geometry.getY(reference ?? 0));

  return (
    <Svg width={geometry.width} height={geometry.height}>
      <Axes series={series} geometry={geometry} />
      <Path d={getRangePath(edges) ?? ''} fill={toTintColor(series.color)} />
      {hasBars && <BarMarks series={series} geometry={geometry} />}
      <Path
        testID="reference-line"
        d={getReferencePath(edges) ?? ''}
        stroke={hasBars ? COLORS.text : COLORS.secondaryText}
        strokeWidth={1.25}
        strokeDasharray="4 4"
        fill="none"
      />
      {!hasBars && <LineMarks series={series} geometry={geometry} />}
    </Svg>
  );
}

function Axes({ series: { points }, geometry }: PlotProps): ReactElement {
  const { width, height, plotWidth, yTicks, getX, getY } = geometry;
  const isWeek = points.length <= MAX_WEEKDAY_LABELS;
  const labelStep = isWeek ? 1 : Math.ceil(points.length / DATE_LABEL_COUNT);
  return (
    <>
      {yTicks.map((tick) => (
        <Fragment key={tick}>
          <Line x2={plotWidth} y1={getY(tick)} y2={getY(tick)} stroke={COLORS.track} />
          <AxisLabel x={width} y={getY(tick) + 4} anchor="end" text={formatNumber(tick)} />
        </Fragment>
      ))}
      {points.map(
        ({ date }, index) =>
          (points.length - 1 - index) % labelStep === 0 && (
            <AxisLabel
              key={date}
              x={getX(index)}
              y={height - 3}
              anchor="middle"
              text={formatDate(date, isWeek ? 'weekdayInitial' : 'dayAndMonth')}
            />
          ),
      )}
    </>
  );
}

function LineMarks({
  series: { points, color },
  geometry: { getX, getY },
}: PlotProps): ReactElement {
  const getPath = line<ChartPoint>()
    .defined(({ value }) => value !== null)
    .x((_, index) => getX(index))
    .y(({ value }) => getY(value ?? 0));
  const hasValue = (index: number): boolean => typeof points[index]?.value === 'number';
  return (
    <>
      <Path
        testID="value-line"
        d={getPath(points) ?? ''}
        stroke={color}
        strokeWidth={2.25}
        strokeLinejoin="round"
        strokeLinecap="round"
        fill="none"
      />
      {points.map(({ date, value }, index) => {
        const isLast = index === points.length - 1;
        const isIsolated = !hasValue(index - 1) && !hasValue(index + 1);
        const hasDot = isLast || isIsolated || points.length <= MAX_DOTTED_DAYS;
        if (value === null || !hasDot) return null;
        return (
          <Circle
            key={date}
            cx={getX(index)}
            cy={getY(value)}
            r={isLast ? 5 : 3.5}
            fill={isLast ? COLORS.text : color}
            stroke={COLORS.card}
            strokeWidth={1.5}
          />
        );
      })}
    </>
  );
}

function BarMarks({ series: { points, color }, geometry }: PlotProps): ReactElement {
  const { dayWidth, plotBottom, getX, getY } = geometry;
  const barWidth = Math.min(MAX_BAR_WIDTH, dayWidth * 0.62);
  return (
    <>
      {points.map(
        ({ date, value }, index) =>
          value !== null && (
            <Rect
              key={date}
              x={getX(index) - barWidth / 2}
              y={getY(value)}
              width={barWidth}
              height={plotBottom - getY(value)}
              rx={Math.min(5, barWidth / 2)}
              fill={color}
            />
          ),
      )}
    </>
  );
}
