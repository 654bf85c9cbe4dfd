import { playableScenarios } from '@coach/catalog/public';
import { computeMonthlySnapshots, computeProgress, type ProgressRecord } from '@coach/domain/progress';
import { useFocusEffect } from '@react-navigation/native';
import { startOfMinute } from 'date-fns/startOfMinute';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { MonthlyReportList } from './MonthlyReportList.tsx';
import { ProgressFigures } from './ProgressFigures.tsx';
import { SuggestedScenario } from './SuggestedScenario.tsx';

function getCurrentMinuteMs(): number {
  return startOfMinute(Date.now()).getTime();
}

/** A tab stays mounted for days, so the time is read on each focus. Rounding spares the first focus a render. */
function useFocusTime(): Date {
  const [focusTimeMs, setFocusTimeMs] = useState(getCurrentMinuteMs);
  useFocusEffect(useCallback(() => setFocusTimeMs(getCurrentMinuteMs()), []));
  return new Date(focusTimeMs);
}

interface ProgressOverviewProps {
  /** Newest first. */
  records: readonly ProgressRecord[];
}

export const ProgressOverview = memo(function ProgressOverview({
  records,
}: ProgressOverviewProps): ReactElement {
  const now = useFocusTime();
  const progress = computeProgress(records, playableScenarios, now);
  const snapshots = computeMonthlySnapshots(records, now);
  return (
    <>
      <ProgressFigures progress={progress} />
      <SuggestedScenario progress={progress} records={records} />
      {snapshots.length > 0 && <MonthlyReportList snapshots={snapshots} />}
    </>
  );
});
