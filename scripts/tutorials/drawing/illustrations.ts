import { createBaseFunction } from '@/math/functions/trig-function';
import { FULL_TURN } from '@/math/numbers/angle-unit';

import { drawCircleOutline, drawCosineSegment, drawSineSegment, getCenter, getPointOnCircle } from './circle';
import { drawCurve, drawHorizontalLine, drawVerticalLine } from './graph';
import { drawLine, drawMarker, STROKES } from './shapes';
import { createSine } from './wave';
import { listNotableAngles } from '../equations';

// The pictures of the thumbnails and title cards. They have no text, which a thumbnail is too small for.

export const ILLUSTRATION_SIZE = { width: 320, height: 180 };

const GRAPH = { rect: { x: 30, y: 24, width: 260, height: 132 }, xEnd: FULL_TURN.radians };

export function drawCircleIllustration(fn: 'sin' | 'cos'): string {
  const circle = { centerX: 82, centerY: 90, radius: 56, angle: Math.PI / 4 };
  const graph = { ...GRAPH, rect: { ...GRAPH.rect, x: 165, width: 128 }, unitHeight: circle.radius };
  return [
    drawCircleOutline(circle),
    fn === 'sin' ? drawSineSegment(circle) : drawCosineSegment(circle),
    drawLine(getCenter(circle), getPointOnCircle(circle), STROKES.pointer),
    drawMarker(getPointOnCircle(circle), 8),
    drawHorizontalLine(graph, 0, 'axis'),
    drawCurve(graph, createBaseFunction(fn, 'radians'), 'curve'),
  ].join('');
}

export function drawTangentIllustration(): string {
  const graph = { ...GRAPH, unitHeight: 20 };
  return [
    drawHorizontalLine(graph, 0, 'axis'),
    ...listNotableAngles('tan', 'pole', graph.xEnd).map((x) => drawVerticalLine(graph, x, 'dashed')),
    drawCurve(graph, createBaseFunction('tan', 'radians'), 'curve'),
  ].join('');
}

/** Draws a·sin(b·x) at the full height of the picture, in front of a dotted sin(x). */
export function drawWaveIllustration(a: number, b: number): string {
  const graph = { ...GRAPH, unitHeight: 58 / a };
  return [
    drawHorizontalLine(graph, 0, 'axis'),
    drawCurve(graph, createSine(1, 1), 'dotted'),
    drawCurve(graph, createSine(a, b), 'curve'),
  ].join('');
}
