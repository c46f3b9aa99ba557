import { useAtomValue } from 'jotai';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BANNER_SIZE } from '@/services/ad-slot';
import { areOptionsOpenAtom } from '@/state/calculator-atoms';
import { SPACING } from '@/ui/theme/metrics';

/** Fits the form of the narrowest phone beside a keypad with 44-point keys. */
const MIN_TWO_PANE_WIDTH = 568;
const MIN_TABLET_HEIGHT = 740;
const MIN_TALL_WINDOW_HEIGHT = 760;
const KEY_ROW_COUNT = 4;
const KEYPAD_HEIGHT_WITHOUT_KEYS = 48;
/** From the top of the form's footer to below its text. */
const FOOTER_TEXT_HEIGHT = 32;
/** Fits the header, the formula and the controls of the form. */
const PORTRAIT_HEIGHT_WITHOUT_CURVE = { optionsClosed: 306, optionsOpen: 480 };
const PORTRAIT_CURVE_HEIGHT = { minimum: 64, regular: 112, tall: 144 };
/** Fits the header, the formula, the form and the ad banner. */
const TABLET_HEIGHT_WITHOUT_CURVE = 620;
const KEYPAD_PANE_WIDTH_RATIO = 0.43;

export const MAX_CALCULATOR_WIDTH = 1024;

/** Reserves the height of the ad banner, so that its arrival or collapse never moves the check mark. */
export const BUTTON_BOTTOM_OFFSET = BANNER_SIZE.height + SPACING.xl;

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
  /** 0 if the controls need the space. Does not apply to `landscape`, where the curve fills its pane. */
  curveHeight: number;
  /** Replaces `curveHeight` in `portrait` while the keypad is open. */
  curveHeightWithKeypad: number;
  /** False if the keypad of `portrait` would cover a part of the form's footer. */
  canShowFooterWithKeypad: boolean;
  keyRowHeight: number;
  /** The width and height of the floating check mark. */
  buttonSize: number;
  /** The part of the safe area that is above the floating check mark. */
  heightAboveButton: number;
  /** True if the last row of controls in `portrait` is level with the check mark even without the curve. */
  isButtonBesideControls: boolean;
}

function selectArrangement(width: number, height: number): Arrangement {
  if (width < MIN_TWO_PANE_WIDTH) return 'portrait';
  return height < MIN_TABLET_HEIGHT ? 'landscape' : 'tablet';
}

function fitPortraitCurveHeight(availableHeight: number, isTall: boolean): number {
  if (availableHeight < PORTRAIT_CURVE_HEIGHT.minimum) return 0;
  return Math.min(availableHeight, PORTRAIT_CURVE_HEIGHT[isTall ? 'tall' : 'regular']);
}

export function useCalculatorLayout(): CalculatorLayout {
  const { width: windowWidth, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(windowWidth - insets.left - insets.right, MAX_CALCULATOR_WIDTH);
  const arrangement = selectArrangement(width, height);
  const keypadPaneWidth = Math.round(width * KEYPAD_PANE_WIDTH_RATIO);
  const formulaPaneWidth = arrangement === 'landscape' ? width - keypadPaneWidth : width;
  const isTall = height >= MIN_TALL_WINDOW_HEIGHT;
  const safeHeight = height - insets.top - insets.bottom;

  const buttonSize = isTall ? 64 : 56;
  const heightAboveButton = safeHeight - BUTTON_BOTTOM_OFFSET - buttonSize;
  const optionsState = useAtomValue(areOptionsOpenAtom) ? 'optionsOpen' : 'optionsClosed';
  const availableCurveHeight = heightAboveButton - PORTRAIT_HEIGHT_WITHOUT_CURVE[optionsState];
  const phoneCurveHeight = fitPortraitCurveHeight(availableCurveHeight, isTall);

  const keyRowHeight = isTall ? 56 : 48;
  const heightAboveKeypad = safeHeight - KEYPAD_HEIGHT_WITHOUT_KEYS - KEY_ROW_COUNT * keyRowHeight;
  const availableHeightWithKeypad =
    heightAboveKeypad - PORTRAIT_HEIGHT_WITHOUT_CURVE.optionsClosed * fontScale;
  const curveHeightWithKeypad = Math.min(
    phoneCurveHeight,
    fitPortraitCurveHeight(availableHeightWithKeypad, isTall),
  );

  return {
    arrangement,
    formulaCardWidth: formulaPaneWidth - 2 * SPACING.lg,
    keypadPaneWidth,
    curveHeight: arrangement === 'tablet' ? height - TABLET_HEIGHT_WITHOUT_CURVE : phoneCurveHeight,
    curveHeightWithKeypad,
    canShowFooterWithKeypad: availableHeightWithKeypad - curveHeightWithKeypad >= FOOTER_TEXT_HEIGHT,
    keyRowHeight,
    buttonSize,
    heightAboveButton,
    isButtonBesideControls: availableCurveHeight < 0,
  };
}
