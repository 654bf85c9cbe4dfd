import type { PersonaScript } from '@coach/engine/persona/personaSchema';
import { acknowledgements } from './acknowledgements.ts';
import { card } from './card.ts';
import { coaching } from './coaching.ts';
import { concepts } from './concepts.ts';
import { mistakes } from './mistakes.ts';
import { moves } from './moves.ts';
import { offers } from './offers.ts';
import { questions } from './questions.ts';
import { reactions } from './reactions.ts';
import { samples } from './samples.ts';
import { statements } from './statements.ts';

export const persona: PersonaScript = {
  scenarioId: card.id,
  characterName: card.character.name,
  coreMessage: 'said:skippedReviews|said:everyProposal|said:ruleForAll',
  interruptionFactor: 1,
  concepts,
  specificConcepts: ['review', 'unreviewed', 'proposal', 'amount'],
  hiddenFactPhrases: ['applied for', 'your application', 'went for your job'],
  intents: { ...statements, ...offers, ...acknowledgements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [{ text: 'every proposal of mine is reviewed first' }],
    [{ when: 'said:chooseReviewer', text: 'they go to a reader I can respect' }],
    [{ when: 'said:fastReview', text: 'we keep the waiting short' }],
    [{ when: 'disclosed said:getFeedback', text: 'you see about my explanation' }],
    [
      { when: 'said:checkIn', text: 'we compare notes {onDate:checkIn}' },
      { when: 'said:checkIn', text: 'we compare notes again' },
    ],
  ],
  coaching,
  samples,
};
