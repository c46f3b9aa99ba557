import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playSelectionHaptic } from './haptics';

jest.unmock('./haptics');
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
  performAndroidHapticsAsync: jest.fn().mockResolvedValue(undefined),
}));

test('plays the selection haptic through the API of the platform', () => {
  const expectedApi = Platform.select({
    ios: Haptics.selectionAsync,
    android: Haptics.performAndroidHapticsAsync,
  });

  playSelectionHaptic();

  expect(expectedApi).toHaveBeenCalledTimes(1);
});
