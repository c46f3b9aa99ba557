import { useCallback, useState } from 'react';
import { type LayoutChangeEvent } from 'react-native';

import { type Size } from '@/math/plot/geometry';

/** Returns the size of the view that receives `onLayout`, and `estimatedSize` until it is laid out. */
export function useMeasuredSize(estimatedSize: Size): {
  size: Size;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [size, setSize] = useState(estimatedSize);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const width = Math.round(layout.width);
    const height = Math.round(layout.height);
    // A hidden screen reports an empty layout.
    if (width === 0 || height === 0) return;
    setSize((previous) =>
      previous.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return { size, onLayout };
}
