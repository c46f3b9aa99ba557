import { type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, PRESSED_OPACITY } from './theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. With null, the screen reader joins the labels and the text of the children. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: an accessible name, a minimum touch target and feedback while pressed. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label ?? undefined}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
});
