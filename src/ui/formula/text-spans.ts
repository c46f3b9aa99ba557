export interface TextSpan {
  text: string;
  isItalic: boolean;
  isHighlighted: boolean;
}

/** Matches a run of upright text, which includes function names, or captures one variable. */
const SPAN_PATTERN = /(?:arc|sin|cos|tan|csc|sec|cot|[^a-zTθφα])+|([a-zTθφα])/g;

const NARROW_SPACE = '\u202F';
export const HAIR_SPACE = '\u200A';

/**
 * An italic glyph extends past its advance, where it would touch the next glyph or be clipped at the edge of
 * a native `Text`. The correction consists of spaces, because Android clips glyphs at the padding too.
 */
const DEFAULT_ITALIC_CORRECTION = { before: '', after: HAIR_SPACE + HAIR_SPACE };
const ITALIC_CORRECTIONS: Record<string, typeof DEFAULT_ITALIC_CORRECTION> = {
  f: { before: HAIR_SPACE.repeat(3), after: HAIR_SPACE.repeat(3) + NARROW_SPACE },
  T: { before: '', after: NARROW_SPACE },
};

/**
 * A line can break after a hair space, which would separate `f` from its parenthesis. This substitutes the
 * no-break narrow space, except before `)`, where no line breaks, and before a space or `·`, where one may.
 */
export function preventCorrectionBreaks(span: TextSpan): TextSpan {
  return { ...span, text: span.text.replace(/\u200A+(?![\u200A) ·])/g, NARROW_SPACE) };
}

/** Joins adjacent spans of the same style and drops empty spans. */
export function mergeSpans(spans: TextSpan[]): TextSpan[] {
  const mergedSpans: TextSpan[] = [];
  for (const span of spans) {
    const previous = mergedSpans.at(-1);
    if (previous?.isItalic === span.isItalic && previous.isHighlighted === span.isHighlighted) {
      previous.text += span.text;
    } else if (span.text !== '') {
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
}

/** Splits the output of `formatPlainText` into upright spans and italic variables. */
export function splitIntoSpans(plainText: string, isHighlighted: boolean): TextSpan[] {
  const spans = [...plainText.matchAll(SPAN_PATTERN)].flatMap(([text, variable]) => {
    if (variable === undefined) return [{ text, isItalic: false, isHighlighted }];
    const { before, after } = ITALIC_CORRECTIONS[variable] ?? DEFAULT_ITALIC_CORRECTION;
    return [
      { text: before, isItalic: false, isHighlighted },
      { text, isItalic: true, isHighlighted },
      { text: after, isItalic: false, isHighlighted },
    ];
  });
  return mergeSpans(spans);
}
