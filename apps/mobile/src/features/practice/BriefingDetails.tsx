import type { Scenario } from '@coach/domain/scenario';
import type { ReactElement } from 'react';
import { useLastTip } from '../../api/history.ts';
import { useTier } from '../../services/billing/useEntitlement.ts';
import { Card } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { ScenarioHeader } from './ScenarioHeader.tsx';

export function BriefingDetails({ scenario }: { scenario: Scenario }): ReactElement {
  const tier = useTier();
  const lastTip = useLastTip(scenario.id);
  const { name, portrait } = scenario.character;
  return (
    <>
      <ScenarioHeader portrait={portrait} title={`You’re meeting ${name}`} description={scenario.persona} />
      <Card>
        <Text role="heading" variant="label" color="textMuted">
          The situation
        </Text>
        <Text variant="bodyStrong">{scenario.userRole}</Text>
        <Text>{scenario.briefing}</Text>
      </Card>
      <Card tone="primaryContainer">
        <Text role="heading" variant="label" color="primary">
          Your goal
        </Text>
        <Text variant="heading">{scenario.goal}</Text>
      </Card>
      {tier === 'pro' && lastTip && (
        <Card>
          <Text role="heading" variant="label" color={lastTip.axis}>
            Your tip from last time
          </Text>
          <Text variant="bodyStrong">{lastTip.rule}</Text>
          <Text variant="quote">“{lastTip.betterLine}”</Text>
        </Card>
      )}
    </>
  );
}
