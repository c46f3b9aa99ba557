const KEY_NAME_BY_CHARACTER: Record<string, string> = {
  '.': 'Decimal point',
  '−': 'Minus',
  '-': 'Minus',
  '/': 'Fraction bar',
  π: 'Pi',
};

export type FieldLabel =
  'Amplitude a' | 'Frequency b' | 'Value x' | 'Step n' | 'Phase c' | 'Vertical shift d';

/** Returns the accessible names of the keys that type `text`. A digit is its own name. */
export function listKeyNames(text: string): string[] {
  return [...text].map((character) => KEY_NAME_BY_CHARACTER[character] ?? character);
}
