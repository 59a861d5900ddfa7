import { COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/inputs';
import { assessBand } from '@/scoring/interpretation';
import type { InputResult } from '@/scoring/types';

/** The arrow gives the value's direction, and the colour whether that raises the score. */
export function getBandSymbol(result: InputResult): {
  name: IconName;
  color: string;
  size: number;
} {
  const color = COLORS[assessBand(result)];
  if (result.band === 'normal') return { name: 'ellipse', color, size: 9 };
  return { name: result.band === 'above' ? 'arrow-up' : 'arrow-down', color, size: 16 };
}
