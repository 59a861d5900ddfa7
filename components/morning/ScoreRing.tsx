import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { COLORS, SCORE_TONE_COLORS } from '@/constants/colors';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { BASE_SCORE, MAX_SCORE } from '@/scoring/constants';
import { getScoreLevel } from '@/scoring/interpretation';

import { AppText } from '../ui/AppText';

export const SCORE_RING_SIZE = 252;
const EMPTY_RING_SIZE = 196;

// The ring is drawn in a 100 by 100 view box, and is open at the bottom.
const CENTER = 50;
const RADIUS = 44;
const STROKE_WIDTH = 6.6;
const SWEEP_DEGREES = 270;
const TICK_LENGTH = 10;
/** The share of the ring's height below the ends of its arc. */
const OPEN_FRACTION = 0.13;

interface ScoreRingProps {
  score: number;
  isAnimated?: boolean;
}

export function ScoreRing({ score, isAnimated }: ScoreRingProps): ReactElement {
  const { label, tone } = getScoreLevel(score);
  const color = SCORE_TONE_COLORS[tone];
  const Fill = isAnimated ? AnimatedArc : Arc;
  const inner = getRingPoint(BASE_SCORE, RADIUS - TICK_LENGTH / 2);
  const outer = getRingPoint(BASE_SCORE, RADIUS + TICK_LENGTH / 2);
  return (
    <View accessible role="img" aria-label={`Score ${score} of ${MAX_SCORE}. ${label}`}>
      <Ring
        size={SCORE_RING_SIZE}
        marks={
          <>
            <Fill score={score} color={color} />
            <Line
              x1={inner.x}
              y1={inner.y}
              x2={outer.x}
              y2={outer.y}
              stroke={COLORS.text}
              strokeWidth={1}
              strokeLinecap="round"
            />
          </>
        }
      >
        <AppText variant="score" isFixedSize>
          {score}
        </AppText>
        <AppText variant="label" color={color} isFixedSize>
          {label}
        </AppText>
      </Ring>
    </View>
  );
}

/** The ring's track alone, around an icon or a progress indicator. */
export function EmptyRing({ children }: { children: ReactNode }): ReactElement {
  return <Ring size={EMPTY_RING_SIZE}>{children}</Ring>;
}

interface RingProps {
  size: number;
  marks?: ReactNode;
  children: ReactNode;
}

function Ring({ size, marks, children }: RingProps): ReactElement {
  return (
    <View style={[styles.ring, { width: size, height: size, marginBottom: -size * OPEN_FRACTION }]}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={styles.graphic}>
        <Arc score={MAX_SCORE} color={COLORS.track} />
        {marks}
      </Svg>
      {children}
    </View>
  );
}

interface ArcProps {
  score: number;
  color: string;
}

function Arc({ score, color }: ArcProps): ReactElement {
  const start = getRingPoint(0, RADIUS);
  const end = getRingPoint(score, RADIUS);
  const largeArcFlag = (score / MAX_SCORE) * SWEEP_DEGREES > 180 ? 1 : 0;
  return (
    <Path
      d={`M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`}
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      fill="none"
    />
  );
}

function AnimatedArc({ score, color }: ArcProps): ReactElement {
  return <Arc score={useAnimatedNumber(score)} color={color} />;
}

function getRingPoint(score: number, radius: number): { x: number; y: number } {
  const radiansFromTop = ((score / MAX_SCORE - 0.5) * SWEEP_DEGREES * Math.PI) / 180;
  return {
    x: CENTER + radius * Math.sin(radiansFromTop),
    y: CENTER - radius * Math.cos(radiansFromTop),
  };
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  graphic: { position: 'absolute' },
});
