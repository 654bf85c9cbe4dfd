import type { Axis } from '@coach/domain/axis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AXIS_LABELS } from '../../components/labels.ts';
import { Card } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';

interface MetricsGridProps {
  sessionCount: number;
  minutes: number;
  bestAxis: Axis;
}

function Metric({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.metric}>
      <Text variant="bodyStrong">{value}</Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

export function MetricsGrid({ sessionCount, minutes, bestAxis }: MetricsGridProps): ReactElement {
  return (
    <Card style={styles.grid}>
      <Metric
        value={sessionCount.toLocaleString('en-GB')}
        label={sessionCount === 1 ? 'session' : 'sessions'}
      />
      <Metric
        value={minutes === 0 ? '<1' : minutes.toLocaleString('en-GB')}
        label={minutes > 1 ? 'minutes' : 'minute'}
      />
      <Metric value={AXIS_LABELS[bestAxis]} label="best axis" />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  metric: { flexGrow: 1 },
});
