import type { ReactElement } from 'react';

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
  const toggle = useAsyncAction((isEnabled: boolean) => controller.setReminderEnabled(isEnabled));
  const openSettings = useAsyncAction(controller.dependencies.openSystemSettings);

  const isEnabled = isReminderEnabled && permission === 'granted';
  return (
    <Card>
      <ReminderRow
        isEnabled={isEnabled}
        subtitle={isEnabled ? `Soon after ${formatTime(morningTime)}` : 'Off'}
        onChange={toggle.run}
      />
      {isReminderEnabled && permission === 'denied' ? (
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
