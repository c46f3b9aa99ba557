import { type LucideIcon } from 'lucide-react-native';
import { type ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { type ColorName } from './theme/colors';
import { RADIUS, SPACING } from './theme/metrics';
import { useColors } from './theme/theme-context';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'link' | 'errorLink';

interface ButtonColors {
  /** Null for a button that is drawn as text only. */
  fill: ColorName | null;
  content: ColorName;
}

const COLORS_BY_VARIANT: Record<ButtonVariant, ButtonColors> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'accentTint', content: 'accent' },
  link: { fill: null, content: 'accent' },
  errorLink: { fill: null, content: 'error' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const enabledColors = COLORS_BY_VARIANT[variant];
  if (!isDisabled) return enabledColors;
  return { fill: enabledColors.fill === null ? null : 'neutralFill', content: 'textMuted' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, content } = getButtonColors(variant, isDisabled);

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, fill !== null && [styles.filled, { backgroundColor: colors[fill] }], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {Icon && <Icon size={20} color={colors[content]} />}
      <AppText variant={fill === null ? 'label' : 'button'} color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  filled: {
    minHeight: 52,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
