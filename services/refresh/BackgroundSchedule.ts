import { addDays, MS_PER_MINUTE, toTimestamp, type GetUtcOffsetMin } from '@/scoring/calendar';
import { WINDOW_END_TIME } from '@/scoring/constants';
import { getMorningRefreshTime } from '@/scoring/wake-model';

import { hasScoreToday, type AppState } from '../AppState';

const BACKGROUND_RETRY_MIN = 30;

/**
 * Returns the next occurrence of max(predictedWake, notBefore). If that time has passed today
 * without a score, it returns a retry time until the night window ends.
 */
export function getNextBackgroundRefreshMs(
  state: AppState,
  getUtcOffsetMin: GetUtcOffsetMin,
): number {
  const { today, nowMs, wakeModel, settings } = state;
  const refreshTime = getMorningRefreshTime(wakeModel, settings.notBefore);
  const todayMs = toTimestamp(today, refreshTime, getUtcOffsetMin);
  if (nowMs < todayMs) return todayMs;

  const retryMs = nowMs + BACKGROUND_RETRY_MIN * MS_PER_MINUTE;
  const isBeforeWindowEnd = retryMs <= toTimestamp(today, WINDOW_END_TIME, getUtcOffsetMin);
  if (isBeforeWindowEnd && !hasScoreToday(state)) return retryMs;
  return toTimestamp(addDays(today, 1), refreshTime, getUtcOffsetMin);
}
