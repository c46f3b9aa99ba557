import { formatPlainText } from '../expression/format-plain-text';
import { buildAngle, buildRoundedDecimal } from '../expression/number-builders';
import { getPeriod, type TrigFunction } from '../functions/trig-function';
import { PiPolynomial } from '../numbers/pi-polynomial';

export type TickUnit = 'plain' | 'pi' | 'degrees';

export interface TickScale {
  unit: TickUnit;
  /** Ascending steps that put ticks on the notable values of the function. */
  alignedSteps: PiPolynomial[];
}

interface UnitDefinition {
  value: PiPolynomial;
  symbol: string;
  /** Ascending. They replace the steps 1, 2 and 5 times a power of ten between their first and last. */
  customarySteps: PiPolynomial[];
}

const UNIT_TABLE: Record<TickUnit, UnitDefinition> = {
  plain: { value: PiPolynomial.ONE, symbol: '', customarySteps: [] },
  pi: {
    value: PiPolynomial.PI,
    symbol: 'π',
    customarySteps: [48, 24, 12, 6, 4, 2, 1].map((denominator) => PiPolynomial.fromPiRatio(1, denominator)),
  },
  degrees: {
    value: PiPolynomial.ONE,
    symbol: '°',
    customarySteps: [10, 15, 30, 45, 90, 180, 360, 720, 1800, 3600].map((step) =>
      PiPolynomial.fromRatio(step),
    ),
  },
};

/** The multiples of a power of ten that are tried as steps. */
const DECIMAL_MULTIPLES = [1, 2, 5, 10, 20, 50];
const MAX_SIMPLE_NUMERATOR = 1000n;
const MAX_SIMPLE_DENOMINATOR = 1000n;
/** More digits than any tick has, and fewer than the rounding error of a double affects. */
const TICK_DIGIT_COUNT = 13;

function isSimpleFraction(value: PiPolynomial): boolean {
  return value.terms.every(
    ({ coefficient }) => coefficient.n <= MAX_SIMPLE_NUMERATOR && coefficient.d <= MAX_SIMPLE_DENOMINATOR,
  );
}

function createTickScale(unit: TickUnit, steps: PiPolynomial[]): TickScale {
  const isInUnit = (step: PiPolynomial): boolean => step.divide(UNIT_TABLE[unit].value).isRational();
  return { unit, alignedSteps: steps.filter((step) => isInUnit(step) && isSimpleFraction(step)) };
}

export function getXTickScale(trigFunction: TrigFunction): TickScale {
  const period = getPeriod(trigFunction);
  const radiansUnit = period.isPiMultiple() ? 'pi' : 'plain';
  const unit = trigFunction.angleUnit === 'degrees' ? 'degrees' : radiansUnit;
  return createTickScale(unit, [period.scale(1, 4), period.scale(1, 2), period]);
}

export function getYTickScale({ a, d }: TrigFunction): TickScale {
  const amplitude = a.abs();
  const half = amplitude.scale(1, 2);
  const steps = [...(half.isInteger() ? [half] : []), amplitude, amplitude.scale(2)];
  const unit = a.isPiMultiple() && (d.isZero() || d.isPiMultiple()) ? 'pi' : 'plain';
  const stepsThroughMidline = steps.filter((step) => d.divide(step).isInteger());
  return createTickScale(unit, stepsThroughMidline);
}

function listRoundSteps(unit: TickUnit, minStep: number): PiPolynomial[] {
  const { value: unitValue, customarySteps } = UNIT_TABLE[unit];
  const customarySizes = customarySteps.map((step) => step.toNumber());
  const exponent = Math.floor(Math.log10(minStep / unitValue.toNumber()));
  const decimalSteps = DECIMAL_MULTIPLES.map((multiple) =>
    PiPolynomial.fromNumber(Number(`${multiple}e${exponent}`)).multiply(unitValue),
  );
  if (customarySteps.length === 0) return decimalSteps;
  return [
    ...decimalSteps.filter((step) => step.toNumber() <= Math.min(...customarySizes) / 2),
    ...customarySteps,
    ...decimalSteps.filter((step) => step.toNumber() > Math.max(...customarySizes)),
  ];
}

/** Returns steps of at least `minStep`, the preferred one first. The last is more than 5 times `minStep`. */
export function listTickSteps({ unit, alignedSteps }: TickScale, minStep: number): PiPolynomial[] {
  const denseAlignedSteps = alignedSteps.filter((step) => step.toNumber() <= 2 * minStep);
  return [...denseAlignedSteps, ...listRoundSteps(unit, minStep)].filter(
    (step) => step.toNumber() >= minStep,
  );
}

function formatDecimalTick(value: PiPolynomial, unit: TickUnit): string {
  const { value: unitValue, symbol } = UNIT_TABLE[unit];
  const coefficient = Number(value.divide(unitValue).toNumber().toPrecision(TICK_DIGIT_COUNT));
  // A mantissa of 1 is omitted: 10⁻⁸ and π·10⁻⁸.
  const text = formatPlainText(buildRoundedDecimal(coefficient));
  if (unit !== 'pi') return text.replace(/^(−?)1·/, '$1') + symbol;
  return text.replace(/[\d.]+/, (mantissa) => (mantissa === '1' ? symbol : mantissa + symbol));
}

/** Formats `value`, a multiple of `step`, without rounding. All multiples of a step have one notation. */
export function formatTick(value: PiPolynomial, step: PiPolynomial, unit: TickUnit): string {
  if (!isSimpleFraction(step) && !value.isZero()) return formatDecimalTick(value, unit);
  const notation = step.scale(MAX_SIMPLE_DENOMINATOR).isInteger() ? 'decimal' : 'fraction';
  return formatPlainText(buildAngle(value, unit === 'degrees' ? 'degrees' : 'radians', notation));
}
