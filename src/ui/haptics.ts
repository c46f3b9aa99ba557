import * as Haptics from 'expo-haptics';

/** Haptic feedback is optional: a device without a vibrator rejects the request. */
function ignoreRejection(request: Promise<void>): void {
  request.catch(() => undefined);
}

/** A light tick for a key, a segment or a snap point. */
export function playSelectionHaptic(): void {
  ignoreRejection(Haptics.selectionAsync());
}

export function playErrorHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}
