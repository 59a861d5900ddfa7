import { z } from 'zod/v3';

import type { IsoDate } from '@/scoring/types';
import { getMorningRefreshTime } from '@/scoring/wake-model';

import { hasScoreToday, readTime, type AppStore } from '../AppState';
import type { AppDependencies } from '../dependencies';
import { isoDateSchema, parseJsonOrNull } from '../storage/schemas';
import { saveJsonIfChanged } from '../storage/SettingsStore';
import type { NotificationMessage } from './Notifier';
import { planReminders, REMINDER_MORNINGS, type Reminder } from './ReminderPlan';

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
});

/** Brings the scheduled notifications in line with the state. `seenDate` gets no reminder. */
export async function updateReminders(
  store: AppStore,
  { notifier, keyValueStore, clock }: AppDependencies,
  seenDate?: IsoDate,
): Promise<void> {
  const notificationPermission = await notifier.getPermission();
  store.setState({ notificationPermission });
  const record = parseJsonOrNull(recordSchema, await keyValueStore.getItem(REMINDERS_KEY));

  const state = store.getState();
  const { nowMs, today } = readTime(clock);
  const delivered = record?.scheduled.filter(({ timeMs }) => timeMs <= nowMs) ?? [];
  const completedDates = [
    ...new Set([
      ...(record?.completedDates ?? []),
      ...delivered.map(({ date }) => date),
      ...(seenDate ? [seenDate] : []),
    ]),
  ].slice(-REMINDER_MORNINGS);

  const isAllowed = state.settings.isReminderEnabled && notificationPermission === 'granted';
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
  if (JSON.stringify(scheduled) !== JSON.stringify(undelivered)) {
    await notifier.cancel();
    for (const { timeMs, kind } of scheduled) {
      await notifier.scheduleAt(timeMs, REMINDER_MESSAGES[kind]);
    }
  }
  await saveJsonIfChanged(keyValueStore, REMINDERS_KEY, { scheduled, completedDates });
}
