import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../ui/theme.ts';

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...colors, card: colors.surface, notification: colors.error },
    }),
    [colors, isDark],
  );
}
