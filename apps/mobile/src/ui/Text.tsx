import { createContext, type ReactElement, use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, typography, useTheme } from './theme.ts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Large headings scale less than body text, so that a long word still fits a 320-point screen. */
const MAX_SCALED_FONT_SIZE = 36;

export const MaxFontScaleContext = createContext(Infinity);

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    MAX_SCALED_FONT_SIZE / typography[variant].fontSize,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(typography);
