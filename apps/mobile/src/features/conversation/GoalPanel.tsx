import type { Scenario } from '@coach/domain/scenario';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Target from 'lucide-react-native/icons/target';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { getControlOpacity, MIN_TOUCH_SIZE, spacing, useTheme } from '../../ui/theme.ts';
import { useLayoutClass } from '../../ui/useLayoutClass.ts';

const MAX_FACTS_HEIGHT_RATIO = 0.3;

export const GoalPanel = memo(function GoalPanel({ scenario }: { scenario: Scenario }): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { isNarrow, isLargeText } = useLayoutClass();
  const [isExpanded, setIsExpanded] = useState(false);
  const facts = [scenario.briefing, `${scenario.userRole} ${scenario.persona}`];
  const hasInlineFacts = isExpanded && !isNarrow;
  const collapsedLineCount = isLargeText ? 1 : 2;

  // A small phone has room for the facts or the keyboard, not for both.
  useEffect(() => {
    if (!isExpanded) return;
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => setIsExpanded(false));
    return () => subscription.remove();
  }, [isExpanded]);

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Pressable
        role="button"
        aria-label={`Your goal: ${scenario.goal}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.goal, { opacity: getControlOpacity(pressed) }]}
      >
        <Icon icon={Target} color="primary" size={18} />
        <Text
          variant="caption"
          numberOfLines={hasInlineFacts ? undefined : collapsedLineCount}
          style={styles.goalText}
        >
          {scenario.goal}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
      </Pressable>
      {hasInlineFacts && (
        <ScrollView
          tabIndex={0}
          style={{ maxHeight: height * MAX_FACTS_HEIGHT_RATIO }}
          contentContainerStyle={styles.facts}
        >
          {facts.map((fact) => (
            <Text key={fact} variant="caption" color="textMuted">
              {fact}
            </Text>
          ))}
        </ScrollView>
      )}
      {isExpanded && isNarrow && (
        <Sheet visible title="Your goal" onClose={() => setIsExpanded(false)}>
          <Text variant="bodyStrong">{scenario.goal}</Text>
          {facts.map((fact) => (
            <Text key={fact}>{fact}</Text>
          ))}
        </Sheet>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: MIN_TOUCH_SIZE / 2 },
  goal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  goalText: { flex: 1 },
  facts: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
