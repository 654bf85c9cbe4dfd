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
  scenarioId: 'cancelled-project',
  characterName: 'Nadia',
  coreMessage: 'said:cancelled',
  heldBy: 'afterPushback now:ackAnger|now:ackEffort|now:sorryProcess',
  interruptionFactor: 1.2,
  concepts,
  specificConcepts: ['project', 'cancellation', 'billing', 'sacrifice', 'pair', 'redundancy', 'extension'],
  hiddenFactPhrases: ['turned down', 'turning down', 'turning them down', 'other roles', 'other offers'],
  intents: { ...statements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [{ when: '!said:findRoles', text: 'the rebuild is over' }],
    [
      {
        when: 'said:tellTogether !said:tellAlone|said:twoFirst|said:proposeTime|said:prepare',
        text: 'we both face the team {onDate:tellTogether}',
      },
      { when: 'said:tellTogether !said:tellAlone', text: 'we’re both there when the team hears' },
      { when: 'said:tellMyself !said:tellTogether', text: 'you speak to the team with me there' },
      { when: 'said:youTell !said:tellTogether|said:tellMyself', text: 'I speak to the team' },
    ],
    [{ when: 'disclosed said:twoFirst', text: 'Omar and Beth get a proper conversation' }],
    [{ when: 'said:findRoles', text: 'you see what can be done for my people' }],
    [{ when: 'said:checkIn', text: 'we can talk again {onDate:checkIn}' }],
  ],
  coaching,
  samples,
};
