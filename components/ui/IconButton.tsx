import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/inputs';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

export function IconButton({ icon, accessibilityLabel, onPress }: IconButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.circle}>
      <Icon name={icon} color={COLORS.text} size={22} />
    </Touchable>
  );
}

interface BackButtonProps {
  color: string;
  onPress: () => void;
}

export function BackButton({ color, onPress }: BackButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel="Back" onPress={onPress} style={styles.plain}>
      <Icon name="chevron-back" color={color} size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: COLORS.card },
  plain: { alignItems: 'center' },
});
