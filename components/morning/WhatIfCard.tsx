import type { ReactElement } from 'react';

import { COLORS } from '@/constants/colors';
import { WHAT_IF_SLEEP_MIN } from '@/scoring/constants';
import { formatDuration } from '@/scoring/quantity-text';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';

interface WhatIfCardProps {
  score: number;
  whatIfScore: number;
}

export function WhatIfCard({ score, whatIfScore }: WhatIfCardProps): ReactElement {
  const title = `+${formatDuration(WHAT_IF_SLEEP_MIN)} sleep`;
  const isUnchanged = whatIfScore === score;
  const subtitle = isUnchanged
    ? 'One more hour would not have changed your score'
    : 'Your score would have been';
  return (
    <Card accessibilityLabel={`${title}. ${subtitle}${isUnchanged ? '' : ` ${whatIfScore}`}`}>
      <IconRow
        icon="bed"
        color={COLORS.morning}
        title={title}
        subtitle={subtitle}
        accessory={!isUnchanged && <AppText variant="heading">{whatIfScore}</AppText>}
      />
    </Card>
  );
}
