import { buildSleepAnalysisSample, WATCH_REVISION } from '@/test/builders/healthkit';

import { getSourceName, mapSleepSample } from '../healthkit-samples';

test.each([
  [0, 'inBed'],
  [1, 'asleepUnspecified'],
  [2, 'awake'],
  [3, 'asleepCore'],
  [4, 'asleepDeep'],
  [5, 'asleepREM'],
  [6, undefined],
])('the sleep value %i is the stage %s', (value, stage) => {
  expect(mapSleepSample(buildSleepAnalysisSample(value)).stage).toBe(stage);
});

test.each([
  ['Sam’s Apple Watch', 'com.apple.health.5E1F', 'Watch7,5', 'Apple Watch'],
  ['Sam’s iPhone', 'com.apple.health.77A0', 'iPhone17,1', 'Apple Health'],
  ['Health', 'com.apple.Health', undefined, 'Apple Health'],
  ['My Watch', 'com.apple.health.81A2', 'watch2,4', 'Apple Watch'],
  ['Ring', 'com.example.ring', 'iPhone17,1', 'Ring'],
  ['Sleep Tracker', 'com.example.sleep.watchkitapp', 'Watch7,5', 'Sleep Tracker'],
])('the source "%s" (%s on %s) is named "%s"', (name, bundleIdentifier, productType, expected) => {
  const revision = { ...WATCH_REVISION, source: { name, bundleIdentifier }, productType };
  expect(getSourceName(revision)).toBe(expected);
});
