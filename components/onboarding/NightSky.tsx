import { range } from 'd3-array';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { COLORS, SKY_COLORS } from '@/constants/colors';
import { useLayoutSize } from '@/hooks/useLayoutSize';

/** The space below the horizon that the pulse dips into. */
const GROUND_HEIGHT = 36;
const SUN_RADIUS = 78;

/** Multiples of irrational numbers scatter the stars evenly, and the same way on every launch. */
const STARS = range(1, 70).map((index) => ({
  x: (index * Math.SQRT2 * index) % 1,
  y: (index * Math.PI * index) % 1,
  brightness: (index * Math.E) % 1,
}));

/** Fills its parent with the night sky. With `hasSunrise`, it ends in Dawnline's mark. */
export function NightSky({ hasSunrise }: { hasSunrise?: boolean }): ReactElement {
  const [{ width, height }, onLayout] = useLayoutSize({ width: 393, height: 440 });
  const skyId = useId();
  const skyHeight = hasSunrise ? height - GROUND_HEIGHT : height;
  const colorStops: [number, string][] = hasSunrise
    ? [
        [0, SKY_COLORS.zenith],
        [0.6, SKY_COLORS.night],
        [0.89, SKY_COLORS.twilight],
        [1, SKY_COLORS.horizon],
      ]
    : [
        [0, SKY_COLORS.zenith],
        [0.55, SKY_COLORS.midnight],
        [1, COLORS.background],
      ];
  return (
    <View aria-hidden onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            {colorStops.map(([offset, color]) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={width} height={skyHeight} fill={`url(#${skyId})`} />
        {STARS.map(({ x, y, brightness }) => (
          <Circle
            key={x}
            cx={x * width}
            cy={y * skyHeight * 0.8}
            r={0.5 + brightness * 0.7}
            fill={COLORS.text}
            opacity={(0.25 + brightness * 0.6) * (hasSunrise ? 1 : 0.45)}
          />
        ))}
        {hasSunrise && (
          <G transform={`translate(${width / 2} ${skyHeight})`}>
            <Sunrise halfWidth={width / 2} />
          </G>
        )}
      </Svg>
    </View>
  );
}

/** The origin is the centre of the horizon. */
function Sunrise({ halfWidth }: { halfWidth: number }): ReactElement {
  const sunId = useId();
  const pulse = `M${-halfWidth} 0H-47L-34 -17L-18 25L2 -57L21 14L31 0H${halfWidth}`;
  return (
    <>
      <Defs>
        <LinearGradient id={sunId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={SKY_COLORS.sunTop} />
          <Stop offset={0.5} stopColor={SKY_COLORS.sunBottom} />
        </LinearGradient>
      </Defs>
      <Circle cy={8} r={SUN_RADIUS} fill={`url(#${sunId})`} />
      <Path d={`${pulse}V${SUN_RADIUS * 2}H${-halfWidth}Z`} fill={COLORS.background} />
      <Path d={pulse} stroke={COLORS.text} strokeWidth={3} strokeLinejoin="round" fill="none" />
    </>
  );
}
