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
    'said:belowStandard|said:ticketGap|said:lowVolume|said:standard|said:serious|said:peerComparison|said:formalConsequence',
  interruptionFactor: 0.6,
  concepts,
  specificConcepts: ['ticket', 'bar', 'targetNumber', 'reopen', 'promotion', 'training', 'product', 'buddy'],
  hiddenFactPhrases: ['product training', 'missed the training', 'product course', 'embarrassed to ask'],
  intents: { ...statements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [
      { when: 'said:setTarget said:reopenTarget', text: 'I get my tickets up and my reopens down' },
      { when: 'said:stagedTarget !said:reopenTarget', text: 'I build up to the standard' },
      { when: 'said:setTarget|said:reopenTarget !said:stagedTarget', text: 'I’ve got a target to hit' },
      { text: 'my numbers have to come up' },
    ],
    [
      { when: 'said:offerTraining said:offerBuddy', text: 'I get the training plus someone to learn from' },
      {
        when: 'said:offerTraining said:offerCoaching !said:offerBuddy',
        text: 'I get the training plus help with my tickets',
      },
      { when: 'said:offerTraining', text: 'I’m doing the training' },
      { when: 'said:offerBuddy !said:offerTraining', text: 'I get someone to learn from' },
      { when: 'said:offerCoaching !said:offerTraining', text: 'I get help with my tickets' },
      { when: 'said:offerMaterials|said:offerTime !said:offerTraining', text: 'I get help catching up' },
    ],
    [
      {
        when: 'now:reviewDate date !word:dateOffset|word:recurrence',
        text: 'we review it {onDate:reviewDate}',
      },
      { when: 'said:reviewDate said:weeklyCheckIn', text: 'we meet to review how it’s going' },
      { when: 'said:reviewDate', text: 'the review’s in my diary' },
      { when: 'said:weeklyCheckIn !said:reviewDate', text: 'we check in on how it’s going' },
    ],
  ],
  coaching,
  samples,
};
