import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#FAF7F1',
  surface: '#FFFFFF',
  border: '#E4DED2',
  /** Boundary of an input control: at least 3:1 against `surface` and `background`. */
  outline: '#858D88',
  text: '#1C2422',
  textMuted: '#59635F',
  primary: '#14594F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E2EFEB',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBEAE7',
  warning: '#7A4E00',
  warningContainer: '#F9EDD2',
  scrim: 'rgba(18, 24, 23, 0.5)',
  shadow: 'rgba(18, 24, 23, 0.14)',
  clarity: '#2B5FA8',
  empathy: '#A83A63',
  firmness: '#A8481F',
  outcome: '#3D7030',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#121817',
  surface: '#1D2624',
  border: '#303C39',
  outline: '#71807B',
  text: '#EEF1ED',
  textMuted: '#A3AFAA',
  primary: '#86D1C1',
  onPrimary: '#0C2420',
  primaryContainer: '#1B3531',
  error: '#F2A09A',
  onError: '#3B0B08',
  errorContainer: '#3A211F',
  warning: '#EBC478',
  warningContainer: '#352C18',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.6)',
  clarity: '#8FB8F0',
  empathy: '#F09BBB',
  firmness: '#F2A67E',
  outcome: '#9CCF8C',
};

export interface Theme {
  colors: Record<ColorName, string>;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { control: 14, card: 18, sheet: 26, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
/** The largest font scale of text that can neither scroll nor wrap. */
export const LIMITED_FONT_SCALE = 1.3;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  serif: 'Fraunces_400Regular',
  serifSemibold: 'Fraunces_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.serifSemibold, fontSize: 31, lineHeight: 37 },
  title: { fontFamily: fontFamilies.serifSemibold, fontSize: 25, lineHeight: 31 },
  heading: { fontFamily: fontFamilies.serifSemibold, fontSize: 20, lineHeight: 26 },
  quote: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  footnoteStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

/** The opacity of a pressable control in its current state. */
export function getControlOpacity(isPressed: boolean, isDisabled = false): number {
  if (isDisabled) return 0.45;
  return isPressed ? 0.7 : 1;
}
