import { playableScenarios } from '@coach/catalog/public';
import { getMonth, getNextMonthStart } from '@coach/domain/month';
import {
  computeMonthlySnapshots,
  computeProgress,
  findBestAxis,
  type ProgressRecord,
  type ProgressSnapshot,
  RECENT_SESSION_COUNT,
} from '@coach/domain/progress';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { formatMonth } from '../../components/formatMonth.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/StateViews.tsx';
import { Text } from '../../ui/Text.tsx';
import { LeadershipScore } from './LeadershipScore.tsx';
import { MetricsGrid } from './MetricsGrid.tsx';
import { SuggestedScenario } from './SuggestedScenario.tsx';
import { TrendGrid } from './TrendGrid.tsx';

function describeScoreChange(snapshot: ProgressSnapshot, previous: ProgressSnapshot | undefined): string {
  if (!snapshot.leadershipScore || !previous?.leadershipScore) return 'At the end of the month';
  const change = snapshot.leadershipScore - previous.leadershipScore;
  const direction = change > 0 ? 'Up' : 'Down';
  return `${change === 0 ? 'Unchanged' : `${direction} ${Math.abs(change)}`} since ${formatMonth(previous.month)}`;
}

interface MonthlyReportProps {
  month: string;
  /** The whole history, newest first. */
  records: readonly ProgressRecord[];
  onChooseScenario: () => void;
}

export function MonthlyReport({ month, records, onChooseScenario }: MonthlyReportProps): ReactElement {
  const [snapshot, previousSnapshot] = computeMonthlySnapshots(records, getNextMonthStart(new Date(month)));
  if (snapshot?.month !== month) {
    return (
      <EmptyState
        icon={CalendarDays}
        title="No sessions that month"
        message="One five-minute conversation is enough to start your next report."
      >
        <Button label="Choose a situation" onPress={onChooseScenario} />
      </EmptyState>
    );
  }

  const { leadershipScore, axisAverages, sessionCount, minutes } = snapshot;
  const recordsToDate = records.filter((record) => getMonth(record.endedAt) <= month);
  const trendRecords = recordsToDate.slice(0, Math.min(sessionCount, RECENT_SESSION_COUNT)).reverse();
  return (
    <>
      <LeadershipScore
        score={leadershipScore}
        caption={describeScoreChange(snapshot, previousSnapshot)}
        sessionCount={recordsToDate.length}
        missingScoreCaption={`You had ${recordsToDate.length} by the end of the month.`}
      />
      <TrendGrid records={trendRecords} axisAverages={axisAverages} />
      <MetricsGrid sessionCount={sessionCount} minutes={minutes} bestAxis={findBestAxis(axisAverages)} />
      {sessionCount > RECENT_SESSION_COUNT && (
        <Text variant="caption" color="textMuted">
          The averages cover the whole month, and the lines its last {RECENT_SESSION_COUNT} sessions.
        </Text>
      )}
      <SuggestedScenario
        progress={computeProgress(records, playableScenarios, new Date())}
        records={records}
      />
    </>
  );
}
