import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { formatSpokenText } from '@/i18n/format-spoken-text';
import { type Expression, type RelationOperator } from '@/math/expression/expression';

import { fitFormula } from './fit-formula';
import { layoutFormula } from './layout-expression';
import { OverflowScrollView } from './overflow-scroll-view';
import { RowView } from './row-view';
import { type ColorName } from '../theme/colors';
import { useColors } from '../theme/theme-context';
import { FORMULA_SIZES, type FormulaSize } from '../theme/typography';
import { useCardContentWidth } from '../use-column-width';
import { measureExtent, type Row } from './boxes';
import { AXIS_HEIGHT } from './font-metrics';

const MIN_FONT_SIZE = 12;
/** Space above and below each line, in em. */
const LINE_PADDING = 0.2;
/** Gives flat lines with and without descenders nearly the same height. */
const MIN_LINE_DESCENT = 0.2;

interface FormulaProps {
  expression: Expression;
  /** Precedes `expression` where it continues a relation: `≈ 1.732051`. */
  leadingOperator?: RelationOperator;
  size?: FormulaSize;
  color?: ColorName;
  /** Available width in points. The default is `useCardContentWidth()`. */
  maxWidth?: number;
  /** Shrinks instead of breaking into lines. */
  isSingleLine?: boolean;
  /** Pads each line so that its math axis is at its center, where `alignItems: 'center'` aligns its neighbors. */
  isAxisCentered?: boolean;
}

function getLinePadding(line: Row, fontSize: number, isAxisCentered: boolean): ViewStyle {
  const excessAboveAxis = isAxisCentered ? line.ascent - line.descent - 2 * AXIS_HEIGHT : 0;
  return {
    paddingTop: (LINE_PADDING + Math.max(0, -excessAboveAxis)) * fontSize,
    paddingBottom: (LINE_PADDING + Math.max(0, excessAboveAxis, MIN_LINE_DESCENT - line.descent)) * fontSize,
  };
}

/** Returns the width in points of a `Formula` on one line, at a font scale of 1. */
export function estimateFormulaWidth({ expression, leadingOperator, size = 'body' }: FormulaProps): number {
  return Math.ceil(measureExtent(layoutFormula(expression, leadingOperator)).width * FORMULA_SIZES[size]);
}

/** Typesets `expression` with stacked fractions. A screen reader reads it as one element, in words. */
export const Formula = memo(function Formula({
  expression,
  leadingOperator,
  size = 'body',
  color = 'text',
  maxWidth,
  isSingleLine = false,
  isAxisCentered = true,
}: FormulaProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const cardContentWidth = useCardContentWidth();

  const availableWidth = maxWidth ?? cardContentWidth;
  const constraints = {
    fontSize: FORMULA_SIZES[size] * fontScale,
    minFontSize: MIN_FONT_SIZE * fontScale,
    maxWidth: availableWidth,
    isSingleLine,
  };
  const { fontSize, lines, indent, isOverflowing } = fitFormula(expression, constraints, leadingOperator);
  const appearance = { fontSize, color: colors[color], highlightColor: colors.accent };

  const formula = (
    <View accessible role="math" aria-label={formatSpokenText(t, expression, leadingOperator)}>
      {lines.map((line, lineIndex) => {
        const paddingLeft = lineIndex === 0 ? 0 : indent * fontSize;
        return (
          <View
            key={lineIndex}
            style={{
              ...getLinePadding(line, fontSize, isAxisCentered),
              paddingLeft,
              alignItems: 'flex-start',
            }}
          >
            <RowView row={line} appearance={appearance} />
          </View>
        );
      })}
    </View>
  );
  if (!isOverflowing) return formula;
  return (
    <OverflowScrollView width={availableWidth} color={color}>
      {formula}
    </OverflowScrollView>
  );
});
