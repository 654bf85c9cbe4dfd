import { MAX_LEADERSHIP_SCORE, MIN_SESSIONS_FOR_SCORE } from '@coach/domain/progress';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { SegmentBar } from '../../ui/SegmentBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';

interface LeadershipScoreProps {
  score: number | null;
  /** Shown with a score. */
  caption: string;
  /** Shown without a score, as progress towards the first one. */
  sessionCount: number;
}

export function LeadershipScore({ score, caption, sessionCount }: LeadershipScoreProps): ReactElement {
  if (score === null) {
    return (
      <Card>
        <Text variant="heading">Not enough sessions yet</Text>
        <Text variant="caption" color="textMuted">
          {`Your leadership score appears after ${MIN_SESSIONS_FOR_SCORE} scored sessions: ${MIN_SESSIONS_FOR_SCORE - sessionCount} to go.`}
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
      <Card tone="primary" style={styles.card}>
        <Text variant="display" color="onPrimary" style={styles.score}>
          {score}
        </Text>
        <View style={styles.description}>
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
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg, rowGap: 0 },
  score: { fontSize: 56, lineHeight: 62 },
  description: { flexGrow: 1, flexBasis: 150 },
});
