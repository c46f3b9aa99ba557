import { EMPTY_INPUTS } from './calculator-inputs';
import { validateInputs, validateParameters } from './validate-inputs';
import { PiPolynomial } from '../numbers/pi-polynomial';

function validateFields(fields) {
  return validateInputs({ ...EMPTY_INPUTS, ...fields });
}

test.each([
  [{}, ['a', 'b', 'x']],
  [{ mode: 'step' }, ['a', 'b', 'n']],
  [{ aText: '1', xText: ' ' }, ['b', 'x']],
])('lists the defaults used for %j', (fields, expected) => {
  expect(validateFields(fields).inputs.usedDefaults).toEqual(expected);
});

test.each([
  ['radians', PiPolynomial.fromPiRatio(1, 4)],
  ['degrees', PiPolynomial.fromRatio(45)],
])('the default x in %s is an eighth of a turn', (angleUnit, expected) => {
  expect(validateFields({ angleUnit }).inputs.x).toEqual(expected);
});

test.each([
  { xText: '1000000' },
  { xText: '−1000000' },
  { xText: '318309π' },
  { mode: 'step', nText: '−1000' },
  { mode: 'step', nText: '4/2' },
  { mode: 'step', nText: '2.0' },
  { angleUnit: 'degrees', xText: '30°', cText: '−15°' },
  { angleUnit: 'degrees', aText: 'π', bText: 'π', dText: 'π' },
])('accepts %j', (fields) => {
  expect(validateFields(fields).isValid).toBe(true);
});

test.each([
  [{ aText: '−0.0' }, { a: 'zero' }],
  [{ bText: '0π' }, { b: 'zero' }],
  [{ xText: '1000000.00000000000000000001' }, { x: 'xOutOfRange' }],
  [{ xText: '−318310π' }, { x: 'xOutOfRange' }],
  [{ mode: 'step', nText: '−1001' }, { n: 'nOutOfRange' }],
  [{ mode: 'step', nText: '1.00000000000000000001' }, { n: 'notInteger' }],
  [{ mode: 'step', nText: 'π' }, { n: 'notInteger' }],
  [{ angleUnit: 'degrees', xText: 'π' }, { x: 'piInDegrees' }],
  [{ angleUnit: 'degrees', cText: 'π/2' }, { c: 'piInDegrees' }],
  [{ xText: '30°' }, { x: 'degreeSignInRadians' }],
  [{ angleUnit: 'degrees', dText: '30°' }, { d: 'invalidCharacter' }],
])('rejects %j with %j', (fields, errors) => {
  expect(validateFields(fields)).toEqual({ isValid: false, errors });
});

test('reports every invalid field at once', () => {
  const { errors } = validateFields({ aText: '0', dText: '−', xText: '3//4' });

  expect(errors).toEqual({ a: 'zero', d: 'missingNumber', x: 'multipleSlashes' });
});

test.each([
  { mode: 'x', nText: '//' },
  { mode: 'step', xText: '//' },
])('ignores the field of the other mode in %j', (fields) => {
  expect(validateFields(fields).isValid).toBe(true);
});

test('validateParameters ignores an invalid x', () => {
  expect(validateParameters({ ...EMPTY_INPUTS, xText: '//' }).isValid).toBe(true);
});
