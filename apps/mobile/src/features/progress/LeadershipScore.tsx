import { MAX_LEADERSHIP_SCORE, MIN_SESSIONS_FOR_SCORE } from '@coach/domain/progress';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { SegmentBar } from '../../ui/SegmentBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useLayoutClass } from '../../ui/useLayoutClass.ts';

interface LeadershipScoreProps {
  score: number | null;
  /** Shown with a score. */
  caption: string;
  /** Shown without a score, as progress towards the first one. */
  sessionCount: number;
  missingScoreCaption?: string;
}

export function LeadershipScore({
  score,
  caption,
  sessionCount,
  missingScoreCaption = `You have ${MIN_SESSIONS_FOR_SCORE - sessionCount} to go.`,
}: LeadershipScoreProps): ReactElement {
  const { isLargeText } = useLayoutClass();
  if (score === null) {
    return (
      <Card>
        <Text variant="heading">Not enough sessions yet</Text>
        <Text variant="caption" color="textMuted">
          {`A leadership score needs ${MIN_SESSIONS_FOR_SCORE} scored sessions. ${missingScoreCaption}`}
        </Text>
        <SegmentBar filledCount={sessionCount} segmentCount={MIN_SESSIONS_FOR_SCORE} />
      </Card>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`Leadership score: ${score} out of ${MAX_LEADERSHIP_SCORE}. ${caption}`}
    >
      <Card tone="primary" style={!isLargeText && styles.row}>
        <Text variant="display" color="onPrimary" style={styles.score}>
          {score}
        </Text>
        <View style={!isLargeText && styles.fill}>
          <Text variant="bodyStrong" color="onPrimary">
            Leadership score
          </Text>
          <Text variant="caption" color="onPrimary">
            {caption}
          </Text>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  score: { fontSize: 56, lineHeight: 62 },
  fill: { flex: 1 },
});
