import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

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

interface FormulaProps {
  expression: Expression;
  /** Precedes `expression` where it continues a relation: `≈ 1.732051`. */
  leadingOperator?: RelationOperator;
  size?: FormulaSize;
  color?: ColorName;
  /** Color of `highlight` nodes. */
  highlightColor?: ColorName;
  /** Available width in points. The default is `useCardContentWidth()`. */
  maxWidth?: number;
  /** Shrinks instead of breaking into lines. */
  isSingleLine?: boolean;
}

/** Pads `line` so that its math axis is at its center: formulas in a row then align with `alignItems: 'center'`. */
function getLinePadding(line: Row, fontSize: number): { paddingTop: number; paddingBottom: number } {
  const heightAboveAxis = line.ascent - AXIS_HEIGHT;
  const heightBelowAxis = line.descent + AXIS_HEIGHT;
  const halfHeight = Math.max(heightAboveAxis, heightBelowAxis) + LINE_PADDING;
  return {
    paddingTop: (halfHeight - heightAboveAxis) * fontSize,
    paddingBottom: (halfHeight - heightBelowAxis) * fontSize,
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
  highlightColor = 'accent',
  maxWidth,
  isSingleLine = false,
}: FormulaProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const cardContentWidth = useCardContentWidth();

  const availableWidth = maxWidth ?? cardContentWidth;
  const { fontSize, lines, indent, isOverflowing } = fitFormula(layoutFormula(expression, leadingOperator), {
    fontSize: FORMULA_SIZES[size] * fontScale,
    minFontSize: MIN_FONT_SIZE * fontScale,
    maxWidth: availableWidth,
    isSingleLine,
  });
  const appearance = { fontSize, color: colors[color], highlightColor: colors[highlightColor] };

  const formula = (
    <View accessible role="math" aria-label={formatSpokenText(t, expression, leadingOperator)}>
      {lines.map((line, lineIndex) => {
        const paddingLeft = lineIndex === 0 ? 0 : indent * fontSize;
        return (
          <View
            key={lineIndex}
            style={{ ...getLinePadding(line, fontSize), paddingLeft, alignItems: 'flex-start' }}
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
