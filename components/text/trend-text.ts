import { INPUT_LABELS } from '@/scoring/reading-text';
import { PATTERN_NIGHTS, type WorsePattern } from '@/scoring/trends';

export function formatWorsePattern({ input, nightCount }: WorsePattern): string {
  const side = input === 'rhr' ? 'above' : 'below';
  return `${INPUT_LABELS[input]} was ${side} your normal range on ${nightCount} of the last ${PATTERN_NIGHTS} nights.`;
}
