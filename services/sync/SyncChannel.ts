import type { IsoDate } from '@/scoring/types';

/** A reading as native code handles it. `json` is a serialised `Morning`; `hash` is its hash. */
export interface OpaqueReading {
  date: IsoDate;
  hash: string;
  json: string;
}

/** The phone's side of sync. Native code answers the watch from the snapshot file. */
export interface SyncChannel {
  /** Returns the text of the snapshot file, or null if there is none. */
  readSnapshot(): Promise<string | null>;
  /**
   * Replaces the snapshot file atomically, announces its hash to the watch and reloads the widgets.
   * A newer `generationStartedAt` also deletes the readings received from the watch.
   */
  writeSnapshot(snapshotJson: string): Promise<void>;
  /** Returns the latest reading for each date that the watch scored in the current generation. */
  readWatchReadings(): Promise<OpaqueReading[]>;
}
