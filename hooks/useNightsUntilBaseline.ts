import { countNightsUntilBaseline } from '@/scoring/baseline-status';

import { useAppState } from './useAppController';
import { useSettings } from './useSettings';

/** How many more complete nights lead to a morning whose baseline has `requiredNights`. */
export function useNightsUntilBaseline(requiredNights: number): number {
  const today = useAppState((state) => state.today);
  const mornings = useAppState((state) => state.mornings);
  const { baselineResetAt } = useSettings();
  const nights = mornings.flatMap(({ night }) => (night && night.date <= today ? night : []));
  return countNightsUntilBaseline({ nights, today, baselineResetAt, requiredNights });
}
