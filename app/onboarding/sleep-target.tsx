import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OnboardingCard, OnboardingPage } from '@/components/onboarding/OnboardingPage';
import { SleepTargetSlider } from '@/components/settings/SleepTargetSlider';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useSettings } from '@/hooks/useSettings';
import { formatDuration } from '@/scoring/quantity-text';

import type { ScreenProps } from '../routes';

export default function SleepTargetScreen(props: ScreenProps<'SleepTarget'>): ReactElement {
  const { navigation } = props;
  const [sleepTargetMin, setSleepTargetMin] = useState(useSettings().sleepTargetMin);
  return (
    <OnboardingPage
      step="SleepTarget"
      onBack={navigation.goBack}
      title="How much sleep do you aim for?"
      message="Time asleep, not time in bed. More than this adds points, and less takes some away."
      footer={
        <Button
          label="Continue"
          onPress={() => navigation.navigate('MorningTime', { sleepTargetMin })}
        />
      }
    >
      <OnboardingCard>
        <View style={styles.value}>
          <IconCircle name="moon" color={COLORS.sleep} size={64} />
          <AppText variant="display" isFixedSize style={styles.duration}>
            {formatDuration(sleepTargetMin)}
          </AppText>
        </View>
        <SleepTargetSlider minutes={sleepTargetMin} onChange={setSleepTargetMin} />
        <Note text="You can change this later in Settings." />
      </OnboardingCard>
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  value: { alignItems: 'center', gap: SPACING.tile, paddingTop: SPACING.tile },
  duration: { fontSize: 48, lineHeight: 58 },
});
