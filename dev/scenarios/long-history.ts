import { range } from 'd3-array';

import { REFRESH_NIGHTS } from '@/scoring/constants';
import type { DatabaseFile } from '@/services/storage/Database';
import { addDays } from '@/scoring/calendar';

import type { FakeDevice } from '../fakes/fake-device';
import { prepareDevice, runRefresh } from '../replay/replay-scenario';
import { planWearer } from './wearer-plan';
import { generateSamples } from './wearer-samples';
import { createRefresh, PREVIEW_DATE, PREVIEW_TIME_ZONE } from './wearer-scenario';

/** Nights after `PREVIEW_DATE` that Health receives as the clock advances. */
const FUTURE_NIGHT_COUNT = 20;

export interface LongHistoryOptions {
  seed: number;
  /** At least `REFRESH_NIGHTS`. */
  historyDays: number;
}

/**
 * Returns a device that has stored `historyDays` mornings up to `PREVIEW_DATE`, through real
 * refreshes. Health holds only the samples that each refresh reads, which keeps memory use low.
 */
export async function createLongHistoryDevice(
  { seed, historyDays }: LongHistoryOptions,
  databaseFile: DatabaseFile,
): Promise<FakeDevice> {
  const plans = planWearer({
    seed,
    lastDate: addDays(PREVIEW_DATE, FUTURE_NIGHT_COUNT),
    nightCount: historyDays + FUTURE_NIGHT_COUNT,
  });
  const device = await prepareDevice(
    { timeZone: PREVIEW_TIME_ZONE, samples: [], refreshes: [createRefresh('09:00')] },
    databaseFile,
  );
  for (const endIndex of [...range(REFRESH_NIGHTS, historyDays, REFRESH_NIGHTS), historyDays]) {
    const visiblePlans = plans.slice(endIndex - REFRESH_NIGHTS, endIndex + FUTURE_NIGHT_COUNT);
    device.healthSource.setSamples(generateSamples(visiblePlans, PREVIEW_TIME_ZONE));
    device.clock.nowMs = createRefresh('09:00', endIndex - historyDays).refreshAt;
    await runRefresh(device);
  }
  return device;
}
