import { PiPolynomial } from './pi-polynomial';

const MAX_DENOMINATOR = 24;
const TOLERANCE = 1e-9;
/** Above this multiple of π, the spacing of doubles approaches `TOLERANCE` and a match means nothing. */
const MAX_MULTIPLE = 1e6;

/** Returns the non-zero pπ/q with q ≤ 24 for which p/q is within 10⁻⁹ of value/π, or null. */
export function findNearbyPiMultiple(value: number): PiPolynomial | null {
  const multiple = value / Math.PI;
  if (Math.abs(multiple) > MAX_MULTIPLE || Math.abs(multiple) <= TOLERANCE) return null;
  for (let denominator = 1; denominator <= MAX_DENOMINATOR; denominator += 1) {
    const numerator = Math.round(multiple * denominator);
    if (Math.abs(multiple - numerator / denominator) <= TOLERANCE) {
      return PiPolynomial.fromPiRatio(numerator, denominator);
    }
  }
  return null;
}
