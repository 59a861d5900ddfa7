import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MorningExplanation } from '@/components/morning/MorningExplanation';
import { PendingMorning } from '@/components/today/PendingMorning';
import { TodayHeader } from '@/components/today/TodayHeader';
import { TodayNotices } from '@/components/today/TodayNotices';
import { TrendsCard } from '@/components/today/TrendsCard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { COLORS } from '@/constants/colors';
import { useAppState } from '@/hooks/useAppController';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { useMarkScoreSeen } from '@/hooks/useMarkScoreSeen';
import { useMorningReading } from '@/hooks/useMorningReading';

import type { ScreenProps } from './routes';

export default function TodayScreen({ navigation }: ScreenProps<'Today'>): ReactElement {
  const today = useAppState((state) => state.today);
  const isRefreshing = useAppState((state) => state.isRefreshing);
  const morning = useMorningReading(today);
  const pull = useManualRefresh();
  useMarkScoreSeen();

  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <Screen
        refreshControl={
          <RefreshControl
            refreshing={pull.isRunning}
            onRefresh={pull.run}
            tintColor={COLORS.secondaryText}
          />
        }
      >
        <TodayHeader
          today={today}
          isRefreshing={isRefreshing && !pull.isRunning}
          onOpenHowItWorks={() => navigation.navigate('HowItWorks')}
          onOpenSettings={() => navigation.navigate('Settings')}
        />
        {morning?.night ? (
          <MorningExplanation
            reading={morning.reading}
            night={morning.night}
            isToday
            notices={<TodayNotices />}
            onOpenInput={(input) => navigation.navigate('Breakdown', { date: today, input })}
            onOpenConfidence={() => navigation.navigate('Confidence', { date: today })}
          />
        ) : (
          <PendingMorning
            notices={<TodayNotices />}
            onOpenMorning={(date) => navigation.navigate('Morning', { date })}
          />
        )}
        <Section>
          <TrendsCard today={today} onPress={() => navigation.navigate('Trends')} />
        </Section>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
