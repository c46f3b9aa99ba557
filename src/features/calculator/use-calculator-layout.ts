import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/ui/theme/metrics';

/** Fits the form of the narrowest phone beside a keypad with 44-point keys. */
const MIN_TWO_PANE_WIDTH = 568;
const MIN_TABLET_HEIGHT = 740;
const MIN_TALL_WINDOW_HEIGHT = 760;
const MIN_CURVE_WITH_KEYPAD_HEIGHT = 650;
/** Fits the header, the formula, the form and the ad banner. */
const TABLET_HEIGHT_WITHOUT_CURVE = 580;
const KEYPAD_PANE_WIDTH_RATIO = 0.43;

export const MAX_CALCULATOR_WIDTH = 1024;

/**
 * - `portrait`: one column, with the keypad below it.
 * - `landscape`: the form beside a pane with the curve and the keypad.
 * - `tablet`: the preview at full width, above the form and the keypad.
 */
export type Arrangement = 'portrait' | 'landscape' | 'tablet';

/** Sizes are in points. */
interface CalculatorLayout {
  arrangement: Arrangement;
  formulaCardWidth: number;
  /** Applies to the arrangements with two panes. */
  keypadPaneWidth: number;
  /** Does not apply to `landscape`, where the curve fills its pane. */
  curveHeight: number;
  /** False if the curve would leave no room for the active field and its error. */
  canShowCurveWithKeypad: boolean;
  keyRowHeight: number;
}

function selectArrangement(width: number, height: number): Arrangement {
  if (width < MIN_TWO_PANE_WIDTH) return 'portrait';
  return height < MIN_TABLET_HEIGHT ? 'landscape' : 'tablet';
}

export function useCalculatorLayout(): CalculatorLayout {
  const { width: windowWidth, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(windowWidth - insets.left - insets.right, MAX_CALCULATOR_WIDTH);
  const arrangement = selectArrangement(width, height);
  const keypadPaneWidth = Math.round(width * KEYPAD_PANE_WIDTH_RATIO);
  const formulaPaneWidth = arrangement === 'landscape' ? width - keypadPaneWidth : width;
  const isTall = height >= MIN_TALL_WINDOW_HEIGHT;
  const phoneCurveHeight = isTall ? 144 : 112;

  return {
    arrangement,
    formulaCardWidth: formulaPaneWidth - 2 * SPACING.lg,
    keypadPaneWidth,
    curveHeight: arrangement === 'tablet' ? height - TABLET_HEIGHT_WITHOUT_CURVE : phoneCurveHeight,
    canShowCurveWithKeypad: height >= MIN_CURVE_WITH_KEYPAD_HEIGHT * fontScale,
    keyRowHeight: isTall ? 56 : 48,
  };
}
