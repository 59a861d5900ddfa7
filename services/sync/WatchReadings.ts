import { resolveResetDate } from '@/scoring/score-history';
import { INPUT_NAMES, type Morning, type ScoringSettings } from '@/scoring/types';

import { morningSchema, parseJsonOrNull } from '../storage/schemas';
import type { SyncChannel } from './SyncChannel';

/** Returns the complete, scored mornings from the watch. The phone scores without the others. */
export async function loadWatchMornings(syncChannel: SyncChannel): Promise<Morning[]> {
  const readings = await syncChannel.readWatchReadings().catch((error: unknown) => {
    console.warn('readWatchReadings failed:', error);
    return [];
  });
  return readings
    .flatMap(({ json }) => parseJsonOrNull(morningSchema, json) ?? [])
    .filter(isCompleteScore);
}

/**
 * Selects the watch's mornings for dates without a stored score. One that the watch scored before
 * it learned of a baseline reset is left out, because it used the discarded baseline.
 */
export function selectAdoptedMornings(
  watchMornings: Morning[],
  stored: Morning[],
  settings: ScoringSettings,
): Morning[] {
  const scoredDates = new Set(
    stored.filter(({ reading }) => reading.state === 'scored').map(({ reading }) => reading.date),
  );
  return watchMornings.filter(
    ({ reading: { date, baselineResetAt } }) =>
      !scoredDates.has(date) &&
      baselineResetAt === resolveResetDate(date, settings, baselineResetAt),
  );
}

function isCompleteScore({ reading, night }: Morning): boolean {
  return (
    reading.state === 'scored' &&
    reading.score !== null &&
    night?.date === reading.date &&
    reading.inputs.map(({ input }) => input).join() === INPUT_NAMES.join()
  );
}
