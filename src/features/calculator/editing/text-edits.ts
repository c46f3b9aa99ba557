/** A range of character indexes. It is a caret when `start` equals `end`. */
export interface TextSelection {
  start: number;
  end: number;
}

export interface EditableText {
  text: string;
  selection: TextSelection;
}

export type TextEdit = (current: EditableText) => EditableText;

export function createCaret(index: number): TextSelection {
  return { start: index, end: index };
}

/** Limits `selection` to `text`. Without a selection, the caret is at the end. */
export function createEditableText(text: string, selection = createCaret(text.length)): EditableText {
  const start = Math.min(selection.start, text.length);
  const end = Math.min(selection.end, text.length);
  return { text, selection: { start, end } };
}

export function replaceSelection({ text, selection }: EditableText, replacement: string): EditableText {
  return {
    text: text.slice(0, selection.start) + replacement + text.slice(selection.end),
    selection: createCaret(selection.start + replacement.length),
  };
}

/** A selected range collapses to its start. */
export function moveCaretLeft({ text, selection: { start, end } }: EditableText): EditableText {
  return { text, selection: createCaret(start === end ? Math.max(start - 1, 0) : start) };
}

/** A selected range collapses to its end. */
export function moveCaretRight({ text, selection: { start, end } }: EditableText): EditableText {
  return { text, selection: createCaret(start === end ? Math.min(end + 1, text.length) : end) };
}

/** Deletes the selected range, or the character before the caret. */
export function deleteBackward(current: EditableText): EditableText {
  const deletedRange = { start: moveCaretLeft(current).selection.start, end: current.selection.end };
  return replaceSelection({ text: current.text, selection: deletedRange }, '');
}

export function clearText(): EditableText {
  return createEditableText('');
}
