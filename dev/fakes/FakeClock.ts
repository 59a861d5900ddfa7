import { MS_PER_DAY, MS_PER_MINUTE, type GetUtcOffsetMin } from '@/scoring/calendar';
import type { Clock } from '@/services/dependencies';

/** A clock that moves only when it is set. */
export class FakeClock implements Clock {
  private getZoneOffsetMin: GetUtcOffsetMin;

  constructor(
    public nowMs: number,
    timeZone: string,
  ) {
    this.getZoneOffsetMin = createOffsetLookup(timeZone);
  }

  setTimeZone(timeZone: string): void {
    this.getZoneOffsetMin = createOffsetLookup(timeZone);
  }

  getNowMs = (): number => this.nowMs;

  getUtcOffsetMin = (timestampMs: number): number => this.getZoneOffsetMin(timestampMs);
}

/** `Intl` is too slow to call for every sample, so it is asked once for a day with one offset. */
export function createOffsetLookup(timeZone: string): GetUtcOffsetMin {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  function readOffsetMin(timestampMs: number): number {
    const localMs = Date.parse(`${format.format(timestampMs).replace(' ', 'T')}Z`);
    return Math.ceil((localMs - timestampMs) / MS_PER_MINUTE) || 0;
  }

  const offsetsByDay = new Map<number, number>();
  function getDayStartOffsetMin(epochDay: number): number {
    const offsetMin = offsetsByDay.get(epochDay) ?? readOffsetMin(epochDay * MS_PER_DAY);
    offsetsByDay.set(epochDay, offsetMin);
    return offsetMin;
  }

  return (timestampMs) => {
    const epochDay = Math.floor(timestampMs / MS_PER_DAY);
    const offsetMin = getDayStartOffsetMin(epochDay);
    return offsetMin === getDayStartOffsetMin(epochDay + 1)
      ? offsetMin
      : readOffsetMin(timestampMs);
  };
}
