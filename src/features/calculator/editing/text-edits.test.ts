import {
  createCaret,
  createEditableText,
  deleteBackward,
  type EditableText,
  moveCaretLeft,
  moveCaretRight,
  replaceSelection,
} from './text-edits';

/** Parses a text whose selection is marked with brackets, such as `1[23]4`. `[]` is a caret. */
function parseMarkedText(markedText: string): EditableText {
  const selection = { start: markedText.indexOf('['), end: markedText.indexOf(']') - 1 };
  return { text: markedText.replace(/[[\]]/g, ''), selection };
}

test('defaults to a caret at the end of the text', () => {
  expect(createEditableText('123')).toEqual(parseMarkedText('123[]'));
});

test('clamps a selection that exceeds the text', () => {
  expect(createEditableText('12', createCaret(5))).toEqual(parseMarkedText('12[]'));
});

test.each([
  ['[]', 'π[]'],
  ['5[]/6', '5π[]/6'],
  ['5[123]/6', '5π[]/6'],
])('typing π changes %s to %s', (initial, expected) => {
  expect(replaceSelection(parseMarkedText(initial), 'π')).toEqual(parseMarkedText(expected));
});

test.each([
  ['12[]3', '1[]3'],
  ['1[23]4', '1[]4'],
  ['[]12', '[]12'],
])('backspace changes %s to %s', (initial, expected) => {
  expect(deleteBackward(parseMarkedText(initial))).toEqual(parseMarkedText(expected));
});

test.each([
  ['12[]', '1[]2'],
  ['1[23]4', '1[]234'],
  ['[]12', '[]12'],
])('moving left changes %s to %s', (initial, expected) => {
  expect(moveCaretLeft(parseMarkedText(initial))).toEqual(parseMarkedText(expected));
});

test.each([
  ['[]12', '1[]2'],
  ['1[23]4', '123[]4'],
  ['12[]', '12[]'],
])('moving right changes %s to %s', (initial, expected) => {
  expect(moveCaretRight(parseMarkedText(initial))).toEqual(parseMarkedText(expected));
});
