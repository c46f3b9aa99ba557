import { Alert, Share } from 'react-native';

import { shareText, showConfirmDialog } from './system-dialogs';

const DIALOG_OPTIONS = { title: 'Title', message: 'Message', confirmLabel: 'Delete', cancelLabel: 'Cancel' };

function openConfirmDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const confirmation = showConfirmDialog(DIALOG_OPTIONS);
  const [, , buttons, { onDismiss }] = alertSpy.mock.lastCall;
  const pressButton = (label: string) => buttons.find((button) => button.text === label).onPress();
  return { confirmation, pressButton, dismissDialog: onDismiss };
}

describe('showConfirmDialog', () => {
  test.each([
    [true, 'Delete'],
    [false, 'Cancel'],
  ])('resolves to %s on %s', async (expected, label) => {
    const { confirmation, pressButton } = openConfirmDialog();

    pressButton(label);

    expect(await confirmation).toBe(expected);
  });

  test('resolves to false when the dialog is dismissed', async () => {
    const { confirmation, dismissDialog } = openConfirmDialog();

    dismissDialog();

    expect(await confirmation).toBe(false);
  });
});

describe('shareText', () => {
  test('passes the text to the share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

    await shareText('f(π/6) = 1/2');

    expect(Share.share).toHaveBeenCalledWith({ message: 'f(π/6) = 1/2' });
  });

  test('rejects when the share sheet does not open', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity handles the intent'));

    await expect(shareText('f(π/6) = 1/2')).rejects.toThrow('No activity handles the intent');
  });
});
