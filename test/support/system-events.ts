import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';

import { advanceTime } from './render-app';

/** React Native's Jest preset records each subscription but emits no event. */
function listChangeListeners() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  return calls
    .filter(
      ([eventType], callIndex) =>
        eventType === 'change' && results[callIndex].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
}

export async function emitAppState(appState: AppStateStatus) {
  act(() => listChangeListeners().forEach((listener) => listener(appState)));
  await advanceTime();
}

export async function returnFromBackground() {
  await emitAppState('background');
  await emitAppState('active');
}

export async function pressAndroidBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}
