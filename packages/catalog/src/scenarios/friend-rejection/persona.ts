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
  scenarioId: 'friend-rejection',
  characterName: 'Mia',
  coreMessage: 'said:rejection',
  heldBy:
    'afterPushback now:meantIt|now:sorryMisled|now:friendshipMatters|now:offerProject|now:offerGrowth|now:stayPlease|now:followThrough|now:rebuildTrust',
  interruptionFactor: 0.6,
  concepts,
  specificConcepts: [
    'role',
    'otherCandidate',
    'experience',
    'technical',
    'project',
    'friendship',
    'family',
    'announcement',
  ],
  hiddenFactPhrases: ['told your family', 'told my family', 'told your parents', 'as a promise'],
  intents: { ...statements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [
      { when: 'said:experienceGap', text: 'I missed out on experience of leading' },
      { text: 'I didn’t get it' },
    ],
    [
      { when: 'said:offerProject', text: 'running a project is the way forward' },
      { when: 'said:offerCoaching !said:offerProject', text: 'there’s guidance on offer' },
      { when: 'said:offerPlan !said:offerProject', text: 'we make a plan' },
      { when: 'said:offerTraining !said:offerProject', text: 'training’s an option' },
      { when: 'said:offerFeedback !said:offerProject', text: 'I can have proper feedback' },
      {
        when: 'said:offerGrowth !said:offerProject|said:offerCoaching|said:offerPlan|said:offerTraining|said:offerFeedback',
        text: 'you’ll help me work on it',
      },
    ],
    [{ when: 'said:noPromise', text: 'nothing’s promised' }],
    [
      { when: 'said:followUp', text: 'we talk {onDate:followUp}' },
      { when: 'said:followUp', text: 'we talk again' },
    ],
    [{ when: 'disclosed', text: 'I’ve a call to make to Mum' }],
  ],
  coaching,
  samples,
};
