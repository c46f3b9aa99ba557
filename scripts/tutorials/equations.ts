import { buildCall, buildEquation, buildHighlight } from '@/math/expression/builders';
import { getPrimaryForm } from '@/math/expression/display-number';
import { type Expression } from '@/math/expression/expression';
import { formatPlainText } from '@/math/expression/format-plain-text';
import { buildExact } from '@/math/expression/number-builders';
import { reduceAngle } from '@/math/functions/angle-reduction';
import { computeValueAtAngle } from '@/math/functions/evaluate-function';
import { type FunctionName } from '@/math/functions/function-table';
import { createBaseFunction, type TrigFunction } from '@/math/functions/trig-function';
import { PiPolynomial } from '@/math/numbers/pi-polynomial';
import { computeSolution } from '@/math/solution/compute-solution';
import { listNotablePoints } from '@/math/solution/notable-points';
import { type NotablePointKind, type Quantities } from '@/math/solution/solution';

// The results that the videos state, computed by the app's math engine. Angles are in radians.

/** Builds the exact value of fn(angle). `angle` must not be a pole. */
export function buildValue(fn: FunctionName, angle: PiPolynomial): Expression {
  return getPrimaryForm(
    computeValueAtAngle(createBaseFunction(fn, 'radians'), reduceAngle(angle, 'radians')),
  );
}

/** Builds `sin(π/3) = √3/2`, with the value highlighted. */
export function buildValueEquation(fn: FunctionName, angle: PiPolynomial): Expression {
  return buildEquation(buildCall(fn, buildExact(angle)), buildHighlight(buildValue(fn, angle)));
}

export function getQuantities(trigFunction: TrigFunction): Quantities {
  return computeSolution({ mode: 'step', n: 0, trigFunction, usedDefaults: [] }).quantities;
}

/** Returns the angles in [0, `end`) at which `fn` has a point of the given `kind`. */
export function listNotableAngles(
  fn: FunctionName,
  kind: NotablePointKind,
  end: PiPolynomial,
): PiPolynomial[] {
  return listNotablePoints(createBaseFunction(fn, 'radians'), { start: PiPolynomial.ZERO, end })
    .filter((point) => point.kind === kind)
    .map((point) => point.position.exactPart);
}

/** Formats `expression` as the math part of a caption. It must have no fraction or radical. */
export function formatInlineMath(expression: Expression): string {
  return `$${formatPlainText(expression)}$`;
}
