import type { Scenario } from '@coach/domain/scenario';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Text } from '../ui/Text.tsx';
import { spacing } from '../ui/theme.ts';
import { AXIS_LABELS } from './labels.ts';
import { Portrait } from './Portrait.tsx';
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
    <Card onPress={onPress} accessibilityLabel={accessibilityLabel} style={styles.card}>
      <Portrait parameters={scenario.character.portrait} size={isLocked ? 52 : 64} />
      <View style={styles.body}>
        <Text variant="bodyStrong">{scenario.title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
        <View style={styles.metadata}>
          <Text variant="footnote" color="textMuted">
            <Text variant="footnoteStrong" color={scenario.taughtAxis}>
              {axisLabel}
            </Text>
            {groupLabel && ` · ${groupLabel}`}
          </Text>
          {isLocked && <ProBadge />}
        </View>
        {achievement ? (
          <View style={styles.achievement}>
            <Icon icon={CircleCheck} color="primary" size={14} />
            <Text variant="footnote" color="primary" style={styles.body}>
              {achievement}
            </Text>
          </View>
        ) : null}
      </View>
      {!isLocked && <Icon icon={ChevronRight} color="textMuted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  body: { flex: 1, gap: 2 },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  achievement: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
