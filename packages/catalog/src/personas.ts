import type { PersonaScript } from '@coach/engine/persona/personaSchema';
import { persona as bossRequest } from './scenarios/boss-request/persona.ts';
import { persona as cancelledProject } from './scenarios/cancelled-project/persona.ts';
import { persona as creditTaking } from './scenarios/credit-taking/persona.ts';
import { persona as dismissal } from './scenarios/dismissal/persona.ts';
import { persona as extraWorkRequest } from './scenarios/extra-work-request/persona.ts';
import { persona as firstUnderperformance } from './scenarios/first-underperformance/persona.ts';
import { persona as friendRejection } from './scenarios/friend-rejection/persona.ts';
import { persona as interruptingColleague } from './scenarios/interrupting-colleague/persona.ts';
import { persona as lateNightBoundary } from './scenarios/late-night-boundary/persona.ts';
import { persona as mentorFeedback } from './scenarios/mentor-feedback/persona.ts';
import { persona as missedDeadlines } from './scenarios/missed-deadlines/persona.ts';
import { persona as raiseRefusal } from './scenarios/raise-refusal/persona.ts';
import { persona as withdrawnEmployee } from './scenarios/withdrawn-employee/persona.ts';

export const personas: readonly PersonaScript[] = [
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
