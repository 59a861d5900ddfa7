import { useMemo, useState, type ReactElement } from 'react';

import { useChartSelection } from '@/components/charts/chart-selection';
import { createInputSeries, createScoreSeries } from '@/components/charts/chart-series';
import { ChartCard } from '@/components/charts/ChartCard';
import { formatWorsePattern } from '@/components/text/trend-text';
import { SelectedDayBar } from '@/components/trends/SelectedDayBar';
import { WhatMovedItCard } from '@/components/trends/WhatMovedItCard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { LinkTile } from '@/components/ui/LinkTile';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COLORS } from '@/constants/colors';
import { INPUT_APPEARANCES } from '@/constants/inputs';
import { useAppState } from '@/hooks/useAppController';
import { useMissingTrendScoreCount, useTrends, useWorsePatterns } from '@/hooks/useTrends';
import { formatCount } from '@/scoring/quantity-text';
import { INPUT_NAMES } from '@/scoring/types';

import type { ScreenProps } from './routes';

const PERIODS = [7, 30].map((dayCount) => ({ label: `${dayCount} days`, value: dayCount }));

export default function TrendsScreen({ navigation }: ScreenProps<'Trends'>): ReactElement {
  const [dayCount, setDayCount] = useState(PERIODS[0].value);
  const today = useAppState((state) => state.today);
  const trends = useTrends(today, dayCount);
  const patterns = useWorsePatterns(today);
  const missingScoreCount = useMissingTrendScoreCount();
  const selection = useChartSelection();
  const scoreSeries = useMemo(() => createScoreSeries(trends), [trends]);
  const inputSeries = useMemo(
    () => INPUT_NAMES.map((input) => createInputSeries(trends, input)),
    [trends],
  );

  const morningAfterLink = (
    <LinkTile
      icon="flame"
      color={COLORS.worse}
      title="Morning After"
      subtitle="Active energy and the next score"
      onPress={() => navigation.navigate('MorningAfter')}
    />
  );

  if (missingScoreCount > 0) {
    return (
      <Screen>
        <PageIntro
          icon="analytics"
          color={COLORS.accent}
          title="No trends yet"
          message={`Charts appear after ${formatCount(missingScoreCount, 'more scored morning')}. Keep wearing your watch to bed.`}
          isFullHeight
        />
        {morningAfterLink}
      </Screen>
    );
  }

  return (
    <>
      <Screen>
        <SegmentedControl options={PERIODS} value={dayCount} onChange={setDayCount} />
        <ChartCard title={scoreSeries.name} series={scoreSeries} selection={selection} />
        <AppText variant="caption" isCentered>
          Touch or drag across a chart to look at one morning.
        </AppText>
        {patterns.length > 0 && (
          <Section title="This week">
            {patterns.map((pattern) => (
              <Card key={pattern.input}>
                <IconRow
                  {...INPUT_APPEARANCES[pattern.input]}
                  title={<AppText>{formatWorsePattern(pattern)}</AppText>}
                />
              </Card>
            ))}
          </Section>
        )}
        {trends.scoredCount > 0 && (
          <Section title="What moved it">
            <WhatMovedItCard inputs={trends.inputs} />
          </Section>
        )}
        <Section title="Inputs">
          {inputSeries.map((series) => (
            <ChartCard
              key={series.name}
              title={series.name}
              series={series}
              selection={selection}
            />
          ))}
        </Section>
        <Section>{morningAfterLink}</Section>
      </Screen>
      <SelectedDayBar
        days={trends.days}
        selection={selection}
        onOpenMorning={(date) => navigation.navigate('Morning', { date })}
      />
    </>
  );
}
