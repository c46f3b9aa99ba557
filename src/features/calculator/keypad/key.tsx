import { type LucideIcon } from 'lucide-react-native';
import { type ReactElement } from 'react';
import { type PressableProps, View } from 'react-native';

import { AppText } from '@/ui/app-text';
import { playSelectionHaptic } from '@/ui/haptics';
import { type ColorName } from '@/ui/theme/colors';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { RADIUS } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';
import { type TextVariant } from '@/ui/theme/typography';
import { Touchable } from '@/ui/touchable';

const COLUMN_COUNT = 5;

/** Half of the visible gap between two keys. The gap belongs to their touch targets. */
const KEY_MARGIN = 3.5;

/** Larger labels would let the keypad cover the field that it edits. */
const MAX_FONT_SCALE = 1.3;

type KeyVariant = 'digit' | 'symbol' | 'command' | 'toolbar' | 'primary';

const CONTENT_BY_VARIANT: Record<KeyVariant, { color: ColorName; text: TextVariant; iconSize: number }> = {
  digit: { color: 'text', text: 'key', iconSize: 24 },
  symbol: { color: 'accent', text: 'mathKey', iconSize: 24 },
  command: { color: 'text', text: 'subheading', iconSize: 24 },
  toolbar: { color: 'textMuted', text: 'label', iconSize: 20 },
  primary: { color: 'onAccent', text: 'button', iconSize: 30 },
};

export interface KeyProps extends Pick<PressableProps, 'onPress' | 'onLongPress' | 'onPressOut'> {
  /** The accessible name. */
  label: string;
  content: string | LucideIcon;
  variant: KeyVariant;
  columnSpan?: number;
}

export function Key({
  content: Content,
  variant,
  columnSpan = 1,
  ...touchableProps
}: KeyProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { color, text, iconSize } = CONTENT_BY_VARIANT[variant];

  return (
    <Touchable
      {...touchableProps}
      onPressIn={playSelectionHaptic}
      style={[styles.touchTarget, { width: `${(100 * columnSpan) / COLUMN_COUNT}%` }]}
    >
      <View style={[styles.key, styles[variant]]}>
        {typeof Content === 'string' ? (
          <AppText variant={text} color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} selectable={false}>
            {Content}
          </AppText>
        ) : (
          <Content size={iconSize} color={colors[color]} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => {
  const raisedKey = { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 0 ${colors.shadow}` };
  return {
    touchTarget: { padding: KEY_MARGIN },
    key: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
    digit: raisedKey,
    symbol: raisedKey,
    command: { backgroundColor: colors.neutralFill },
    toolbar: {},
    primary: { backgroundColor: colors.accent },
  };
});
