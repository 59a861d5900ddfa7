import type { ReactElement } from 'react';

import { COLORS } from '@/constants/colors';
import { useAppController, useAppState } from '@/hooks/useAppController';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSettings } from '@/hooks/useSettings';
import { isResetInEffect, isResetPending } from '@/scoring/baseline-status';
import { MIN_BASELINE_NIGHTS } from '@/scoring/constants';

import { SAVE_FAILED_MESSAGE } from '../text/failure-text';
import { formatDate } from '../text/format';
import { Button } from '../ui/Button';
import { LinkTile } from '../ui/LinkTile';
import { Note } from '../ui/Note';
import { NoticeCard } from '../ui/NoticeCard';

const CONFIRMATION = {
  title: 'Reset your baseline?',
  message: `Dawnline learns your normal again from tonight, so scores pause for ${MIN_BASELINE_NIGHTS} nights. Today’s score and your history stay, and you can undo this.`,
  confirmLabel: 'Reset baseline',
};

export function BaselineResetSetting(): ReactElement {
  const controller = useAppController();
  const today = useAppState((state) => state.today);
  const { baselineResetAt, baselineResetUndo } = useSettings();
  const undo = useAsyncAction(() => controller.undoBaselineReset());
  const reset = useAsyncAction(async () => {
    if (await controller.dependencies.requestConfirmation(CONFIRMATION)) {
      await controller.resetBaseline();
    }
  });

  const isPending = isResetPending(baselineResetAt, today);
  const isInEffect = baselineResetAt !== null && isResetInEffect(baselineResetAt, today);
  return (
    <>
      {isInEffect && (
        <NoticeCard
          icon="refresh"
          color={COLORS.hrv}
          title={
            isPending
              ? 'Your baseline restarts tonight'
              : `Baseline restarted on ${formatDate(baselineResetAt, 'dayAndMonth')}`
          }
          message={
            isPending
              ? `Today’s score stays. Then scores pause for ${MIN_BASELINE_NIGHTS} nights.`
              : 'Earlier nights no longer count towards your normal.'
          }
        >
          {baselineResetUndo && (
            <Button variant="secondary" label="Undo reset" onPress={undo.run} />
          )}
        </NoticeCard>
      )}
      {!isPending && (
        <LinkTile
          icon="refresh"
          color={COLORS.hrv}
          title="Reset baseline"
          subtitle="Start again from tonight"
          onPress={reset.run}
        />
      )}
      {(reset.hasFailed || undo.hasFailed) && <Note isError text={SAVE_FAILED_MESSAGE} />}
    </>
  );
}
