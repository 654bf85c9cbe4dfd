import type { PersonaScript } from '@coach/engine/persona/personaSchema';
import { coaching } from './coaching.ts';
import { concepts } from './concepts.ts';
import { mistakes } from './mistakes.ts';
import { moves } from './moves.ts';
import { questions } from './questions.ts';
import { reactions } from './reactions.ts';
import { samples } from './samples.ts';
import { statements } from './statements.ts';

const intents = { ...statements, ...questions, ...mistakes };

/** Tom's pushbacks are evasions, so every probe and acknowledgement counts as a hold. */
const listeningFlags = Object.entries(intents)
  .filter(([, { kind }]) => kind === 'probe' || kind === 'acknowledgement')
  .map(([intentId]) => `now:${intentId}`);

export const persona: PersonaScript = {
  scenarioId: 'withdrawn-employee',
  characterName: 'Tom',
  coreMessage: 'said:noticeChange|said:notFine|disclosed',
  heldBy: ['act:silence', 'act:openQuestion', 'act:empathy', 'act:reflection', ...listeningFlags].join('|'),
  interruptionFactor: 0,
  concepts,
  specificConcepts: ['withdrawn', 'change', 'camera', 'review', 'terse', 'checkout', 'email', 'upcoming'],
  hiddenFactPhrases: ['checkout', 'email', 'redesign', 'leah'],
  intents,
  moves,
  reactions,
  agreedTerms: [
    [
      { when: 'said:returnToReviews', text: 'I start joining in again' },
      { when: 'said:cameraOn !said:returnToReviews', text: 'I show my face again' },
    ],
    [
      { when: 'said:tellFirst', text: 'you tell me first next time' },
      { when: 'said:creditPublicly', text: 'you say a word to the team' },
      {
        when: 'said:involveHim !said:tellFirst|said:creditPublicly|said:nextProject',
        text: 'we see what I can add to checkout',
      },
    ],
    [{ when: 'said:nextProject', text: 'we look at a next project for me' }],
    [
      { when: 'said:followUp', text: 'we talk {onDate:followUp}' },
      { when: 'said:followUp', text: 'we talk again' },
      { when: 'said:bringIdeas', text: 'I give it some thought' },
    ],
  ],
  coaching,
  samples,
};
