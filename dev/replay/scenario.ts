// Zod 4 parses a large scenario many times faster than Zod 3, which the app uses for its size.
import { z } from 'zod';
import type { ZodType as AppSchema } from 'zod/v3';

import { SAMPLE_TYPES, SLEEP_STAGES } from '@/scoring/types';
import { settingsSchema } from '@/services/storage/settings';

const MAX_REPORTED_ISSUES = 10;

// z.iso.datetime() alone refuses a space for the T, an offset without a colon, and no seconds.
const timestampSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T'))
  .overwrite((text) => text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .overwrite((text) => text.replace(/(T\d\d:\d\d)([Z+-])/, '$1:00$2'))
  .check(
    z.iso.datetime({ offset: true, error: 'Expected an ISO 8601 date and time with a UTC offset' }),
  )
  .transform(Date.parse);

const timeZoneSchema = z.string().refine(isTimeZone, {
  error: ({ input }) => `Expected an IANA time zone, received "${input}"`,
});

const sampleSchema = z
  .object({
    id: z.string(),
    type: z.enum(SAMPLE_TYPES),
    start: timestampSchema,
    end: timestampSchema,
    // JSON.parse turns 1e999 into Infinity, which z.number() refuses and scoring must discard.
    value: z.union([z.number(), z.literal([Infinity, -Infinity])], 'Expected a number'),
    source: z.string(),
    stage: allowAbsence(z.enum(SLEEP_STAGES)),
    createdAt: allowAbsence(timestampSchema),
    deletedAt: allowAbsence(timestampSchema),
  })
  .refine(({ type, stage }) => type !== 'sleep' || stage !== undefined, {
    path: ['stage'],
    error: 'Required when type is "sleep"',
  });

const refreshSchema = z.object({
  refreshAt: timestampSchema,
  timeZone: allowAbsence(timeZoneSchema),
  sleepTargetMin: allowAbsence(adaptSchema(settingsSchema.shape.sleepTargetMin)),
  /** Null removes the reset. */
  baselineResetAt: adaptSchema(settingsSchema.shape.baselineResetAt).optional(),
  isDeviceLocked: allowAbsence(z.boolean()),
});

const scenarioSchema = z.object({
  timeZone: timeZoneSchema,
  sleepTargetMin: allowAbsence(adaptSchema(settingsSchema.shape.sleepTargetMin)),
  notBefore: allowAbsence(adaptSchema(settingsSchema.shape.notBefore)),
  samples: z.array(sampleSchema),
  refreshes: z.array(refreshSchema).min(1),
});

/** A parsed scenario file. Its times are epoch milliseconds. */
export type Scenario = z.output<typeof scenarioSchema>;
export type ScenarioRefresh = Scenario['refreshes'][number];

/** Throws an error that names each malformed field. */
export function parseScenario(json: string): Scenario {
  const result = scenarioSchema.safeParse(parseJson(json));
  if (result.success) return result.data;
  const lines = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => `${z.core.toDotPath(path) || 'scenario'}: ${message}`);
  throw new Error(lines.join('\n'));
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new Error(`scenario: Expected JSON. ${String(error)}`, { cause: error });
  }
}

/** Treats null like a missing field. */
function allowAbsence<Output>(
  schema: z.ZodType<Output>,
): z.ZodOptional<z.ZodType<Output | undefined>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

function adaptSchema<Value>(schema: AppSchema<Value>): z.ZodType<Value> {
  return z.custom<Value>((value) => schema.safeParse(value).success, {
    error: ({ input }) => schema.safeParse(input).error?.issues[0].message,
  });
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
