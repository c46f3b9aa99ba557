import type { Notation } from '../expression/number-builders';
import { reduceAngle } from '../functions/angle-reduction';
import { evaluateFunction, type Evaluation } from '../functions/evaluate-function';
import { getAngleAtX, getPeriod, getXAtAngle, type TrigFunction } from '../functions/trig-function';
import { convertDegrees, FULL_TURN } from '../numbers/angle-unit';
import { PiPolynomial } from '../numbers/pi-polynomial';
import { comparePositions, createExactPosition, getPositionOffset } from '../numbers/position';
import type { FunctionAnalysis } from '../solution/function-analysis';
import { selectNotablePoints } from '../solution/notable-points';
import type { NotablePoint } from '../solution/solution';

/** A trace snaps within both limits. The limits in degrees leave a gap between adjacent standard angles. */
const NOTABLE_POINT_TOLERANCE = { pixels: 10, degrees: 13 };
const STANDARD_ANGLE_TOLERANCE = { pixels: 6, degrees: 5 };

const ONE_HALF = PiPolynomial.fromRatio(1, 2);

export interface AnalyzedFunction {
  trigFunction: TrigFunction;
  analysis: FunctionAnalysis;
}

/** A point on the curve. */
export interface Trace {
  /** At a zero that needs an inverse function, this approximates the position in `notablePoints`. */
  x: PiPolynomial;
  notation: Notation;
  evaluation: Evaluation;
  /** Empty at an ordinary point. A zero that is also an extremum appears twice. */
  notablePoints: NotablePoint[];
}

/** Returns the x distance in which the angle makes a full turn. */
export function getTurnLength({ b, angleUnit }: TrigFunction): PiPolynomial {
  return FULL_TURN[angleUnit].divide(b.abs());
}

function listPointsNear(
  { analysis }: AnalyzedFunction,
  x: PiPolynomial,
  distance: PiPolynomial,
): NotablePoint[] {
  return selectNotablePoints(analysis, { start: x.subtract(distance), end: x.add(distance) });
}

export function createTrace(analyzed: AnalyzedFunction, x: PiPolynomial, notation: Notation): Trace {
  const evaluation = evaluateFunction(analyzed.trigFunction, x);
  // An exact x can only be a notable point at a standard angle.
  if (evaluation.kind === 'decimal') return { x, notation, evaluation, notablePoints: [] };
  const nearPoints = listPointsNear(analyzed, x, getTurnLength(analyzed.trigFunction).scale(1, 360));
  const notablePoints = nearPoints.filter(
    ({ position }) => !position.inverseTerm && position.exactPart.equals(x),
  );
  return { x, notation, evaluation, notablePoints };
}

function traceNotablePoint(analyzed: AnalyzedFunction, point: NotablePoint): Trace {
  const { exactPart, inverseTerm } = point.position;
  if (!inverseTerm) return createTrace(analyzed, exactPart, 'fraction');
  const x = exactPart.add(PiPolynomial.fromNumber(getPositionOffset(point.position, exactPart)));
  return { ...createTrace(analyzed, x, 'decimal'), notablePoints: [point] };
}

/** Returns the zero that `trace.x` only approximates, if there is one. */
export function findInverseZero({ notablePoints }: Trace): NotablePoint | undefined {
  return notablePoints.find(({ position }) => position.inverseTerm !== null);
}

/** Rounds `x` to the largest power of ten that is at most `resolution`, and evaluates f at the rounded x. */
export function createRoundedTrace(analyzed: AnalyzedFunction, x: PiPolynomial, resolution: number): Trace {
  const step = PiPolynomial.fromNumber(Number(`1e${Math.floor(Math.log10(resolution))}`));
  return createTrace(analyzed, step.scale(x.divide(step).add(ONE_HALF).floor()), 'decimal');
}

function findNearestStandardX(trigFunction: TrigFunction, x: PiPolynomial): PiPolynomial {
  const { angleUnit } = trigFunction;
  const { turnCount, reducedRadians } = reduceAngle(getAngleAtX(trigFunction, x), angleUnit);
  const degrees = (reducedRadians * 180) / Math.PI;
  const multipleOf30 = 30 * Math.round(degrees / 30);
  const multipleOf45 = 45 * Math.round(degrees / 45);
  const nearest =
    Math.abs(multipleOf30 - degrees) <= Math.abs(multipleOf45 - degrees) ? multipleOf30 : multipleOf45;
  return getXAtAngle(trigFunction, convertDegrees(360n * turnCount + BigInt(nearest), angleUnit));
}

/** Traces a notable point or else a standard angle if one is near `x`, and otherwise a short decimal. */
export function createSnappedTrace(
  analyzed: AnalyzedFunction,
  x: PiPolynomial,
  unitsPerPixel: number,
): Trace {
  const unitsPerDegree = getTurnLength(analyzed.trigFunction).toNumber() / 360;
  const getSnapDistance = ({ pixels, degrees }: typeof NOTABLE_POINT_TOLERANCE): number =>
    Math.min(pixels * unitsPerPixel, degrees * unitsPerDegree);
  const getDistance = ({ position }: NotablePoint): number => Math.abs(getPositionOffset(position, x));

  const nearPoints = listPointsNear(
    analyzed,
    x,
    PiPolynomial.fromNumber(getSnapDistance(NOTABLE_POINT_TOLERANCE)),
  );
  const [nearestPoint] = nearPoints.sort((left, right) => getDistance(left) - getDistance(right));
  const standardX = findNearestStandardX(analyzed.trigFunction, x);
  const standardDistance = Math.abs(standardX.subtract(x).toNumber());
  const isStandardAngleNear = standardDistance <= getSnapDistance(STANDARD_ANGLE_TOLERANCE);
  if (nearestPoint && (!isStandardAngleNear || getDistance(nearestPoint) <= standardDistance)) {
    return traceNotablePoint(analyzed, nearestPoint);
  }
  return isStandardAngleNear
    ? createTrace(analyzed, standardX, 'fraction')
    : createRoundedTrace(analyzed, x, unitsPerPixel);
}

/** Traces the next zero, extremum or pole to the right (`direction` 1) or left (−1) of `trace`. */
export function traceAdjacentPoint(analyzed: AnalyzedFunction, trace: Trace, direction: 1 | -1): Trace {
  const position = findInverseZero(trace)?.position ?? createExactPosition(trace.x);
  const points = listPointsNear(analyzed, trace.x, getPeriod(analyzed.trigFunction)).filter(
    (point) => comparePositions(point.position, position) === direction,
  );
  const adjacentPoint = points.at(direction === 1 ? 0 : -1);
  return adjacentPoint ? traceNotablePoint(analyzed, adjacentPoint) : trace;
}
