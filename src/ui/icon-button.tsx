import { type LucideIcon } from 'lucide-react-native';
import { type ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName } from './theme/colors';
import { useColors } from './theme/theme-context';
import { Touchable } from './touchable';

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  color = 'text',
  style,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon size={24} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
