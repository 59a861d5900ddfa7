import { COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/inputs';
import { HIGH_CONFIDENCE_BASELINE_NIGHTS, HIGH_CONFIDENCE_HRV_READINGS } from '@/scoring/constants';
import { countBaselineNights } from '@/scoring/input-results';
import { formatCount } from '@/scoring/quantity-text';
import { INPUT_NOUNS } from '@/scoring/reading-text';
import type { Confidence, MorningReading } from '@/scoring/types';

import { formatList } from './format';

interface ConfidenceAppearance {
  label: string;
  icon: IconName;
  color: string;
  meaning: string;
}

export const CONFIDENCE_APPEARANCES: Record<Confidence, ConfidenceAppearance> = {
  high: {
    label: 'High confidence',
    icon: 'shield-checkmark',
    color: COLORS.better,
    meaning: 'This score has all the data that Dawnline looks for.',
  },
  medium: {
    label: 'Medium confidence',
    icon: 'shield-half',
    color: COLORS.normal,
    meaning: 'All three inputs are here, but there is not much data behind them yet.',
  },
  low: {
    label: 'Low confidence',
    icon: 'shield-outline',
    color: COLORS.worse,
    meaning: 'One input is missing, so this score tells only part of the story.',
  },
};

export interface ConfidenceCondition {
  title: string;
  isMet: boolean;
  status: string;
  /** What would meet the condition. */
  remedy: string;
}

/** The three conditions of high confidence, as they stand for `reading`. */
export function listConfidenceConditions(
  reading: MorningReading,
  nightsUntilBaseline: number,
): ConfidenceCondition[] {
  const missingNouns = reading.inputs
    .filter(({ value }) => value === null)
    .map(({ input }) => INPUT_NOUNS[input]);
  const baselineNights = countBaselineNights(reading.inputs);
  return [
    {
      title: 'All three inputs',
      isMet: missingNouns.length === 0,
      status:
        missingNouns.length === 0
          ? 'HRV, resting HR and sleep'
          : `No ${formatList(missingNouns, 'or')} was recorded`,
      remedy: 'Wear your watch by day for resting HR, and to bed for HRV.',
    },
    {
      title: `${HIGH_CONFIDENCE_HRV_READINGS} or more HRV readings`,
      isMet: reading.hrvReadings >= HIGH_CONFIDENCE_HRV_READINGS,
      status: `This night has ${formatCount(reading.hrvReadings, 'reading')}`,
      remedy:
        'Your watch measures HRV every few hours, so wearing it from the evening adds readings.',
    },
    {
      title: `A baseline of ${HIGH_CONFIDENCE_BASELINE_NIGHTS} nights`,
      isMet: baselineNights >= HIGH_CONFIDENCE_BASELINE_NIGHTS,
      status: `Yours has ${formatCount(baselineNights, 'night')}`,
      remedy: `${formatCount(nightsUntilBaseline, 'more night')} with your watch will make the baseline long enough.`,
    },
  ];
}
