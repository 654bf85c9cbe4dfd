import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, typography, useTheme } from './theme.ts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Large headings scale less than body text, so that a long word still fits a 320-point screen. */
const MAX_SCALED_FONT_SIZE = 44;

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typography[variant].fontSize}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
