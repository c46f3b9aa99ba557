import { useStore } from 'jotai';
import { memo, type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Svg } from 'react-native-svg';

import { type AxesLayout } from '@/math/plot/axes-layout';
import { type Rect } from '@/math/plot/geometry';
import { layoutMarker, type Marker } from '@/math/plot/graph-layout';
import { isInRange } from '@/math/plot/viewport';
import { HANDLE_RADIUS, OffScaleArrow, PointHandle } from '@/ui/graph/plot-markers';
import { createStylesHook } from '@/ui/theme/create-styles-hook';

import { useExploreAtom } from './explore-store';

const SYMBOL_SIZE = 2 * HANDLE_RADIUS;
const SYMBOL_CENTER = { x: HANDLE_RADIUS, y: HANDLE_RADIUS };

/** Null while the point is outside the x range. */
export type SharedMarker = SharedValue<Marker | null>;

/** Follows the trace in a shared value, so that moving the point does not render the graph. */
export function useSharedMarker(axes: AxesLayout): SharedMarker {
  const store = useStore();
  const stateAtom = useExploreAtom();
  const marker = useSharedValue<Marker | null>(null);

  useLayoutEffect(() => {
    function updateMarker(): void {
      const { trigFunction, trace } = store.get(stateAtom);
      const isVisible = isInRange(axes.viewport.x, trace.x);
      marker.set(isVisible ? layoutMarker(axes, trigFunction, trace.x, trace.evaluation) : null);
    }
    updateMarker();
    return store.sub(stateAtom, updateMarker);
  }, [axes, marker, stateAtom, store]);

  return marker;
}

interface MarkerSymbolProps {
  marker: SharedMarker;
  /** The symbol is visible while the marker has this kind. */
  kind: Marker['kind'];
  children: ReactNode;
}

function MarkerSymbol({ marker, kind, children }: MarkerSymbolProps): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const current = marker.get();
    const { x, y } = current?.point ?? { x: 0, y: 0 };
    return { opacity: current?.kind === kind ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View testID={`trace-marker-${kind}`} style={[styles.symbol, animatedStyle]}>
      <Svg aria-hidden width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
        {children}
      </Svg>
    </Animated.View>
  );
}

interface TraceMarkerProps {
  marker: SharedMarker;
  plotRect: Rect;
  baselineY: number;
}

/** The traced point with its stem. At a pole the stem has the full height of the plot. */
export const TraceMarker = memo(function TraceMarker({
  marker,
  plotRect,
  baselineY,
}: TraceMarkerProps): ReactElement {
  const styles = useStyles();
  const { y: top, height } = plotRect;
  const stemStyle = useAnimatedStyle(() => {
    const current = marker.get();
    const { x, y } = current?.point ?? { x: 0, y: baselineY };
    const isPole = current?.kind === 'pole';
    const startY = isPole ? top : y;
    const endY = isPole ? top + height : baselineY;
    return {
      transform: [
        { translateX: x },
        { translateY: (startY + endY - height) / 2 },
        { scaleX: isPole ? 2.5 : 1 },
        { scaleY: Math.abs(endY - startY) / height },
      ],
    };
  });

  return (
    <>
      <Animated.View style={[styles.stem, { height }, stemStyle]} />
      <MarkerSymbol marker={marker} kind="point">
        <PointHandle center={SYMBOL_CENTER} />
      </MarkerSymbol>
      {(['above', 'below'] as const).map((side) => (
        <MarkerSymbol key={side} marker={marker} kind={side}>
          <OffScaleArrow center={SYMBOL_CENTER} side={side} />
        </MarkerSymbol>
      ))}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  symbol: { position: 'absolute', left: -HANDLE_RADIUS, top: -HANDLE_RADIUS, pointerEvents: 'none' },
  stem: {
    position: 'absolute',
    left: -0.5,
    top: 0,
    width: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
