import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { getControlOpacity, MIN_TOUCH_SIZE, spacing, useTheme } from './theme.ts';

/** Three labels still fit one row of a 320-point screen. */
const MAX_FONT_SCALE = 1.2;

interface SegmentedTabsProps<Label extends string> {
  labels: readonly Label[];
  selectedLabel: Label;
  onSelect: (label: Label) => void;
}

/** Switches between views of the same content within one screen. */
export function SegmentedTabs<Label extends string>({
  labels,
  selectedLabel,
  onSelect,
}: SegmentedTabsProps<Label>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.tabList, { borderColor: colors.border }]}>
      {labels.map((label) => {
        const isSelected = label === selectedLabel;
        return (
          <Pressable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(label)}
            style={({ pressed }) => [
              styles.tab,
              {
                borderColor: isSelected ? colors.primary : 'transparent',
                opacity: getControlOpacity(pressed),
              },
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1 },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -1,
    borderBottomWidth: 2,
    paddingHorizontal: spacing.xs,
  },
});
