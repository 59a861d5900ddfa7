import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/inputs';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  icon: IconName;
  color: string;
  label: string;
  iconSize?: number;
  hasChevron?: boolean;
}

export function Badge({ icon, color, label, iconSize = 16, hasChevron }: BadgeProps): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon name={icon} color={color} size={iconSize} />
      <AppText variant="badge">{label}</AppText>
      {hasChevron && <Icon name="chevron-forward" size={14} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 24,
    backgroundColor: COLORS.card,
  },
});
