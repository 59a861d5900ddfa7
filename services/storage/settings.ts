import { z } from 'zod/v3';

import type { TimeOfDay } from '@/scoring/types';

import { isoDateSchema, timeOfDaySchema } from './schemas';

export const SLEEP_TARGET_RANGE = { min: 4 * 60, max: 12 * 60, step: 15 } as const;
export const LATEST_NOT_BEFORE: TimeOfDay = '11:59';

/** "Score on this watch" is absent, because the watch stores it. */
export const settingsSchema = z.object({
  sleepTargetMin: z.number().int().min(SLEEP_TARGET_RANGE.min).max(SLEEP_TARGET_RANGE.max),
  notBefore: timeOfDaySchema.refine(
    (time) => time <= LATEST_NOT_BEFORE,
    `Expected ${LATEST_NOT_BEFORE} or earlier`,
  ),
  baselineResetAt: isoDateSchema.nullable(),
  /** The value before the latest reset, until that reset is undone. */
  baselineResetUndo: z.object({ baselineResetAt: isoDateSchema.nullable() }).nullable(),
  isReminderEnabled: z.boolean(),
  onboarded: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  sleepTargetMin: 8 * 60,
  notBefore: '05:00',
  baselineResetAt: null,
  baselineResetUndo: null,
  isReminderEnabled: true,
  onboarded: false,
};
