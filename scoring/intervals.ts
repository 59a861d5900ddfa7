import { bisector } from 'd3-array';

import { MS_PER_MINUTE } from './calendar';
import type { Interval } from './types';

const startBisector = bisector((interval: Interval) => interval.start);
const endBisector = bisector((interval: Interval) => interval.end);

/** Returns the union of `intervals` as disjoint, non-empty intervals in ascending order. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const sorted = intervals.filter(({ start, end }) => end > start).sort(compareStarts);
  const union: Interval[] = [];
  for (const { start, end } of sorted) {
    const last = union.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else union.push({ start, end });
  }
  return union;
}

/** Returns the parts of `union`, a result of `mergeIntervals`, that lie inside `range`. */
export function clipIntervals(union: Interval[], range: Interval): Interval[] {
  if (range.end <= range.start) return [];
  return union
    .slice(endBisector.right(union, range.start), startBisector.left(union, range.end))
    .map(({ start, end }) => ({
      start: Math.max(start, range.start),
      end: Math.min(end, range.end),
    }));
}

export function sumMinutes(intervals: Interval[]): number {
  return intervals.reduce((sum, { start, end }) => sum + (end - start), 0) / MS_PER_MINUTE;
}

export function containsTime(intervals: Interval[], timestampMs: number): boolean {
  return intervals.some(({ start, end }) => start <= timestampMs && timestampMs < end);
}

export function compareStarts(first: Interval, second: Interval): number {
  return first.start - second.start;
}

/** Returns the items that start in `range`. `items` must be sorted by start. */
export function sliceByStart<Item extends Interval>(items: Item[], range: Interval): Item[] {
  return items.slice(startBisector.left(items, range.start), startBisector.left(items, range.end));
}

/** Returns the items that end in `range`. `items` must be sorted by end. */
export function sliceByEnd<Item extends Interval>(items: Item[], range: Interval): Item[] {
  return items.slice(endBisector.left(items, range.start), endBisector.left(items, range.end));
}
