import { addDays, listDates, toTimestamp, type GetUtcOffsetMin } from './calendar';
import { MIN_WORN_HOURS_PER_DAY, REFRESH_NIGHTS } from './constants';
import { compareStarts, sliceByStart } from './intervals';
import { selectValidSamples } from './sample-index';
import type { DayActivity, IsoDate, Sample } from './types';

/**
 * Summarises the `REFRESH_NIGHTS` completed days before `today`, oldest first. `samples` holds at
 * most one active-energy and one heart-rate sample for each local hour.
 */
export function computeActivity(
  samples: Sample[],
  today: IsoDate,
  getUtcOffsetMin: GetUtcOffsetMin,
): DayActivity[] {
  const energy = selectValidSamples(samples, 'activeEnergy').sort(compareStarts);
  const heartRate = selectValidSamples(samples, 'heartRate').sort(compareStarts);
  return listDates(addDays(today, -1), REFRESH_NIGHTS).map((date) => {
    const day = {
      start: toTimestamp(date, '00:00', getUtcOffsetMin),
      end: toTimestamp(addDays(date, 1), '00:00', getUtcOffsetMin),
    };
    const wornHours = sliceByStart(heartRate, day).length;
    const blank = wornHours < MIN_WORN_HOURS_PER_DAY;
    const dayEnergy = sliceByStart(energy, day);
    const hasEnergy = !blank && dayEnergy.length > 0;
    const activeKcal = hasEnergy ? dayEnergy.reduce((sum, { value }) => sum + value, 0) : null;
    return { date, activeKcal, wornHours, blank };
  });
}

/** A withdrawn permission reads as empty, so a stored day is replaced only by one with more data. */
export function shouldReplaceActivity(stored: DayActivity, latest: DayActivity): boolean {
  if (stored.activeKcal !== null && latest.activeKcal === null) return false;
  return (
    latest.wornHours > stored.wornHours || (latest.activeKcal ?? -1) > (stored.activeKcal ?? -1)
  );
}
