import { z } from 'zod/v3';

import {
  INPUT_NAMES,
  REASON_CODES,
  type InputResult,
  type Morning,
  type MorningReading,
  type NightSummary,
  type WakeModel,
} from '@/scoring/types';

export const isoDateSchema = z.string().date();
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm');

const nullableNumber = z.number().nullable();
const scoreSchema = z.number().int().min(0).max(100);
const intervalSchema = z.object({ start: z.number(), end: z.number() });

const inputResultSchema: z.ZodType<InputResult> = z.object({
  input: z.enum(INPUT_NAMES),
  value: nullableNumber,
  baseline: nullableNumber,
  mad: nullableNumber,
  normalRange: z.object({ min: z.number(), max: z.number() }).nullable(),
  baselineNights: z.number(),
  deviationZ: nullableNumber,
  points: z.number(),
  wholePoints: z.number(),
  minPoints: z.number(),
  maxPoints: z.number(),
  band: z.enum(['below', 'normal', 'above']),
});

export const readingSchema: z.ZodType<MorningReading> = z.object({
  date: isoDateSchema,
  state: z.enum(['scored', 'insufficient', 'pending']),
  score: scoreSchema.nullable(),
  confidence: z.enum(['high', 'medium', 'low']).nullable(),
  reasonCode: z.enum(REASON_CODES).nullable(),
  inputs: z.array(inputResultSchema),
  hrvReadings: z.number(),
  hrvCoverageMin: z.number(),
  whatIfPlusHourSleep: scoreSchema.nullable(),
  summary: z.string(),
  notes: z.array(z.string()),
  scoreChange: z
    .object({
      previousScore: scoreSchema,
      input: z.enum(INPUT_NAMES),
      cause: z.enum(['dataAdded', 'dataRevised', 'sleepTarget', 'baseline']),
    })
    .nullable(),
  sleepTargetMin: z.number(),
  baselineResetAt: isoDateSchema.nullable(),
  isFrozen: z.boolean(),
  computedOn: z.enum(['phone', 'watch']),
  computedAt: z.number(),
  hash: z.string(),
});

const nightSchema: z.ZodType<NightSummary> = z.object({
  date: isoDateSchema,
  window: intervalSchema.extend({ midnight: z.number(), utcOffsetMin: z.number() }),
  hrv: z
    .object({
      meanMs: z.number(),
      readingTimes: z.array(z.number()),
      coverageMin: z.number(),
      sources: z.array(z.string()),
    })
    .nullable(),
  rhr: intervalSchema.extend({ bpm: z.number() }).nullable(),
  sleep: z.object({ minutes: z.number(), intervals: z.array(intervalSchema) }).nullable(),
  sleepAfterWindowMin: z.number(),
  hasInBedSample: z.boolean(),
  wornHourCount: nullableNumber,
});

export const morningSchema: z.ZodType<Morning> = z.object({
  reading: readingSchema,
  night: nightSchema.nullable(),
});

export const wakeModelSchema: z.ZodType<WakeModel> = z.object({
  recentWakeTimes: z.array(timeOfDaySchema),
  predictedWake: timeOfDaySchema,
});

/** Returns null if `json` is null, is not JSON, or does not match `schema`. */
export function parseJsonOrNull<Value>(
  schema: z.ZodType<Value>,
  json: string | null,
): Value | null {
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
