import { useState, type ReactElement } from 'react';

import { useAppController, useAppState } from '@/hooks/useAppController';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSettings } from '@/hooks/useSettings';
import { getMorningRefreshTime } from '@/scoring/wake-model';

import { SAVE_FAILED_MESSAGE } from '../text/failure-text';
import { formatTime } from '../text/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Note } from '../ui/Note';
import { ReminderRow } from './ReminderRow';

export function ReminderSetting(): ReactElement {
  const controller = useAppController();
  const { isReminderEnabled, notBefore } = useSettings();
  const permission = useAppState((state) => state.notificationPermission);
  const morningTime = useAppState((state) => getMorningRefreshTime(state.wakeModel, notBefore));
  // iOS moves a switch back unless its value changes at once, before the save has ended.
  const [draft, setDraft] = useState<boolean | null>(null);
  const toggle = useAsyncAction(async (value: boolean) => {
    setDraft(value);
    await controller.setReminderEnabled(value).finally(() => setDraft(null));
  });
  const openSettings = useAsyncAction(controller.dependencies.openSystemSettings);

  const isEnabled = draft ?? isReminderEnabled;
  const isRefused = isEnabled && permission === 'denied';
  const status = isRefused ? 'Not allowed' : `Soon after ${formatTime(morningTime)}`;
  return (
    <Card>
      <ReminderRow
        isEnabled={isEnabled}
        subtitle={isEnabled ? status : 'Off'}
        onChange={toggle.run}
      />
      {isRefused ? (
        <>
          <Note isError text="Notifications are turned off for Dawnline in Settings." />
          <Button variant="secondary" label="Open Settings" onPress={openSettings.run} />
        </>
      ) : (
        <Note text="One at most, around your usual wake time. It never shows health values." />
      )}
      {toggle.hasFailed && <Note isError text={SAVE_FAILED_MESSAGE} />}
    </Card>
  );
}
