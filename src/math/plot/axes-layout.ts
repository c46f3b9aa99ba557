import { type AxisTicks, computeTicks } from './compute-ticks';
import {
  containsRect,
  createCenteredRect,
  createInsetRect,
  intersectsRect,
  type Rect,
  type Size,
} from './geometry';
import type { Canvas, Label } from './label';
import { getXTickScale, getYTickScale } from './tick-scale';
import { projectX, projectY, type Viewport } from './viewport';
import type { TrigFunction } from '../functions/trig-function';
import type { PiPolynomial } from '../numbers/pi-polynomial';

export const ORIGIN_SYMBOLS = { x: 'x₀', y: 'y₀' } as const;

// In pixels.
const MIN_X_TICK_SPACING = 48;
const MIN_Y_TICK_SPACING = 26;
const X_LABEL_SEPARATION = 12;
const LABEL_GAP = 6;
const MIN_Y_LABEL_WIDTH = 20;
const EDGE_MARGIN = 4;
const RIGHT_MARGIN = 12;
/** Fits a marker on the edge of the plot. */
const MARKER_MARGIN = 8;

const MAX_Y_DIVISION_COUNT = 10;

const NO_TICKS: AxisTicks = { ticks: [], origin: null };

export interface AxesOptions {
  viewport: Viewport;
  /** The function whose period and amplitude determine the tick values. */
  trigFunction: TrigFunction;
  /** The origin of the x labels if the viewport is far from 0. */
  xOrigin: PiPolynomial;
  /** Without y labels, the plot has the full width of the canvas. */
  labeledAxes: 'none' | 'x' | 'both';
}

export interface AxesLayout {
  size: Size;
  viewport: Viewport;
  plotRect: Rect;
  gridXs: number[];
  gridYs: number[];
  labels: Label[];
  /** Not null where the labels of an axis are distances from that value. */
  origins: Record<'x' | 'y', PiPolynomial | null>;
}

export function layoutAxes({ size, measureText }: Canvas, options: AxesOptions): AxesLayout {
  const { viewport, trigFunction, xOrigin, labeledAxes } = options;
  const labelHeight = measureText('0').height;
  const xLabelRowHeight = labeledAxes === 'none' ? 0 : labelHeight + LABEL_GAP;
  const height = size.height - 2 * MARKER_MARGIN - xLabelRowHeight;
  const yAxis =
    labeledAxes === 'both'
      ? computeTicks({
          range: viewport.y,
          scale: getYTickScale(trigFunction),
          namedOrigin: { value: trigFunction.d, symbol: ORIGIN_SYMBOLS.y },
          axisLength: height,
          minSpacing: Math.max(MIN_Y_TICK_SPACING, height / MAX_Y_DIVISION_COUNT),
          getLabelSpacing: () => labelHeight,
        })
      : NO_TICKS;

  const yLabelWidth = Math.max(MIN_Y_LABEL_WIDTH, ...yAxis.ticks.map(({ text }) => measureText(text).width));
  const left = labeledAxes === 'both' ? Math.ceil(yLabelWidth) + LABEL_GAP + MARKER_MARGIN : 0;
  const width = labeledAxes === 'both' ? size.width - left - RIGHT_MARGIN : size.width;
  const plotRect = { x: left, y: MARKER_MARGIN, width, height };
  const xAxis =
    labeledAxes === 'none'
      ? NO_TICKS
      : computeTicks({
          range: viewport.x,
          scale: getXTickScale(trigFunction),
          namedOrigin: { value: xOrigin, symbol: ORIGIN_SYMBOLS.x },
          axisLength: width,
          minSpacing: MIN_X_TICK_SPACING,
          getLabelSpacing: (text) => measureText(text).width + X_LABEL_SEPARATION,
        });

  const xLabels = xAxis.ticks.map(({ offset, text }) => {
    const center = {
      x: projectX(viewport, plotRect, offset),
      y: height + 2 * MARKER_MARGIN + labelHeight / 2 + 1,
    };
    return { text, rect: createCenteredRect(center, measureText(text)) };
  });
  const yLabels = yAxis.ticks.map(({ offset, text }) => {
    const textSize = measureText(text);
    const center = { x: left - MARKER_MARGIN - textSize.width / 2, y: projectY(viewport, plotRect, offset) };
    return { text, rect: createCenteredRect(center, textSize) };
  });
  const nonOverlappingYLabels = yLabels.filter(
    ({ rect }) => !xLabels.some((label) => intersectsRect(rect, label.rect)),
  );
  const labelBounds = createInsetRect(size, EDGE_MARGIN);

  return {
    size,
    viewport,
    plotRect,
    gridXs: xAxis.ticks.map(({ offset }) => projectX(viewport, plotRect, offset)),
    gridYs: yAxis.ticks.map(({ offset }) => projectY(viewport, plotRect, offset)),
    labels: [...xLabels, ...nonOverlappingYLabels].filter(({ rect }) => containsRect(labelBounds, rect)),
    origins: { x: xAxis.origin, y: yAxis.origin },
  };
}
