import type { NightSummary } from './types';

/**
 * Combines a closed night with a later read of the same window. A stored value is replaced only by
 * one with more data, because a withdrawn permission or a history limit reads as empty.
 */
export function mergeNights(stored: NightSummary, latest: NightSummary): NightSummary {
  const hasMoreHrv = countHrvReadings(latest) > countHrvReadings(stored);
  const hasMoreWear = (latest.wornHourCount ?? -1) > (stored.wornHourCount ?? -1);
  return {
    ...stored,
    hrv: hasMoreHrv ? latest.hrv : stored.hrv,
    rhr: stored.rhr ?? latest.rhr,
    sleep: hasMoreSleep(stored, latest) ? latest.sleep : stored.sleep,
    sleepAfterWindowMin: Math.max(stored.sleepAfterWindowMin, latest.sleepAfterWindowMin),
    hasInBedSample: stored.hasInBedSample || latest.hasInBedSample,
    wornHourCount: hasMoreWear ? latest.wornHourCount : stored.wornHourCount,
  };
}

/** True if `latest` has more sleep than `stored`, or an input that `stored` lacks. */
export function hasLateInput(stored: NightSummary, latest: NightSummary): boolean {
  return (
    hasMoreSleep(stored, latest) ||
    (stored.hrv === null && latest.hrv !== null) ||
    (stored.rhr === null && latest.rhr !== null)
  );
}

export function countHrvReadings(night: NightSummary): number {
  return night.hrv?.readingTimes.length ?? 0;
}

function hasMoreSleep(stored: NightSummary, latest: NightSummary): boolean {
  return (latest.sleep?.minutes ?? 0) > (stored.sleep?.minutes ?? 0);
}
