import { formatPlainText } from '@/math/expression/format-plain-text';

import { anyInputs, assertForAll } from './arbitraries';
import { createOracle } from './oracle';
import { solveInputs } from './solve';
import {
  findFalseStatements,
  listKeyPointStatements,
  listProofStatements,
  listQuantityStatements,
  listResultStatements,
  listStepStatements,
} from './statements';

function formatSolution({ equation, steps, proofs }) {
  const stepExpressions = steps.flatMap(({ rule, lines }) => (rule ? [rule, ...lines] : lines));
  const proofExpressions = proofs.flatMap(({ left, lines }) => [
    left,
    ...lines.map(({ expression }) => expression),
  ]);
  return [equation, ...stepExpressions, ...proofExpressions].map(formatPlainText).join('\n');
}

test.each([
  ['step', listStepStatements],
  ['proof', listProofStatements],
  ['quantity', listQuantityStatements],
  ['key point', listKeyPointStatements],
  ['result', listResultStatements],
])('every relation printed in a %s is numerically true', (_, listStatements) => {
  assertForAll(anyInputs, 200, (inputs) => {
    const statements = listStatements(createOracle(inputs), solveInputs(inputs));

    expect(findFalseStatements(statements)).toEqual([]);
  });
});

test.each([
  ['a term of 0', /[+−] 0(?![.\d·])|−0(?![.\d])/],
  ['two adjacent signs', /[+−·/] ?[+−]/],
  ['a coefficient of 1', /(?<![\d./·])1(?:[πk√]|·(?!10[⁻⁰¹²³⁴-⁹]))/],
  ['a denominator of 1, except in the coordinate quotients 0/1 and 1/1', /(?<!= [01])\/1(?![\d.])/],
  ['an ambiguous denominator', /\/[\d.]+[πk√/]/],
  ['JavaScript number syntax', /NaN|Infinity|\de|-/],
])('no formula contains %s', (_, pattern) => {
  assertForAll(anyInputs, 1000, (inputs) => {
    expect(formatSolution(solveInputs(inputs))).not.toMatch(pattern);
  });
});
