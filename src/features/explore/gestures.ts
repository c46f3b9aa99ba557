import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';

import { type CircleFrame } from '@/math/plot/circle-layout';
import { type Point, type Size } from '@/math/plot/geometry';

import { panView, zoomView } from './explore-state';
import { type UpdateExploreState } from './explore-store';
import { dragOnCircle, dragOnGraph } from './move-trace';

// Every callback runs on the JavaScript thread, because the exact arithmetic is not available to worklets.

/** In pixels. The first finger of a pinch can move this far before it counts as a trace. */
const MIN_DRAG_DISTANCE = 6;
/** In pixels. Nearer to the center of the circle, the angle of a pointer is erratic. */
const CENTER_DEAD_ZONE_RADIUS = 8;

interface TouchState {
  /** The finger that is lifted last after a pinch must not move the point. */
  wasMultiTouch: boolean;
  /** Derived from the touches, which unlike a pinch event are relative to the view on every platform. */
  focus: Point;
}

/** One finger traces the curve; two fingers pan and zoom. The gesture's view must cover exactly the plot. */
export function createGraphGesture(
  { width, height }: Size,
  updateState: UpdateExploreState,
): ComposedGesture {
  // The worklets plugin copies a captured variable into each callback, so they share an object instead.
  const touchState: TouchState = { wasMultiTouch: false, focus: { x: 0, y: 0 } };

  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('graph-tap')
    .maxDistance(MIN_DRAG_DISTANCE)
    .onStart(({ x }) => {
      if (!touchState.wasMultiTouch) updateState((state) => dragOnGraph(state, x, width));
    });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId('graph-drag')
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onBegin(() => {
      touchState.wasMultiTouch = false;
    })
    .onChange(({ x, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) {
        touchState.wasMultiTouch = true;
        updateState((state) => panView(state, { x: changeX / width, y: -changeY / height }));
      } else if (!touchState.wasMultiTouch) {
        updateState((state) => dragOnGraph(state, x, width));
      }
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('graph-pinch')
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      touchState.wasMultiTouch = true;
      touchState.focus = {
        x: (first.x + second.x) / 2 / width - 0.5,
        y: 0.5 - (first.y + second.y) / 2 / height,
      };
    })
    .onChange(({ scaleChange }) => updateState((state) => zoomView(state, scaleChange, touchState.focus)));

  return Gesture.Simultaneous(tap, drag, pinch);
}

export function createCircleGesture(
  { center, radius }: CircleFrame,
  updateState: UpdateExploreState,
): PanGesture {
  function dragToPointer({ x, y }: Point): void {
    if (Math.hypot(x - center.x, y - center.y) < CENTER_DEAD_ZONE_RADIUS) return;
    updateState((state) => dragOnCircle(state, Math.atan2(center.y - y, x - center.x), radius));
  }

  return Gesture.Pan()
    .runOnJS(true)
    .withTestId('circle-drag')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(dragToPointer)
    .onUpdate(dragToPointer);
}
