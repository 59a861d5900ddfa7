import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, toTintColor } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive';
  isBusy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', isBusy }: ButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      isDisabled={isBusy}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <ActivityIndicator color={COLORS.text} aria-hidden />}
      <AppText
        variant={variant === 'primary' ? 'lead' : 'label'}
        color={variant === 'destructive' ? COLORS.destructive : COLORS.text}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tile,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  primary: {
    minHeight: 56,
    borderRadius: 28,
    backgroundColor: COLORS.buttonFill,
    boxShadow: `0 6px 24px ${toTintColor(COLORS.accent)}`,
  },
  secondary: { borderRadius: 12, backgroundColor: COLORS.selected },
  destructive: { borderRadius: 12 },
});
