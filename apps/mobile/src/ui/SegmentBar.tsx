import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, radii, useTheme } from './theme.ts';

interface SegmentBarProps {
  filledCount: number;
  segmentCount: number;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the caller shows the same value as text. */
export function SegmentBar({
  filledCount,
  segmentCount,
  color = 'primary',
  height = 8,
  style,
}: SegmentBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, style]}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { height, backgroundColor: index < filledCount ? colors[color] : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, borderRadius: radii.pill },
});
