// One scenario for each rule that turns a night's samples into a reading.
import type { VectorScenario } from './scenario';
import { ScenarioBuilder } from './ScenarioBuilder';

const builder = new ScenarioBuilder('2026-06-15', 'Europe/Berlin');
const [hrv, rhr, sleep] = builder.createNormalNight();
const afternoonRefreshes = [builder.createRefresh('19:00')];

const SCORE_SCENARIOS = [
  builder.createScenario('every input at baseline', [hrv, rhr, sleep]),
  builder.createScenario('higher HRV', [builder.createHrv('02:00', 57.3), rhr, sleep]),
  builder.createScenario('lower HRV', [builder.createHrv('02:00', 41.7), rhr, sleep]),
  builder.createScenario('higher resting HR', [hrv, builder.createRhr('-1 21:00', 61), sleep]),
  builder.createScenario('lower resting HR', [hrv, builder.createRhr('-1 21:00', 55), sleep]),
  builder.createScenario('short sleep', [hrv, rhr, builder.createSleep('01:00', '07:00')]),
  builder.createScenario('long sleep', [hrv, rhr, builder.createSleep('-1 22:00', '08:00')]),
  builder.createScenario('every input at its upper limit', [
    builder.createHrv('02:00', 200),
    builder.createRhr('-1 21:00', 40),
    builder.createSleep('-1 22:00', '08:00'),
  ]),
  builder.createScenario('a sum below 0, which one more hour does not change', [
    builder.createHrv('02:00', 10),
    builder.createRhr('-1 21:00', 90),
    builder.createSleep('03:00', '07:00'),
  ]),
  builder.createScenario('a sum that ends in one half', [
    hrv,
    rhr,
    { ...sleep, end: sleep.end - 225_000 },
  ]),
  builder.createScenario('a baseline with zero MAD', [builder.createHrv('02:00', 51), rhr, sleep], {
    history: builder.createHistory(14, 0),
  }),
  builder.createScenario(
    'high confidence, with more nights than the baseline covers',
    [hrv, builder.createHrv('04:00', 52), builder.createHrv('06:00', 55), rhr, sleep],
    { history: builder.createHistory(62) },
  ),
  builder.createScenario('missing HRV', [rhr, sleep]),
  builder.createScenario('missing resting HR', [hrv, sleep]),
];

const REASON_SCENARIOS = [
  builder.createScenario('insufficientBaseline', [hrv, rhr, sleep], {
    refreshes: [builder.createRefresh('09:00', { baselineResetAt: '2026-06-02' })],
  }),
  builder.createScenario('missingAllInputs', []),
  builder.createScenario('missingHrvAndRhr', [sleep]),
  builder.createScenario('missingSleep with in-bed and awake samples', [
    hrv,
    rhr,
    { ...sleep, stage: 'inBed' },
    { ...sleep, stage: 'awake' },
  ]),
  builder.createScenario(
    'missingSleep with only an evening nap, until noon',
    [hrv, rhr, builder.createSleep('-1 19:00', '00:00')],
    { refreshes: [builder.createRefresh('09:00'), builder.createRefresh('12:00')] },
  ),
  builder.createScenario('sleepOutsideWindow', [hrv, rhr, builder.createSleep('10:00', '17:00')], {
    refreshes: afternoonRefreshes,
  }),
  builder.createScenario('insufficientWearTime', [
    hrv,
    rhr,
    builder.createSleep('00:30', '03:30'),
    ...builder.createHeartRates('-1 23:00', 5),
  ]),
  builder.createScenario('a short night with enough wear time', [
    hrv,
    rhr,
    builder.createSleep('00:30', '03:30'),
    ...builder.createHeartRates('00:00', 5),
  ]),
];

const SAMPLE_SCENARIOS = [
  builder.createScenario('invalid and duplicate samples', [
    hrv,
    hrv,
    builder.createHrv('03:00', 0.5),
    builder.createHrv('03:10', 501),
    builder.createHrv('03:20', 80, { end: hrv.start }),
    rhr,
    builder.createRhr('-1 22:00', 24),
    builder.createRhr('-1 23:00', 151),
    sleep,
  ]),
  builder.createScenario(
    'samples at the bounds of the window',
    [
      builder.createHrv('-1 17:59', 90),
      builder.createHrv('-1 18:00', 48),
      builder.createHrv('12:00', 90),
      builder.createRhr('-1 12:00', 57),
      builder.createRhr('12:00', 70),
      builder.createSleep('-1 17:00', '-1 18:30'),
      builder.createSleep('04:00', '13:05'),
    ],
    { refreshes: afternoonRefreshes },
  ),
  builder.createScenario('HRV durations that round to whole minutes', [
    { ...hrv, end: hrv.start },
    { ...hrv, end: hrv.start + 150_000 },
    rhr,
    sleep,
  ]),
  builder.createScenario('Apple Watch samples beside other sources', [
    hrv,
    builder.createHrv('03:00', 90, { source: 'Oura' }),
    rhr,
    builder.createRhr('06:00', 70, { source: 'Oura' }),
    sleep,
    builder.createSleep('-1 22:30', '06:00', { source: 'Oura', stage: 'asleepUnspecified' }),
  ]),
  builder.createScenario('only other sources, sorted by UTF-16 code unit', [
    ...['Ｒing', '💍 Ring', 'Élite', 'oura'].map((source) => ({ ...hrv, source })),
    { ...rhr, source: 'oura' },
    sleep,
  ]),
  builder.createScenario('resting HR samples with equal ends', [
    hrv,
    { ...rhr, value: 58 },
    rhr,
    sleep,
  ]),
  builder.createScenario('an evening nap before the main sleep', [
    hrv,
    rhr,
    builder.createSleep('-1 19:00', '-1 20:00', { stage: 'asleepREM' }),
    builder.createSleep('-1 23:00', '-1 23:50', { stage: 'asleepDeep' }),
    builder.createSleep('00:10', '06:00'),
  ]),
];

export const NIGHT_SCENARIOS: VectorScenario[] = [
  ...SCORE_SCENARIOS,
  ...REASON_SCENARIOS,
  ...SAMPLE_SCENARIOS,
];
