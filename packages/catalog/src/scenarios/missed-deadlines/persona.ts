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
  scenarioId: 'missed-deadlines',
  characterName: 'Carlos',
  coreMessage: 'said:lateReports|said:commitNoon',
  heldBy: 'now:askOwnership|now:askCommitment|now:noOvertime',
  interruptionFactor: 1,
  concepts,
  specificConcepts: ['report', 'late', 'tally', 'noon', 'client', 'dataSource', 'sales', 'favour'],
  hiddenFactPhrases: ['sales', 'side request', 'favours', 'brett'],
  intents: { ...statements, ...questions, ...mistakes },
  moves,
  reactions,
  agreedTerms: [
    [{ text: 'the report goes out by noon every Thursday' }],
    [{ when: 'said:warnEarly', text: 'I warn you early if it’s at risk' }],
    [
      { when: 'disclosed said:routeRequests', text: 'I can send sales to you' },
      { when: 'disclosed said:talkToSales', text: 'you back me with sales' },
      {
        when: 'disclosed said:declineSales|said:reportFirst|said:practiseNo|said:limitSales',
        text: 'sales don’t hold up the report',
      },
    ],
    [
      { when: 'core said:checkIn !said:sendStatus', text: 'we review progress {onDate:checkIn}' },
      { when: 'said:checkIn', text: 'we check in on how it’s going' },
    ],
  ],
  coaching,
  samples,
};
