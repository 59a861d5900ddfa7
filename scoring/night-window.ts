import { addDays, toTimestamp, type GetUtcOffsetMin } from './calendar';
import { WINDOW_END_TIME, WINDOW_START_TIME } from './constants';
import type { IsoDate, NightWindow } from './types';

/**
 * Returns the window of the night that ends on `date`. It never starts before `previousEnd`, the
 * previous night's stored end, so it is short or empty after a flight to the east.
 */
export function createNightWindow(
  date: IsoDate,
  previousEnd: number | null,
  getUtcOffsetMin: GetUtcOffsetMin,
): NightWindow {
  const localStart = toTimestamp(addDays(date, -1), WINDOW_START_TIME, getUtcOffsetMin);
  const start = Math.max(localStart, previousEnd ?? localStart);
  const end = Math.max(start, toTimestamp(date, WINDOW_END_TIME, getUtcOffsetMin));
  return {
    start,
    end,
    midnight: toTimestamp(date, '00:00', getUtcOffsetMin),
    utcOffsetMin: getUtcOffsetMin(end),
  };
}
