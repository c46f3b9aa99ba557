import { Alert, Share } from 'react-native';

import { type ConfirmDialogOptions } from '../services';

/** Discards the outcome, because Android reports success as soon as the chooser opens. */
export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export function showConfirmDialog(options: ConfirmDialogOptions): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      options.title,
      options.message,
      [
        { text: options.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: options.confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
