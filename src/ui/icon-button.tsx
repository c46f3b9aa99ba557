import { type LucideIcon } from 'lucide-react-native';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName } from './theme/colors';
import { useColors } from './theme/theme-context';
import { Touchable } from './touchable';

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({ label, icon: Icon, onPress, color = 'text' }: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon size={24} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
