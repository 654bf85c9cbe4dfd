import type { Scenario } from '@coach/domain/scenario';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon.tsx';
import { Text } from '../ui/Text.tsx';
import { spacing } from '../ui/theme.ts';
import { useLayoutClass } from '../ui/useLayoutClass.ts';
import { AXIS_LABELS } from './labels.ts';
import { PortraitCard } from './PortraitCard.tsx';
import { ProBadge } from './ProBadge.tsx';

interface ScenarioCardProps {
  scenario: Scenario;
  onPress: () => void;
  isLocked?: boolean;
  /** Defaults to the counterpart type. */
  description?: string;
  achievement?: string;
}

export function ScenarioCard({
  scenario,
  onPress,
  isLocked = false,
  description = `${scenario.character.name} ${scenario.counterpartType}`,
  achievement,
}: ScenarioCardProps): ReactElement {
  const { isNarrow, isLargeText } = useLayoutClass();
  const hasBadge = isLocked && (isLargeText || !isNarrow);
  const axisLabel = AXIS_LABELS[scenario.taughtAxis];
  const groupLabel = scenario.group === 'newManager' && 'New manager';
  const accessibilityLabel = [
    scenario.title,
    description,
    `Trains ${axisLabel}`,
    groupLabel,
    achievement,
    isLocked && 'Locked, needs Pro',
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <PortraitCard
      portrait={scenario.character.portrait}
      portraitSize={isLocked ? 52 : 64}
      title={scenario.title}
      trailing={hasBadge ? <ProBadge /> : <Icon icon={isLocked ? Lock : ChevronRight} color="textMuted" />}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    >
      <Text variant="caption" color="textMuted">
        {description}
      </Text>
      <Text variant="footnote" color="textMuted">
        <Text variant="footnoteStrong" color={scenario.taughtAxis}>
          {axisLabel}
        </Text>
        {groupLabel && ` · ${groupLabel}`}
      </Text>
      {achievement ? (
        <View style={styles.achievement}>
          <Icon icon={CircleCheck} color="primary" size={14} />
          <Text variant="footnote" color="primary" style={styles.achievementText}>
            {achievement}
          </Text>
        </View>
      ) : null}
    </PortraitCard>
  );
}

const styles = StyleSheet.create({
  achievementText: { flex: 1 },
  achievement: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
