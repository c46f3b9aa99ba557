import { useAtomValue } from 'jotai';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { areOptionsOpenAtom } from '@/state/calculator-atoms';
import { openInputRoute } from '@/state/input-routes';
import { ExploreButton } from '@/ui/graph/explore-button';
import { MIN_TOUCH_TARGET, SPACING } from '@/ui/theme/metrics';

import { FormulaPair } from './formula-pair';
import { buildFunctionPreview, buildModeValuePreview } from './preview-expressions';
import { previewInputsAtom } from './preview-inputs-atom';
import { useCalculatorLayout } from '../use-calculator-layout';
import { useValidatedAction } from '../use-validated-action';

/** Fits a stacked fraction, so that typing one does not move the form. */
const MIN_ROW_HEIGHT = 64;

const LABELED_BUTTON_WIDTH = 104;

/** In a narrower row, or beside the value of x or n, the Explore button shows only its icon. */
const MIN_LABELED_ROW_WIDTH = 300;

const FormulaRow = memo(function FormulaRow({ inputs }: { inputs: CalculatorInputs }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { formulaCardWidth } = useCalculatorLayout();
  const areOptionsOpen = useAtomValue(areOptionsOpenAtom);
  const openExplore = useValidatedAction((validInputs) => openInputRoute('/explore', validInputs));

  const functionEquation = buildFunctionPreview(inputs, areOptionsOpen);
  const modeValue = buildModeValuePreview(inputs);
  const rowWidth = formulaCardWidth - SPACING.lg - SPACING.sm;
  const isButtonCompact = modeValue !== null || rowWidth < MIN_LABELED_ROW_WIDTH * fontScale;
  const buttonWidth = isButtonCompact ? MIN_TOUCH_TARGET : LABELED_BUTTON_WIDTH * fontScale;

  return (
    <View style={styles.row}>
      <FormulaPair functionEquation={functionEquation} modeValue={modeValue} width={rowWidth - buttonWidth} />
      <ExploreButton isCompact={isButtonCompact} onPress={openExplore} style={styles.button} />
    </View>
  );
});

/** Typesets the form as it is typed. It renders after the field, so it never delays a key press. */
export function FormulaPreview(): ReactElement {
  const inputs = useDeferredValue(useAtomValue(previewInputsAtom));
  return <FormulaRow inputs={inputs} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  button: { alignItems: 'flex-end' },
});
