import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { SunrisePage } from '@/components/onboarding/SunrisePage';
import { SAVE_FAILED_MESSAGE } from '@/components/text/failure-text';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { useAppController } from '@/hooks/useAppController';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { REFRESH_NIGHTS } from '@/scoring/constants';

import type { ScreenProps } from '../routes';

export default function ReadingHistoryScreen(props: ScreenProps<'ReadingHistory'>): ReactElement {
  const controller = useAppController();
  const { run, hasFailed } = useAsyncAction(() =>
    controller.completeOnboarding(props.route.params),
  );
  const completeOnMount = useEffectEvent(run);
  useEffect(() => void completeOnMount(), []);

  return (
    <SunrisePage
      step="ReadingHistory"
      title="Reading your history"
      message={`Dawnline is learning your normal from your last ${REFRESH_NIGHTS} nights, right here on your iPhone.`}
      footnote="This takes a few seconds."
      footer={
        <>
          {hasFailed && <Note isError text={SAVE_FAILED_MESSAGE} />}
          <Button
            variant={hasFailed ? 'primary' : 'secondary'}
            label={hasFailed ? 'Try again' : 'Reading Health…'}
            onPress={run}
            isBusy={!hasFailed}
          />
        </>
      }
    />
  );
}
