import { createOffsetLookup } from '@/dev/fakes/FakeClock';
import { addDays } from '@/scoring/calendar';
import type { IsoDate } from '@/scoring/types';

export const TODAY = '2026-03-10';
export const YESTERDAY = addDays(TODAY, -1);
export const TOMORROW = addDays(TODAY, 1);

/** Tests run in UTC unless they name a zone, so that a local time reads like its timestamp. */
export const TIME_ZONE = 'UTC';
export const getUtcOffsetMin = createOffsetLookup(TIME_ZONE);

/** Converts a UTC `time`, `HH:mm` or `HH:mm:ss`, to epoch milliseconds. */
export function toMs(time: string, date: IsoDate = TODAY): number {
  return Date.parse(`${date}T${time}Z`);
}
