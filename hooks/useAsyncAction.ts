import { useState } from 'react';

import { useAppController } from './useAppController';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects: a failure sets `hasFailed` and plays the error haptic. */
  run: (...args: Arguments) => Promise<void>;
  isRunning: boolean;
  hasFailed: boolean;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<void>,
): AsyncAction<Arguments> {
  const { haptics } = useAppController().dependencies;
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  async function run(...args: Arguments): Promise<void> {
    setStatus('running');
    try {
      await action(...args);
      setStatus('idle');
    } catch {
      haptics.playError();
      setStatus('failed');
    }
  }

  return { run, isRunning: status === 'running', hasFailed: status === 'failed' };
}
