import { createStore } from 'jotai';

import { previewInputsAtom } from './preview-inputs-atom';
import { activateFieldAtom, setFieldTextAtom, showFieldErrorsAtom } from '../editing/editing-atoms';
import { closeKeypadAtom } from '../editing/field-atoms';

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
])('shows the incomplete sequence %j as "%s"', (texts, expected) => {
  expect(createEditedStore(texts).get(previewInputsAtom).bText).toBe(expected);
});

test('shows a text that no further key can make valid', () => {
  expect(createEditedStore(['3', '3/', '3//']).get(previewInputsAtom).bText).toBe('3//');
});

test('shows an incomplete text once the keypad closes', () => {
  const store = createEditedStore(['3', '3/']);

  store.set(closeKeypadAtom);

  expect(store.get(previewInputsAtom).bText).toBe('3/');
});

test('shows an incomplete text once it is flagged', () => {
  const store = createEditedStore(['0']);

  store.set(showFieldErrorsAtom, { b: 'zero' });

  expect(store.get(previewInputsAtom).bText).toBe('0');
});
