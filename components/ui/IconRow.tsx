import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/inputs';
import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon, IconCircle } from './Icon';

export interface IconRowProps {
  icon: IconName;
  color: string;
  /** A string is shown as a label. */
  title: ReactNode;
  subtitle?: string;
  subtitleColor?: string;
  /** A value or control at the end of the row. */
  accessory?: ReactNode;
  hasChevron?: boolean;
}

export function IconRow(props: IconRowProps): ReactElement {
  const { icon, color, title, subtitle, subtitleColor, accessory, hasChevron } = props;
  return (
    <View style={styles.row}>
      <IconCircle name={icon} color={color} />
      <View style={styles.text}>
        {typeof title === 'string' ? <AppText variant="label">{title}</AppText> : title}
        {subtitle !== undefined && (
          <AppText variant="secondary" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {(accessory || hasChevron) && (
        <View style={styles.accessory}>
          {accessory}
          {hasChevron && <Icon name="chevron-forward" color={COLORS.secondaryText} size={18} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.content },
  text: { flex: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: 4, marginLeft: -4 },
});
