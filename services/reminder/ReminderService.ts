import { z } from 'zod/v3';

import { addDays } from '@/scoring/calendar';
import type { IsoDate } from '@/scoring/types';
import { getMorningRefreshTime } from '@/scoring/wake-model';

import { hasScoreToday, readTime, type AppStore } from '../AppState';
import type { AppDependencies } from '../dependencies';
import { isoDateSchema, parseJsonOrNull } from '../storage/schemas';
import { saveJsonIfChanged } from '../storage/SettingsStore';
import type { NotificationMessage } from './Notifier';
import { planReminders, type Reminder } from './ReminderPlan';

const REMINDERS_KEY = 'reminders';

/** A notification is visible on the Lock Screen, so it has no health values. */
export const REMINDER_MESSAGES: Record<Reminder['kind'], NotificationMessage> = {
  invitation: { title: 'Good morning', body: 'Open Dawnline to read last night.' },
  scoreReady: { title: 'Your score is ready', body: 'Open Dawnline to see it and what made it.' },
};

const recordSchema = z.object({
  scheduled: z.array(
    z.object({
      date: isoDateSchema,
      timeMs: z.number(),
      kind: z.enum(['invitation', 'scoreReady']),
    }),
  ),
  completedDates: z.array(isoDateSchema),
  /** False until the notifier has accepted every entry of `scheduled`. */
  isApplied: z.boolean(),
});

type ReminderRecord = z.infer<typeof recordSchema>;

/** Reconciles the scheduled notifications with the state. `seenDate` gets no reminder. */
export async function updateReminders(
  store: AppStore,
  dependencies: AppDependencies,
  seenDate?: IsoDate,
): Promise<void> {
  const { notifier, keyValueStore, clock } = dependencies;
  const notificationPermission = await notifier.getPermission();
  store.setState({ notificationPermission });
  const record = parseJsonOrNull(recordSchema, await keyValueStore.getItem(REMINDERS_KEY));

  const state = store.getState();
  const { nowMs, today } = readTime(clock);
  const delivered = record?.scheduled.filter(({ timeMs }) => timeMs <= nowMs) ?? [];
  // Yesterday is kept, because a flight across the date line can make it today again.
  const completedDates = [
    ...new Set([
      ...(record?.completedDates ?? []),
      ...delivered.map(({ date }) => date),
      ...(seenDate ? [seenDate] : []),
    ]),
  ].filter((date) => date >= addDays(today, -1));

  const { onboarded, isReminderEnabled } = state.settings;
  const isAllowed = onboarded && isReminderEnabled && notificationPermission === 'granted';
  const scheduled = isAllowed
    ? planReminders({
        today,
        nowMs,
        morningTime: getMorningRefreshTime(state.wakeModel, state.settings.notBefore),
        completedDates,
        hasBackgroundScore: !state.isInForeground && hasScoreToday({ ...state, today }),
        getUtcOffsetMin: clock.getUtcOffsetMin,
      })
    : [];

  const undelivered = record?.scheduled.filter(({ timeMs }) => timeMs > nowMs);
  if (!record?.isApplied || JSON.stringify(scheduled) !== JSON.stringify(undelivered)) {
    await replaceNotifications({ scheduled, completedDates, isApplied: false }, dependencies);
  }
  await saveJsonIfChanged(keyValueStore, REMINDERS_KEY, {
    scheduled,
    completedDates,
    isApplied: true,
  });
  if (seenDate === today) await notifier.dismissDelivered();
}

/** Stores `record` before scheduling, so that no failure leads to a second reminder for a date. */
async function replaceNotifications(
  record: ReminderRecord,
  { notifier, keyValueStore }: AppDependencies,
): Promise<void> {
  await notifier.cancel();
  await saveJsonIfChanged(keyValueStore, REMINDERS_KEY, record);
  for (const { timeMs, kind } of record.scheduled) {
    await notifier.scheduleAt(timeMs, REMINDER_MESSAGES[kind]);
  }
}
