import type { Progress } from '@coach/domain/progress';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/theme.ts';
import { LeadershipScore } from './LeadershipScore.tsx';
import { MetricsGrid } from './MetricsGrid.tsx';
import { TrendGrid } from './TrendGrid.tsx';

export function ProgressFigures({ progress }: { progress: Progress }): ReactElement {
  const { leadershipScore, sessionCount, minutes, recentSessions, axisSummary } = progress;
  return (
    <View style={styles.figures}>
      <LeadershipScore
        score={leadershipScore}
        caption={`From your last ${recentSessions.length} sessions`}
        sessionCount={sessionCount}
      />
      {axisSummary && (
        <>
          <TrendGrid records={recentSessions} axisAverages={axisSummary.axisAverages} />
          <MetricsGrid sessionCount={sessionCount} minutes={minutes} bestAxis={axisSummary.bestAxis} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md },
});
