import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useAppController } from './useAppController';

/**
 * Calls `showToday`, which must be memoised, when a widget's link opens the app, and when the app
 * returns to the foreground on a later day, as it does from the reminder.
 */
export function useReturnToToday(showToday: () => void): void {
  const { store } = useAppController();

  useEffect(() => {
    const subscription = Linking.addEventListener('url', showToday);
    return () => subscription.remove();
  }, [showToday]);

  useEffect(() => {
    let lastForegroundDate = store.getState().today;
    return store.subscribe(({ isInForeground, today }, previous) => {
      if (!isInForeground) return;
      if (!previous.isInForeground && today !== lastForegroundDate) showToday();
      lastForegroundDate = today;
    });
  }, [store, showToday]);
}
