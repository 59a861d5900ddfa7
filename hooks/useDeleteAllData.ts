import { useAppController } from './useAppController';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

const CONFIRMATION = {
  title: 'Delete all data?',
  message:
    'This removes every score and setting from Dawnline, its widgets and its watch app. It can’t be undone. Apple Health itself is untouched.',
  confirmLabel: 'Delete all data',
};

/** Asks for confirmation, then deletes everything. */
export function useDeleteAllData(): AsyncAction<[]> {
  const controller = useAppController();
  return useAsyncAction(async () => {
    if (await controller.dependencies.requestConfirmation(CONFIRMATION)) {
      await controller.deleteAllData();
    }
  });
}
