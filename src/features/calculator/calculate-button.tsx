import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BANNER_SIZE } from '@/services/ad-slot';
import { playSelectionHaptic } from '@/ui/haptics';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';
import { Touchable } from '@/ui/touchable';

import { CalculateContext } from './calculate-context';

const BUTTON_SIZE = 64;

/** Leaves room for the ad banner at all times, so that its arrival or collapse never moves the button. */
const BOTTOM_OFFSET = BANNER_SIZE.height + SPACING.xl;

/** Bottom padding that lets content scroll clear of the button. */
export const CALCULATE_BUTTON_CLEARANCE = BOTTOM_OFFSET + BUTTON_SIZE;

/** The floating check mark that is shown while the keypad is closed. */
export function CalculateButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const calculate = useContext(CalculateContext);

  return (
    <Touchable
      label={t('calculator.calculate')}
      onPressIn={playSelectionHaptic}
      onPress={calculate}
      style={[styles.button, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Check size={32} color={colors.onAccent} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
