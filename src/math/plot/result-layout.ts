import { layoutAxes } from './axes-layout';
import { fitYRange, getRelativeHeight } from './fit-viewport';
import { createBoundingSquare, intersectsRect } from './geometry';
import {
  DOT_RADIUS,
  type GraphLayout,
  layoutGraph,
  layoutMarker,
  layoutPeriodBand,
  type Marker,
  MARKER_RADIUS,
} from './graph-layout';
import { getReciprocalFunction } from './guide-function';
import { type Canvas, formatCoordinates, formatShortRelation, type Label, findLabelRect } from './label';
import type { AxisRange } from './viewport';
import { computeRatio } from '../functions/function-table';
import { getPeriod, type TrigFunction } from '../functions/trig-function';
import type { PiPolynomial } from '../numbers/pi-polynomial';
import type { PeriodResult, PointResult, Solution } from '../solution/solution';

/** Two periods, and a margin that keeps a notable point at either end in view. */
const PERIOD_COUNT = 2.08;
/** Space above and below a bounded curve. In x mode it fits the label. */
const Y_PADDING = { x: 0.36, step: 0.16 };

// In pixels.
const LABEL_PADDING = { horizontal: 9, vertical: 5 };
const LABEL_GAPS = [14, 24, 36, 50, 66, 86, 110, 140];
const EDGE_MARGIN = 4;

function layoutCurve(
  canvas: Canvas,
  trigFunction: TrigFunction,
  center: PiPolynomial,
  xOrigin: PiPolynomial,
  yRange: AxisRange,
): GraphLayout {
  const viewport = { x: { center, span: PERIOD_COUNT * getPeriod(trigFunction).toNumber() }, y: yRange };
  const axes = layoutAxes(canvas, { viewport, trigFunction, xOrigin, labeledAxes: 'both' });
  return layoutGraph(axes, trigFunction, getReciprocalFunction(trigFunction));
}

function formatMarkerText({ displayX, evaluation }: PointResult): string {
  if (evaluation.kind === 'pole') return formatShortRelation('x', displayX);
  return formatCoordinates(displayX, evaluation.value);
}

function layoutMarkerLabel(canvas: Canvas, layout: GraphLayout, marker: Marker, text: string): Label | null {
  const { plotRect } = layout.axes;
  const textSize = canvas.measureText(text);
  const size = {
    width: textSize.width + 2 * LABEL_PADDING.horizontal,
    height: textSize.height + 2 * LABEL_PADDING.vertical,
  };
  const fullWidthRect = { ...plotRect, x: EDGE_MARGIN, width: canvas.size.width - 2 * EDGE_MARGIN };
  const dotRects = [...layout.zeros, ...layout.extrema].map((dot) =>
    createBoundingSquare(dot, DOT_RADIUS + 1),
  );
  const anchor = marker.kind === 'pole' ? { x: marker.point.x, y: plotRect.y } : marker.point;
  const isInLowerHalf = anchor.y > plotRect.y + plotRect.height / 2 + 1;
  const rect = findLabelRect(
    { size, anchor, radians: isInLowerHalf ? -Math.PI / 2 : Math.PI / 2, gaps: LABEL_GAPS },
    {
      bounds: size.width <= plotRect.width ? plotRect : fullWidthRect,
      obstacles: [...dotRects, createBoundingSquare(marker.point, MARKER_RADIUS + 2)],
      // The label of a pole stays centered on its line.
      strokes: marker.kind === 'pole' ? [] : layout.branches,
    },
  );
  return rect && { text, rect };
}

function layoutPointGraph(canvas: Canvas, trigFunction: TrigFunction, result: PointResult): GraphLayout {
  const { x, evaluation } = result;
  const { sine, cosine } = evaluation.reduction;
  const pointHeight = trigFunction.a.getSign() * computeRatio(trigFunction.fn, sine, cosine);
  const yRange = fitYRange(trigFunction, [getRelativeHeight(trigFunction, 0), pointHeight], Y_PADDING.x);
  const layout = layoutCurve(canvas, trigFunction, x, x, yRange);
  const marker = layoutMarker(layout.axes, trigFunction, x, evaluation);
  const markerLabel = layoutMarkerLabel(canvas, layout, marker, formatMarkerText(result));
  const labels = layout.axes.labels.filter(
    ({ rect }) => !markerLabel || !intersectsRect(rect, markerLabel.rect),
  );
  return { ...layout, axes: { ...layout.axes, labels }, marker, markerLabel };
}

function layoutPeriodGraph(
  canvas: Canvas,
  trigFunction: TrigFunction,
  { interval }: PeriodResult,
): GraphLayout {
  const center = interval.start.add(interval.end).scale(1, 2);
  const yRange = fitYRange(trigFunction, [getRelativeHeight(trigFunction, 0)], Y_PADDING.step);
  const layout = layoutCurve(canvas, trigFunction, center, interval.start, yRange);
  return { ...layout, periodBand: layoutPeriodBand(layout.axes, interval) };
}

/** Lays out two periods around the point, or around the period of step mode. */
export function layoutResultGraph(
  canvas: Canvas,
  { trigFunction, result }: Pick<Solution, 'trigFunction' | 'result'>,
): GraphLayout {
  if (result.mode === 'x') return layoutPointGraph(canvas, trigFunction, result);
  return layoutPeriodGraph(canvas, trigFunction, result);
}
