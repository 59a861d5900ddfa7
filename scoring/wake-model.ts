import { toLocalTime, toMinuteOfDay, toTimeOfDay } from './calendar';
import { DEFAULT_WAKE_TIME, WAKE_TIME_COUNT } from './constants';
import { findMainSleep, hasReliableSleep } from './sleep-checks';
import { getSortedMedian, roundHalfUp } from './statistics';
import type { NightSummary, TimeOfDay, WakeModel } from './types';

/** `nights` must be sorted oldest first. */
export function computeWakeModel(nights: NightSummary[]): WakeModel {
  const recentWakeTimes = nights
    .map(findWakeTime)
    .filter((time) => time !== null)
    .slice(-WAKE_TIME_COUNT);
  if (recentWakeTimes.length === 0) return { recentWakeTimes, predictedWake: DEFAULT_WAKE_TIME };

  const minutes = recentWakeTimes.map(toMinuteOfDay).sort((first, second) => first - second);
  return { recentWakeTimes, predictedWake: toTimeOfDay(roundHalfUp(getSortedMedian(minutes))) };
}

/** Returns max(predictedWake, notBefore). */
export function getMorningRefreshTime(wakeModel: WakeModel, notBefore: TimeOfDay): TimeOfDay {
  return wakeModel.predictedWake > notBefore ? wakeModel.predictedWake : notBefore;
}

/** The end of the main sleep. An evening nap or an unreliable night has no wake time. */
function findWakeTime(night: NightSummary): TimeOfDay | null {
  const mainSleep = hasReliableSleep(night) ? findMainSleep(night) : null;
  if (mainSleep === null || mainSleep.end <= night.window.midnight) return null;
  return toLocalTime(mainSleep.end, night.window.utcOffsetMin);
}
