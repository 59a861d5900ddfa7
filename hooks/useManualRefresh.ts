import { useAppController } from './useAppController';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** A refresh that the wearer asks for. Unlike an automatic one, it ends with a haptic. */
export function useManualRefresh(): AsyncAction<[]> {
  const controller = useAppController();
  const { haptics } = controller.dependencies;
  return useAsyncAction(async () => {
    await controller.requestRefresh();
    if (controller.store.getState().refreshFailure === null) haptics.playSuccess();
    else haptics.playError();
  });
}
