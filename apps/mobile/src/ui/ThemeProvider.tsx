import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, ThemeContext } from './theme.ts';

/** The one subscription to the system's colour scheme, which every text and icon shares. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
