import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
      <View style={styles.content}>
        <View style={styles.text}>
          {typeof title === 'string' ? <AppText variant="label">{title}</AppText> : title}
          {subtitle !== undefined && (
            <AppText variant="secondary" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
        </View>
        {accessory}
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.content },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  // An accessory that leaves the text less than `minWidth`, as with large text, moves below it.
  text: { flex: 1, minWidth: 145 },
  chevron: { marginLeft: -SPACING.tile, marginRight: -4 },
});
