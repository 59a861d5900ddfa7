import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TENTHS_FRACTION } from '@/scoring/constants';
import { getDecimalCount } from '@/scoring/interpretation';
import { formatDuration } from '@/scoring/quantity-text';
import type { InputResult, MorningReading } from '@/scoring/types';

import { PointsBar, PointsText } from '../morning/Points';
import { formatPoints } from '../text/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Note } from '../ui/Note';
import { SplitRow } from '../ui/SplitRow';

interface PointsCardProps {
  result: InputResult;
  reading: MorningReading;
}

export function PointsCard({ result, reading }: PointsCardProps): ReactElement {
  const { input, points, minPoints, maxPoints } = result;
  return (
    <Card>
      <View accessible>
        <SplitRow>
          <AppText variant="label">Points</AppText>
          {reading.state === 'scored' && <PointsText points={points} decimalCount={1} />}
        </SplitRow>
        <AppText variant="secondary">
          {`It can move your score from ${formatPoints(minPoints)} to ${formatPoints(maxPoints)}.`}
        </AppText>
      </View>
      <PointsBar input={input} points={points} isStandalone />
      {formatPointsNotes(result, reading).map((note) => (
        <Note key={note} text={note} />
      ))}
    </Card>
  );
}

function formatPointsNotes(result: InputResult, reading: MorningReading): string[] {
  const { input, value, points, minPoints, maxPoints } = result;
  if (reading.state !== 'scored') return ['This morning has no score, so there are no points.'];
  if (value === null) return ['A missing input adds 0 points and lowers confidence.'];

  const notes: string[] = [];
  if (input === 'sleep') {
    notes.push(`Your ${formatDuration(reading.sleepTargetMin)} target sets these points.`);
  } else if (getDecimalCount(result) === 1) {
    notes.push(`Tenths show because you are within ${TENTHS_FRACTION * 100}% of your baseline.`);
  }
  if (points === maxPoints) notes.push('This is the limit: it can’t add more.');
  if (points === minPoints) notes.push('This is the limit: it can’t take more.');
  return notes;
}
