import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener`, a stable callback, each time the app returns from the background. */
export function useForegroundListener(listener: () => void): void {
  useEffect(() => {
    // A system dialog on iOS makes the app `inactive` and then `active` without leaving the foreground.
    let isInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'inactive') return;
      if (appState === 'active' && isInBackground) listener();
      isInBackground = appState === 'background';
    });
    return () => subscription.remove();
  }, [listener]);
}
