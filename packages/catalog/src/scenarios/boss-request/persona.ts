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
  scenarioId: 'boss-request',
  characterName: 'Victor',
  coreMessage: 'said:notBoth|act:refusal',
  heldBy:
    'now:dashboardLater|now:swapOrder|now:offerNumbers|now:offerSmaller|now:verifyFigures|now:helpExplain',
  interruptionFactor: 1.3,
  concepts,
  specificConcepts: ['dashboard', 'migration', 'team', 'overtime', 'numbers', 'board', 'smaller', 'monthEnd'],
  hiddenFactPhrases: ['three numbers', 'three figures', 'the board', 'board meeting'],
  intents: { ...statements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [{ text: 'the migration goes first' }],
    [
      {
        when: 'disclosed said:offerNumbers|said:offerSmaller',
        text: 'I get my three numbers',
      },
      { when: 'said:offerNumbers|said:offerSmaller', text: 'I get something small meanwhile' },
    ],
    [{ when: 'said:dashboardLater', text: 'the dashboard follows' }, { text: 'the dashboard waits' }],
    [
      { when: 'core said:followUp', text: 'we’re back in touch {onDate:followUp}' },
      { when: 'said:deliveryDate', text: 'I hear from you {onDate:deliveryDate}' },
      { when: 'said:deliveryDate', text: 'we keep to your timetable' },
      { when: 'said:followUp', text: 'we stay in touch' },
      { when: 'said:confirmInWriting', text: 'you confirm the plan' },
      { when: 'said:sendDefinitions', text: 'I send you the details' },
      { when: 'said:tellStakeholders', text: 'I do the announcing' },
    ],
  ],
  coaching,
  samples,
};
