import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextProps } from 'react-native';

import { formatSpokenText } from '@/i18n/format-spoken-text';
import { type Expression } from '@/math/expression/expression';
import { formatPlainText } from '@/math/expression/format-plain-text';

import { MathText } from './math-text';
import { splitIntoSpans } from './text-spans';
import { type ColorName } from '../theme/colors';
import { useColors } from '../theme/theme-context';
import { FORMULA_SIZES, type FormulaSize } from '../theme/typography';

const LINE_HEIGHT_RATIO = 1.3;

interface InlineFormulaProps extends Omit<TextProps, 'children'> {
  expression: Expression;
  size?: FormulaSize;
  color?: ColorName;
}

/** With a no-break space after `=` and `≈`, a wrapped line starts with the operator. */
function preventBreaksAfterRelations(text: string): string {
  return text.replace(/([=≈]) /g, '$1\u00A0');
}

/** Sets `expression` as one `Text` with italic variables and `/` for fractions. It can be nested in `AppText`. */
export function InlineFormula({
  expression,
  size = 'small',
  color = 'text',
  style,
  ...textProps
}: InlineFormulaProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const fontSize = FORMULA_SIZES[size];
  return (
    <MathText
      role="math"
      aria-label={formatSpokenText(t, expression)}
      numberOfLines={1}
      {...textProps}
      spans={splitIntoSpans(preventBreaksAfterRelations(formatPlainText(expression)), false)}
      style={[
        { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO), color: colors[color] },
        style,
      ]}
    />
  );
}
