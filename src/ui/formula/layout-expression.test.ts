import {
  buildCall,
  buildFraction,
  buildHighlight,
  buildInteger,
  buildProduct,
  buildSum,
} from '@/math/expression/builders';
import { SYMBOLS } from '@/math/expression/symbols';

import { createRow } from './boxes';
import { layoutFormula } from './layout-expression';

const HALF_PI = buildFraction(SYMBOLS.pi, buildInteger(2));

function listBoxes(expression) {
  return createRow(layoutFormula(expression)).boxes;
}

test('merges a flat formula into one text box', () => {
  const boxes = listBoxes(buildSum(buildCall('sin', SYMBOLS.x), SYMBOLS.one));

  expect(boxes.map((box) => box.kind)).toEqual(['text']);
});

test('sets variables in italics and function names upright', () => {
  const [{ spans }] = listBoxes(buildProduct(SYMBOLS.a, buildCall('arctan', SYMBOLS.c)));

  expect(spans.filter((span) => span.isItalic).map((span) => span.text)).toEqual(['a', 'c']);
});

test('highlights the sign of a highlighted term', () => {
  const [{ spans }] = listBoxes(buildSum(SYMBOLS.x, buildHighlight(buildInteger(-3))));

  expect(spans.find((span) => span.isHighlighted).text.trim()).toBe('−\u00A03');
});

test('draws the parentheses around a fraction as paths', () => {
  const boxes = listBoxes(buildCall('sin', HALF_PI));

  expect(boxes.map((box) => box.kind)).toEqual(['text', 'delimiter', 'fraction', 'delimiter']);
});

test.each(['ascent', 'descent'])('a delimiter exceeds the %s of its content', (dimension) => {
  const [, delimiter, fraction] = listBoxes(buildCall('sin', buildFraction(SYMBOLS.one, HALF_PI)));

  expect(delimiter[dimension]).toBeGreaterThan(fraction[dimension]);
});
