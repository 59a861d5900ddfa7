import pTimeout, { TimeoutError } from 'p-timeout';

import { addDays, toTimestamp } from '@/scoring/calendar';
import { REFRESH_NIGHTS } from '@/scoring/constants';
import { SAMPLE_TYPES, type IsoDate, type Sample } from '@/scoring/types';

import type { AppDependencies } from '../dependencies';
import { DeviceLockedError, MAX_SAMPLES_PER_TYPE } from './HealthSource';

export const HEALTH_READ_TIMEOUT_MS = 15_000;

/** A window stored in another time zone can lie up to 26 hours from its local dates. */
const READ_MARGIN_DAYS = 2;

export type HealthFailure = 'deviceLocked' | 'timeout' | 'tooManySamples' | 'healthError';

export type HealthRead =
  { samples: Sample[]; failure: null } | { samples: null; failure: HealthFailure };

/** Reads every type for the refresh range. If one type fails, the whole read fails. */
export async function readHealth(
  today: IsoDate,
  { healthSource, clock }: Pick<AppDependencies, 'healthSource' | 'clock'>,
): Promise<HealthRead> {
  const firstDate = addDays(today, -REFRESH_NIGHTS - READ_MARGIN_DAYS);
  const start = toTimestamp(firstDate, '00:00', clock.getUtcOffsetMin);
  const end = toTimestamp(addDays(today, READ_MARGIN_DAYS), '00:00', clock.getUtcOffsetMin);
  try {
    const samplesByType = await pTimeout(
      Promise.all(SAMPLE_TYPES.map((type) => healthSource.getSamples(type, start, end))),
      { milliseconds: HEALTH_READ_TIMEOUT_MS },
    );
    return samplesByType.some(({ length }) => length > MAX_SAMPLES_PER_TYPE)
      ? { samples: null, failure: 'tooManySamples' }
      : { samples: samplesByType.flat(), failure: null };
  } catch (error) {
    return { samples: null, failure: classifyHealthError(error) };
  }
}

function classifyHealthError(error: unknown): HealthFailure {
  if (error instanceof TimeoutError) return 'timeout';
  return error instanceof DeviceLockedError ? 'deviceLocked' : 'healthError';
}
