import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { COLORS } from '@/constants/colors';
import { FONTS } from '@/constants/typography';

interface AxisLabelProps {
  x: number;
  /** The text's baseline. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  text: string;
}

export function AxisLabel({ x, y, anchor, text }: AxisLabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={FONTS.regular}
      fontSize={11}
      fill={COLORS.secondaryText}
    >
      {text}
    </Text>
  );
}
