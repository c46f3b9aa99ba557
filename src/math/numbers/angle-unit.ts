import { PiPolynomial } from './pi-polynomial';

export const ANGLE_UNITS = ['radians', 'degrees'] as const;

export type AngleUnit = (typeof ANGLE_UNITS)[number];

export const QUARTER_TURN: Record<AngleUnit, PiPolynomial> = {
  radians: PiPolynomial.fromPiRatio(1, 2),
  degrees: PiPolynomial.fromRatio(90),
};

export const HALF_TURN: Record<AngleUnit, PiPolynomial> = {
  radians: PiPolynomial.PI,
  degrees: PiPolynomial.fromRatio(180),
};

export const FULL_TURN: Record<AngleUnit, PiPolynomial> = {
  radians: PiPolynomial.fromPiRatio(2),
  degrees: PiPolynomial.fromRatio(360),
};

/** Converts an integer number of degrees to an exact angle in `angleUnit`. */
export function convertDegrees(degrees: number | bigint, angleUnit: AngleUnit): PiPolynomial {
  return angleUnit === 'degrees' ? PiPolynomial.fromRatio(degrees) : PiPolynomial.fromPiRatio(degrees, 180n);
}
