import { useStore } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services-context';

import { calculatorInputsAtom, loadInputsAtom } from './calculator-atoms';

const LAST_INPUTS_DEBOUNCE_MS = 300;

/** The Calculator works without its last inputs, and History and Result report a failing database. */
function ignoreStorageError(): void {}

function useLastInputsRestore(): void {
  const { storage } = useServices();
  const store = useStore();

  useEffect(() => {
    const initialInputs = store.get(calculatorInputsAtom);
    storage.settings.readSettings().then(({ lastInputs }) => {
      const isFormEdited = store.get(calculatorInputsAtom) !== initialInputs;
      if (!isFormEdited) store.set(loadInputsAtom, lastInputs);
    }, ignoreStorageError);
  }, [storage, store]);
}

function useLastInputsAutosave(): void {
  const { storage } = useServices();
  const store = useStore();

  useEffect(() => {
    let debounceTimer: ReturnType<typeof setTimeout> | undefined;

    function flushPendingSave(): void {
      if (debounceTimer === undefined) return;
      clearTimeout(debounceTimer);
      debounceTimer = undefined;
      storage.settings
        .updateSettings({ lastInputs: store.get(calculatorInputsAtom) })
        .catch(ignoreStorageError);
    }

    const unsubscribeFromInputs = store.sub(calculatorInputsAtom, () => {
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(flushPendingSave, LAST_INPUTS_DEBOUNCE_MS);
    });
    // Timers are suspended in the background, where the system can terminate the app.
    const appStateSubscription = AppState.addEventListener('change', flushPendingSave);

    return () => {
      unsubscribeFromInputs();
      appStateSubscription.remove();
      flushPendingSave();
    };
  }, [storage, store]);
}

/** Restores the Calculator's form at launch, unless it was edited first, and stores every later change. */
export function useLastInputsPersistence(): void {
  useLastInputsRestore();
  useLastInputsAutosave();
}
