import { i18n } from './i18n';
import { describeProof, describeProofReason, describeStep } from './solution-text';
import { assertForAll, textbookInputs } from '../../test/reference/arbitraries';
import { findStep, solveInputs } from '../../test/reference/solve';

const { t } = i18n;

function listSentences({ steps, proofs }) {
  return [
    ...steps.flatMap((step) => Object.values(describeStep(t, step))),
    ...proofs.map((proof) => describeProof(t, proof).claim),
    ...proofs.flatMap(({ lines }) => lines.map((line) => describeProofReason(t, line))),
  ];
}

test('names the quadrant and the function in a step', () => {
  const [step] = solveInputs({ fn: 'cos', xText: '−π/6' }).steps;

  expect(describeStep(t, step)).toEqual({
    title: 'Use the reference angle',
    explanation:
      'The angle θ ends in quadrant IV, where the cosine is positive. Its reference angle α is the acute angle to the x\u2011axis.',
  });
});

test('appends the notes of a step to its explanation', () => {
  const step = findStep({ aText: '−2' }, 'findMaxima');

  expect(describeStep(t, step).explanation).toBe(
    'f is highest where the sine of the angle θ is −1. A negative a flips the graph, so maxima and minima swap. Here k is any integer.',
  );
});

test('names the key points that are poles', () => {
  const step = findStep({ fn: 'sec' }, 'findKeyPoints');

  expect(describeStep(t, step).explanation).toMatch(/At x\s=\sπ\/2, 3π\/2 there is no value/);
});

test('states why f is neither even nor odd before the symmetry that it has', () => {
  const [symmetryProof] = solveInputs({ dText: '3' }).proofs;

  expect(describeProof(t, symmetryProof).claim).toBe(
    'Without d, f would be odd. Adding 3 moves its center off the origin, so f is neither even nor odd. Its graph is still symmetric about the point (0, 3).',
  );
});

test('capitalizes a function name that starts a reason', () => {
  const [{ lines }] = solveInputs({ fn: 'cos' }).proofs;

  expect(describeProofReason(t, lines[1])).toBe('Cosine is even');
});

test('every placeholder of a sentence receives a value', () => {
  assertForAll(textbookInputs, 300, (inputs) => {
    expect(listSentences(solveInputs(inputs)).join('\n')).not.toMatch(/{{|^ |^$| $| [ .,]/m);
  });
});
