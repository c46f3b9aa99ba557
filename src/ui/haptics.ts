import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** Haptic feedback is optional: a device without a vibrator rejects the request. */
function ignoreRejection(request: Promise<void>): void {
  request.catch(() => undefined);
}

/** A light tick for a key, a segment or a snap point. On Android, `selectionAsync` vibrates for 50 ms. */
export function playSelectionHaptic(): void {
  ignoreRejection(
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Keyboard_Tap)
      : Haptics.selectionAsync(),
  );
}

export function playErrorHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}
