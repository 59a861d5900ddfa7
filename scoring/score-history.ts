import {
  appendNight,
  computeBaselines,
  createBaselineHistory,
  type BaselineHistory,
} from './baseline';
import { indexByDate } from './mornings-by-date';
import { hasLateInput, mergeNights } from './night-merge';
import { scoreNight } from './score-night';
import type { DeviceName, IsoDate, NightSummary, ScoringSettings, UnhashedMorning } from './types';

export interface HistoryInput {
  /** The nights of the latest read, oldest first. */
  nights: NightSummary[];
  /** Stored results from `BASELINE_NIGHTS` before the first night on, oldest first. */
  stored: UnhashedMorning[];
  settings: ScoringSettings;
  nowMs: number;
  computedOn: DeviceName;
}

/**
 * Returns one result for each of `nights`, which must have consecutive dates. Each night enters the
 * baselines of the following ones with the values that are stored for it.
 */
export function scoreHistory(input: HistoryInput): UnhashedMorning[] {
  const { nights, stored, settings } = input;
  if (nights.length === 0) return [];

  const history = createBaselineHistory();
  let precedingResetAt: IsoDate | null = null;
  for (const { reading, night } of stored) {
    if (reading.date >= nights[0].date) break;
    if (night) appendNight(history, night);
    precedingResetAt = reading.baselineResetAt;
  }

  const storedByDate = indexByDate(stored);
  return nights.map((night) => {
    const previous = storedByDate.get(night.date) ?? null;
    const storedResetAt = previous ? previous.reading.baselineResetAt : precedingResetAt;
    const baselineResetAt = resolveResetDate(night.date, settings, storedResetAt);
    const morning = updateMorning({ night, previous, history, baselineResetAt }, input);
    if (morning.night) appendNight(history, morning.night);
    precedingResetAt = morning.reading.baselineResetAt;
    return morning;
  });
}

/** A morning before the reset date in `settings` keeps `storedResetAt`, which it was computed with. */
export function resolveResetDate(
  date: IsoDate,
  { baselineResetAt }: ScoringSettings,
  storedResetAt: IsoDate | null,
): IsoDate | null {
  return baselineResetAt !== null && date < baselineResetAt ? storedResetAt : baselineResetAt;
}

interface MorningUpdate {
  night: NightSummary;
  previous: UnhashedMorning | null;
  history: BaselineHistory;
  baselineResetAt: IsoDate | null;
}

function updateMorning(update: MorningUpdate, input: HistoryInput): UnhashedMorning {
  const { previous, history, baselineResetAt } = update;
  const { settings, nowMs, computedOn } = input;
  if (previous?.reading.isFrozen) return previous;

  let { night } = update;
  let { sleepTargetMin } = settings;
  if (previous?.night && nowMs >= previous.night.window.end) {
    if (previous.reading.state === 'scored' && !hasLateInput(previous.night, night)) {
      return { reading: { ...previous.reading, isFrozen: true }, night: previous.night };
    }
    night = mergeNights(previous.night, night);
    sleepTargetMin = previous.reading.sleepTargetMin;
  }

  const baselines = computeBaselines(history, night.date, baselineResetAt);
  const reading = scoreNight({
    night,
    baselines,
    previous,
    sleepTargetMin,
    baselineResetAt,
    nowMs,
    computedOn,
  });
  return { reading, night };
}
