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
  coreMessage: 'said:claimedWork|said:nameRemoved|said:myWork|said:noMention',
  heldBy: 'now:retract|now:easyFix',
  interruptionFactor: 1,
  concepts,
  specificConcepts: ['work', 'deck', 'leaders', 'correction', 'recognition', 'proof', 'visibility'],
  hiddenFactPhrases: ['visible', 'visibility', 'his manager told'],
  intents: { ...statements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [
      { when: 'core said:deadline', text: 'I tell leadership {onDate:deadline} that the analysis was yours' },
      {
        when: 'said:deadline',
        text: 'I tell leadership by our deadline that the analysis was yours',
      },
      { when: '!said:deadline', text: 'I tell leadership the analysis was yours' },
    ],
    [{ when: 'said:seeDraft !now:seeDraft', text: 'you see it first' }],
    [{ when: 'said:copyMe|word:carbonCopy', text: 'you’re copied in' }],
    [{ when: 'said:restoreName', text: 'your name goes back on the deck' }],
  ],
  coaching,
  samples,
};
