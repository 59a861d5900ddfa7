// Illustrations are computed from the scoring rules, or show the wearer's own data.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCORE_TONE_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useAppState } from '@/hooks/useAppController';
import { useLatestMorning } from '@/hooks/useMorningReading';
import {
  BASE_SCORE,
  HIGH_CONFIDENCE_BASELINE_NIGHTS,
  HIGH_CONFIDENCE_HRV_READINGS,
  MAX_ABS_Z,
  MAX_SCORE,
  POINTS_RANGES,
} from '@/scoring/constants';
import { SCORE_LEVELS } from '@/scoring/interpretation';
import { computeHeartPoints, computeSleepPoints } from '@/scoring/points';
import { formatCount } from '@/scoring/quantity-text';
import { INPUT_LABELS } from '@/scoring/reading-text';
import { INPUT_NAMES, type Confidence, type InputName } from '@/scoring/types';

import { RecentInputChart } from '../charts/RecentInputChart';
import { NightTimeline } from '../morning/NightTimeline';
import { PointsBar } from '../morning/Points';
import { PointsRows } from '../morning/PointsRows';
import { ScoreRing } from '../morning/ScoreRing';
import { CONFIDENCE_APPEARANCES } from '../text/confidence-text';
import { formatDate, formatPoints } from '../text/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { SplitRow } from '../ui/SplitRow';

const CONFIDENCE_RULES: [Confidence, string][] = [
  [
    'high',
    `All three inputs, ${HIGH_CONFIDENCE_HRV_READINGS} or more HRV readings and a baseline of ${HIGH_CONFIDENCE_BASELINE_NIGHTS} nights`,
  ],
  ['medium', 'All three inputs, with fewer readings or a shorter baseline'],
  ['low', 'HRV or resting HR is missing, and adds 0 points'],
];

export function BaseScoreIllustration(): ReactElement {
  return (
    <View style={styles.ring}>
      <ScoreRing score={BASE_SCORE} />
    </View>
  );
}

export function PointsRangesIllustration(): ReactElement {
  const ranges = INPUT_NAMES.map((input) => {
    const { min, max } = POINTS_RANGES[input];
    return `${INPUT_LABELS[input]}, ${formatPoints(min)} to ${formatPoints(max)} points`;
  });
  return (
    <Card accessibilityLabel={ranges.join('. ')}>
      {INPUT_NAMES.map((input) => (
        <View key={input} style={styles.range}>
          <AppText variant="label">{INPUT_LABELS[input]}</AppText>
          <PointsBar input={input} points={0} />
        </View>
      ))}
    </Card>
  );
}

export function ScoreLevelsIllustration(): ReactElement {
  return (
    <Card>
      {SCORE_LEVELS.map(({ minScore, label, tone }, index) => (
        <View key={label} accessible>
          <SplitRow>
            <AppText variant="label" color={SCORE_TONE_COLORS[tone]}>
              {label}
            </AppText>
            <AppText isTabular>
              {`${minScore}–${index === 0 ? MAX_SCORE : SCORE_LEVELS[index - 1].minScore - 1}`}
            </AppText>
          </SplitRow>
        </View>
      ))}
    </Card>
  );
}

export function HeartPointsIllustration({ input }: { input: 'hrv' | 'rhr' }): ReactElement {
  const rows = [MAX_ABS_Z, 1, 0, -1, -MAX_ABS_Z].map((deviationZ) => ({
    label: formatDistance(deviationZ, (count) => formatCount(count, 'step'), 'At baseline'),
    points: computeHeartPoints(input, deviationZ),
  }));
  return (
    <Card>
      <PointsRows rows={rows} decimalCount={0} />
    </Card>
  );
}

export function SleepPointsIllustration(): ReactElement {
  const rows = [1, 0, -1, -2, -3].map((hours) => ({
    label: formatDistance(hours, (count) => `${count} h`, 'On target'),
    points: computeSleepPoints(hours * 60, 0),
  }));
  return (
    <Card>
      <PointsRows rows={rows} decimalCount={0} />
    </Card>
  );
}

export function OwnChartIllustration({ input }: { input: InputName }): ReactElement {
  return <RecentInputChart input={input} lastDate={useAppState((state) => state.today)} />;
}

export function ConfidenceLevelsIllustration(): ReactElement {
  return (
    <Card>
      {CONFIDENCE_RULES.map(([confidence, rule]) => {
        const { icon, color, label } = CONFIDENCE_APPEARANCES[confidence];
        return <IconRow key={confidence} icon={icon} color={color} title={label} subtitle={rule} />;
      })}
    </Card>
  );
}

export function OwnNightIllustration(): ReactElement | null {
  const latestMeasured = useLatestMorning(({ night }) => Boolean(night?.hrv));
  const latest = useLatestMorning(({ night }) => night !== null);
  const night = (latestMeasured ?? latest)?.night;
  if (!night) return null;
  return (
    <>
      <NightTimeline night={night} />
      <AppText variant="caption">{`Your own night, ending on ${formatDate(night.date, 'long')}`}</AppText>
    </>
  );
}

function formatDistance(
  distance: number,
  formatMagnitude: (magnitude: number) => string,
  zeroLabel: string,
): string {
  if (distance === 0) return zeroLabel;
  return `${formatMagnitude(Math.abs(distance))} ${distance > 0 ? 'above' : 'below'}`;
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', marginVertical: SPACING.tile },
  range: { gap: 4 },
});
