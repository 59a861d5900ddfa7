import type { ReactElement } from 'react';

import { BaselineResetSetting } from '@/components/settings/BaselineResetSetting';
import { DeleteAllSetting, ExportSetting } from '@/components/settings/DataSettings';
import { ReminderSetting } from '@/components/settings/ReminderSetting';
import { NotBeforeSetting, SleepTargetSetting } from '@/components/settings/ScoringSettings';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <Section title="Scoring" isFirst>
        <SleepTargetSetting />
        <NotBeforeSetting />
        <BaselineResetSetting />
      </Section>
      <Section title="Reminder">
        <ReminderSetting />
      </Section>
      <Section title="Your data">
        <ExportSetting />
        <DeleteAllSetting />
      </Section>
      <Section>
        <AppText variant="caption" isCentered>
          {'No account, no cloud, no tracking.\nFor general wellness only. Not a medical device.'}
        </AppText>
      </Section>
    </Screen>
  );
}
