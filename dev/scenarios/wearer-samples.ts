import { mean, range } from 'd3-array';
import { randomLcg } from 'd3-random';

import { MS_PER_MINUTE, toTimestamp } from '@/scoring/calendar';
import { WATCH_SOURCE } from '@/scoring/constants';
import type { SleepStage } from '@/scoring/types';

import { createOffsetLookup } from '../fakes/FakeClock';
import type { TimedSample } from '../fakes/FakeHealthSource';
import type { NightPlan } from './wearer-plan';

const MINUTES_PER_DAY = 24 * 60;
const AWAKE_MIN = 12;
const NAP_START_MINUTE = -5.5 * 60;
const AFTERNOON_SLEEP_START_MINUTE = 12.5 * 60;
const SYNC_DELAY_MIN = 10;
const STAGE_CYCLE: SleepStage[] = ['asleepCore', 'asleepDeep', 'asleepCore', 'asleepREM'];

/** A sample whose times are minutes after the local midnight of its plan's date. */
type RelativeSample = Omit<TimedSample, 'id' | 'source'> & { source?: string };

type GetUniform = () => number;

/** Returns raw samples with the density and timing of real Apple Watch data. */
export function generateSamples(plans: NightPlan[], timeZone: string): TimedSample[] {
  const getUtcOffsetMin = createOffsetLookup(timeZone);
  return plans.flatMap((plan) => {
    const midnightMs = toTimestamp(plan.date, '00:00', getUtcOffsetMin);
    const toMs = (minute: number): number => midnightMs + Math.round(minute * MS_PER_MINUTE);
    const getUniform = randomLcg(plan.seed);
    return [
      ...generateSleep(plan, getUniform),
      ...generateHrv(plan, getUniform),
      ...generateRhr(plan),
      ...generateHeartRate(plan, getUniform),
      ...generateEnergy(plan),
    ].map((sample, index) => ({
      ...sample,
      id: `${plan.date}-${index}`,
      source: sample.source ?? WATCH_SOURCE,
      start: toMs(sample.start),
      end: toMs(sample.end),
      createdAt: toMs(sample.createdAt ?? sample.end),
    }));
  });
}

function createSleepSample(start: number, minutes: number, stage: SleepStage): RelativeSample {
  return { type: 'sleep', start, end: start + minutes, value: minutes, stage };
}

function generateSleep(plan: NightPlan, getUniform: GetUniform): RelativeSample[] {
  const bedMinute = plan.wakeMinute - plan.sleepMin - AWAKE_MIN;
  const stages: RelativeSample[] = [];
  let sleptMin = 0;
  let minute = bedMinute;
  while (sleptMin < plan.sleepMin) {
    if (stages.length === 12) {
      stages.push(createSleepSample(minute, AWAKE_MIN, 'awake'));
      minute += AWAKE_MIN;
    }
    const minutes = Math.min(6 + Math.round(getUniform() * 22), plan.sleepMin - sleptMin);
    stages.push(createSleepSample(minute, minutes, STAGE_CYCLE[stages.length % 4]));
    minute += minutes;
    sleptMin += minutes;
  }
  const inBed = {
    ...createSleepSample(-70, plan.wakeMinute + 75, 'inBed'),
    source: 'Apple Health',
  };
  const isWorn = plan.watchOffMinute === null;
  return [
    ...[...stages, ...(isWorn ? [inBed] : [])].map((sample) => ({
      ...sample,
      createdAt: plan.wakeMinute + SYNC_DELAY_MIN,
    })),
    createSleepSample(NAP_START_MINUTE, plan.napMin, 'asleepUnspecified'),
    createSleepSample(AFTERNOON_SLEEP_START_MINUTE, plan.afternoonSleepMin, 'asleepUnspecified'),
  ].filter(({ value }) => value > 0);
}

/** The readings scatter widely, and their mean is exactly `plan.hrvMs`. */
function generateHrv(plan: NightPlan, getUniform: GetUniform): RelativeSample[] {
  const firstMinute = -5 * 60;
  const stepMin = ((plan.watchOffMinute ?? plan.wakeMinute) - firstMinute) / plan.hrvReadingCount;
  const factors = range(plan.hrvReadingCount).map(() => 0.55 + 0.9 * getUniform());
  const meanFactor = mean(factors) ?? 1;
  return factors.map((factor, index) => {
    const start = firstMinute + stepMin * (index + 0.5 + 0.3 * getUniform());
    const value = (plan.hrvMs * factor) / meanFactor;
    return { type: 'hrv', start, end: start + 1, value, source: plan.hrvSource };
  });
}

/** Apple's estimate spans the day before the night, from about 00:00 to 21:00. */
function generateRhr({ rhrBpm }: NightPlan): RelativeSample[] {
  if (rhrBpm === null) return [];
  return [{ type: 'rhr', start: 5 - MINUTES_PER_DAY, end: -3 * 60, value: rhrBpm }];
}

/** A plan supplies the minutes from 08:00 on the day before its date until 08:00 on its date. */
function listWornMinutes(plan: NightPlan, stepMin: number): number[] {
  const firstMinute = -Math.min(16, plan.dayWornHours) * 60;
  return range(firstMinute, plan.watchOffMinute ?? 8 * 60, stepMin);
}

function generateHeartRate(plan: NightPlan, getUniform: GetUniform): RelativeSample[] {
  return listWornMinutes(plan, 4.5).map((start) => {
    const value = Math.round(52 + getUniform() * (start > 0 ? 12 : 55));
    return { type: 'heartRate', start, end: start, value };
  });
}

function generateEnergy(plan: NightPlan): RelativeSample[] {
  const stepMin = 4;
  const value = plan.dayActiveKcal / ((16 * 60) / stepMin);
  return listWornMinutes(plan, stepMin)
    .filter((start) => start < 0)
    .map((start) => ({ type: 'activeEnergy', start, end: start + 1, value }));
}
