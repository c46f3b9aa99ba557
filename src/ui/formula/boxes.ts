import { AXIS_HEIGHT, estimateTextWidth, getTextDescent, GLYPH_ASCENT, RULE_THICKNESS } from './font-metrics';
import { mergeSpans, splitIntoSpans, type TextSpan } from './text-spans';

// Every length in this file is in em of the formula's font size.

export const FRACTION_MARGIN = 0.08;
/** How far a fraction bar extends past the wider of its two sides. */
export const FRACTION_OVERHANG = 0.1;
export const DENOMINATOR_GAP = 0.1;
const NUMERATOR_GAP = 0.08;
const MIN_NUMERATOR_BASELINE_GAP = 0.2;
export const RADICAL_SIGN_WIDTH = 0.58;
const RADICAL_OVERHANG = 0.06;
const RADICAND_GAP = 0.06;
const DELIMITER_WIDTH = 0.38;
const DELIMITER_OVERSHOOT = 0.08;

export type DelimiterGlyph = '(' | ')' | '[' | ']' | '|';

export interface BoxStyle {
  /** Font size relative to the formula's font size. */
  scale: number;
  isHighlighted: boolean;
}

/** `ascent` and `descent` position a box. `width` is an estimate, used to choose line breaks and sizes. */
export interface Extent {
  width: number;
  ascent: number;
  descent: number;
}

export interface Row extends Extent {
  boxes: Box[];
}

export type Box = Extent &
  BoxStyle &
  (
    | { kind: 'text'; spans: TextSpan[] }
    | { kind: 'fraction'; numerator: Row; denominator: Row; numeratorGap: number }
    | { kind: 'radical'; radicand: Row }
    | { kind: 'delimiter'; glyph: DelimiterGlyph }
  );

export type BoxOf<Kind extends Box['kind']> = Extract<Box, { kind: Kind }>;

/** Returns the extent of `items` side by side on one baseline. */
export function measureExtent(items: Extent[]): Extent {
  const extent = { width: 0, ascent: 0, descent: 0 };
  for (const item of items) {
    extent.width += item.width;
    extent.ascent = Math.max(extent.ascent, item.ascent);
    extent.descent = Math.max(extent.descent, item.descent);
  }
  return extent;
}

/** Merges adjacent text boxes of equal ascent, so that a flat run mounts a single `Text`. */
export function createRow(boxes: Box[]): Row {
  const mergedBoxes: Box[] = [];
  for (const box of boxes) {
    const previous = mergedBoxes.at(-1);
    if (box.kind === 'text' && previous?.kind === 'text' && box.ascent === previous.ascent) {
      const spans = mergeSpans([...previous.spans, ...box.spans]);
      mergedBoxes[mergedBoxes.length - 1] = { ...previous, ...measureExtent([previous, box]), spans };
    } else {
      mergedBoxes.push(box);
    }
  }
  return { ...measureExtent(mergedBoxes), boxes: mergedBoxes };
}

export function createTextBox(plainText: string, style: BoxStyle): Box {
  // A no-break space is neither collapsed nor trimmed at the edge of a `Text`.
  const spans = splitIntoSpans(plainText.replaceAll(' ', '\u00A0'), style.isHighlighted);
  return {
    ...style,
    kind: 'text',
    spans,
    width: estimateTextWidth(spans.map((span) => span.text).join('')) * style.scale,
    ascent: GLYPH_ASCENT * style.scale,
    descent: getTextDescent(plainText) * style.scale,
  };
}

export function createFractionBox(numerator: Row, denominator: Row, style: BoxStyle): Box {
  const barTop = AXIS_HEIGHT * style.scale + RULE_THICKNESS / 2;
  const numeratorGap = Math.max(NUMERATOR_GAP, MIN_NUMERATOR_BASELINE_GAP * style.scale - numerator.descent);
  return {
    ...style,
    kind: 'fraction',
    numerator,
    denominator,
    numeratorGap,
    width: Math.max(numerator.width, denominator.width) + 2 * (FRACTION_OVERHANG + FRACTION_MARGIN),
    ascent: barTop + numeratorGap + numerator.descent + numerator.ascent,
    descent: RULE_THICKNESS + DENOMINATOR_GAP + denominator.ascent + denominator.descent - barTop,
  };
}

export function createRadicalBox(radicand: Row, style: BoxStyle): Box {
  return {
    ...style,
    kind: 'radical',
    radicand,
    width: radicand.width + (RADICAL_SIGN_WIDTH + RADICAL_OVERHANG) * style.scale,
    ascent: radicand.ascent + (RADICAND_GAP + RULE_THICKNESS) * style.scale,
    descent: radicand.descent + RADICAND_GAP * style.scale,
  };
}

/** Creates a delimiter that is slightly taller than `content`. */
export function createDelimiterBox(glyph: DelimiterGlyph, content: Extent, style: BoxStyle): Box {
  return {
    ...style,
    kind: 'delimiter',
    glyph,
    width: DELIMITER_WIDTH * style.scale,
    // `GLYPH_ASCENT` already exceeds the height of a digit, so the top needs less overshoot.
    ascent: content.ascent + DELIMITER_OVERSHOOT / 4,
    descent: content.descent + DELIMITER_OVERSHOOT,
  };
}
