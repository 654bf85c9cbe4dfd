import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { type ColorName, getControlOpacity, MIN_TOUCH_SIZE, radii, spacing, useTheme } from './theme.ts';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

export const BUTTON_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surface', border: 'border' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'onError', background: 'error' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A small button is a pill of the minimum touch height. */
  size?: 'large' | 'small';
  icon?: LucideIcon;
  disabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  disabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = BUTTON_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        {
          backgroundColor: background && colors[background],
          borderColor: border ? colors[border] : 'transparent',
          opacity: getControlOpacity(pressed, disabled),
        },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} size={size === 'large' ? 20 : 16} />}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'label'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: 52, borderRadius: radii.card, paddingHorizontal: spacing.xl },
  small: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.pill, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
