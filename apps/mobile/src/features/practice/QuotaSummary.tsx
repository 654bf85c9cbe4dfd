import { FREE_SESSIONS_PER_MONTH, type Quota } from '@coach/domain/quota';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentBar } from '../../ui/SegmentBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { formatResetTime } from './formatResetTime.ts';

export function QuotaSummary({ quota: { sessionsRemaining, resetsAt } }: { quota: Quota }): ReactElement {
  return (
    <View style={styles.row}>
      <SegmentBar filledCount={sessionsRemaining} segmentCount={FREE_SESSIONS_PER_MONTH} style={styles.bar} />
      <View style={styles.labels}>
        <Text variant="caption" color="textMuted">
          {sessionsRemaining} of {FREE_SESSIONS_PER_MONTH} sessions left this month
        </Text>
        {sessionsRemaining === 0 && (
          <Text variant="caption" color="textMuted">
            More on {formatResetTime(resetsAt)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: -spacing.xs },
  bar: { width: 60 },
  labels: { flex: 1 },
});
