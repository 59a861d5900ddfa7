import { hasBand, isPartialSleep } from '@/scoring/interpretation';
import { INPUT_LABELS } from '@/scoring/reading-text';
import type { Band, InputResult, MorningReading } from '@/scoring/types';

import { formatInputValue, formatPoints } from './format';

export const BAND_LABELS: Record<Band, string> = {
  above: 'Above your normal range',
  normal: 'In your normal range',
  below: 'Below your normal range',
};

/** Names the line that `result` is compared with. */
export function formatComparison(result: InputResult, reading: MorningReading): string {
  const { input, value, baseline } = result;
  if (value !== null && isPartialSleep(input, reading)) return 'Only part of your sleep';
  if (input === 'sleep') {
    const target = `Target ${formatInputValue(result, reading.sleepTargetMin)}`;
    return baseline === null ? target : `${target} · usual ${formatInputValue(result, baseline)}`;
  }
  return baseline === null ? 'No baseline yet' : `Baseline ${formatInputValue(result, baseline)}`;
}

export function formatInputAccessibilityLabel(
  result: InputResult,
  reading: MorningReading,
): string {
  const { input, value, band, wholePoints, minPoints, maxPoints } = result;
  const range = `${formatPoints(minPoints)} to ${formatPoints(maxPoints)}`;
  return [
    `${INPUT_LABELS[input]} ${value === null ? 'not recorded' : formatInputValue(result, value)}`,
    ...(hasBand(result, reading) ? [BAND_LABELS[band]] : []),
    formatComparison(result, reading),
    ...(reading.state === 'scored'
      ? [`${formatPoints(wholePoints)} points, in a range of ${range}`]
      : []),
  ].join('. ');
}
