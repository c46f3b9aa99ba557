import { formatPlainText } from '@/math/expression/format-plain-text';
import { EMPTY_INPUTS } from '@/math/input/calculator-inputs';

import { buildFunctionPreview, buildModeValuePreview } from './preview-expressions';

describe('buildFunctionPreview', () => {
  test.each([
    [{}, false, 'f(x) = a·sin(b·x)'],
    [{}, true, 'f(x) = a·sin(b·x + c) + d'],
    [{ shiftForm: 'factored' }, true, 'f(x) = a·sin(b·(x + c)) + d'],
    [{ aText: '2', bText: '3//4' }, false, 'f(x) = a·sin(b·x)'],
    [{ fn: 'cos', aText: '2.5' }, false, 'f(x) = 2.5·cos(x)'],
    [{ cText: '−π/3', dText: '1' }, true, 'f(x) = sin(x − π/3) + 1'],
  ] as const)('shows %j with areOptionsOpen = %s as %s', (inputs, areOptionsOpen, expected) => {
    const formula = buildFunctionPreview({ ...EMPTY_INPUTS, ...inputs }, areOptionsOpen);

    expect(formatPlainText(formula)).toBe(expected);
  });
});

describe('buildModeValuePreview', () => {
  test.each([
    [{ xText: '3/4π' }, 'x = 3π/4'],
    [{ xText: '30', angleUnit: 'degrees' }, 'x = 30°'],
    [{ mode: 'step', nText: '4/2', angleUnit: 'degrees' }, 'n = 2'],
  ] as const)('shows %j as %s', (inputs, expected) => {
    expect(formatPlainText(buildModeValuePreview({ ...EMPTY_INPUTS, ...inputs }))).toBe(expected);
  });

  test.each(['', '3//4'])('shows nothing for x = "%s"', (xText) => {
    expect(buildModeValuePreview({ ...EMPTY_INPUTS, xText })).toBeNull();
  });
});
