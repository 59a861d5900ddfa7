import { z } from 'zod/v3';

import { computeWakeModel } from '@/scoring/wake-model';

import type { AppDependencies } from '../dependencies';
import { parseJsonOrNull } from '../storage/schemas';
import { DEFAULT_SETTINGS } from '../storage/settings';
import { createSnapshot, type SnapshotContent } from './snapshot';

type SyncDependencies = Pick<AppDependencies, 'syncChannel' | 'clock' | 'computeSha256'>;

const headerSchema = z.object({ generationStartedAt: z.number(), hash: z.string() });

/** Writes the snapshot only if it differs from the current one. */
export async function publishSnapshot(
  { settings, wakeModel, mornings }: Omit<SnapshotContent, 'generationStartedAt'>,
  { syncChannel, clock, computeSha256 }: SyncDependencies,
): Promise<void> {
  const current = parseJsonOrNull(headerSchema, await syncChannel.readSnapshot());
  const generationStartedAt = current?.generationStartedAt ?? clock.getNowMs();
  const snapshot = await createSnapshot(
    { generationStartedAt, settings, wakeModel, mornings },
    computeSha256,
  );
  if (snapshot.hash !== current?.hash) await syncChannel.writeSnapshot(JSON.stringify(snapshot));
}

/** Starts a new generation, which clears the watch and the widgets, even if the clock went back. */
export async function publishEmptySnapshot({
  syncChannel,
  clock,
  computeSha256,
}: SyncDependencies): Promise<void> {
  const current = parseJsonOrNull(headerSchema, await syncChannel.readSnapshot());
  const snapshot = await createSnapshot(
    {
      generationStartedAt: Math.max(clock.getNowMs(), (current?.generationStartedAt ?? 0) + 1),
      settings: DEFAULT_SETTINGS,
      wakeModel: computeWakeModel([]),
      mornings: [],
    },
    computeSha256,
  );
  await syncChannel.writeSnapshot(JSON.stringify(snapshot));
}
