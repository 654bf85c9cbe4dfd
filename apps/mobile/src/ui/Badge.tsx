import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { type ColorName, LIMITED_FONT_SCALE, radii, spacing, useTheme } from './theme.ts';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
}

export function Badge({ label, icon, color = 'textMuted' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: colors.border, backgroundColor: colors.surface }]}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="footnoteStrong" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
});
