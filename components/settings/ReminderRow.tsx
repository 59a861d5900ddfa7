import type { ReactElement } from 'react';
import { Switch } from 'react-native';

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
          aria-label={TITLE}
          value={isEnabled}
          onValueChange={onChange}
          trackColor={{ true: COLORS.better, false: COLORS.selected }}
          ios_backgroundColor={COLORS.selected}
        />
      }
    />
  );
}
