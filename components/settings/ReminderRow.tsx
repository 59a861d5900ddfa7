import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { COLORS } from '@/constants/colors';

import { IconRow } from '../ui/IconRow';

const TITLE = 'Morning reminder';

interface ReminderRowProps {
  isEnabled: boolean;
  subtitle: string;
  onChange: (isEnabled: boolean) => void;
}

export function ReminderRow({ isEnabled, subtitle, onChange }: ReminderRowProps): ReactElement {
  return (
    <IconRow
      icon="notifications"
      color={COLORS.worse}
      title={TITLE}
      subtitle={subtitle}
      accessory={
        <Switch
          accessibilityLabel={TITLE}
          style={styles.switch}
          value={isEnabled}
          onValueChange={onChange}
          trackColor={{ true: COLORS.better, false: COLORS.selected }}
          ios_backgroundColor={COLORS.selected}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { alignSelf: 'center' } });
