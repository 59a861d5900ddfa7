import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';

import type { IconName } from '@/constants/inputs';
import type { RefreshFailure } from '@/services/AppState';
import { HEALTH_READ_TIMEOUT_MS } from '@/services/refresh/HealthReader';
import { MAX_SAMPLES_PER_TYPE } from '@/services/refresh/HealthSource';

import { formatNumber } from './format';

interface FailureText {
  icon: IconName;
  title: string;
  message: string;
}

export const SAVE_FAILED_MESSAGE =
  'That change wasn’t saved. Check that your iPhone has free storage, then try again.';

export const FAILURE_TEXTS: Record<RefreshFailure, FailureText> = {
  deviceLocked: {
    icon: 'lock-closed-outline',
    title: 'Health was locked',
    message: 'Health can be read only while your iPhone is unlocked.',
  },
  timeout: {
    icon: 'time-outline',
    title: 'Health took too long',
    message: `It didn’t answer within ${millisecondsToSeconds(HEALTH_READ_TIMEOUT_MS)} seconds. Your history is safe.`,
  },
  healthError: {
    icon: 'alert-circle-outline',
    title: 'Health couldn’t be read',
    message: 'This usually passes in a moment. Your history is safe.',
  },
  tooManySamples: {
    icon: 'layers-outline',
    title: 'Too much Health data',
    message: `Health has over ${formatNumber(MAX_SAMPLES_PER_TYPE)} recent entries of one kind. Look in the Health app for a source that writes duplicates, and remove its data.`,
  },
  diskFull: {
    icon: 'server-outline',
    title: 'Your iPhone is out of storage',
    message: 'Free some space in Settings › General › iPhone Storage. Your history is safe.',
  },
  storageError: {
    icon: 'folder-open-outline',
    title: 'Your history couldn’t be opened',
    message: 'Nothing has been deleted. If trying again doesn’t help, restart your iPhone.',
  },
  deletionIncomplete: {
    icon: 'trash-outline',
    title: 'Deleting didn’t finish',
    message:
      'Some of your data may be left. Try again, and if that doesn’t help, restart your iPhone.',
  },
  newerVersion: {
    icon: 'arrow-up-circle-outline',
    title: 'Dawnline needs an update',
    message:
      'Your data was saved by a newer version, and is untouched. Update Dawnline to open it.',
  },
  damagedSettings: {
    icon: 'options-outline',
    title: 'Your settings couldn’t be read',
    message: 'Your history is safe. Choose your sleep target and morning time again to carry on.',
  },
};
