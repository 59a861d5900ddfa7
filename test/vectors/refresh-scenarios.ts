// One scenario for each rule about repeated refreshes, daylight saving and travel.
import type { VectorRefresh, VectorSample, VectorScenario } from './scenario';
import { ScenarioBuilder } from './ScenarioBuilder';

const builder = new ScenarioBuilder('2026-06-15', 'Europe/Berlin');
const night = builder.createNormalNight();
const [hrv, rhr, sleep] = night;
const at0830 = builder.getTime('08:30');
const at1000 = builder.getTime('10:00');

function createScenario(
  name: string,
  samples: VectorSample[],
  refreshes: (string | VectorRefresh)[],
): VectorScenario {
  return builder.createScenario(name, samples, {
    refreshes: refreshes.map((refresh) =>
      typeof refresh === 'string' ? builder.createRefresh(refresh) : refresh,
    ),
  });
}

function createFailedRefresh(time: string): VectorRefresh {
  return { ...builder.createRefresh(time), didReadFail: true };
}

const PENDING_SCENARIOS = [
  createScenario('pending until Not before', night, ['04:59', '05:00']),
  createScenario('a failed read', night, [
    createFailedRefresh('08:00'),
    '09:00',
    createFailedRefresh('13:00'),
  ]),
];

const SCORE_CHANGE_SCENARIOS = [
  createScenario(
    'another HRV reading',
    [...night, builder.createHrv('08:30', 60)],
    ['08:00', '09:00', '10:00'],
  ),
  createScenario(
    'a late resting HR',
    [hrv, builder.createRhr('08:30', 60), sleep],
    ['08:00', '09:00'],
  ),
  createScenario(
    'more sleep',
    [...night, builder.createSleep('07:30', '08:30')],
    ['08:00', '09:00'],
  ),
  createScenario(
    'a replaced resting HR',
    [hrv, { ...rhr, deletedAt: at0830 }, builder.createRhr('08:30', 60), sleep],
    ['08:00', '09:00'],
  ),
  createScenario('a changed sleep target', night, [
    '08:00',
    builder.createRefresh('09:00', { sleepTargetMin: 540 }),
  ]),
  createScenario(
    'a reset that removes more variable nights from the baseline',
    [
      ...new ScenarioBuilder('2026-05-31', builder.timeZone).createHistory(15, 3).samples,
      builder.createHrv('02:00', 56),
      rhr,
      sleep,
    ],
    ['08:00', builder.createRefresh('09:00', { baselineResetAt: '2026-05-31' })],
  ),
];

const FREEZE_SCENARIOS = [
  createScenario(
    'a later HRV reading and sleep target do not change a closed night',
    [...night, builder.createHrv('10:00', 90)],
    ['09:00', builder.createRefresh('12:00', { sleepTargetMin: 540 })],
  ),
  createScenario(
    'the freezing read adds late sleep, and later reads do not',
    [
      hrv,
      rhr,
      builder.createSleep('01:00', '07:00'),
      builder.createSleep('00:00', '01:00', { createdAt: at1000 }),
      { ...sleep, createdAt: builder.getTime('14:00') },
    ],
    ['09:00', '13:00', '15:00'],
  ),
  createScenario(
    'an empty read erases nothing, and late data fills in a reading without a score',
    [
      { ...hrv, deletedAt: at1000 },
      { ...rhr, deletedAt: at1000 },
      { ...sleep, createdAt: builder.getTime('20:00') },
    ],
    ['09:00', '13:00', '21:00'],
  ),
  createScenario('a baseline reset and its undo', night, [
    builder.createRefresh('09:00', { baselineResetAt: '2026-06-16' }),
    builder.createRefresh('1 09:00', { baselineResetAt: '2026-06-16' }),
    '1 10:00',
  ]),
];

function createClockChangeScenario(name: string, date: string, timeZone: string): VectorScenario {
  const local = new ScenarioBuilder(date, timeZone);
  return local.createScenario(name, local.createNormalNight(), {
    history: local.createHistory(14),
    refreshes: [local.createRefresh('09:00', { notBefore: '02:15' })],
  });
}

function createTravelScenario(name: string, timeZone: string): VectorScenario {
  const destination = new ScenarioBuilder('2026-06-16', timeZone);
  return createScenario(
    name,
    [...night, ...destination.createNormalNight()],
    ['09:00', destination.createRefresh('09:00'), destination.createRefresh('13:00')],
  );
}

const CALENDAR_SCENARIOS = [
  createClockChangeScenario('daylight saving starts', '2026-03-08', 'America/New_York'),
  createClockChangeScenario('daylight saving ends', '2026-10-25', 'Europe/Berlin'),
  createClockChangeScenario('a 30-minute clock change', '2026-04-05', 'Australia/Lord_Howe'),
  createTravelScenario('a flight to the east', 'Pacific/Auckland'),
  createTravelScenario('a flight to the west', 'America/Los_Angeles'),
];

export const REFRESH_SCENARIOS: VectorScenario[] = [
  ...PENDING_SCENARIOS,
  ...SCORE_CHANGE_SCENARIOS,
  ...FREEZE_SCENARIOS,
  ...CALENDAR_SCENARIOS,
];
