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
  scenarioId: 'extra-work-request',
  characterName: 'Priya',
  coreMessage: 'said:decline|act:refusal',
  interruptionFactor: 0.8,
  concepts,
  specificConcepts: [
    'report',
    'launch',
    'history',
    'part',
    'tool',
    'learning',
    'resource',
    'manager',
    'extension',
  ],
  hiddenFactPhrases: ['reporting tool', 'the tool', 'never learned', 'the software'],
  intents: { ...statements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [{ text: 'the report stays with me' }],
    [
      { when: 'said:askExtension !said:askManager', text: 'I see about some more time' },
      { when: 'said:askManager', text: 'I brave a word with Joanna' },
      {
        when: 'said:askExpert !said:askManager|said:askExtension',
        text: 'I try for pointers from someone who knows',
      },
    ],
    [
      { when: 'said:teachLater said:scheduleLesson', text: 'our lesson goes in the diary' },
      { when: 'said:teachLater', text: 'you show me the ropes later on' },
      { when: 'said:shareGuide !said:teachLater', text: 'I do some swotting up' },
      { when: 'said:reuseOldReport !said:teachLater', text: 'I work from the old one' },
    ],
  ],
  coaching,
  samples,
};
