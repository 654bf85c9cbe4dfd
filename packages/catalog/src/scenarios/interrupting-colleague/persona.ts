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
  scenarioId: 'interrupting-colleague',
  characterName: 'Dana',
  coreMessage: 'said:interrupted|said:threeTimes|said:letFinish',
  interruptionFactor: 2.5,
  concepts,
  specificConcepts: [
    'interrupt',
    'finish',
    'meeting',
    'count',
    'junior',
    'proposal',
    'quiet',
    'migration',
    'risk',
  ],
  hiddenFactPhrases: ['last project', 'previous project', 'blamed', 'kept quiet', 'scapegoat'],
  intents: { ...statements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [{ text: 'people finish before I speak' }],
    [
      { when: 'said:riskSlot', text: 'my concerns still get a hearing' },
      { when: 'said:writeItDown', text: 'I note my objections down' },
      { when: 'said:signal', text: 'we use a signal' },
      { when: 'said:messageMe', text: 'I pass worries on without cutting in' },
    ],
    [
      { when: 'said:rerun', text: 'the proposal gets another hearing' },
      { when: 'said:makeAmends', text: 'I follow up with them myself' },
    ],
    [
      { when: 'said:checkIn !said:startDate|word:dateOffset', text: 'we review it {onDate:checkIn}' },
      {
        when: 'now:checkIn date said:startDate !now:startDate|word:dateOffset',
        text: 'we check on it {onDate:checkIn}',
      },
      { when: 'said:checkIn', text: 'we review how it’s going' },
      { when: 'said:startDate !said:checkIn|said:migrationPlan', text: 'it starts {onDate:startDate}' },
    ],
  ],
  coaching,
  samples,
};
