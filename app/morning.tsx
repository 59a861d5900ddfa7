import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MorningExplanation } from '@/components/morning/MorningExplanation';
import { UnreadMorning } from '@/components/morning/UnreadMorning';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/spacing';
import { useMorningReading } from '@/hooks/useMorningReading';

import type { ScreenProps } from './routes';

export default function MorningScreen({ navigation, route }: ScreenProps<'Morning'>): ReactElement {
  const { date } = route.params;
  const morning = useMorningReading(date);
  if (!morning?.night) return <UnreadMorning />;
  return (
    <Screen contentContainerStyle={styles.content}>
      <MorningExplanation
        reading={morning.reading}
        night={morning.night}
        isToday={false}
        onOpenInput={(input) => navigation.navigate('Breakdown', { date, input })}
        onOpenConfidence={() => navigation.navigate('Confidence', { date })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.section } });
