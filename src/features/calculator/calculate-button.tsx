import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playSelectionHaptic } from '@/ui/haptics';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';
import { Touchable } from '@/ui/touchable';

import { CalculateContext } from './calculate-context';
import { BUTTON_BOTTOM_OFFSET, useCalculatorLayout } from './use-calculator-layout';

/** The floating check mark that is shown while the keypad is closed. */
export function CalculateButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { buttonSize } = useCalculatorLayout();
  const calculate = useContext(CalculateContext);

  return (
    <Touchable
      label={t('calculator.calculate')}
      onPressIn={playSelectionHaptic}
      onPress={calculate}
      style={[
        styles.button,
        { width: buttonSize, height: buttonSize, bottom: insets.bottom + BUTTON_BOTTOM_OFFSET },
      ]}
    >
      <Check size={32} color={colors.onAccent} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
