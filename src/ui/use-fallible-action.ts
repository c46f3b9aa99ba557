import { useState } from 'react';

interface FallibleAction {
  runAction: () => void;
  /** True from a rejection until the next run. */
  hasFailed: boolean;
}

/** Tracks whether the latest run of `action` rejected, so that a control can show a notice. */
export function useFallibleAction(action: () => Promise<unknown>): FallibleAction {
  const [hasFailed, setHasFailed] = useState(false);

  const runAction = (): void => {
    setHasFailed(false);
    action().catch(() => setHasFailed(true));
  };

  return { runAction, hasFailed };
}
