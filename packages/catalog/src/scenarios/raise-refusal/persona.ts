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
      { when: 'said:offerLead said:offerTraining', text: 'I get the platform lead with training' },
      { when: 'said:offerLead', text: 'I lead the platform' },
      { when: 'said:offerTraining', text: 'I get a training budget' },
    ],
    [
      { when: 'said:offerCase said:payReview', text: 'my pay gets checked for the April case' },
      { when: 'said:offerCase', text: 'you write my case for April' },
      { when: 'said:payReview', text: 'you look into how my pay compares' },
    ],
    [
      { when: 'said:setDate', text: 'we have a checkpoint {onDate:setDate}' },
      { when: 'said:setDate', text: 'we keep the date we’ve set' },
    ],
  ],
  coaching,
  samples,
};
