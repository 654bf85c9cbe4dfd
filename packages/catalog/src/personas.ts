import type { PersonaScript } from '@coach/engine/persona/personaSchema';
import { persona as extraWorkRequest } from './scenarios/extra-work-request/persona.ts';
import { persona as mentorFeedback } from './scenarios/mentor-feedback/persona.ts';

export const personas: readonly PersonaScript[] = [extraWorkRequest, mentorFeedback];
