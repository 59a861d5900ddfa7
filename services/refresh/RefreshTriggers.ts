import { addDays, toTimestamp } from '@/scoring/calendar';
import { WINDOW_END_TIME } from '@/scoring/constants';
import { INPUT_NAMES, type TimeOfDay } from '@/scoring/types';

import { readTime, type AppStore } from '../AppState';
import type { AppDependencies, Clock, Unsubscribe } from '../dependencies';

/**
 * Calls `requestRefresh` on a return to the foreground, a Health change, a background wake, and
 * when "Not before", the window's end or midnight passes.
 */
export function subscribeToRefreshTriggers(
  requestRefresh: () => Promise<void>,
  store: AppStore,
  { appLifecycle, healthSource, backgroundScheduler, clock }: AppDependencies,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(
      () => {
        restartTimer();
        void requestRefresh();
      },
      getNextBoundaryDelayMs(clock, store.getState().settings.notBefore),
    );
  }
  restartTimer();
  // The app may have become active since launch, while nothing was subscribed.
  store.setState({ isInForeground: appLifecycle.isInForeground() });

  const unsubscribers = [
    () => clearTimeout(timer),
    // A refresh follows every change of the clock, the time zone or the settings.
    store.subscribe((state, previous) => {
      if (state.isRefreshing && !previous.isRefreshing) restartTimer();
    }),
    appLifecycle.subscribe((isInForeground) => {
      // The date is updated at once, because a read that iOS suspended can delay the next refresh.
      store.setState({ isInForeground, ...readTime(clock) });
      if (isInForeground) void requestRefresh();
    }),
    backgroundScheduler.subscribe(requestRefresh),
    ...INPUT_NAMES.map((type) => healthSource.subscribe(type, () => void requestRefresh())),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

function getNextBoundaryDelayMs(clock: Clock, notBefore: TimeOfDay): number {
  const { nowMs, today } = readTime(clock);
  const boundaries = [
    toTimestamp(today, notBefore, clock.getUtcOffsetMin),
    toTimestamp(today, WINDOW_END_TIME, clock.getUtcOffsetMin),
    toTimestamp(addDays(today, 1), '00:00', clock.getUtcOffsetMin),
  ];
  return Math.min(...boundaries.filter((timeMs) => timeMs > nowMs)) - nowMs;
}
