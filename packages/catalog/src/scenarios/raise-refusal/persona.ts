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
  scenarioId: 'raise-refusal',
  characterName: 'Aisha',
  coreMessage: 'said:noRaise',
  interruptionFactor: 0.7,
  concepts,
  specificConcepts: [
    'raise',
    'budget',
    'april',
    'platform',
    'training',
    'promotion',
    'newHire',
    'gap',
    'otherOffer',
  ],
  hiddenFactPhrases: ['new hire', 'ollie', 'no other offer', 'pay gap', 'earns more', 'bluff'],
  intents: { ...statements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [{ text: 'there’s no rise for now' }],
    [
      { when: 'said:offerLead said:offerTraining', text: 'the platform lead is on offer with training' },
      { when: 'said:offerLead', text: 'the platform lead is on offer' },
      { when: 'said:offerTraining', text: 'training is on offer' },
    ],
    [
      { when: 'said:offerCase said:payReview', text: 'my pay gets a look alongside the April case' },
      { when: 'said:offerCase', text: 'you write my case for April' },
      { when: 'said:payReview', text: 'you look into how my pay compares' },
    ],
    [
      { when: 'said:setDate', text: 'the next step is {onDate:setDate}' },
      { when: 'said:setDate', text: 'we follow this up' },
    ],
  ],
  coaching,
  samples,
};
