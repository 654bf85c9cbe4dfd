import type { PersonaScript } from '@coach/engine/persona/personaSchema';
import { coaching } from './coaching.ts';
import { concepts } from './concepts.ts';
import { mistakes } from './mistakes.ts';
import { moves } from './moves.ts';
import { questions } from './questions.ts';
import { reactions } from './reactions.ts';
import { samples } from './samples.ts';
import { statements } from './statements.ts';

export const persona: PersonaScript = {
  scenarioId: 'dismissal',
  characterName: 'Martin',
  coreMessage: 'said:dismiss',
  interruptionFactor: 0.8,
  concepts,
  specificConcepts: [
    'dismissal',
    'plan',
    'target',
    'moreTime',
    'deal',
    'money',
    'family',
    'service',
    'endorsement',
  ],
  hiddenFactPhrases: [
    'told your family',
    'told my family',
    'told your wife',
    'wife doesn’t know',
    'family know',
  ],
  intents: { ...statements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [{ when: 'said:lastDay', text: 'I finish today' }, { text: 'I’m leaving the firm' }],
    [{ when: 'said:severancePay', text: 'I get eight weeks’ pay' }],
    [
      { when: 'said:hrMeeting', text: 'I see HR {onDate:hrMeeting}' },
      { when: 'said:hrMeeting', text: 'I see HR' },
    ],
    [{ when: 'disclosed', text: 'I tell Claire' }],
  ],
  coaching,
  samples,
};
