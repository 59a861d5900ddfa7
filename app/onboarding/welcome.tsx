import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NightSky } from '@/components/onboarding/NightSky';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { OnboardingFooter } from '@/components/onboarding/OnboardingPage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import type { ScreenProps } from '../routes';

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  return (
    <>
      <ScrollView testID="screen" bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.sky}>
          <NightSky hasSunrise />
          <OnboardingHeader step="Welcome" />
        </View>
        <View style={styles.text}>
          <AppText variant="section" color={COLORS.morning}>
            Dawnline
          </AppText>
          <AppText variant="title" role="heading">
            {'One honest number\neach morning'}
          </AppText>
          <AppText color={COLORS.articleText}>
            Your HRV, resting heart rate and sleep, compared with your own normal. It all stays on
            your devices.
          </AppText>
          <AppText variant="secondary">
            For general wellness only. Dawnline is not a medical device. Needs a watch that records
            heart rate and HRV.
          </AppText>
        </View>
      </ScrollView>
      <OnboardingFooter>
        <Button label="Get started" onPress={() => navigation.navigate('HealthAccess')} />
      </OnboardingFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sky: { flexGrow: 1, minHeight: 260 },
  text: { gap: SPACING.content, padding: SPACING.screen },
});
