import { useAtomValue } from 'jotai';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { areOptionsOpenAtom } from '@/state/calculator-atoms';
import { Card } from '@/ui/card';
import { Formula } from '@/ui/formula/formula';
import { SPACING } from '@/ui/theme/metrics';

import { buildFunctionPreview, buildModeValuePreview } from './preview-expressions';
import { previewInputsAtom } from './preview-inputs-atom';
import { useCalculatorLayout } from '../use-calculator-layout';

/** Fits a stacked fraction, so that typing one does not move the form. */
const MIN_CARD_HEIGHT = 64;

const MODE_VALUE_WIDTH_RATIO = 0.28;

const FormulaRow = memo(function FormulaRow({ inputs }: { inputs: CalculatorInputs }): ReactElement {
  const areOptionsOpen = useAtomValue(areOptionsOpenAtom);
  const rowWidth = useCalculatorLayout().formulaCardWidth - 2 * SPACING.lg;
  const modeValue = buildModeValuePreview(inputs);
  const modeValueWidth = modeValue ? rowWidth * MODE_VALUE_WIDTH_RATIO : 0;

  return (
    <>
      <Formula
        expression={buildFunctionPreview(inputs, areOptionsOpen)}
        size="large"
        maxWidth={rowWidth - modeValueWidth}
        isSingleLine
      />
      {modeValue && <Formula expression={modeValue} maxWidth={modeValueWidth - SPACING.md} isSingleLine />}
    </>
  );
});

/** Typesets the form as it is typed. It renders after the field, so it never delays a key press. */
export function FormulaPreview({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const inputs = useDeferredValue(useAtomValue(previewInputsAtom));
  return (
    <Card style={[styles.card, style]}>
      <FormulaRow inputs={inputs} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
});
