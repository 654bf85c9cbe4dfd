import { findScenario } from '@coach/catalog/public';
import type { Progress, ProgressRecord } from '@coach/domain/progress';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AXIS_LABELS } from '../../components/labels.ts';
import { ScenarioCard } from '../../components/ScenarioCard.tsx';
import { Section } from '../../ui/Section.tsx';
import { formatSessionDate } from './formatSession.ts';

interface SuggestedScenarioProps {
  progress: Progress;
  /** Newest first. */
  records: readonly ProgressRecord[];
}

export function SuggestedScenario({ progress, records }: SuggestedScenarioProps): ReactElement | null {
  const navigation = useNavigation();
  const scenario = findScenario(progress.axisSummary?.suggestedScenarioId ?? '');
  if (!scenario) return null;

  const lastRecord = records.find((record) => record.scenarioId === scenario.id);
  return (
    <Section title={`Work on ${AXIS_LABELS[scenario.taughtAxis]} next`}>
      <ScenarioCard
        scenario={scenario}
        description={
          lastRecord
            ? `Last practised on ${formatSessionDate(lastRecord.endedAt)}`
            : 'Not in your history yet'
        }
        onPress={() => navigation.navigate('Setup', { scenarioId: scenario.id })}
      />
    </Section>
  );
}
