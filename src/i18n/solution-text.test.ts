import { i18n } from './i18n';
import { describeProof, describeProofReason, describeStep } from './solution-text';
import { assertForAll, textbookInputs } from '../../test/reference/arbitraries';
import { solveInputs } from '../../test/reference/solve';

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
    explanation: 'α is the acute angle to the x-axis. In quadrant IV, cosine is positive.',
  });
});

test('appends the notes of a step to its explanation', () => {
  const step = solveInputs({ aText: '−2' }).steps.find(({ ruleId }) => ruleId === 'findMaxima');

  expect(describeStep(t, step).explanation).toBe(
    'f is highest where the sine is −1. A negative a flips the graph, so maxima and minima swap.',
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
