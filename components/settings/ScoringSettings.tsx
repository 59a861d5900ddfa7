import type { ReactElement } from 'react';

import { COLORS } from '@/constants/colors';
import { useAppState } from '@/hooks/useAppController';
import { useMorningReading } from '@/hooks/useMorningReading';
import { useEditableSetting } from '@/hooks/useSettings';
import { formatDuration } from '@/scoring/quantity-text';

import { SAVE_FAILED_MESSAGE } from '../text/failure-text';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { Note } from '../ui/Note';
import { NotBeforePicker } from './NotBeforePicker';
import { SleepTargetSlider } from './SleepTargetSlider';

export function SleepTargetSetting(): ReactElement {
  const { value, setValue, hasSaveFailed } = useEditableSetting('sleepTargetMin');
  const nowMs = useAppState((state) => state.nowMs);
  const night = useMorningReading(useAppState((state) => state.today))?.night;
  const isTodayAffected = !night || nowMs < night.window.end;
  return (
    <Card>
      <IconRow
        icon="moon"
        color={COLORS.sleep}
        title="Sleep target"
        accessory={<AppText variant="value">{formatDuration(value)}</AppText>}
      />
      <SleepTargetSlider minutes={value} onChange={setValue} />
      <Note
        text={`A change applies from ${isTodayAffected ? 'today’s' : 'tomorrow’s'} score. Earlier mornings keep their target.`}
      />
      {hasSaveFailed && <Note isError text={SAVE_FAILED_MESSAGE} />}
    </Card>
  );
}

export function NotBeforeSetting(): ReactElement {
  const { value, setValue, hasSaveFailed } = useEditableSetting('notBefore');
  const isTodayPending = !useMorningReading(useAppState((state) => state.today))?.night;
  return (
    <Card>
      <IconRow
        icon="alarm"
        color={COLORS.morning}
        title="Not before"
        subtitle="Earliest time to score"
        accessory={<NotBeforePicker display="compact" value={value} onChange={setValue} />}
      />
      <Note
        text={`Any time before noon. A change applies from ${isTodayPending ? 'today' : 'tomorrow'}.`}
      />
      {hasSaveFailed && <Note isError text={SAVE_FAILED_MESSAGE} />}
    </Card>
  );
}
