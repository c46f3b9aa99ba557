import { createStore } from 'jotai';

import { formatPlainText } from '@/math/expression/format-plain-text';
import { EMPTY_INPUTS } from '@/math/input/calculator-inputs';

import { buildFunctionPreview, buildModeValuePreview } from './preview-expressions';
import { previewInputsAtom } from './preview-inputs-atom';
import { activateFieldAtom, setFieldTextAtom, showFieldErrorsAtom } from '../editing/editing-atoms';
import { closeKeypadAtom } from '../editing/field-atoms';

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

describe('previewInputsAtom', () => {
  /** Returns a store in which the active field b has had each of `texts` in turn. */
  function createEditedStore(texts: string[]) {
    const store = createStore();
    store.set(activateFieldAtom, 'b');
    for (const text of texts) store.set(setFieldTextAtom, 'b', text);
    return store;
  }

  test.each([
    [['−'], ''],
    [['0', '0.', '0.0'], ''],
    [['3', '3/', '3/0'], '3'],
    [['1/2', '/2'], '1/2'],
  ])('shows the half-typed sequence %j as "%s"', (texts, expected) => {
    expect(createEditedStore(texts).get(previewInputsAtom).bText).toBe(expected);
  });

  test('shows a text that no further key can make valid', () => {
    expect(createEditedStore(['3', '3/', '3//']).get(previewInputsAtom).bText).toBe('3//');
  });

  test('shows a half-typed text once the keypad closes', () => {
    const store = createEditedStore(['3', '3/']);

    store.set(closeKeypadAtom);

    expect(store.get(previewInputsAtom).bText).toBe('3/');
  });

  test('shows a half-typed text once it is flagged', () => {
    const store = createEditedStore(['0']);

    store.set(showFieldErrorsAtom, { b: 'zero' });

    expect(store.get(previewInputsAtom).bText).toBe('0');
  });
});
