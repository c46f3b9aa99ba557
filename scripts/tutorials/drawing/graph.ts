import { buildInteger } from '@/math/expression/builders';
import { type Expression } from '@/math/expression/expression';
import { buildExact } from '@/math/expression/number-builders';
import { type TrigFunction } from '@/math/functions/trig-function';
import { PiPolynomial } from '@/math/numbers/pi-polynomial';
import { getRectCenter, type Point, type Rect } from '@/math/plot/geometry';
import { sampleCurve } from '@/math/plot/sample-curve';
import { formatPolylines } from '@/math/plot/svg-path';

import { drawLabel } from './formula';
import { COLORS, drawLine, drawPath, STROKES } from './shapes';

/** A coordinate system from x = 0 to `xEnd`, with the x-axis at the vertical center of `rect`. */
export interface Graph {
  rect: Rect;
  xEnd: PiPolynomial;
  /** Pixels between y = 0 and y = 1. */
  unitHeight: number;
}

type StrokeName = keyof typeof STROKES;

/** The x ticks divide the graph into quarters. */
const X_TICK_INDICES = [0, 1, 2, 3, 4];

export function projectPoint({ rect, xEnd, unitHeight }: Graph, x: number, y: number): Point {
  return { x: rect.x + (rect.width * x) / xEnd.toNumber(), y: getRectCenter(rect).y - y * unitHeight };
}

export function drawVerticalLine(graph: Graph, x: PiPolynomial, strokeName: StrokeName): string {
  const top = { x: projectPoint(graph, x.toNumber(), 0).x, y: graph.rect.y };
  return drawLine(top, { x: top.x, y: top.y + graph.rect.height }, STROKES[strokeName]);
}

export function drawHorizontalLine(graph: Graph, y: number, strokeName: StrokeName): string {
  return drawLine(
    projectPoint(graph, 0, y),
    projectPoint(graph, graph.xEnd.toNumber(), y),
    STROKES[strokeName],
  );
}

function drawXTick(graph: Graph, x: PiPolynomial): string {
  const position = { x: projectPoint(graph, x.toNumber(), 0).x, y: graph.rect.y + graph.rect.height + 56 };
  return drawVerticalLine(graph, x, 'grid') + drawLabel(buildExact(x), position, { color: COLORS.textMuted });
}

function drawYTick(graph: Graph, y: number): string {
  const position = { x: graph.rect.x - 22, y: projectPoint(graph, 0, y).y };
  const label = drawLabel(buildInteger(y), position, { color: COLORS.textMuted, anchor: 'end' });
  return drawHorizontalLine(graph, y, 'grid') + label;
}

/** Draws the grid, both axes, their ticks, and `variable` at the end of the x-axis. */
export function drawAxes(graph: Graph, variable: Expression): string {
  const maxYTick = Math.floor(graph.rect.height / 2 / graph.unitHeight);
  const yTicks = Array.from({ length: 2 * maxYTick + 1 }, (_value, index) => index - maxYTick);
  const axisEnd = projectPoint(graph, graph.xEnd.toNumber(), 0);
  return [
    ...X_TICK_INDICES.map((index) => drawXTick(graph, graph.xEnd.scale(index, 4))),
    ...yTicks.map((y) => drawYTick(graph, y)),
    drawHorizontalLine(graph, 0, 'axis'),
    drawVerticalLine(graph, PiPolynomial.ZERO, 'axis'),
    drawLabel(variable, { x: axisEnd.x + 42, y: axisEnd.y }, { color: COLORS.textMuted }),
  ].join('');
}

/** Draws `trigFunction` from x = 0 to `endX`. */
export function drawCurve(
  graph: Graph,
  trigFunction: TrigFunction,
  strokeName: StrokeName,
  endX = graph.xEnd.toNumber(),
): string {
  if (endX === 0) return '';
  const viewport = {
    x: { center: PiPolynomial.fromNumber(endX / 2), span: endX },
    y: { center: PiPolynomial.ZERO, span: graph.rect.height / graph.unitHeight },
  };
  const rect = { ...graph.rect, width: projectPoint(graph, endX, 0).x - graph.rect.x };
  return drawPath(formatPolylines(sampleCurve(trigFunction, viewport, rect)), STROKES[strokeName]);
}
