import { createStore } from 'jotai';

import { type CalculatorInputs, EMPTY_INPUTS } from '@/math/input/calculator-inputs';

import {
  areOptionsOpenAtom,
  calculatorInputsAtom,
  editInputsAtom,
  fieldErrorsAtom,
  loadInputsAtom,
} from './calculator-atoms';

function createLoadedStore(inputs: Partial<CalculatorInputs>) {
  const store = createStore();
  store.set(loadInputsAtom, { ...EMPTY_INPUTS, ...inputs });
  return store;
}

test.each([
  { fn: 'cot' },
  { cText: 'π' },
  { dText: '1' },
  { shiftForm: 'factored' },
  { angleUnit: 'degrees' },
] as const)('opens the options when %j is loaded', (inputs) => {
  expect(createLoadedStore(inputs).get(areOptionsOpenAtom)).toBe(true);
});

test('leaves the options closed when inputs without an option are loaded', () => {
  expect(createLoadedStore({ fn: 'tan', mode: 'step', aText: '2' }).get(areOptionsOpenAtom)).toBe(false);
});

test('keeps the options open when the user clears the only option in effect', () => {
  const store = createLoadedStore({ cText: 'π' });

  store.set(editInputsAtom, { cText: '' });

  expect(store.get(areOptionsOpenAtom)).toBe(true);
});

test('resets every option and nothing else when the options close', () => {
  const store = createLoadedStore({
    fn: 'sec',
    aText: '2',
    cText: '30',
    dText: '1',
    shiftForm: 'factored',
    angleUnit: 'degrees',
  });

  store.set(areOptionsOpenAtom, false);

  expect(store.get(calculatorInputsAtom)).toEqual({ ...EMPTY_INPUTS, fn: 'cos', aText: '2' });
});

test('clears the field errors when inputs are loaded', () => {
  const store = createStore();
  store.set(fieldErrorsAtom, { b: 'zero' });

  store.set(loadInputsAtom, EMPTY_INPUTS);

  expect(store.get(fieldErrorsAtom)).toEqual({});
});
