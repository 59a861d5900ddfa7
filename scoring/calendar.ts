// Calendar arithmetic on epoch milliseconds. Local `Date` fields are never read, because Hermes
// keeps a stale time zone after travel.
import type { IsoDate, TimeOfDay } from './types';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** Returns the minutes that local time is ahead of UTC at `timestampMs`. */
export type GetUtcOffsetMin = (timestampMs: number) => number;

export function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toLocalDate(Date.parse(date) + dayCount * MS_PER_DAY, 0);
}

/** Returns `dayCount` consecutive dates that end with `lastDate`, oldest first. */
export function listDates(lastDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, index + 1 - dayCount));
}

export function toLocalDate(timestampMs: number, utcOffsetMin: number): IsoDate {
  return new Date(timestampMs + utcOffsetMin * MS_PER_MINUTE).toISOString().slice(0, 10);
}

export function toLocalTime(timestampMs: number, utcOffsetMin: number): TimeOfDay {
  return new Date(timestampMs + utcOffsetMin * MS_PER_MINUTE).toISOString().slice(11, 16);
}

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function toTimeOfDay(minuteOfDay: number): TimeOfDay {
  return toLocalTime(minuteOfDay * MS_PER_MINUTE, 0);
}

/**
 * Converts a local date and time to epoch milliseconds. At a daylight-saving change, a repeated
 * time resolves to its first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function toTimestamp(
  date: IsoDate,
  time: TimeOfDay,
  getUtcOffsetMin: GetUtcOffsetMin,
): number {
  const localMs = Date.parse(date) + toMinuteOfDay(time) * MS_PER_MINUTE;
  const offsetBefore = getUtcOffsetMin(localMs - MS_PER_DAY);
  const timestampBefore = localMs - offsetBefore * MS_PER_MINUTE;
  if (getUtcOffsetMin(timestampBefore) === offsetBefore) return timestampBefore;

  const offsetAfter = getUtcOffsetMin(localMs + MS_PER_DAY);
  const timestampAfter = localMs - offsetAfter * MS_PER_MINUTE;
  return getUtcOffsetMin(timestampAfter) === offsetAfter ? timestampAfter : timestampBefore;
}
