import { StyleSheet } from 'react-native';

import { type ThemeColors } from './colors';
import { useColors } from './theme-context';

/** Returns a hook for the style sheet of the current theme. `defineStyles` runs once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByColors = new Map<ThemeColors, Styles>();

  function getStyles(colors: ThemeColors): Styles {
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(defineStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useColors());
  };
}
