import { playableScenarios } from '@coach/catalog/public';
import { isScenarioLocked, type PracticeAccess } from '@coach/domain/access';
import type { Scenario } from '@coach/domain/scenario';

export interface ScenarioGroup {
  title: string;
  scenarios: Scenario[];
  isLocked: boolean;
}

function createGroup(
  title: string,
  isMember: (scenario: Scenario) => boolean,
  isLocked = false,
): ScenarioGroup {
  return { title, scenarios: playableScenarios.filter(isMember), isLocked };
}

/** Groups by availability for a free user, and by audience for a Pro user. */
export function groupScenarios({ tier, rotation }: PracticeAccess): ScenarioGroup[] {
  const groups =
    tier === 'free'
      ? [
          createGroup('Free this week', ({ id }) => !isScenarioLocked(tier, rotation, id)),
          createGroup('More situations', ({ id }) => isScenarioLocked(tier, rotation, id), true),
        ]
      : [
          createGroup('Hard conversations', ({ group }) => group === 'original'),
          createGroup('For new managers', ({ group }) => group === 'newManager'),
        ];
  return groups.filter(({ scenarios }) => scenarios.length > 0);
}
