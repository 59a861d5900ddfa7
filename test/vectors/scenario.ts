import { createHash } from 'node:crypto';

import { createOffsetLookup } from '@/dev/fakes/FakeClock';
import type { TimedSample } from '@/dev/fakes/FakeHealthSource';
import { toCanonicalString } from '@/scoring/canonical-string';
import { computeMornings } from '@/scoring/compute-mornings';
import { createSampleIndex } from '@/scoring/sample-index';
import type { Morning, WakeModel } from '@/scoring/types';
import { computeWakeModel } from '@/scoring/wake-model';
import type { SnapshotSettings } from '@/services/sync/snapshot';

export type VectorSample = Omit<TimedSample, 'id'>;

export interface VectorRefresh {
  nowMs: number;
  timeZone: string;
  settings: SnapshotSettings;
  didReadFail: boolean;
}

/** Samples that several scenarios share. A vector file stores them once, under `name`. */
export interface SampleHistory {
  name: string;
  samples: VectorSample[];
}

export interface VectorScenario {
  name: string;
  history: SampleHistory;
  samples: VectorSample[];
  refreshes: VectorRefresh[];
}

export interface RefreshResult {
  /** Every stored morning after the refresh, oldest first. */
  mornings: Morning[];
  /** Those of `mornings` whose hash the refresh changed. */
  changed: Morning[];
  wakeModel: WakeModel;
}

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Runs the TypeScript scorer once for each refresh, on the results of the earlier ones. */
export function runScenario(
  { history, samples, refreshes }: VectorScenario,
  computedOn: Morning['reading']['computedOn'] = 'watch',
): RefreshResult[] {
  const allSamples = [...history.samples, ...samples].map((sample) => ({ ...sample, id: '' }));
  const storedByDate = new Map<string, Morning>();
  const listStored = () => [...storedByDate.keys()].sort().map((date) => storedByDate.get(date)!);

  return refreshes.map(({ nowMs, timeZone, settings, didReadFail }) => {
    const visibleSamples = allSamples.filter(
      ({ end, createdAt = end, deletedAt = Infinity }) => createdAt <= nowMs && nowMs < deletedAt,
    );
    const changed = computeMornings({
      samples: didReadFail ? null : createSampleIndex(visibleSamples),
      stored: listStored(),
      settings,
      nowMs,
      getUtcOffsetMin: createOffsetLookup(timeZone),
      computedOn,
    })
      .map((morning) => ({
        reading: { ...morning.reading, hash: computeSha256(toCanonicalString(morning)) },
        night: morning.night,
      }))
      .filter(({ reading }) => reading.hash !== storedByDate.get(reading.date)?.reading.hash);
    for (const morning of changed) storedByDate.set(morning.reading.date, morning);

    const mornings = listStored();
    const wakeModel = computeWakeModel(mornings.flatMap(({ night }) => night ?? []));
    return { mornings, changed, wakeModel };
  });
}
