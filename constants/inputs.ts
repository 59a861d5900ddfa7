import type Ionicons from '@expo/vector-icons/Ionicons';

import type { InputName } from '@/scoring/types';

import { COLORS } from './colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface InputAppearance {
  icon: IconName;
  color: string;
  /** The displayed unit. Sleep is stored in minutes and displayed in hours. */
  unit: string;
}

export const INPUT_APPEARANCES: Record<InputName, InputAppearance> = {
  hrv: { icon: 'pulse', color: COLORS.hrv, unit: 'ms' },
  rhr: { icon: 'heart', color: COLORS.rhr, unit: 'bpm' },
  sleep: { icon: 'moon', color: COLORS.sleep, unit: 'h' },
};
