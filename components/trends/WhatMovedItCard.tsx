import type { ReactElement } from 'react';

import { INPUT_LABELS } from '@/scoring/reading-text';
import type { InputTrend } from '@/scoring/trends';

import { PointsRows } from '../morning/PointsRows';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function WhatMovedItCard({ inputs }: { inputs: InputTrend[] }): ReactElement {
  const rows = inputs.map(({ input, averagePoints }) => ({
    label: INPUT_LABELS[input],
    points: averagePoints ?? 0,
  }));
  return (
    <Card>
      <PointsRows rows={rows} decimalCount={1} />
      <AppText variant="caption">Average points per scored morning</AppText>
    </Card>
  );
}
