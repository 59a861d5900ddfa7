import type { IsoDate, UnhashedMorning } from './types';

/** Of two mornings with one date, the later item in `mornings` is kept. */
export function indexByDate<Item extends UnhashedMorning>(mornings: Item[]): Map<IsoDate, Item> {
  return new Map(mornings.map((morning) => [morning.reading.date, morning]));
}
