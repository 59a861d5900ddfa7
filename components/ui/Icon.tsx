import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, toTintColor } from '@/constants/colors';
import type { IconName } from '@/constants/inputs';

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** Icons are decorative: the text beside them, or their control's label, carries the meaning. */
export function Icon({ name, color = COLORS.secondaryText, size = 20 }: IconProps): ReactElement {
  return <Ionicons name={name} color={color} size={size} aria-hidden testID="fixed-size-text" />;
}

export function IconCircle({ name, color = COLORS.accent, size = 40 }: IconProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.circle, shape, { backgroundColor: toTintColor(color) }]}>
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
