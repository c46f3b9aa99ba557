import { computeRatio, FUNCTION_NAMES } from './function-table';
import { getStandardValue } from './standard-values';

const STANDARD_DEGREES = Array.from({ length: 49 }, (_, index) => index * 15 - 360).filter(
  (degrees) => degrees % 30 === 0 || degrees % 45 === 0,
);

function getTableValue(fn, degrees) {
  const value = getStandardValue(fn, degrees);
  return value && value.coefficient.toNumber() * Math.sqrt(value.radicand);
}

function createFloatingPointMatcher(fn, degrees) {
  const radians = (degrees * Math.PI) / 180;
  const value = computeRatio(fn, Math.sin(radians), Math.cos(radians));
  return Math.abs(value) > 1e10 ? null : expect.closeTo(value, 12);
}

test.each(FUNCTION_NAMES)('the exact values of %s agree with floating point from −360° to 360°', (fn) => {
  const values = STANDARD_DEGREES.map((degrees) => getTableValue(fn, degrees));

  expect(values).toEqual(STANDARD_DEGREES.map((degrees) => createFloatingPointMatcher(fn, degrees)));
});

test('throws for an angle that is not standard', () => {
  expect(() => getStandardValue('sin', 15)).toThrow('degrees must be a multiple of 30 or 45, received 15');
});
