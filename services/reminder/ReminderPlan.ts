import { addDays, MS_PER_MINUTE, toTimestamp, type GetUtcOffsetMin } from '@/scoring/calendar';
import { WINDOW_END_TIME } from '@/scoring/constants';
import type { IsoDate, TimeOfDay } from '@/scoring/types';

/** Today and the next mornings. iOS does not move a scheduled reminder after travel, so it is few. */
const REMINDER_MORNINGS = 4;
/** Sleep usually reaches Health within 20 minutes of waking. */
const INVITATION_DELAY_MIN = 30;

export interface Reminder {
  date: IsoDate;
  timeMs: number;
  kind: 'invitation' | 'scoreReady';
}

export interface ReminderPlanInput {
  today: IsoDate;
  nowMs: number;
  /** max(predictedWake, notBefore) */
  morningTime: TimeOfDay;
  /** The mornings whose reminder was delivered or whose score was seen. */
  completedDates: IsoDate[];
  hasBackgroundScore: boolean;
  getUtcOffsetMin: GetUtcOffsetMin;
}

/** Returns at most one reminder for each morning, in chronological order. */
export function planReminders(input: ReminderPlanInput): Reminder[] {
  return Array.from({ length: REMINDER_MORNINGS }, (_, index) => addDays(input.today, index))
    .filter((date) => !input.completedDates.includes(date))
    .flatMap((date) => planReminder(date, input) ?? []);
}

function planReminder(date: IsoDate, input: ReminderPlanInput): Reminder | null {
  const { today, nowMs, morningTime, hasBackgroundScore, getUtcOffsetMin } = input;
  const morningMs = toTimestamp(date, morningTime, getUtcOffsetMin);
  const isBeforeWindowEnd = nowMs < toTimestamp(date, WINDOW_END_TIME, getUtcOffsetMin);
  if (date === today && hasBackgroundScore && isBeforeWindowEnd) {
    // A score can exist before the wearer is awake, so the reminder waits for the usual time.
    return { date, timeMs: Math.max(morningMs, nowMs), kind: 'scoreReady' };
  }
  const timeMs = morningMs + INVITATION_DELAY_MIN * MS_PER_MINUTE;
  return timeMs > nowMs ? { date, timeMs, kind: 'invitation' } : null;
}
