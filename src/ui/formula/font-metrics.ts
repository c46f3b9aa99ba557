// Metrics of Libertinus Serif in em, from the hhea, hmtx and glyf tables of its regular and italic files.

/** Distance from the top of a line to its baseline when no line height is set. */
export const LINE_ASCENT = 0.894;
/** Ascender plus descender. The font has no line gap. */
export const LINE_HEIGHT = 1.14;
/** Height of the center of − and + above the baseline. Fraction bars lie on it. */
export const AXIS_HEIGHT = 0.251;
/** Stroke thickness of −. */
export const RULE_THICKNESS = 0.05;
/** Height of the tallest glyphs above the baseline. */
export const GLYPH_ASCENT = 0.71;

const GLYPH_DESCENT = 0.24;
const DESCENDING_GLYPH_PATTERN = /[()[\]|,fyφ]/;

const GLYPHS_BY_ADVANCE: [advance: number, glyphs: string][] = [
  [0.026, '\u200A'],
  [0.125, '\u202F'],
  [0.22, '.,|'],
  [0.25, ' \u00A0·'],
  [0.271, 'i°'],
  [0.307, '()⁰¹²³⁴⁵⁶⁷⁸⁹⁻'],
  [0.323, 'ft/'],
  [0.39, '[]rs'],
  [0.447, 'ceθ'],
  [0.465, '0123456789'],
  [0.489, 'abdkx∪'],
  [0.618, 'ℝ'],
  [0.785, 'ℤ∞'],
];
/** The advance of π. Operators and the remaining letters are up to 11% narrower. */
const DEFAULT_ADVANCE = 0.566;

const ADVANCE_BY_GLYPH = new Map(
  GLYPHS_BY_ADVANCE.flatMap(([advance, glyphs]) => [...glyphs].map((glyph) => [glyph, advance] as const)),
);

/** Returns an upper bound of the width of `text` in em, ignoring kerning. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const glyph of text) width += ADVANCE_BY_GLYPH.get(glyph) ?? DEFAULT_ADVANCE;
  return width;
}

/** Returns how far the glyphs of `text` extend below the baseline, in em. */
export function getTextDescent(text: string): number {
  return DESCENDING_GLYPH_PATTERN.test(text) ? GLYPH_DESCENT : 0;
}
