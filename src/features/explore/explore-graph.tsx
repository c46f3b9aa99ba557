import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { layoutAxes } from '@/math/plot/axes-layout';
import { layoutGraph } from '@/math/plot/graph-layout';
import { getUnscaledFunction } from '@/math/plot/guide-function';
import { type GraphLayerProps } from '@/ui/graph/graph-backdrop';
import { OriginNotes } from '@/ui/graph/origin-notes';
import { PathGraph } from '@/ui/graph/path-graph';
import { useCanvas } from '@/ui/graph/use-canvas';
import { useMeasuredSize } from '@/ui/graph/use-measured-size';
import { useColors } from '@/ui/theme/theme-context';
import { useColumnWidth } from '@/ui/use-column-width';

import { useExploreValue } from './explore-store';
import { GraphTouchArea } from './graph-touch-area';
import { type SharedMarker, TraceMarker, useSharedMarker } from './trace-marker';

const ESTIMATED_HEIGHT = 200;

/** Shows the curve only to the left of the marker, as if the marker drew it. */
function PlaybackGraph({
  layout,
  fontSize,
  marker,
}: GraphLayerProps & { marker: SharedMarker }): ReactElement {
  const colors = useColors();
  const clipStyle = useAnimatedStyle(() => ({ width: marker.get()?.point.x ?? 0 }));
  return (
    <>
      <PathGraph layout={{ ...layout, branches: [], area: [], zeros: [], extrema: [] }} fontSize={fontSize} />
      <Animated.View style={[styles.clip, { backgroundColor: colors.surface }, clipStyle]}>
        <PathGraph layout={layout} fontSize={fontSize} />
      </Animated.View>
    </>
  );
}

/** Renders again when the function or the viewport changes, and not when the point moves. */
export const ExploreGraph = memo(function ExploreGraph(): ReactElement {
  const trigFunction = useExploreValue('trigFunction');
  const tickFunction = useExploreValue('tickFunction');
  const viewport = useExploreValue('viewport');
  const xOrigin = useExploreValue('start').x;
  const isPlaying = useExploreValue('isPlaying');
  const { size, onLayout } = useMeasuredSize({ width: useColumnWidth(), height: ESTIMATED_HEIGHT });
  const canvas = useCanvas(size, 'graph');

  const axes = useMemo(
    () => layoutAxes(canvas, { viewport, trigFunction: tickFunction, xOrigin, labeledAxes: 'both' }),
    [canvas, viewport, tickFunction, xOrigin],
  );
  const layout = layoutGraph(axes, trigFunction, getUnscaledFunction(trigFunction));
  const marker = useSharedMarker(axes);

  return (
    <>
      <View onLayout={onLayout} style={styles.box}>
        <View style={styles.layers}>
          {isPlaying ? (
            <PlaybackGraph layout={layout} fontSize={canvas.fontSize} marker={marker} />
          ) : (
            <PathGraph layout={layout} fontSize={canvas.fontSize} />
          )}
        </View>
        <TraceMarker marker={marker} plotRect={axes.plotRect} baselineY={layout.baselineY} />
        <GraphTouchArea {...axes.plotRect} />
      </View>
      <OriginNotes origins={axes.origins} angleUnit={trigFunction.angleUnit} />
    </>
  );
});

const styles = StyleSheet.create({
  // The minimum leaves a plot beside the axis labels, however much room large text takes.
  box: { flex: 1, minWidth: 140, minHeight: 72 },
  layers: { position: 'absolute', pointerEvents: 'none' },
  clip: { position: 'absolute', overflow: 'hidden' },
});
