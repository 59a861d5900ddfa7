import type { ReactElement } from 'react';

import { BaselineCards } from '@/components/breakdown/BaselineCards';
import { BreakdownHero } from '@/components/breakdown/BreakdownHero';
import { PointsCard } from '@/components/breakdown/PointsCard';
import { RecentInputChart } from '@/components/charts/RecentInputChart';
import { UnreadMorning } from '@/components/morning/UnreadMorning';
import { LinkTile } from '@/components/ui/LinkTile';
import { Screen } from '@/components/ui/Screen';
import { COLORS } from '@/constants/colors';
import { useMorningReading } from '@/hooks/useMorningReading';
import { INPUT_NOUNS } from '@/scoring/reading-text';
import { findInputResult } from '@/scoring/trends';

import type { ScreenProps } from './routes';

export default function BreakdownScreen(props: ScreenProps<'Breakdown'>): ReactElement {
  const { date, input } = props.route.params;
  const morning = useMorningReading(date);
  const result = findInputResult(morning?.reading ?? null, input);
  if (!morning?.night || result === null) return <UnreadMorning />;
  return (
    <Screen>
      <BreakdownHero result={result} reading={morning.reading} night={morning.night} />
      <BaselineCards result={result} />
      <PointsCard result={result} reading={morning.reading} />
      <RecentInputChart input={input} lastDate={date} />
      <LinkTile
        icon="book"
        color={COLORS.accent}
        title={`How ${INPUT_NOUNS[input]} is scored`}
        subtitle="The method and its sources"
        onPress={() => props.navigation.navigate('Topic', { topic: input })}
      />
    </Screen>
  );
}
