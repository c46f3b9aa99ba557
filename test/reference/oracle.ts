import { Decimal } from 'decimal.js';

/** The oracle applies the textbook formulas at 300 digits, and shares no code with `src/math`. */
export const Real = Decimal.clone({ precision: 300 });

export const PI = Real.acos(-1);
export const DEGREE = PI.div(180);

/** The last of this many decimal places is above the oracle's rounding error and below any non-zero value of the generated inputs. */
const RELIABLE_DIGIT_COUNT = 170;

/** Arguments that differ only by rounding errors beyond this many decimal places share a result. */
const CACHE_KEY_DIGIT_COUNT = 280;

/** A sine at 300 digits takes milliseconds, and one solution repeats a few angles many times. */
function memoizeFunction(compute) {
  const results = new Map();
  return (argument) => {
    const key = argument.toFixed(CACHE_KEY_DIGIT_COUNT);
    if (!results.has(key)) results.set(key, compute(argument));
    return results.get(key);
  };
}

const computeReducedSine = memoizeFunction((angle) => angle.sin());
const sin = (angle) => computeReducedSine(angle.mod(PI.times(2)));
const cos = (angle) => sin(angle.plus(PI.div(2)));
const arcsin = memoizeFunction((value) => value.asin());

export const FUNCTIONS = {
  sin,
  cos,
  tan: (angle) => sin(angle).div(cos(angle)),
  csc: (angle) => Real.div(1, sin(angle)),
  sec: (angle) => Real.div(1, cos(angle)),
  cot: (angle) => cos(angle).div(sin(angle)),
  arcsin,
  arccos: (value) => PI.div(2).minus(arcsin(value)),
  arctan: memoizeFunction((value) => value.atan()),
};

const DENOMINATORS = { tan: cos, sec: cos, cot: sin, csc: sin };

export function removeRoundingError(value) {
  return value.toDecimalPlaces(RELIABLE_DIGIT_COUNT);
}

export function roundForDisplay(value) {
  return removeRoundingError(value).toSignificantDigits(value.abs().lt(1) ? 6 : 7, Real.ROUND_HALF_UP);
}

export function parseReal(text) {
  const [numerator, denominator = '1'] = text.replace(/[−π]/g, '').split('/');
  return Real.div(numerator || '1', denominator)
    .times(text.includes('π') ? PI : 1)
    .times(text.startsWith('−') ? -1 : 1);
}

/** Models the function of fully specified `inputs`. Every angle and x coordinate is in radians. */
export function createOracle(inputs) {
  const unit = inputs.angleUnit === 'degrees' ? DEGREE : new Real(1);
  const a = parseReal(inputs.aText);
  const b = parseReal(inputs.bText);
  const c = parseReal(inputs.cText).times(unit);
  const d = parseReal(inputs.dText);
  const getAngle = (x) => (inputs.shiftForm === 'factored' ? b.times(c.plus(x)) : b.times(x).plus(c));
  return {
    variables: {
      a,
      b,
      c,
      d,
      x: parseReal(inputs.xText).times(unit),
      n: parseReal(inputs.nText),
      T: PI.times(['tan', 'cot'].includes(inputs.fn) ? 1 : 2).div(b.abs()),
      h: getAngle(0).div(b).neg(),
      y: d,
    },
    getAngle,
    getValue: (x) => a.times(FUNCTIONS[inputs.fn](getAngle(x))).plus(d),
    isPole: (x) => DENOMINATORS[inputs.fn]?.(getAngle(x)).abs().lte(1e-12) ?? false,
  };
}
