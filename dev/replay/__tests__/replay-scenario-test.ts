import { buildRefresh, formatScenario } from '@/test/builders/scenario';
import { TODAY, YESTERDAY } from '@/test/builders/time';

import { SqlJsDatabaseFile } from '../../fakes/SqlJsDatabaseFile';
import { replayScenario } from '../replay-scenario';
import { parseScenario } from '../scenario';

async function replayLastReading(fields) {
  const scenario = parseScenario(formatScenario(fields));
  return (await replayScenario(scenario, new SqlJsDatabaseFile())).readings.at(-1);
}

test.each([
  [{ sleepTargetMin: 420 }, { score: 70 }],
  [{ notBefore: '09:00' }, { state: 'pending' }],
  [{ timeZone: 'Pacific/Honolulu' }, { date: YESTERDAY }],
])('the initial %j gives %j', async (fields, expected) => {
  expect(await replayLastReading(fields)).toMatchObject(expected);
});

test.each([
  [{ sleepTargetMin: 420 }, { score: 70 }],
  [{ baselineResetAt: TODAY }, { reasonCode: 'insufficientBaseline' }],
  [{ timeZone: 'Pacific/Honolulu' }, { date: YESTERDAY }],
])("a refresh's %j also applies to the next one", async (fields, expected) => {
  const refreshes = [buildRefresh('08:00', fields), buildRefresh('09:00')];
  expect(await replayLastReading({ refreshes })).toMatchObject(expected);
});

test('isDeviceLocked makes only that read fail', async () => {
  const locked = buildRefresh('08:00', { isDeviceLocked: true });

  expect((await replayLastReading({ refreshes: [locked] })).state).toBe('pending');
  expect((await replayLastReading({ refreshes: [locked, buildRefresh('09:00')] })).score).toBe(62);
});
