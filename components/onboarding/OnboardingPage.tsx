import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { NightSky } from './NightSky';
import { OnboardingHeader, type OnboardingHeaderProps } from './OnboardingHeader';

interface OnboardingPageProps extends OnboardingHeaderProps {
  title: string;
  message: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** One question on the night sky. */
export function OnboardingPage(props: OnboardingPageProps): ReactElement {
  const { step, onBack, title, message, footer, children } = props;
  return (
    <View style={styles.page}>
      <NightSky />
      <OnboardingHeader step={step} onBack={onBack} />
      <ScrollView testID="screen" contentContainerStyle={styles.content}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color={COLORS.secondaryText} style={styles.message}>
          {message}
        </AppText>
        {children}
      </ScrollView>
      <OnboardingFooter>{footer}</OnboardingFooter>
    </View>
  );
}

export function OnboardingFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACING.tile, SPACING.screen);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

export function OnboardingCard({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.background },
  content: { flexGrow: 1, gap: SPACING.tile, padding: SPACING.screen },
  message: { marginBottom: SPACING.card },
  footer: { gap: SPACING.content, paddingTop: SPACING.content, paddingHorizontal: SPACING.screen },
  card: { gap: SPACING.card, backgroundColor: COLORS.skyCard },
});
