import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '@/constants/colors';
import { CARD_RADIUS, SPACING } from '@/constants/spacing';

import { Touchable } from './Touchable';

interface CardProps {
  /** Makes VoiceOver read the card as one element with this label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ accessibilityLabel, style, children }: CardProps): ReactElement {
  const isOneElement = accessibilityLabel !== undefined;
  return (
    <View
      accessible={isOneElement}
      role={isOneElement ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={[styles.card, style]}
    >
      {children}
    </View>
  );
}

interface PressableCardProps extends CardProps {
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function PressableCard({ style, ...rest }: PressableCardProps): ReactElement {
  return <Touchable style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.content,
    padding: SPACING.card,
    borderRadius: CARD_RADIUS,
    backgroundColor: COLORS.card,
  },
});
