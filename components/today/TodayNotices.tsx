import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useAppController, useAppState } from '@/hooks/useAppController';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { useMorningReading } from '@/hooks/useMorningReading';
import { useSettings } from '@/hooks/useSettings';
import { isResetPending } from '@/scoring/baseline-status';
import { MS_PER_MINUTE } from '@/scoring/calendar';
import { MIN_BASELINE_NIGHTS, REFRESH_NIGHTS } from '@/scoring/constants';
import { INPUT_NOUNS } from '@/scoring/reading-text';
import { SAMPLE_TYPES, type InputName } from '@/scoring/types';
import type { RefreshFailure } from '@/services/AppState';

import { FAILURE_TEXTS } from '../text/failure-text';
import { formatList } from '../text/format';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { NoticeCard } from '../ui/NoticeCard';

/** The names of the permission switches in iOS. */
const PERMISSION_NAMES: Record<InputName, string> = {
  hrv: 'Heart Rate Variability',
  rhr: 'Resting Heart Rate',
  sleep: 'Sleep',
};

/** What the wearer should know or can fix, besides the morning's own result. */
export function TodayNotices(): ReactElement | null {
  const today = useAppState((state) => state.today);
  const refreshFailure = useAppState((state) => state.refreshFailure);
  const missingInputs = useAppState((state) => state.missingInputs);
  const { baselineResetAt } = useSettings();
  const hasPendingReset = isResetPending(baselineResetAt, today);
  if (refreshFailure === null && missingInputs.length === 0 && !hasPendingReset) return null;
  return (
    <View style={styles.notices}>
      {refreshFailure !== null && <RefreshFailureCard failure={refreshFailure} />}
      {missingInputs.length > 0 && <HealthAccessCard missingInputs={missingInputs} />}
      {hasPendingReset && (
        <NoticeCard
          icon="refresh"
          color={COLORS.hrv}
          title="Your baseline restarts tonight"
          message={`Scores pause for ${MIN_BASELINE_NIGHTS} nights. You can undo this in Settings.`}
        />
      )}
    </View>
  );
}

function RefreshFailureCard({ failure }: { failure: RefreshFailure }): ReactElement {
  const refresh = useManualRefresh();
  const nowMs = useAppState((state) => state.nowMs);
  const reading = useMorningReading(useAppState((state) => state.today))?.reading;
  const isOutdated = reading?.state === 'scored' && nowMs - reading.computedAt >= MS_PER_MINUTE;
  return (
    <NoticeCard {...FAILURE_TEXTS[failure]}>
      {isOutdated && (
        <Note text={`This score is from ${formatDistanceStrict(reading.computedAt, nowMs)} ago.`} />
      )}
      <Button variant="secondary" label="Try again" onPress={refresh.run} />
    </NoticeCard>
  );
}

function HealthAccessCard({ missingInputs }: { missingInputs: InputName[] }): ReactElement {
  const { healthSource, openSystemSettings } = useAppController().dependencies;
  const openSettings = useAsyncAction(async () => {
    // iOS lists Dawnline under Health only after a request, and ignores a repeated one.
    await healthSource.requestPermissions(SAMPLE_TYPES);
    await openSystemSettings();
  });
  const nouns = missingInputs.map((input) => INPUT_NOUNS[input]);
  const permissionNames = missingInputs.map((input) => PERMISSION_NAMES[input]);
  return (
    <NoticeCard
      icon="heart-circle-outline"
      color={COLORS.destructive}
      title="Health access needed"
      message={`Dawnline sees no ${formatList(nouns, 'or')} in the last ${REFRESH_NIGHTS} nights. Either access is off, or nothing was recorded.`}
      steps={[
        'In Settings, go to Privacy & Security › Health › Dawnline.',
        `Turn on ${formatList(permissionNames, 'and')}.`,
      ]}
    >
      {missingInputs.includes('hrv') && <Note text="Needs a watch that records HRV." />}
      {openSettings.hasFailed && (
        <Note isError text="Open the Settings app from your Home Screen." />
      )}
      <Button variant="secondary" label="Open Settings" onPress={openSettings.run} />
    </NoticeCard>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.tile } });
