import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppController } from '@/services/AppController';
import type { AppState } from '@/services/AppState';

export const AppControllerContext = createContext<AppController | null>(null);

export function useAppController(): AppController {
  const controller = useContext(AppControllerContext);
  if (controller === null) throw new Error('useAppController requires an AppControllerContext');
  return controller;
}

/** `select` must return a primitive or an object that the state already holds. */
export function useAppState<Value>(select: (state: AppState) => Value): Value {
  return useStore(useAppController().store, select);
}
