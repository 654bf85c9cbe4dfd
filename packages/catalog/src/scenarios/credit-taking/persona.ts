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
  scenarioId: 'credit-taking',
  characterName: 'Greg',
  coreMessage: 'said:claimedWork|said:nameRemoved|said:myWork',
  interruptionFactor: 1,
  concepts,
  specificConcepts: ['work', 'deck', 'leaders', 'correction', 'recognition', 'proof', 'visibility'],
  hiddenFactPhrases: ['visible', 'visibility', 'his manager told'],
  intents: { ...statements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [{ text: 'I tell the leadership team the analysis was yours' }],
    [
      { when: 'said:deadline said:correction', text: 'the email goes {onDate:deadline}' },
      { when: 'said:deadline', text: 'the email goes this week' },
    ],
    [
      { when: 'said:restoreName', text: 'your name goes back on the deck' },
      { when: 'said:copyMe', text: 'you’re copied in' },
      { when: 'said:helpDraft', text: 'we word it together' },
    ],
  ],
  coaching,
  samples,
};
