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
  scenarioId: 'first-underperformance',
  characterName: 'Jamie',
  coreMessage:
    'said:belowStandard|said:ticketGap|said:standard|said:serious|said:peerComparison|said:formalConsequence',
  interruptionFactor: 0.6,
  concepts,
  specificConcepts: ['ticket', 'bar', 'targetNumber', 'reopen', 'promotion', 'training', 'product', 'buddy'],
  hiddenFactPhrases: ['product training', 'missed the training', 'product course', 'embarrassed to ask'],
  intents: { ...statements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [
      { when: 'said:setTarget|said:reopenTarget', text: 'I’m below standard with a target to hit' },
      { text: 'I’m below standard' },
    ],
    [
      { when: 'said:offerTraining said:offerBuddy', text: 'I get training and a buddy' },
      { when: 'said:offerTraining', text: 'I do the training' },
      { when: 'said:offerBuddy !said:offerTraining', text: 'I get a buddy' },
      { when: 'said:offerCoaching !said:offerTraining', text: 'you go through tickets with me' },
      { when: 'said:offerMaterials|said:offerTime !said:offerTraining', text: 'I get help catching up' },
    ],
    [
      { when: 'said:reviewDate', text: 'the review’s in my diary' },
      { when: 'said:weeklyCheckIn !said:reviewDate', text: 'we check in regularly' },
    ],
  ],
  coaching,
  samples,
};
