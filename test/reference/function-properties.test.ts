import { anyInputs, assertForAll, textbookInputs } from './arbitraries';
import { evaluateExpression } from './evaluate-expression';
import { createOracle, removeRoundingError } from './oracle';
import { solveInputs } from './solve';
import { createGenericScope } from './statements';

function findParity(oracle) {
  const { x } = createGenericScope(oracle);
  const value = oracle.getValue(x);
  const mirroredValue = oracle.getValue(x.neg());
  if (removeRoundingError(value.minus(mirroredValue)).isZero()) return 'even';
  return removeRoundingError(value.plus(mirroredValue)).isZero() ? 'odd' : 'neither';
}

function countZerosPerPeriod(inputs) {
  if (['tan', 'cot'].includes(inputs.fn)) return 1;
  const { a, d } = createOracle(inputs).variables;
  const comparison = a.abs().comparedTo(d.abs());
  return ['sin', 'cos'].includes(inputs.fn) ? 1 + comparison : 1 - comparison;
}

function listFamilies({ zeros, maximum, minimum, poles }) {
  return [...(zeros.families ?? []), maximum?.family, minimum?.family, poles].filter(Boolean);
}

function isNormalized({ exact }) {
  const [previous, offset] = [-1, 0].map((k) =>
    removeRoundingError(evaluateExpression(exact.rest[0].operand, { k })),
  );
  return previous.lt(0) && offset.gte(0);
}

function isAtPole(inputs) {
  const oracle = createOracle(inputs);
  return oracle.isPole(oracle.variables.x);
}

test('f(x) is a pole exactly where the denominator is within 1e-12 of 0', () => {
  assertForAll(anyInputs, 500, (inputs) => {
    const { evaluation } = solveInputs({ ...inputs, mode: 'x' }).result;

    expect(evaluation.kind === 'pole').toBe(isAtPole(inputs));
  });
});

test('the double of f(x) is within a relative 1e-10 of decimal.js', () => {
  assertForAll(
    anyInputs.filter((inputs) => !isAtPole(inputs)),
    500,
    (inputs) => {
      const oracle = createOracle(inputs);
      const expected = removeRoundingError(oracle.getValue(oracle.variables.x)).toNumber();

      const { value } = solveInputs({ ...inputs, mode: 'x' }).result.evaluation.value;

      expect(Math.abs(value - expected)).toBeLessThanOrEqual(1e-10 * Math.abs(expected));
    },
  );
});

test('the stated parity agrees with f(−x)', () => {
  assertForAll(textbookInputs, 300, (inputs) => {
    expect(solveInputs(inputs).quantities.parity).toBe(findParity(createOracle(inputs)));
  });
});

test('every period contains the same number of zeros', () => {
  assertForAll(anyInputs, 1000, (inputs) => {
    const { points } = solveInputs({ ...inputs, mode: 'step' }).result;

    expect(points.filter(({ kind }) => kind === 'zero')).toHaveLength(countZerosPerPeriod(inputs));
  });
});

test('the points of a period are in ascending order', () => {
  assertForAll(anyInputs, 100, (inputs) => {
    const { points } = solveInputs({ ...inputs, mode: 'step' }).result;

    const positions = points.map(({ x }) => evaluateExpression(x.exact, {}));

    expect(positions).toEqual([...positions].sort((left, right) => left.comparedTo(right)));
  });
});

test('every family has 0 ≤ offset < spacing', () => {
  assertForAll(anyInputs, 100, (inputs) => {
    const families = listFamilies(solveInputs(inputs).quantities);

    expect(families.filter(isNormalized)).toEqual(families);
  });
});
