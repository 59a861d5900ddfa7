import type { ReactElement } from 'react';

import { UnreadMorning } from '@/components/morning/UnreadMorning';
import {
  CONFIDENCE_APPEARANCES,
  listConfidenceConditions,
} from '@/components/text/confidence-text';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { LinkTile } from '@/components/ui/LinkTile';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { COLORS } from '@/constants/colors';
import { useAppState } from '@/hooks/useAppController';
import { useMorningReading } from '@/hooks/useMorningReading';
import { useNightsUntilBaseline } from '@/hooks/useNightsUntilBaseline';
import { HIGH_CONFIDENCE_BASELINE_NIGHTS } from '@/scoring/constants';

import type { ScreenProps } from './routes';

export default function ConfidenceScreen(props: ScreenProps<'Confidence'>): ReactElement {
  const { date } = props.route.params;
  const reading = useMorningReading(date)?.reading;
  const isToday = useAppState(({ today }) => today === date);
  const nightsUntilBaseline = useNightsUntilBaseline(HIGH_CONFIDENCE_BASELINE_NIGHTS);
  if (!reading?.confidence) return <UnreadMorning />;

  const { icon, color, label, meaning } = CONFIDENCE_APPEARANCES[reading.confidence];
  const conditions = listConfidenceConditions(reading, nightsUntilBaseline);
  const unmetConditions = conditions.filter(({ isMet }) => !isMet);
  return (
    <Screen>
      <PageIntro icon={icon} color={color} title={label} message={meaning} />
      <Section title="High confidence needs" isFirst>
        {conditions.map(({ title, isMet, status }) => (
          <Card
            key={title}
            accessibilityLabel={`${title}. ${isMet ? 'Met' : 'Not met'}. ${status}`}
          >
            <IconRow
              icon={isMet ? 'checkmark' : 'remove'}
              color={isMet ? COLORS.better : COLORS.worse}
              title={title}
              subtitle={status}
            />
          </Card>
        ))}
      </Section>
      {isToday && unmetConditions.length > 0 && (
        <Section title="What would raise it">
          <Card>
            {unmetConditions.map(({ remedy }) => (
              <AppText key={remedy}>{remedy}</AppText>
            ))}
          </Card>
        </Section>
      )}
      <Section>
        <LinkTile
          icon="book"
          color={COLORS.accent}
          title="How confidence works"
          subtitle="The levels and their limits"
          onPress={() => props.navigation.navigate('Topic', { topic: 'confidence' })}
        />
      </Section>
    </Screen>
  );
}
