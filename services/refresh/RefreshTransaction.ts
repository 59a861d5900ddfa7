import { addDays, toLocalDate } from '@/scoring/calendar';
import { toCanonicalString } from '@/scoring/canonical-string';
import { computeMornings } from '@/scoring/compute-mornings';
import { BASELINE_NIGHTS, REFRESH_NIGHTS } from '@/scoring/constants';
import { computeActivity, shouldReplaceActivity } from '@/scoring/day-activity';
import { indexByDate } from '@/scoring/mornings-by-date';
import { createSampleIndex } from '@/scoring/sample-index';
import type { IsoDate, Morning, Sample, ScoringSettings, UnhashedMorning } from '@/scoring/types';

import type { AppDependencies } from '../dependencies';
import { loadActivity, saveActivity } from '../storage/ActivityRepository';
import { runInTransaction, type Database } from '../storage/Database';
import { deletePendingBefore, loadMornings, saveMornings } from '../storage/ReadingRepository';
import { updateSampleCache } from '../storage/SampleCache';
import { selectAdoptedMornings } from '../sync/WatchReadings';

export interface RefreshInput {
  /** Null if the Health read failed. */
  samples: Sample[] | null;
  watchMornings: Morning[];
  settings: ScoringSettings;
  /** When the Health read started. */
  nowMs: number;
}

type RefreshDependencies = Pick<AppDependencies, 'clock' | 'computeSha256'>;

/**
 * Scores the refresh range and stores what changed, in one transaction. Returns the stored mornings
 * of that range, oldest first.
 */
export async function commitRefresh(
  database: Database,
  { samples, watchMornings, settings, nowMs }: RefreshInput,
  dependencies: RefreshDependencies,
): Promise<Morning[]> {
  const { getUtcOffsetMin } = dependencies.clock;
  const today = toLocalDate(nowMs, getUtcOffsetMin(nowMs));
  const { firstDate, lastDate } = getRecentRange(today);
  const stored = await loadMornings(database, addDays(firstDate, -BASELINE_NIGHTS), lastDate);

  const adopted = selectAdoptedMornings(watchMornings, stored, settings).filter(
    ({ reading }) => reading.date >= firstDate && reading.date <= lastDate,
  );
  const computed = computeMornings({
    samples: samples && createSampleIndex(samples),
    stored: replaceByDate(stored, adopted),
    settings,
    nowMs,
    getUtcOffsetMin,
    computedOn: 'phone',
  });
  const changed = await hashChangedMornings(
    stored,
    replaceByDate<UnhashedMorning>(adopted, computed),
    dependencies,
  );

  await runInTransaction(database, async () => {
    await saveMornings(database, changed);
    if (samples === null) return;
    await deletePendingBefore(database, firstDate);
    await updateActivity(database, samples, today, dependencies);
    await updateSampleCache(database, selectSamplesSince(samples, computed[0]));
  });
  return replaceByDate(stored, changed).filter(({ reading }) => reading.date >= firstDate);
}

/** The refresh range, plus tomorrow, which can be stored after a flight across the date line. */
export function getRecentRange(today: IsoDate): { firstDate: IsoDate; lastDate: IsoDate } {
  return { firstDate: addDays(today, 1 - REFRESH_NIGHTS), lastDate: addDays(today, 1) };
}

/** Returns `mornings` with `replacements` substituted or added, oldest first. */
function replaceByDate<Item extends UnhashedMorning>(
  mornings: Item[],
  replacements: Item[],
): Item[] {
  const byDate = indexByDate([...mornings, ...replacements]);
  return [...byDate.values()].sort((first, second) =>
    first.reading.date < second.reading.date ? -1 : 1,
  );
}

async function hashChangedMornings(
  stored: Morning[],
  results: UnhashedMorning[],
  { computeSha256 }: RefreshDependencies,
): Promise<Morning[]> {
  const storedByDate = indexByDate(stored);
  const changed = results.filter((result) => {
    const previous = storedByDate.get(result.reading.date);
    if (previous === result) return false;
    return !previous || toCanonicalString(previous) !== toCanonicalString(result);
  });
  return Promise.all(
    changed.map(async (morning) => ({
      reading: { ...morning.reading, hash: await computeSha256(toCanonicalString(morning)) },
      night: morning.night,
    })),
  );
}

async function updateActivity(
  database: Database,
  samples: Sample[],
  today: IsoDate,
  { clock }: RefreshDependencies,
): Promise<void> {
  const days = computeActivity(samples, today, clock.getUtcOffsetMin);
  const storedDays = await loadActivity(database, days[0].date, today);
  const storedByDate = new Map(storedDays.map((day) => [day.date, day]));
  const changedDays = days.filter((day) => {
    const storedDay = storedByDate.get(day.date);
    return !storedDay || shouldReplaceActivity(storedDay, day);
  });
  await saveActivity(database, changedDays);
}

/** Drops the margin that a read has before the first night of the refresh range. */
function selectSamplesSince(samples: Sample[], firstMorning: UnhashedMorning): Sample[] {
  const start = firstMorning.night?.window.start ?? -Infinity;
  return samples.filter(({ end }) => end >= start);
}
