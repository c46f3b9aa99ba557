import { type AxesOptions, layoutAxes } from './axes-layout';
import { fitYRange, getCycleCount, getRelativeHeight } from './fit-viewport';
import { clampValue } from './geometry';
import { type GraphLayout, layoutGraph, layoutMarker, layoutPeriodBand } from './graph-layout';
import { getUnscaledFunction } from './guide-function';
import type { Canvas } from './label';
import type { AxisRange } from './viewport';
import { evaluateFunction } from '../functions/evaluate-function';
import { getPeriod, type TrigFunction } from '../functions/trig-function';
import type { ValidatedInputs } from '../input/validate-inputs';
import { PiPolynomial } from '../numbers/pi-polynomial';
import { getPeriodInterval } from '../solution/main-result';
import type { Interval } from '../solution/solution';

const BASE_PERIOD_COUNT = 2.24;
const Y_PADDING = 0.06;
/** The canvas heights in pixels from which the x-axis, or both axes, are labeled. */
const MIN_LABELED_HEIGHT = { x: 110, both: 300 };
/** A canvas with a greater ratio of height to width shows a wider y range instead of a taller curve. */
const MAX_CURVE_ASPECT_RATIO = 0.45;
const MAX_Y_SPAN_FACTOR = 2;
/** The plot stays centered on 0 while its subject is within this fraction of the span from 0. */
const MAX_CENTERED_DISTANCE = 0.46;

function fitXRange(trigFunction: TrigFunction, { start, end }: Interval): AxisRange {
  const span = getCycleCount(trigFunction, BASE_PERIOD_COUNT) * getPeriod(trigFunction).toNumber();
  const isNearZero = [start, end].every((x) => Math.abs(x.toNumber()) <= MAX_CENTERED_DISTANCE * span);
  return { center: isNearZero ? PiPolynomial.ZERO : start.add(end).scale(1, 2), span };
}

function selectLabeledAxes(height: number): AxesOptions['labeledAxes'] {
  if (height >= MIN_LABELED_HEIGHT.both) return 'both';
  return height >= MIN_LABELED_HEIGHT.x ? 'x' : 'none';
}

/** Lays out the curve alone, with the x values from `subject.start` to `subject.end` in view. */
export function layoutPreviewCurve(
  canvas: Canvas,
  trigFunction: TrigFunction,
  subject: Interval = { start: PiPolynomial.ZERO, end: PiPolynomial.ZERO },
): GraphLayout {
  const unscaledHeights = [-1, 1].map((y) => getRelativeHeight(trigFunction, y));
  const yRange = fitYRange(trigFunction, unscaledHeights, Y_PADDING);
  const { width, height } = canvas.size;
  const ySpanFactor = clampValue(height / width / MAX_CURVE_ASPECT_RATIO, 1, MAX_Y_SPAN_FACTOR);
  const viewport = {
    x: fitXRange(trigFunction, subject),
    y: { ...yRange, span: yRange.span * ySpanFactor },
  };
  const labeledAxes = selectLabeledAxes(height);
  const axes = layoutAxes(canvas, { viewport, trigFunction, xOrigin: subject.start, labeledAxes });
  // The preview has no caption that could name the origin of relative labels.
  const labels = axes.origins.x || axes.origins.y ? [] : axes.labels;
  const layout = layoutGraph({ ...axes, labels }, trigFunction, getUnscaledFunction(trigFunction));
  return { ...layout, zeros: [], extrema: [], midlineY: null };
}

/** Lays out the curve with its point or its shaded period. */
export function layoutPreviewGraph(canvas: Canvas, inputs: ValidatedInputs): GraphLayout {
  const { trigFunction } = inputs;
  if (inputs.mode === 'step') {
    const interval = getPeriodInterval(trigFunction, inputs.n);
    const layout = layoutPreviewCurve(canvas, trigFunction, interval);
    return { ...layout, periodBand: layoutPeriodBand(layout.axes, interval) };
  }
  const { x } = inputs;
  const layout = layoutPreviewCurve(canvas, trigFunction, { start: x, end: x });
  return { ...layout, marker: layoutMarker(layout.axes, trigFunction, x, evaluateFunction(trigFunction, x)) };
}
