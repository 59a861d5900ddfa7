import { z } from 'zod/v3';

import { SAMPLE_TYPES, SLEEP_STAGES } from '@/scoring/types';
import { settingsSchema } from '@/services/storage/settings';

const MAX_REPORTED_ISSUES = 10;

const timestampSchema = z
  .string()
  .datetime({ offset: true, message: 'Expected an ISO 8601 date and time with a UTC offset' })
  .transform(Date.parse)
  .refine(Number.isFinite, 'Expected a UTC offset from -23:59 to +23:59');

const timeZoneSchema = z.string().refine(isTimeZone, (timeZone) => ({
  message: `Expected an IANA time zone, received "${timeZone}"`,
}));

const sampleSchema = z
  .object({
    id: z.string(),
    type: z.enum(SAMPLE_TYPES),
    start: timestampSchema,
    end: timestampSchema,
    value: z.number(),
    source: z.string(),
    stage: allowAbsence(z.enum(SLEEP_STAGES)),
    createdAt: allowAbsence(timestampSchema),
    deletedAt: allowAbsence(timestampSchema),
  })
  .refine(({ type, stage }) => type !== 'sleep' || stage !== undefined, {
    path: ['stage'],
    message: 'Required when type is "sleep"',
  });

const refreshSchema = z.object({
  refreshAt: timestampSchema,
  timeZone: allowAbsence(timeZoneSchema),
  sleepTargetMin: allowAbsence(settingsSchema.shape.sleepTargetMin),
  /** Null removes the reset. */
  baselineResetAt: settingsSchema.shape.baselineResetAt.optional(),
  isDeviceLocked: allowAbsence(z.boolean()),
});

const scenarioSchema = z.object({
  timeZone: timeZoneSchema,
  sleepTargetMin: allowAbsence(settingsSchema.shape.sleepTargetMin),
  notBefore: allowAbsence(settingsSchema.shape.notBefore),
  samples: z.array(sampleSchema),
  refreshes: z.array(refreshSchema).min(1),
});

/** A parsed scenario file. Its times are epoch milliseconds. */
export type Scenario = z.output<typeof scenarioSchema>;
export type ScenarioRefresh = Scenario['refreshes'][number];

/** Throws an error that names each malformed field. */
export function parseScenario(json: string): Scenario {
  const result = scenarioSchema.safeParse(JSON.parse(json));
  if (result.success) return result.data;
  const lines = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => `${formatPath(path)}: ${message}`);
  throw new Error(lines.join('\n'));
}

/** Treats null like a missing field. */
function allowAbsence<Output, Input>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
): z.ZodType<Output | undefined, z.ZodTypeDef, Input | null | undefined> {
  return schema.nullish().transform((value) => value ?? undefined);
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function formatPath(path: (string | number)[]): string {
  const text = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`)).join('');
  return text.slice(1) || 'scenario';
}
