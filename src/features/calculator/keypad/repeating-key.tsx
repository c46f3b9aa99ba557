import { useSetAtom } from 'jotai';
import { type ReactElement, useEffect, useRef } from 'react';

import { Key, type KeyProps } from './key';
import { applyKeypadEditAtom } from '../editing/editing-atoms';
import { type TextEdit } from '../editing/text-edits';

export const KEY_REPEAT_INTERVAL_MS = 80;

interface RepeatingKeyProps extends Pick<KeyProps, 'label' | 'content' | 'variant'> {
  edit: TextEdit;
}

/** Applies `edit` once for a tap, and repeatedly from a long press until the key is released. */
export function RepeatingKey({ edit, ...keyProps }: RepeatingKeyProps): ReactElement {
  const applyEdit = useSetAtom(applyKeypadEditAtom);
  const intervalRef = useRef<ReturnType<typeof setInterval>>(undefined);

  const startRepeating = (): void => {
    applyEdit(edit);
    intervalRef.current = setInterval(() => applyEdit(edit), KEY_REPEAT_INTERVAL_MS);
  };
  const stopRepeating = (): void => clearInterval(intervalRef.current);

  // The keypad can close while the key is held.
  useEffect(() => stopRepeating, []);

  return (
    <Key
      {...keyProps}
      onPress={() => applyEdit(edit)}
      onLongPress={startRepeating}
      onPressOut={stopRepeating}
    />
  );
}
