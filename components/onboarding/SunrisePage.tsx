import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { AppText } from '../ui/AppText';
import { NightSky } from './NightSky';
import { OnboardingHeader, type OnboardingHeaderProps } from './OnboardingHeader';
import { OnboardingFooter } from './OnboardingPage';

interface SunrisePageProps extends Pick<OnboardingHeaderProps, 'step'> {
  title: string;
  message: string;
  footnote: string;
  footer: ReactNode;
}

/** The first and last pages of onboarding, with text below Dawnline's mark. */
export function SunrisePage(props: SunrisePageProps): ReactElement {
  const { step, title, message, footnote, footer } = props;
  return (
    <>
      <ScrollView testID="screen" bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.sky}>
          <NightSky hasSunrise />
          <OnboardingHeader step={step} />
        </View>
        <View style={styles.text}>
          <AppText variant="section" color={COLORS.morning}>
            Dawnline
          </AppText>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color={COLORS.articleText}>{message}</AppText>
          <AppText variant="secondary">{footnote}</AppText>
        </View>
      </ScrollView>
      <OnboardingFooter>{footer}</OnboardingFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sky: { flexGrow: 1, minHeight: 260 },
  text: { gap: SPACING.content, padding: SPACING.screen },
});
