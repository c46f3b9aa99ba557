import { type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Expression } from '@/math/expression/expression';
import { formatPlainText } from '@/math/expression/format-plain-text';
import { Formula } from '@/ui/formula/formula';
import { SPACING } from '@/ui/theme/metrics';

/** Average character width in points below which two formulas in one line are hard to read. */
const MIN_CHARACTER_WIDTH = 6;

interface FormulaPairProps {
  functionEquation: Expression;
  modeValue: Expression | null;
  width: number;
}

/** Sets the formulas in one line, which they share by the length of their text, or in two if they are long. */
export function FormulaPair({ functionEquation, modeValue, width }: FormulaPairProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const equationLength = formatPlainText(functionEquation).length;
  const valueLength = modeValue ? formatPlainText(modeValue).length : 0;
  const characterWidth = (width - SPACING.md) / (equationLength + valueLength);
  const isStacked = characterWidth < MIN_CHARACTER_WIDTH * fontScale;
  const getMaxWidth = (length: number): number => (isStacked ? width : length * characterWidth);

  return (
    <View style={isStacked ? styles.column : styles.row}>
      <Formula
        expression={functionEquation}
        size="large"
        maxWidth={getMaxWidth(equationLength)}
        isSingleLine
      />
      {modeValue && <Formula expression={modeValue} maxWidth={getMaxWidth(valueLength)} isSingleLine />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  column: { flex: 1, paddingVertical: SPACING.xs },
});
