import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextProps } from 'react-native';

import { formatSpokenText } from '@/i18n/format-spoken-text';
import { type Expression } from '@/math/expression/expression';
import { formatPlainText } from '@/math/expression/format-plain-text';

import { MathText } from './math-text';
import { HAIR_SPACE, preventCorrectionBreaks, splitIntoSpans } from './text-spans';
import { type ColorName } from '../theme/colors';
import { useColors } from '../theme/theme-context';
import { FORMULA_SIZES, type FormulaSize } from '../theme/typography';

const LINE_HEIGHT_RATIO = 1.3;
const NO_BREAK_SPACE = '\u00A0';

interface InlineFormulaProps extends Omit<TextProps, 'children'> {
  expression: Expression;
  size?: FormulaSize;
  color?: ColorName;
}

/** A wrapped line starts with `=`, `≈` or `·`, and a left side as short as `f(x)` is never alone on a line. */
function markLineBreaks(text: string): string {
  return text
    .replace(/([=≈]) /g, `$1${NO_BREAK_SPACE}`)
    .replace(/^(\S{1,4}) (?=[=≈])/, `$1${NO_BREAK_SPACE}`)
    .replaceAll('·', `${HAIR_SPACE}·`);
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
      spans={splitIntoSpans(markLineBreaks(formatPlainText(expression)), false).map(preventCorrectionBreaks)}
      style={[
        { minWidth: 0, fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO), color: colors[color] },
        style,
      ]}
    />
  );
}
