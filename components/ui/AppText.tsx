import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { COLORS } from '@/constants/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/typography';

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'section', 'caption'];

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  isTabular?: boolean;
  /** For text that is already large, or is part of a graphic whose size does not scale. */
  isFixedSize?: boolean;
}

export function AppText(props: AppTextProps): ReactElement {
  const { variant = 'body', color, isCentered, isTabular, isFixedSize, style, ...rest } = props;
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? COLORS.secondaryText : COLORS.text;
  return (
    <Text
      maxFontSizeMultiplier={isFixedSize ? 1 : MAX_FONT_SCALE}
      testID={isFixedSize ? 'fixed-size-text' : undefined}
      lineBreakStrategyIOS="standard"
      style={[
        TEXT_STYLES[variant],
        { color: color ?? defaultColor },
        styles.text,
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
