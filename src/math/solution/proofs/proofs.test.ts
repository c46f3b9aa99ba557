import { solveInputs } from '../../../../test/reference/solve';
import { formatPlainText } from '../../expression/format-plain-text';

function formatProof({ claimId, textValues, left, lines }) {
  return [
    textValues ? `${claimId} ${formatPlainText(textValues.formula)}` : claimId,
    formatPlainText(left),
    ...lines.map(({ expression, reasonId }) => `${reasonId}: ${formatPlainText(expression)}`),
  ];
}

test.each([
  [
    { fn: 'cos', aText: '2', bText: '1/2' },
    [
      'even',
      'f(−x)',
      'substitute: 2·cos(1/2·(−x))',
      'factorOutMinus: 2·cos(−1/2·x)',
      'evenFunction: 2·cos(1/2·x)',
      'definition: f(x)',
    ],
  ],
  [
    { fn: 'tan', aText: '−3' },
    ['odd', 'f(−x)', 'substitute: −3·tan(−x)', 'oddFunction: 3·tan(x)', 'definition: −f(x)'],
  ],
  [
    { cText: 'π/2' },
    [
      'even',
      'f(−x)',
      'substitute: sin(−x + π/2)',
      'shiftIdentity: cos(−x)',
      'evenFunction: cos(x)',
      'shiftIdentity: sin(x + π/2)',
      'definition: f(x)',
    ],
  ],
  [
    { fn: 'cos', cText: '−1' },
    [
      'axisSymmetric x = 1',
      'f(2 − x)',
      'substituteReflection: cos(2 − x − 1)',
      'simplify: cos(−x + 1)',
      'factorOutMinus: cos(−(x − 1))',
      'evenFunction: cos(x − 1)',
      'definition: f(x)',
    ],
  ],
  [
    { dText: '3' },
    [
      'pointSymmetric (0, 3)',
      'f(−x)',
      'substituteReflection: sin(−x) + 3',
      'oddFunction: −sin(x) + 3',
      'regroup: 6 − (sin(x) + 3)',
      'definition: 6 − f(x)',
    ],
  ],
])('proves the symmetry of %j', (fields, expected) => {
  const [symmetryProof] = solveInputs(fields).proofs;

  expect(formatProof(symmetryProof)).toEqual(expected);
});

test.each([
  [{}, ['periodic 2π', 'f(x + 2π)', 'substitute: sin(x + 2π)', 'basePeriod: sin(x)', 'definition: f(x)']],
  [
    { fn: 'cot', bText: '−3', angleUnit: 'degrees' },
    [
      'periodic 60°',
      'f(x + 60°)',
      'substitute: cot(−3·(x + 60°))',
      'multiplyOut: cot(−3·x − 180°)',
      'basePeriod: cot(−3·x)',
      'definition: f(x)',
    ],
  ],
])('proves the periodicity of %j', (fields, expected) => {
  const [, periodicityProof] = solveInputs(fields).proofs;

  expect(formatProof(periodicityProof)).toEqual(expected);
});

test.each([
  [{ fn: 'cos', cText: '−1' }, 'phaseAngle'],
  [{ cText: '1', dText: '3' }, 'phaseAngle'],
  [{ dText: '3' }, 'verticalShift'],
  [{ fn: 'cos', cText: 'π/2', dText: '3' }, 'verticalShift'],
])('%j is neither even nor odd because of its %s', (fields, causeId) => {
  const [symmetryProof] = solveInputs(fields).proofs;

  expect(symmetryProof.parityExclusion.causeId).toBe(causeId);
});
