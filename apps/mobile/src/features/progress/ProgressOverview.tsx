import { findScenario, playableScenarios } from '@coach/catalog/public';
import { computeMonthlySnapshots, computeProgress, type ProgressRecord } from '@coach/domain/progress';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { AXIS_LABELS } from '../../components/labels.ts';
import { ScenarioCard } from '../../components/ScenarioCard.tsx';
import { Section } from '../../ui/Section.tsx';
import { formatSessionDate } from './formatSession.ts';
import { MonthlyReportList } from './MonthlyReportList.tsx';
import { ProgressFigures } from './ProgressFigures.tsx';

interface ProgressOverviewProps {
  /** Newest first. */
  records: readonly ProgressRecord[];
  now: Date;
}

export function ProgressOverview({ records, now }: ProgressOverviewProps): ReactElement {
  const navigation = useNavigation();
  const progress = useMemo(() => computeProgress(records, playableScenarios, now), [records, now]);
  const snapshots = useMemo(() => computeMonthlySnapshots(records, now), [records, now]);
  const scenario = findScenario(progress.axisSummary?.suggestedScenarioId ?? '');
  const lastRecord = records.find((record) => record.scenarioId === scenario?.id);

  return (
    <>
      <ProgressFigures progress={progress} />
      {scenario && (
        <Section title={`Work on ${AXIS_LABELS[scenario.taughtAxis]} next`}>
          <ScenarioCard
            scenario={scenario}
            description={
              lastRecord
                ? `Last practised on ${formatSessionDate(lastRecord.endedAt)}`
                : 'You haven’t tried this one yet'
            }
            onPress={() => navigation.navigate('Setup', { scenarioId: scenario.id })}
          />
        </Section>
      )}
      {snapshots.length > 0 && <MonthlyReportList snapshots={snapshots} />}
    </>
  );
}
