import type { Morning, ScoringSettings, WakeModel } from '@/scoring/types';

import type { OpaqueReading } from './SyncChannel';

const SNAPSHOT_VERSION = 1;
const SNAPSHOT_READING_COUNT = 90;

export interface SnapshotSettings extends ScoringSettings {
  /** False in the empty snapshot that Delete all writes. */
  onboarded: boolean;
}

export interface SnapshotContent {
  /** Epoch milliseconds. Delete all advances it. */
  generationStartedAt: number;
  settings: SnapshotSettings;
  wakeModel: WakeModel;
  /** Oldest first. */
  mornings: Morning[];
}

export interface Snapshot extends Omit<SnapshotContent, 'mornings'> {
  version: typeof SNAPSHOT_VERSION;
  /** Changes when any other field does. Receivers compare it and never recompute it. */
  hash: string;
  readings: OpaqueReading[];
}

export async function createSnapshot(
  content: SnapshotContent,
  computeSha256: (text: string) => Promise<string>,
): Promise<Snapshot> {
  const { sleepTargetMin, notBefore, baselineResetAt, onboarded } = content.settings;
  const { recentWakeTimes, predictedWake } = content.wakeModel;
  const header = {
    version: SNAPSHOT_VERSION,
    generationStartedAt: content.generationStartedAt,
    settings: { sleepTargetMin, notBefore, baselineResetAt, onboarded },
    wakeModel: { recentWakeTimes, predictedWake },
  } as const;
  const readings = content.mornings.slice(-SNAPSHOT_READING_COUNT).map((morning) => ({
    date: morning.reading.date,
    hash: morning.reading.hash,
    json: JSON.stringify(morning),
  }));
  const hash = await computeSha256(JSON.stringify([header, readings.map(({ hash }) => hash)]));
  return { ...header, hash, readings };
}
