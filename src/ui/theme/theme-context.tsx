import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import {
  ACCENT_BY_FUNCTION,
  type AccentName,
  BRAND_ACCENT,
  type ColorScheme,
  THEME_COLORS,
  type ThemeColors,
} from './colors';

const ColorSchemeContext = createContext<ColorScheme>('light');
const AccentContext = createContext<AccentName>(BRAND_ACCENT);

/** Subscribes to the system's color scheme once for all descendants. */
export function ColorSchemeProvider({ children }: { children: ReactNode }): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
}

interface AccentProviderProps {
  fn: keyof typeof ACCENT_BY_FUNCTION;
  children: ReactNode;
}

/** Gives all descendants the accent color of the function `fn`. */
export function AccentProvider({ fn, children }: AccentProviderProps): ReactElement {
  return <AccentContext value={ACCENT_BY_FUNCTION[fn]}>{children}</AccentContext>;
}

export function useColors(): ThemeColors {
  const colorScheme = useContext(ColorSchemeContext);
  const accentName = useContext(AccentContext);
  return THEME_COLORS[colorScheme][accentName];
}
