import { AppText } from '@/ui/app-text';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { SPACING } from '@/ui/theme/metrics';
import { atom, getDefaultStore, useAtom } from 'jotai';
import { type ReactElement } from 'react';
import { Modal, View } from 'react-native';

interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface OpenDialog extends DialogOptions {
  resolve: (isConfirmed: boolean) => void;
}

const openDialogAtom = atom<OpenDialog | null>(null);

/** Stands in for the system dialogs. Resolves to true when the confirm button is pressed. */
export function showDialog(options: DialogOptions): Promise<boolean> {
  return new Promise((resolve) => getDefaultStore().set(openDialogAtom, { ...options, resolve }));
}

export function DialogHost(): ReactElement | null {
  const styles = useStyles();
  const [dialog, setDialog] = useAtom(openDialogAtom);
  if (dialog === null) return null;

  const closeDialog = (isConfirmed: boolean): void => {
    setDialog(null);
    dialog.resolve(isConfirmed);
  };

  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={() => closeDialog(false)}>
      <View style={styles.backdrop}>
        <Card style={styles.dialog}>
          <AppText variant="heading">{dialog.title}</AppText>
          <AppText color="textMuted">{dialog.message}</AppText>
          <View style={styles.actions}>
            {dialog.cancelLabel !== undefined && (
              <Button variant="link" label={dialog.cancelLabel} onPress={() => closeDialog(false)} />
            )}
            <Button
              variant={dialog.cancelLabel === undefined ? 'link' : 'errorLink'}
              label={dialog.confirmLabel}
              onPress={() => closeDialog(true)}
            />
          </View>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: { width: '100%', maxWidth: 340, padding: SPACING.xl, paddingBottom: SPACING.md, gap: SPACING.sm },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.lg },
}));
