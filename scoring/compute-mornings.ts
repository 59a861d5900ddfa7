import { addDays, listDates, toLocalDate, toTimestamp, type GetUtcOffsetMin } from './calendar';
import { REFRESH_NIGHTS } from './constants';
import { indexByDate } from './mornings-by-date';
import { summarizeNight } from './night-summary';
import { createNightWindow } from './night-window';
import type { SampleIndex } from './sample-index';
import { resolveResetDate, scoreHistory } from './score-history';
import { createPendingReading } from './score-night';
import type { DeviceName, IsoDate, NightSummary, ScoringSettings, UnhashedMorning } from './types';

export interface MorningsInput {
  /** The result of a successful Health read, or null if the read failed. */
  samples: SampleIndex | null;
  /** Stored results from `BASELINE_NIGHTS` before the refresh range on, oldest first. */
  stored: UnhashedMorning[];
  settings: ScoringSettings;
  /** When the read started, in epoch milliseconds. */
  nowMs: number;
  getUtcOffsetMin: GetUtcOffsetMin;
  computedOn: DeviceName;
}

/**
 * The scoring entry point. Returns the results to store, oldest first: the refresh range after a
 * successful read, and at most today's pending reading after a failed one.
 */
export function computeMornings(input: MorningsInput): UnhashedMorning[] {
  const { samples, stored, settings, nowMs, getUtcOffsetMin, computedOn } = input;
  const today = toLocalDate(nowMs, getUtcOffsetMin(nowMs));
  const storedToday = stored.find(({ reading }) => reading.date === today);
  if (samples === null) return storedToday ? [] : [createPendingMorning(today, stored, input)];

  const isTodayPending =
    !storedToday?.night && nowMs < toTimestamp(today, settings.notBefore, getUtcOffsetMin);
  const dates = listDates(today, REFRESH_NIGHTS).slice(0, isTodayPending ? -1 : undefined);
  const nights = summarizeNights(dates, samples, input);
  const mornings = scoreHistory({ nights, stored, settings, nowMs, computedOn });
  if (!isTodayPending) return mornings;
  return [...mornings, storedToday ?? createPendingMorning(today, mornings, input)];
}

/** A night keeps its stored window. A frozen night keeps its whole stored summary. */
function summarizeNights(
  dates: IsoDate[],
  samples: SampleIndex,
  { stored, getUtcOffsetMin }: MorningsInput,
): NightSummary[] {
  const storedByDate = indexByDate(stored);
  let previousEnd = storedByDate.get(addDays(dates[0], -1))?.night?.window.end ?? null;
  return dates.map((date) => {
    const morning = storedByDate.get(date);
    const window = morning?.night?.window ?? createNightWindow(date, previousEnd, getUtcOffsetMin);
    previousEnd = window.end;
    return morning?.night && morning.reading.isFrozen
      ? morning.night
      : summarizeNight(samples, date, window);
  });
}

function createPendingMorning(
  today: IsoDate,
  mornings: UnhashedMorning[],
  { settings, nowMs, computedOn }: MorningsInput,
): UnhashedMorning {
  const preceding = mornings.filter(({ reading }) => reading.date < today).at(-1);
  const reading = createPendingReading(today, {
    sleepTargetMin: settings.sleepTargetMin,
    baselineResetAt: resolveResetDate(today, settings, preceding?.reading.baselineResetAt ?? null),
    nowMs,
    computedOn,
  });
  return { reading, night: null };
}
