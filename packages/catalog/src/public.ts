import type { Scenario } from '@coach/domain/scenario';
import { card as dismissal } from './scenarios/dismissal/card.ts';
import { card as extraWorkRequest } from './scenarios/extra-work-request/card.ts';
import { card as interruptingColleague } from './scenarios/interrupting-colleague/card.ts';
import { card as mentorFeedback } from './scenarios/mentor-feedback/card.ts';
import { card as missedDeadlines } from './scenarios/missed-deadlines/card.ts';
import { card as withdrawnEmployee } from './scenarios/withdrawn-employee/card.ts';

/** Every scenario, retired ones included. The order within a group determines the weekly rotation. */
export const scenarios: readonly Scenario[] = [
  dismissal,
  interruptingColleague,
  extraWorkRequest,
  withdrawnEmployee,
  missedDeadlines,
  mentorFeedback,
];

export const playableScenarios: readonly Scenario[] = scenarios.filter((scenario) => !scenario.isRetired);

export function findScenario(scenarioId: string): Scenario | undefined {
  return scenarios.find((scenario) => scenario.id === scenarioId);
}

export { internationalSupportLines, supportByRegion } from './supportLines/directory.ts';
export { getSupportLineUrl, type SupportLine } from './supportLines/supportLine.ts';
