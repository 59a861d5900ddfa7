import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/dependencies';

export const deviceLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState === 'active',

  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', (state) =>
      onChange(state === 'active'),
    );
    return () => subscription.remove();
  },
};
