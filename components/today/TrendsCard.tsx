import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { useMissingTrendScoreCount, useTrends, useWorsePatterns } from '@/hooks/useTrends';
import { formatCount } from '@/scoring/quantity-text';
import type { IsoDate } from '@/scoring/types';

import { createScoreSeries } from '../charts/chart-series';
import { SeriesLegend } from '../charts/ChartLegend';
import { DayChart } from '../charts/DayChart';
import { formatNumber } from '../text/format';
import { formatWorsePattern } from '../text/trend-text';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { LinkTile } from '../ui/LinkTile';
import { Note } from '../ui/Note';
import { SplitRow } from '../ui/SplitRow';

const DAY_COUNT = 7;

interface TrendsCardProps {
  today: IsoDate;
  onPress: () => void;
}

export function TrendsCard({ today, onPress }: TrendsCardProps): ReactElement {
  const trends = useTrends(today, DAY_COUNT);
  const patterns = useWorsePatterns(today).map(formatWorsePattern);
  const missingScoreCount = useMissingTrendScoreCount();
  const series = useMemo(() => createScoreSeries(trends), [trends]);

  if (missingScoreCount > 0 || trends.averageScore === null) {
    const subtitle =
      missingScoreCount > 0
        ? `Needs ${formatCount(missingScoreCount, 'more scored morning')}`
        : `No scores in the last ${DAY_COUNT} days`;
    return (
      <LinkTile
        icon="analytics"
        color={COLORS.accent}
        title="Trends"
        subtitle={subtitle}
        onPress={onPress}
      />
    );
  }

  const average = `${DAY_COUNT}-day average ${formatNumber(trends.averageScore)}`;
  return (
    <PressableCard
      accessibilityLabel={['Trends', average, ...patterns].join('. ')}
      onPress={onPress}
    >
      <SplitRow>
        <AppText variant="label">Trends</AppText>
        <View style={styles.average}>
          <AppText variant="secondary">{average}</AppText>
          <Icon name="chevron-forward" size={18} />
        </View>
      </SplitRow>
      <DayChart series={series} />
      <SeriesLegend series={series} />
      {patterns.map((pattern) => (
        <Note key={pattern} text={pattern} />
      ))}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  average: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4 },
});
