import { computeWakeModel } from '@/scoring/wake-model';
import { createSnapshot, type SnapshotContent } from '@/services/sync/snapshot';

import { computeSha256, runScenario, type RefreshResult } from './scenario';
import { ScenarioBuilder, VECTOR_SETTINGS } from './ScenarioBuilder';

/** One wearer's samples, and the text of the snapshots that the phone writes from them. */
export async function createSyncFixture() {
  const builder = new ScenarioBuilder('2026-06-15', 'Europe/Berlin');
  const scenario = builder.createScenario(
    'sync',
    [
      builder.createHrv('01:00', 52.4),
      builder.createHrv('03:00', 58.1),
      builder.createHrv('05:00', 55.3),
      builder.createHrv('08:30', 38),
      builder.createRhr('-1 21:00', 55),
      builder.createSleep('-1 23:20', '06:50'),
      ...builder.createHeartRates('-1 23:00', 8),
    ],
    {
      history: builder.createHistory(100),
      refreshes: ['-1 13:00', '04:00', '07:30', '09:00'].map((time) => builder.createRefresh(time)),
    },
  );
  const [yesterday, pending, scored, rescored] = runScenario(scenario, 'phone');
  const generationStartedAt = builder.getTime('-1 12:55');
  const formatResult = ({ mornings, wakeModel }: RefreshResult) =>
    formatSnapshot({ generationStartedAt, settings: VECTOR_SETTINGS, wakeModel, mornings });

  return {
    timeZone: builder.timeZone,
    today: builder.date,
    samples: [...scenario.history.samples, ...scenario.samples],
    snapshots: {
      yesterday: await formatResult(yesterday),
      pending: await formatResult(pending),
      scored: await formatResult(scored),
      rescored: await formatResult(rescored),
      deleted: await formatSnapshot({
        generationStartedAt: builder.getTime('10:00'),
        settings: { ...VECTOR_SETTINGS, onboarded: false },
        wakeModel: computeWakeModel([]),
        mornings: [],
      }),
    },
  };
}

async function formatSnapshot(content: SnapshotContent): Promise<string> {
  return JSON.stringify(await createSnapshot(content, async (text) => computeSha256(text)));
}
