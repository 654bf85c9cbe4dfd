import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { getControlOpacity, radii, spacing, useTheme } from './theme.ts';

interface CardProps {
  children: ReactNode;
  /** The background colour. Only a `surface` card has a visible border. */
  tone?: 'surface' | 'primaryContainer' | 'primary';
  /** Makes the whole card one button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tone = 'surface',
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors[tone], borderColor: colors[tone === 'surface' ? 'border' : tone] },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, { opacity: getControlOpacity(pressed) }]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, padding: spacing.lg, gap: spacing.sm },
});
