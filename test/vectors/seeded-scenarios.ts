// Random wearers. A seed always gives the same scenario.
import { addDays, MS_PER_HOUR, MS_PER_MINUTE } from '@/scoring/calendar';
import { SLEEP_STAGES } from '@/scoring/types';

import { SeededRandom } from './SeededRandom';
import type { VectorRefresh, VectorSample, VectorScenario } from './scenario';
import { ScenarioBuilder, VECTOR_SETTINGS } from './ScenarioBuilder';

const WEARER_COUNT = 30;
const NIGHT_COUNT = 75;
const REFRESH_COUNT = 10;
const TIME_ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Auckland',
];
/** Shortly after the clock changes of `TIME_ZONES`. */
const LAST_DATES = ['2026-03-10', '2026-03-31', '2026-04-07', '2026-10-06', '2026-11-03'];

export function createSeededScenarios(): VectorScenario[] {
  return Array.from({ length: WEARER_COUNT }, (_, index) => createSeededScenario(index + 1));
}

function createSeededScenario(seed: number): VectorScenario {
  const random = new SeededRandom(seed);
  const builder = new ScenarioBuilder(random.selectItem(LAST_DATES), random.selectItem(TIME_ZONES));
  const samples = Array.from({ length: NIGHT_COUNT }, (_, index) =>
    createNight(builder, -index, random).map((sample) => addLifetime(sample, random)),
  ).flat();
  return builder.createScenario(`seed ${seed}`, samples, {
    history: builder.createHistory(0),
    refreshes: createRefreshes(builder, random),
  });
}

function createNight(builder: ScenarioBuilder, day: number, random: SeededRandom): VectorSample[] {
  if (random.getBoolean(0.03)) return [];
  const evening = builder.getTime(`${day - 1} 17:00`);
  const getSource = () =>
    random.getBoolean(0.15) ? { source: random.selectItem(['A', 'B']) } : {};
  const hrv = Array.from({ length: random.getInteger(0, 7) }, () => {
    const start = evening + random.getInteger(0, 20 * MS_PER_HOUR);
    const end = start + random.getInteger(0, 3 * MS_PER_MINUTE);
    const valueMs = random.getBoolean(0.02) ? 700 : random.getNumber(15, 110);
    return builder.createHrv('00:00', valueMs, { start, end, ...getSource() });
  });
  const rhr = [`${day - 1} 21:00`, `${day} 08:00`]
    .filter(() => random.getBoolean(0.7))
    .map((end) => builder.createRhr(end, random.getInteger(50, 64), getSource()));
  const heartRates = builder.createHeartRates(`${day - 1} 23:00`, random.getInteger(0, 8));
  return [...hrv, ...hrv.slice(6), ...rhr, ...createSleep(builder, evening, random), ...heartRates];
}

function createSleep(
  builder: ScenarioBuilder,
  evening: number,
  random: SeededRandom,
): VectorSample[] {
  const bedtimeHours = random.getBoolean(0.1) ? random.selectItem([1, 16]) : random.getNumber(4, 8);
  let start = evening + Math.round(bedtimeHours * MS_PER_HOUR);
  return Array.from({ length: random.getInteger(1, 9) }, () => {
    const end = start + random.getInteger(45 * MS_PER_MINUTE, 130 * MS_PER_MINUTE);
    const stage = random.getBoolean(0.3) ? random.selectItem(SLEEP_STAGES) : 'asleepCore';
    const sample = builder.createSleep('00:00', '01:00', { start, end, stage });
    start = end + random.selectItem([-20, 0, 0, 0, 5, 90]) * MS_PER_MINUTE;
    return sample;
  });
}

/** Some samples arrive hours after their end, and some are deleted. */
function addLifetime(sample: VectorSample, random: SeededRandom): VectorSample {
  const laterMs = sample.end + random.getInteger(0, 24 * MS_PER_HOUR);
  if (random.getBoolean(0.15)) return { ...sample, createdAt: laterMs };
  return random.getBoolean(0.05) ? { ...sample, deletedAt: laterMs } : sample;
}

function createRefreshes(builder: ScenarioBuilder, random: SeededRandom): VectorRefresh[] {
  let nowMs = builder.getTime('-3 03:00');
  let { timeZone } = builder;
  let settings = VECTOR_SETTINGS;
  return Array.from({ length: REFRESH_COUNT }, () => {
    const stepHours = random.selectItem([2, 3, 4, 30]);
    nowMs += random.getInteger(MS_PER_HOUR, stepHours * MS_PER_HOUR);
    if (random.getBoolean(0.1)) timeZone = random.selectItem(TIME_ZONES);
    if (random.getBoolean(0.3)) {
      settings = {
        ...settings,
        sleepTargetMin: 15 * random.getInteger(24, 36),
        notBefore: random.selectItem(['02:30', '05:00', '09:15']),
        baselineResetAt: random.getBoolean(0.3)
          ? addDays(builder.date, random.selectItem([-40, -25, -1]))
          : null,
      };
    }
    return { nowMs, timeZone, settings, didReadFail: random.getBoolean(0.1) };
  });
}
