import type { IsoDate, Morning } from '@/scoring/types';
import { findMorning } from '@/services/AppState';

import { useAppState } from './useAppController';

export function useMorningReading(date: IsoDate): Morning | null {
  return useAppState((state) => findMorning(state, date));
}

/** Returns the latest morning, up to today, for which `isMatch` is true. */
export function useLatestMorning(isMatch: (morning: Morning) => boolean): Morning | null {
  return useAppState(
    ({ mornings, today }) =>
      mornings.filter((morning) => morning.reading.date <= today && isMatch(morning)).at(-1) ??
      null,
  );
}
