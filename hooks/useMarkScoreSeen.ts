import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { hasScoreToday } from '@/services/AppState';

import { useAppController, useAppState } from './useAppController';

/** Cancels today's reminder once the calling screen is visible with a score. */
export function useMarkScoreSeen(): void {
  const controller = useAppController();
  const isFocused = useIsFocused();
  const visibleScoreDate = useAppState((state) =>
    isFocused && state.isInForeground && hasScoreToday(state) ? state.today : null,
  );

  useEffect(() => {
    if (visibleScoreDate === null) return;
    controller
      .markScoreSeen(visibleScoreDate)
      .catch((error: unknown) => console.warn('markScoreSeen failed:', error));
  }, [controller, visibleScoreDate]);
}
