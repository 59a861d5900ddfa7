import { useRef, useState } from 'react';

import type { Settings } from '@/services/storage/settings';

import { useAppController, useAppState } from './useAppController';
import { useAsyncAction } from './useAsyncAction';

/** A slider or picker reports every step, so the save is debounced. */
const SAVE_DEBOUNCE_MS = 400;

interface EditableSetting<Value> {
  value: Value;
  setValue: (value: Value) => void;
  /** After a failed save, `value` is the stored one again. */
  hasSaveFailed: boolean;
}

export function useSettings(): Settings {
  return useAppState((state) => state.settings);
}

export function useEditableSetting<Key extends keyof Settings>(
  key: Key,
): EditableSetting<Settings[Key]> {
  const controller = useAppController();
  const storedValue = useSettings()[key];
  const [draft, setDraft] = useState<Settings[Key] | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const save = useAsyncAction((value: Settings[Key]) =>
    controller.updateSettings({ [key]: value }),
  );

  function setValue(value: Settings[Key]): void {
    setDraft(value);
    clearTimeout(timer.current);
    // The timer outlives the screen, so that leaving at once does not lose the change.
    timer.current = setTimeout(async () => {
      await save.run(value);
      setDraft((current) => (current === value ? null : current));
    }, SAVE_DEBOUNCE_MS);
  }

  return { value: draft ?? storedValue, setValue, hasSaveFailed: save.hasFailed };
}
