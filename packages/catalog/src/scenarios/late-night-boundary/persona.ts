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
  scenarioId: 'late-night-boundary',
  characterName: 'Sam',
  coreMessage: 'said:boundary|said:hours',
  heldBy: 'now:softRefusal|word:reluctance',
  interruptionFactor: 0.5,
  concepts,
  specificConcepts: ['night', 'contact', 'outage', 'daytime', 'seven', 'incident', 'rest', 'checkIn'],
  hiddenFactPhrases: ['bad call', 'last year', 'afraid to decide', 'decide alone', 'invoicing'],
  intents: { ...statements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [
      { when: 'said:hours word:seven word:eight', text: 'I leave you be from seven till eight' },
      { when: 'said:hours', text: 'I keep to your hours' },
      { text: 'I leave your evenings alone' },
    ],
    [
      { when: 'said:exception word:customer', text: 'I only ring late for a customer outage' },
      { when: 'said:exception', text: 'I only ring late if something’s really down' },
    ],
    [
      { when: 'said:checkIn', text: 'my questions wait for our catch-up' },
      { when: 'said:daytimeAccess !said:checkIn', text: 'my questions wait for the daytime' },
    ],
    [{ when: 'said:reviewLater', text: 'we take stock {onDate:reviewLater}' }],
  ],
  coaching,
  samples,
};
