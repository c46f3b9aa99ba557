import { reduceAngle } from './angle-reduction';
import { formatPlainText } from '../expression/format-plain-text';
import { buildExact } from '../expression/number-builders';
import { parseValue } from '../input/parse-value';

describe.each([
  ['5π/6', 'radians', '5π/6', 2, 'π/6'],
  ['−13π/6', 'radians', '−π/6', 4, 'π/6'],
  ['−7π/4', 'radians', '−7π/4', 1, 'π/4'],
  ['5231π/2', 'radians', '3π/2', null, 'π/2'],
  ['−2π', 'radians', '0', null, '0'],
  ['100', 'radians', '100 − 30π', 4, '32π − 100'],
  ['930', 'degrees', '210', 3, '30'],
])('%s %s', (text, angleUnit, reducedAngle, quadrant, referenceAngle) => {
  const reduction = reduceAngle(parseValue(text).value, angleUnit);

  test(`reduces to ${reducedAngle}`, () => {
    expect(formatPlainText(buildExact(reduction.reducedAngle))).toBe(reducedAngle);
  });

  test(`has the quadrant ${quadrant}`, () => {
    expect(reduction.quadrant).toBe(quadrant);
  });

  test(`has the reference angle ${referenceAngle}`, () => {
    expect(formatPlainText(buildExact(reduction.referenceAngle))).toBe(referenceAngle);
  });
});

test.each([
  ['3.141592653589793238462643383279', 2],
  ['3.141592653589793238462643383280', 3],
])('%s, within 1e-30 of π, is in quadrant %d', (text, quadrant) => {
  expect(reduceAngle(parseValue(text).value, 'radians').quadrant).toBe(quadrant);
});
