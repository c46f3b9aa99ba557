import { Children, type ReactNode, startTransition, useEffect, useState } from 'react';

/**
 * Mounts the first child at once and each further child in a transition of its own. A transition yields to
 * painting and to touches, so the first child is on screen before the others are rendered.
 */
export function IncrementalMount({ children }: { children: ReactNode }): ReactNode {
  const allChildren = Children.toArray(children);
  const [mountedCount, setMountedCount] = useState(1);
  const isComplete = mountedCount >= allChildren.length;

  useEffect(() => {
    if (!isComplete) startTransition(() => setMountedCount(mountedCount + 1));
  }, [isComplete, mountedCount]);

  return allChildren.slice(0, mountedCount);
}
