import { DefaultTheme, ThemeProvider } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { useColors } from './theme-context';

/** Gives the navigators the app's colors, which show behind a screen during a transition. */
export function NavigationThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { background, surface } = useColors();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card: surface } }),
    [background, surface],
  );
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}
