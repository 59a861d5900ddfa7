import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';
import { POINTS_RANGES } from '@/scoring/constants';
import type { InputName } from '@/scoring/types';

import { formatPoints, isRoundedToZero } from '../text/format';
import { AppText } from '../ui/AppText';

const BAR_HEIGHT = 6;
const TICK_HEIGHT = 14;

interface PointsRange {
  min: number;
  max: number;
}

/** Covers every input's range, so that all bars share one scale and one zero. */
const SHARED_SCALE: PointsRange = {
  min: Math.min(...Object.values(POINTS_RANGES).map(({ min }) => min)),
  max: Math.max(...Object.values(POINTS_RANGES).map(({ max }) => max)),
};

interface PointsTextProps {
  points: number;
  decimalCount?: 0 | 1;
  variant?: TextVariant;
}

export function PointsText(props: PointsTextProps): ReactElement {
  const { points, decimalCount = 0, variant = 'heading' } = props;
  const isZero = isRoundedToZero(points, decimalCount);
  return (
    <AppText
      variant={variant}
      color={isZero ? COLORS.secondaryText : getPointsColor(points)}
      style={styles.text}
    >
      {formatPoints(points, decimalCount)}
    </AppText>
  );
}

interface PointsFillProps {
  points: number;
  scale: PointsRange;
  /** The part of `scale` that is drawn as a track. */
  range?: PointsRange;
}

/** A bar from zero to `points`, with a tick at zero. */
export function PointsFill({ points, scale, range }: PointsFillProps): ReactElement {
  const fill = { min: Math.min(0, points), max: Math.max(0, points) };
  return (
    <View style={styles.frame}>
      {range && <View style={[styles.bar, styles.track, getInsets(range, scale)]} />}
      <View
        style={[styles.bar, getInsets(fill, scale), { backgroundColor: getPointsColor(points) }]}
      />
      <View style={[styles.tick, { left: getInsets({ min: 0, max: 0 }, scale).left }]} />
    </View>
  );
}

interface PointsBarProps {
  input: InputName;
  points: number;
  /** Uses the full width for this input's range. */
  isStandalone?: boolean;
}

/** Shows `points` inside the range by which `input` can move the score. */
export function PointsBar({ input, points, isStandalone }: PointsBarProps): ReactElement {
  const range = POINTS_RANGES[input];
  const scale = isStandalone ? range : SHARED_SCALE;
  const { left, right } = getInsets(range, scale);
  return (
    <View aria-hidden>
      <PointsFill points={points} scale={scale} range={range} />
      <View style={[styles.limits, { marginLeft: left, marginRight: right }]}>
        <AppText variant="caption">{formatPoints(range.min)}</AppText>
        <AppText variant="caption">{formatPoints(range.max)}</AppText>
      </View>
    </View>
  );
}

function getPointsColor(points: number): string {
  return points > 0 ? COLORS.better : COLORS.worse;
}

function getInsets(
  range: PointsRange,
  scale: PointsRange,
): { left: `${number}%`; right: `${number}%` } {
  const percentPerPoint = 100 / (scale.max - scale.min);
  return {
    left: `${(range.min - scale.min) * percentPerPoint}%`,
    right: `${(scale.max - range.max) * percentPerPoint}%`,
  };
}

const styles = StyleSheet.create({
  text: { flexShrink: 0 },
  frame: { height: TICK_HEIGHT },
  bar: {
    position: 'absolute',
    top: (TICK_HEIGHT - BAR_HEIGHT) / 2,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
  },
  track: { backgroundColor: COLORS.selected },
  tick: {
    position: 'absolute',
    width: 2,
    height: TICK_HEIGHT,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: COLORS.text,
  },
  limits: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
});
