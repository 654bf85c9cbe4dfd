import type { PersonaScript } from '@coach/engine/persona/personaSchema';
import { persona as dismissal } from './scenarios/dismissal/persona.ts';
import { persona as extraWorkRequest } from './scenarios/extra-work-request/persona.ts';
import { persona as interruptingColleague } from './scenarios/interrupting-colleague/persona.ts';
import { persona as mentorFeedback } from './scenarios/mentor-feedback/persona.ts';
import { persona as missedDeadlines } from './scenarios/missed-deadlines/persona.ts';
import { persona as withdrawnEmployee } from './scenarios/withdrawn-employee/persona.ts';

export const personas: readonly PersonaScript[] = [
  dismissal,
  interruptingColleague,
  extraWorkRequest,
  withdrawnEmployee,
  missedDeadlines,
  mentorFeedback,
];
