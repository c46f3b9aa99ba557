import { Fraction } from 'fraction.js';

import {
  convertFixedPointToNumber,
  divideFloor,
  FIXED_POINT_ONE,
  type FixedPoint,
  formatFixedPoint,
  getPiPower,
} from './fixed-point';

/** The value coefficient·π^exponent. */
export interface PiTerm {
  coefficient: Fraction;
  exponent: number;
}

export type Sign = -1 | 0 | 1;

/** A `Fraction` is always in lowest terms, so equal coefficients have equal fields. */
function isSameTerm({ coefficient, exponent }: PiTerm, other: PiTerm | undefined): boolean {
  if (exponent !== other?.exponent) return false;
  const { s: sign, n: numerator, d: denominator } = other.coefficient;
  return coefficient.s === sign && coefficient.n === numerator && coefficient.d === denominator;
}

function addTerm(terms: readonly PiTerm[], addend: PiTerm): readonly PiTerm[] {
  const { exponent } = addend;
  const likeTerm = terms.find((term) => term.exponent === exponent);
  if (!likeTerm) return [...terms, addend].sort((left, right) => right.exponent - left.exponent);
  const coefficient = likeTerm.coefficient.add(addend.coefficient);
  if (coefficient.n === 0n) return terms.filter((term) => term !== likeTerm);
  return terms.map((term) => (term === likeTerm ? { coefficient, exponent } : term));
}

/** An immutable exact number: a sum of rational multiples of integer powers of π, such as 5π/6 − 2. */
export class PiPolynomial {
  static readonly ZERO = new PiPolynomial([]);
  static readonly ONE = PiPolynomial.fromRatio(1);
  static readonly PI = PiPolynomial.fromPiRatio(1);

  /** Non-zero terms by descending exponent. π is transcendental, so this representation is unique. */
  readonly terms: readonly PiTerm[];

  private constructor(terms: readonly PiTerm[]) {
    this.terms = terms;
  }

  private static fromTerm(coefficient: Fraction, exponent: number): PiPolynomial {
    return new PiPolynomial(coefficient.n === 0n ? [] : [{ coefficient, exponent }]);
  }

  /** Returns numerator/denominator. Both must be integers. */
  static fromRatio(numerator: bigint | number, denominator: bigint | number = 1n): PiPolynomial {
    return PiPolynomial.fromTerm(new Fraction(BigInt(numerator), BigInt(denominator)), 0);
  }

  /** Returns numerator·π/denominator. Both must be integers. */
  static fromPiRatio(numerator: bigint | number, denominator: bigint | number = 1n): PiPolynomial {
    return PiPolynomial.fromTerm(new Fraction(BigInt(numerator), BigInt(denominator)), 1);
  }

  /** Returns the rational that the shortest decimal notation of `value` denotes: 0.1 gives 1/10. */
  static fromNumber(value: number): PiPolynomial {
    if (!Number.isFinite(value)) throw new RangeError(`value must be finite, received ${value}`);
    const [mantissa = '', exponent = ''] = value.toExponential().split('e');
    const [integerDigits = '', fractionDigits = ''] = mantissa.split('.');
    const digits = integerDigits + fractionDigits;
    const powerOfTen = Number(exponent) - fractionDigits.length;
    const zeros = '0'.repeat(Math.abs(powerOfTen));
    if (powerOfTen >= 0) return PiPolynomial.fromRatio(BigInt(digits + zeros));
    return PiPolynomial.fromRatio(BigInt(digits), BigInt(`1${zeros}`));
  }

  add(addend: PiPolynomial): PiPolynomial {
    if (addend.isZero()) return this;
    if (this.isZero()) return addend;
    return new PiPolynomial(addend.terms.reduce(addTerm, this.terms));
  }

  subtract(subtrahend: PiPolynomial): PiPolynomial {
    return subtrahend.isZero() ? this : this.add(subtrahend.negate());
  }

  negate(): PiPolynomial {
    if (this.isZero()) return this;
    return new PiPolynomial(
      this.terms.map(({ coefficient, exponent }) => ({ coefficient: coefficient.neg(), exponent })),
    );
  }

  abs(): PiPolynomial {
    return this.getSign() < 0 ? this.negate() : this;
  }

  multiply(factor: PiPolynomial): PiPolynomial {
    const factorTerm = factor.getSingleTerm();
    if (factorTerm) return this.multiplyByTerm(factorTerm);
    return factor.terms.reduce((sum, term) => sum.add(this.multiplyByTerm(term)), PiPolynomial.ZERO);
  }

  /** Multiplies by numerator/denominator. Both must be integers. */
  scale(numerator: bigint | number, denominator: bigint | number = 1n): PiPolynomial {
    if (Number(numerator) === 0) return PiPolynomial.ZERO;
    if (numerator === denominator) return this;
    return new PiPolynomial(
      this.terms.map(({ coefficient, exponent }) => ({
        coefficient: coefficient.mul(BigInt(numerator), BigInt(denominator)),
        exponent,
      })),
    );
  }

  /** `divisor` must have exactly one term, as every non-zero input and every period has. */
  divide(divisor: PiPolynomial): PiPolynomial {
    const divisorTerm = divisor.getSingleTerm();
    if (!divisorTerm) throw new RangeError(`divisor must have 1 term, received ${divisor.terms.length}`);
    if (this.isZero()) return this;
    return new PiPolynomial(
      this.terms.map((term) => ({
        coefficient: term.coefficient.div(divisorTerm.coefficient),
        exponent: term.exponent - divisorTerm.exponent,
      })),
    );
  }

  floor(): bigint {
    if (this.isZero()) return 0n;
    const term = this.getSingleTerm();
    if (term?.exponent !== 0) return divideFloor(this.toFixedPoint(), FIXED_POINT_ONE);
    return divideFloor(term.coefficient.s * term.coefficient.n, term.coefficient.d);
  }

  ceil(): bigint {
    return -this.negate().floor();
  }

  getSign(): Sign {
    if (this.isZero()) return 0;
    const signedValue = this.getSingleTerm()?.coefficient.s ?? this.toFixedPoint();
    return signedValue < 0n ? -1 : 1;
  }

  compare(other: PiPolynomial): Sign {
    return this.subtract(other).getSign();
  }

  equals(other: PiPolynomial): boolean {
    return (
      this.terms.length === other.terms.length &&
      this.terms.every((term, index) => isSameTerm(term, other.terms[index]))
    );
  }

  isZero(): boolean {
    return this.terms.length === 0;
  }

  isRational(): boolean {
    return this.isZero() || this.getSingleTerm()?.exponent === 0;
  }

  isInteger(): boolean {
    return this.terms.every(({ coefficient, exponent }) => exponent === 0 && coefficient.d === 1n);
  }

  /** True for a non-zero rational multiple of π. */
  isPiMultiple(): boolean {
    return this.getSingleTerm()?.exponent === 1;
  }

  /** Returns undefined for 0 and for a sum of several terms. */
  getSingleTerm(): PiTerm | undefined {
    return this.terms.length === 1 ? this.terms[0] : undefined;
  }

  /** The relative error is a few units in the last place, also where the terms cancel. */
  toNumber(): number {
    if (this.isZero()) return 0;
    const term = this.getSingleTerm();
    const value = term ? term.coefficient.valueOf() * Math.PI ** term.exponent : NaN;
    // Fraction.valueOf returns 0, ±Infinity or NaN once the numerator or denominator exceeds 10³⁰⁸.
    return Number.isFinite(value) && value !== 0 ? value : convertFixedPointToNumber(this.toFixedPoint());
  }

  toFixedPoint(): FixedPoint {
    return this.terms.reduce(
      (sum, { coefficient, exponent }) =>
        sum + (coefficient.s * coefficient.n * getPiPower(exponent)) / coefficient.d,
      0n,
    );
  }

  /** Returns the value to 240 decimal places, as an operand for decimal.js. */
  toDecimalString(): string {
    return formatFixedPoint(this.toFixedPoint());
  }

  private multiplyByTerm(factor: PiTerm): PiPolynomial {
    return new PiPolynomial(
      this.terms.map((term) => ({
        coefficient: term.coefficient.mul(factor.coefficient),
        exponent: term.exponent + factor.exponent,
      })),
    );
  }
}
