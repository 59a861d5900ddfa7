import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OnboardingCard, OnboardingPage } from '@/components/onboarding/OnboardingPage';
import { NotBeforePicker } from '@/components/settings/NotBeforePicker';
import { ReminderRow } from '@/components/settings/ReminderRow';
import { Button } from '@/components/ui/Button';
import { IconRow } from '@/components/ui/IconRow';
import { Note } from '@/components/ui/Note';
import { COLORS } from '@/constants/colors';
import { useAppController } from '@/hooks/useAppController';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSettings } from '@/hooks/useSettings';

import type { ScreenProps } from '../routes';

export default function MorningTimeScreen(props: ScreenProps<'MorningTime'>): ReactElement {
  const { navigation, route } = props;
  const { notifier } = useAppController().dependencies;
  const settings = useSettings();
  const [notBefore, setNotBefore] = useState(settings.notBefore);
  const [isReminderEnabled, setIsReminderEnabled] = useState(settings.isReminderEnabled);
  const finish = useAsyncAction(async () => {
    if (isReminderEnabled) await notifier.requestPermission();
    navigation.navigate('ReadingHistory', { ...route.params, notBefore, isReminderEnabled });
  });
  return (
    <OnboardingPage
      step="MorningTime"
      onBack={navigation.goBack}
      title="How early can your morning start?"
      message="Dawnline never scores before this time, so waking in the night won’t score half of it."
      footer={
        <>
          {finish.hasFailed && (
            <Note isError text="The reminder couldn’t be set up. Try again, or turn it off." />
          )}
          <Button label="Finish" onPress={finish.run} isBusy={finish.isRunning} />
        </>
      }
    >
      <OnboardingCard>
        <IconRow
          icon="alarm"
          color={COLORS.morning}
          title="Not before"
          subtitle="Any time before noon"
        />
        <View style={styles.picker}>
          <NotBeforePicker display="spinner" value={notBefore} onChange={setNotBefore} />
        </View>
      </OnboardingCard>
      <OnboardingCard>
        <ReminderRow
          isEnabled={isReminderEnabled}
          subtitle="One a day at most"
          onChange={setIsReminderEnabled}
        />
      </OnboardingCard>
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
