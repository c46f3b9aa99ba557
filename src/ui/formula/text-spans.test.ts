import { preventCorrectionBreaks, splitIntoSpans } from './text-spans';

test('leaves only no-break spaces between f and its parenthesis', () => {
  const spans = splitIntoSpans('f(1)', false).map(preventCorrectionBreaks);

  expect(spans.map(({ text }) => text).join('')).toMatch(/f\u202F+\(1\)/);
});
