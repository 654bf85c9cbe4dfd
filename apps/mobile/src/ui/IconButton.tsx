import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { BUTTON_COLORS, type ButtonVariant } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { getControlOpacity, MIN_TOUCH_SIZE, radii, useTheme } from './theme.ts';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'text',
  size = MIN_TOUCH_SIZE,
  disabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = BUTTON_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size, opacity: getControlOpacity(pressed, disabled) },
        {
          backgroundColor: background && colors[background],
          borderColor: border ? colors[border] : 'transparent',
        },
      ]}
    >
      <Icon icon={icon} color={variant === 'text' ? 'text' : foreground} size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, borderWidth: 1 },
});
