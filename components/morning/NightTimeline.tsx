import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { COLORS } from '@/constants/colors';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { MS_PER_HOUR, toLocalTime } from '@/scoring/calendar';
import { containsTime } from '@/scoring/intervals';
import { formatCount, formatDuration } from '@/scoring/quantity-text';
import { clampValue } from '@/scoring/statistics';
import type { NightSummary, NightWindow } from '@/scoring/types';

import { AxisLabel } from '../charts/AxisLabel';
import { ChartLegend } from '../charts/ChartLegend';
import { formatTime } from '../text/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SplitRow } from '../ui/SplitRow';

const DOT_RADIUS = 4.5;
const DOT_Y = 7;
const BAR_Y = 20;
const BAR_HEIGHT = 22;
const HEIGHT = 62;
/** In a window that travel has shortened, a label nearer to the start than this is left out. */
const MIN_LABEL_GAP = 76;

/** The night itself: its sleep, and one dot for each HRV reading, hollow when awake. */
export function NightTimeline({ night }: { night: NightSummary }): ReactElement {
  const [{ width }, onLayout] = useLayoutSize({ width: 320, height: HEIGHT });
  const { window, hrv, sleep } = night;
  const getX = scaleLinear([window.start, window.end], [0, width]);
  const intervals = sleep?.intervals ?? [];
  const readings = (hrv?.readingTimes ?? []).map((timeMs) => ({
    x: clampValue(getX(timeMs), DOT_RADIUS + 1, width - DOT_RADIUS - 1),
    isAsleep: containsTime(intervals, timeMs),
  }));

  const title = hrv ? formatCount(readings.length, 'reading') : 'No readings';
  const asleepCount = readings.filter(({ isAsleep }) => isAsleep).length;
  const asleepText = sleep ? `${asleepCount} while asleep · ` : '';
  const detail = hrv && `${asleepText}${formatDuration(hrv.coverageMin)} measured`;
  const sleepLabel = sleep ? `${formatDuration(sleep.minutes)} asleep` : 'No sleep';
  const [startLabel, midnightLabel, morningLabel, endLabel] = listTimeLabels(window);
  const innerLabels = [midnightLabel, morningLabel].filter(
    ({ timeMs }) => getX(timeMs) >= MIN_LABEL_GAP,
  );

  return (
    <Card
      accessibilityLabel={['HRV coverage', title, detail, sleepLabel].filter(Boolean).join('. ')}
    >
      <SplitRow>
        <AppText variant="label">{title}</AppText>
        <AppText variant="secondary">{detail}</AppText>
      </SplitRow>
      <View onLayout={onLayout}>
        <Svg width={width} height={HEIGHT}>
          <Rect y={BAR_Y} width={width} height={BAR_HEIGHT} rx={6} fill={COLORS.track} />
          {intervals.map(({ start, end }) => (
            <Rect
              key={start}
              x={getX(start)}
              y={BAR_Y}
              width={Math.max(1, getX(end) - getX(start))}
              height={BAR_HEIGHT}
              rx={Math.min(5, (getX(end) - getX(start)) / 2)}
              fill={COLORS.sleep}
            />
          ))}
          {readings.map(({ x, isAsleep }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={DOT_Y}
              r={DOT_RADIUS}
              stroke={COLORS.hrv}
              strokeWidth={1.5}
              fill={isAsleep ? COLORS.hrv : COLORS.card}
            />
          ))}
          <AxisLabel x={0} y={HEIGHT - 2} anchor="start" text={startLabel.text} />
          {innerLabels.map(({ timeMs, text }) => (
            <AxisLabel key={timeMs} x={getX(timeMs)} y={HEIGHT - 2} anchor="middle" text={text} />
          ))}
          <AxisLabel x={width} y={HEIGHT - 2} anchor="end" text={endLabel.text} />
        </Svg>
      </View>
      {sleep && (
        <ChartLegend
          items={[
            { symbol: 'block', color: COLORS.sleep, label: 'Sleep' },
            { symbol: 'dot', color: COLORS.hrv, label: 'HRV asleep' },
            { symbol: 'hollowDot', color: COLORS.hrv, label: 'HRV awake' },
          ]}
        />
      )}
    </Card>
  );
}

/** Start, midnight, 06:00 and end. The first two are relative to midnight, before any DST change. */
function listTimeLabels(window: NightWindow): { timeMs: number; text: string }[] {
  const morningMs = window.end - 6 * MS_PER_HOUR;
  return [
    { timeMs: window.start, time: toLocalTime(window.start - window.midnight, 0) },
    { timeMs: window.midnight, time: '00:00' },
    { timeMs: morningMs, time: toLocalTime(morningMs, window.utcOffsetMin) },
    { timeMs: window.end, time: toLocalTime(window.end, window.utcOffsetMin) },
  ].map(({ timeMs, time }) => ({ timeMs, text: formatTime(time) }));
}
