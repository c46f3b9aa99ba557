import type { Proof } from './proofs/proof';
import type { Step } from './steps/step';
import type { DisplayNumber } from '../expression/display-number';
import type { Expression } from '../expression/expression';
import type { Notation } from '../expression/number-builders';
import type { Evaluation } from '../functions/evaluate-function';
import type { TrigFunction } from '../functions/trig-function';
import type { FieldName } from '../input/calculator-inputs';
import type { PiPolynomial } from '../numbers/pi-polynomial';
import type { Position } from '../numbers/position';

/** The half-open interval [start, end). */
export interface Interval {
  start: PiPolynomial;
  end: PiPolynomial;
}

/** The x values offset + k·spacing for every integer k, where 0 ≤ offset < spacing. */
export interface DisplayFamily {
  /** Such as `x = π + 2kπ`. */
  exact: Expression;
  /** Such as `x ≈ 3.141593 + 6.283185·k`; null if it would repeat `exact`. */
  decimal: Expression | null;
}

/** An interval, a union of intervals or ℝ. */
export interface DisplaySet {
  exact: Expression;
  /** Null if it would repeat `exact`. */
  decimal: Expression | null;
  isDecimalExact: boolean;
}

export interface Extremum {
  value: DisplayNumber;
  /** True for csc and sec, which are unbounded. */
  isLocal: boolean;
  family: DisplayFamily;
}

/** `betweenBranches`: the x-axis lies in the gap of the range of csc or sec. */
export type NoZerosReason = 'aboveAxis' | 'belowAxis' | 'betweenBranches';

export type Zeros =
  /** One or two families. `touching`: every zero is an extremum. */
  { kind: 'crossing' | 'touching'; families: DisplayFamily[] } | { kind: 'none'; reason: NoZerosReason };

export type Parity = 'even' | 'odd' | 'neither';

export interface Shifts {
  /** The midline is y = `midline`. */
  midline: DisplayNumber;
  phaseShift: { distance: DisplayNumber; direction: 'left' | 'right' | 'none' };
}

export interface Quantities {
  range: DisplaySet;
  period: DisplayNumber;
  /** |a|, which is a stretch factor if the function is unbounded. */
  amplitude: { kind: 'amplitude' | 'stretchFactor'; value: DisplayNumber };
  /** Null if c and d are 0. */
  shifts: Shifts | null;
  maximum: Extremum | null;
  minimum: Extremum | null;
  zeros: Zeros;
  /** The domain is ℝ except these. */
  poles: DisplayFamily | null;
  parity: Parity;
}

export type NotablePointKind = 'zero' | 'maximum' | 'minimum' | 'pole';

export interface NotablePoint {
  kind: NotablePointKind;
  position: Position;
  /** Null at a pole. */
  y: PiPolynomial | null;
}

export interface DisplayPoint {
  kind: NotablePointKind;
  x: DisplayNumber;
  /** Null at a pole. */
  y: DisplayNumber | null;
}

export interface KeyPoint {
  /** The angle θ at `x`. */
  angleDegrees: number;
  x: DisplayNumber;
  /** Null at a pole. */
  y: DisplayNumber | null;
}

/** A value that the calculation used. c and d are listed only if they are not 0. */
export interface UsedValue {
  field: FieldName;
  /** Such as `b = 1/2`. */
  equation: Expression;
  isDefault: boolean;
}

export interface PointResult {
  mode: 'x';
  x: PiPolynomial;
  xNotation: Notation;
  displayX: DisplayNumber;
  /** Such as `f(−π/3)`. */
  call: Expression;
  evaluation: Evaluation;
}

export interface PeriodResult {
  mode: 'step';
  n: number;
  interval: Interval;
  displayInterval: DisplaySet;
  /** Ascending. A zero that is also an extremum appears twice, the zero first. */
  points: DisplayPoint[];
}

export interface Solution {
  trigFunction: TrigFunction;
  /** Such as `f(x) = 2·cos(1/2·x)`. */
  equation: Expression;
  usedValues: UsedValue[];
  result: PointResult | PeriodResult;
  quantities: Quantities;
  /** The five quarter-period points of the cycle that starts at the phase shift. */
  keyPoints: KeyPoint[];
  steps: Step[];
  /** Symmetry, then periodicity. */
  proofs: Proof[];
}
