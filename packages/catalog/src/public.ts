import type { Scenario } from '@coach/domain/scenario';
import { card as bossRequest } from './scenarios/boss-request/card.ts';
import { card as cancelledProject } from './scenarios/cancelled-project/card.ts';
import { card as creditTaking } from './scenarios/credit-taking/card.ts';
import { card as dismissal } from './scenarios/dismissal/card.ts';
import { card as extraWorkRequest } from './scenarios/extra-work-request/card.ts';
import { card as firstUnderperformance } from './scenarios/first-underperformance/card.ts';
import { card as friendRejection } from './scenarios/friend-rejection/card.ts';
import { card as interruptingColleague } from './scenarios/interrupting-colleague/card.ts';
import { card as lateNightBoundary } from './scenarios/late-night-boundary/card.ts';
import { card as mentorFeedback } from './scenarios/mentor-feedback/card.ts';
import { card as missedDeadlines } from './scenarios/missed-deadlines/card.ts';
import { card as raiseRefusal } from './scenarios/raise-refusal/card.ts';
import { card as withdrawnEmployee } from './scenarios/withdrawn-employee/card.ts';

/** Every scenario, retired ones included. The order within a group determines the weekly rotation. */
export const scenarios: readonly Scenario[] = [
  dismissal,
  interruptingColleague,
  extraWorkRequest,
  withdrawnEmployee,
  missedDeadlines,
  raiseRefusal,
  creditTaking,
  cancelledProject,
  mentorFeedback,
  lateNightBoundary,
  bossRequest,
  firstUnderperformance,
  friendRejection,
];

export const playableScenarios: readonly Scenario[] = scenarios.filter((scenario) => !scenario.isRetired);

export function findScenario(scenarioId: string): Scenario | undefined {
  return scenarios.find((scenario) => scenario.id === scenarioId);
}

export { internationalSupportLines, supportByRegion } from './supportLines/directory.ts';
export { getSupportLineUrl, type SupportLine } from './supportLines/supportLine.ts';
