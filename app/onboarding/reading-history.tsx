import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyRing } from '@/components/morning/ScoreRing';
import { OnboardingPage } from '@/components/onboarding/OnboardingPage';
import { SAVE_FAILED_MESSAGE } from '@/components/text/failure-text';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { COLORS } from '@/constants/colors';
import { useAppController } from '@/hooks/useAppController';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { REFRESH_NIGHTS } from '@/scoring/constants';

import type { ScreenProps } from '../routes';

export default function ReadingHistoryScreen(props: ScreenProps<'ReadingHistory'>): ReactElement {
  const controller = useAppController();
  const { run, hasFailed } = useAsyncAction(() =>
    controller.completeOnboarding(props.route.params),
  );
  const completeOnMount = useEffectEvent(run);
  useEffect(() => void completeOnMount(), []);

  return (
    <OnboardingPage
      step="ReadingHistory"
      title={hasFailed ? 'Setup didn’t finish' : 'Reading your history'}
      message={
        hasFailed
          ? SAVE_FAILED_MESSAGE
          : `Dawnline is learning your normal from your last ${REFRESH_NIGHTS} nights, right here on your iPhone.`
      }
      footer={hasFailed && <Button label="Try again" onPress={run} />}
    >
      <View style={styles.progress}>
        <EmptyRing>
          {hasFailed ? (
            <Icon name="warning-outline" color={COLORS.worse} size={52} />
          ) : (
            <ActivityIndicator size="large" color={COLORS.morning} aria-label="Reading Health" />
          )}
        </EmptyRing>
      </View>
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 96 },
});
