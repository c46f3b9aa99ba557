import { useSetAtom } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';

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
  const [isRepeating, setIsRepeating] = useState(false);

  useEffect(() => {
    if (!isRepeating) return;
    applyEdit(edit);
    const intervalId = setInterval(() => applyEdit(edit), KEY_REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRepeating, applyEdit, edit]);

  return (
    <Key
      {...keyProps}
      onPress={() => applyEdit(edit)}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
    />
  );
}
