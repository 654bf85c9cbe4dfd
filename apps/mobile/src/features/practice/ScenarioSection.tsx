import type { Scenario } from '@coach/domain/scenario';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useHardestDifficulty } from '../../api/history.ts';
import { DIFFICULTY_LABELS } from '../../components/labels.ts';
import { ScenarioCard } from '../../components/ScenarioCard.tsx';
import { useTier } from '../../services/billing/useEntitlement.ts';
import { Section } from '../../ui/Section.tsx';
import type { ScenarioGroup } from './groupScenarios.ts';

const ScenarioItem = memo(function ScenarioItem({
  scenario,
  isLocked,
}: {
  scenario: Scenario;
  isLocked: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const tier = useTier();
  const hardestDifficulty = useHardestDifficulty(scenario.id);
  const setupParams = { scenarioId: scenario.id };
  return (
    <ScenarioCard
      scenario={scenario}
      isLocked={isLocked}
      achievement={
        tier === 'pro' && hardestDifficulty
          ? `Goal reached on ${DIFFICULTY_LABELS[hardestDifficulty]}`
          : undefined
      }
      onPress={() =>
        isLocked
          ? navigation.navigate('Paywall', { continueTo: setupParams })
          : navigation.navigate('Setup', setupParams)
      }
    />
  );
});

export function ScenarioSection({ title, scenarios, isLocked }: ScenarioGroup): ReactElement {
  return (
    <Section title={title}>
      {scenarios.map((scenario) => (
        <ScenarioItem key={scenario.id} scenario={scenario} isLocked={isLocked} />
      ))}
    </Section>
  );
}
