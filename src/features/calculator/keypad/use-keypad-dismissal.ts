import { useIsFocused } from 'expo-router';
import { useDrawerStatus } from 'expo-router/drawer';
import { useAtomValue, useSetAtom } from 'jotai';
import { useDeferredValue, useEffect } from 'react';
import { AppState, BackHandler, Platform } from 'react-native';

import { closeKeypadAtom, isKeypadOpenAtom } from '../editing/field-atoms';

/** Closes the keypad when the Calculator is covered or in the background, and on Android's back button. */
export function useKeypadDismissal(): void {
  const isKeypadOpen = useAtomValue(isKeypadOpenAtom);
  const closeKeypad = useSetAtom(closeKeypadAtom);
  // Deferred, so that the next screen renders before the keypad closes.
  const isScreenFocused = useDeferredValue(useIsFocused());
  const isMenuOpen = useDrawerStatus() === 'open';

  useEffect(() => {
    if (isKeypadOpen && (isMenuOpen || !isScreenFocused)) closeKeypad();
  }, [isKeypadOpen, isMenuOpen, isScreenFocused, closeKeypad]);

  // Android opens the system keyboard on resume if a field still has the focus.
  useEffect(() => {
    if (!isKeypadOpen) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') closeKeypad();
    });
    return () => subscription.remove();
  }, [isKeypadOpen, closeKeypad]);

  useEffect(() => {
    if (!isKeypadOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeKeypad();
      return true;
    });
    return () => subscription.remove();
  }, [isKeypadOpen, closeKeypad]);
}
