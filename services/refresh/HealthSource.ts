import type { Sample, SampleType } from '@/scoring/types';

/**
 * A read with more samples of one type is refused. Sleep recorded minute by minute by two apps
 * reaches about a third of this.
 */
export const MAX_SAMPLES_PER_TYPE = 250_000;

/** Health data is encrypted while the phone is locked. */
export class DeviceLockedError extends Error {
  override name = 'DeviceLockedError';
}

export interface HealthSource {
  /** Asks for read access. iOS never reports whether it was granted. */
  requestPermissions(types: readonly SampleType[]): Promise<void>;
  /**
   * Returns the samples that overlap `start` to `end`, in epoch milliseconds; a denied type has
   * none. Active energy and heart rate have one sample for each local hour with data, and `start`
   * must be a whole local hour. The result may be cut off after `MAX_SAMPLES_PER_TYPE` + 1 samples.
   */
  getSamples(type: SampleType, start: number, end: number): Promise<Sample[]>;
  /** Calls `onChange` when samples of `type` are added or deleted. Returns the unsubscriber. */
  subscribe(type: SampleType, onChange: () => void): () => void;
}
