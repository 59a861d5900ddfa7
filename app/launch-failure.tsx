import type { ReactElement } from 'react';

import { FAILURE_TEXTS } from '@/components/text/failure-text';
import { Button } from '@/components/ui/Button';
import { FailurePage } from '@/components/ui/FailurePage';
import { Note } from '@/components/ui/Note';
import { useAppController } from '@/hooks/useAppController';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import type { StorageFailure } from '@/services/storage/StorageFailure';

export default function LaunchFailureScreen({
  failure,
}: {
  failure: StorageFailure;
}): ReactElement {
  const controller = useAppController();
  const hasDamagedSettings = failure === 'damagedSettings';
  const recover = useAsyncAction(() =>
    hasDamagedSettings ? controller.replaceDamagedSettings() : controller.start(),
  );
  const deleteAll = useDeleteAllData();
  return (
    <FailurePage {...FAILURE_TEXTS[failure]}>
      {(recover.hasFailed || deleteAll.hasFailed) && (
        <Note isError text="That didn’t work. Check that your iPhone has free storage." />
      )}
      <Button
        label={hasDamagedSettings ? 'Choose settings again' : 'Try again'}
        onPress={recover.run}
        isBusy={recover.isRunning}
      />
      {failure !== 'diskFull' && failure !== 'deletionIncomplete' && (
        <Button variant="destructive" label="Delete all data" onPress={deleteAll.run} />
      )}
    </FailurePage>
  );
}
