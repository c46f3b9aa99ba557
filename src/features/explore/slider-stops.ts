import { buildRelationChain } from '@/math/expression/builders';
import { createDisplayNumber } from '@/math/expression/display-number';
import { type Expression } from '@/math/expression/expression';
import { formatPlainText } from '@/math/expression/format-plain-text';
import { buildExact } from '@/math/expression/number-builders';
import { SYMBOLS } from '@/math/expression/symbols';
import { type ParameterName, type TrigFunction } from '@/math/functions/trig-function';
import { type AngleUnit, convertDegrees } from '@/math/numbers/angle-unit';
import { PiPolynomial } from '@/math/numbers/pi-polynomial';
import { getShortForm } from '@/math/plot/label';

export const MAX_SLIDER_AMPLITUDE = 3;

export interface SliderStop {
  /** The field text. */
  text: string;
  /** Such as `b = 1/2`. */
  equation: Expression;
}

type Ratio = [numerator: number, denominator: number];

// prettier-ignore
const POSITIVE_RATIOS: Record<'a' | 'b' | 'd', Ratio[]> = {
  a: [[1, 4], [1, 2], [3, 4], [1, 1], [3, 2], [2, 1], [5, 2], [MAX_SLIDER_AMPLITUDE, 1]],
  b: [[1, 4], [1, 3], [1, 2], [1, 1], [3, 2], [2, 1], [3, 1], [4, 1]],
  d: [[1, 2], [1, 1], [3, 2], [2, 1], [5, 2], [3, 1]],
};

const POSITIVE_PHASE_DEGREES = [30, 45, 60, 90, 120, 135, 150, 180];

function listPositiveValues(name: ParameterName, angleUnit: AngleUnit): PiPolynomial[] {
  if (name === 'c') return POSITIVE_PHASE_DEGREES.map((degrees) => convertDegrees(degrees, angleUnit));
  return POSITIVE_RATIOS[name].map((ratio) => PiPolynomial.fromRatio(...ratio));
}

function createStop(
  name: ParameterName,
  trigFunction: TrigFunction,
  value: PiPolynomial,
  enteredText: string,
): SliderStop {
  const isEntered = value === trigFunction[name];
  const angleUnit = name === 'c' ? trigFunction.angleUnit : 'radians';
  const number = createDisplayNumber(value, angleUnit, isEntered ? trigFunction.notations[name] : 'fraction');
  return {
    text: isEntered ? enteredText : formatPlainText(buildExact(value)),
    equation: buildRelationChain(SYMBOLS[name], [getShortForm(number)]),
  };
}

/**
 * Returns the stops of the slider of `name` by ascending value. One of them has the value of that parameter
 * in `trigFunction`, whose field text is `enteredText`.
 */
export function listSliderStops(
  name: ParameterName,
  trigFunction: TrigFunction,
  enteredText: string,
): SliderStop[] {
  const positiveValues = listPositiveValues(name, trigFunction.angleUnit);
  const isFactor = name === 'a' || name === 'b';
  const values = [
    ...positiveValues.flatMap((value) => [value, value.negate()]),
    ...(isFactor ? [] : [PiPolynomial.ZERO]),
  ];
  const enteredValue = trigFunction[name];
  return [...values.filter((value) => !value.equals(enteredValue)), enteredValue]
    .sort((left, right) => left.compare(right))
    .map((value) => createStop(name, trigFunction, value, enteredText));
}
