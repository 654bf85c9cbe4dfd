import { mapAxes } from '@coach/domain/axis';
import type {
  CharacterModel,
  CharacterReply,
  ConversationContext,
  SafetyVerdict,
} from '@coach/domain/characterModel';
import type { Emotion } from '@coach/domain/reply';
import type { Scorecard } from '@coach/domain/scorecard';

type CannedLine = readonly [text: string, emotion: Emotion];

const OPENING_LINE: CannedLine = ['[sits down] You wanted to talk?', 'neutral'];
const REPLY_LINES: readonly CannedLine[] = [
  ['I’m not sure that’s fair. Can you give me an example?', 'guarded'],
  ['It’s been a difficult few weeks, you know.', 'defensive'],
  ['[pauses] All right. What do you need from me?', 'thoughtful'],
];
const TIP = 'Name the consequence before asking for agreement.';

export interface CannedModel extends CharacterModel {
  /** Sets the result of every later `classifySafety` call. */
  setSafetyVerdict(verdict: SafetyVerdict): void;
}

function getUserMessages({ transcript }: ConversationContext): string[] {
  return transcript.filter((turn) => turn.speaker === 'user').map((turn) => turn.text);
}

function createReply(exchangeCount: number): CharacterReply {
  const [text, emotion] = REPLY_LINES[(exchangeCount - 1) % REPLY_LINES.length] ?? OPENING_LINE;
  return {
    text,
    emotion,
    hint: {
      aim: `Say what you need in message ${exchangeCount + 1}.`,
      openingPhrase: 'I need…',
      fullLine: 'I need this fixed by Friday.',
    },
    dialogueActs: [],
    isFallback: false,
    goalAchieved: false,
    isConcluded: exchangeCount >= REPLY_LINES.length,
    annotations: `canned:${exchangeCount}`,
  };
}

/** The marks are fixed. The quotes come from `userMessages`, because the server rejects any others. */
function createCannedScorecard(userMessages: readonly string[]): Scorecard {
  const [firstMessage = '', secondMessage = firstMessage] = userMessages;
  return {
    clarity: 4,
    empathy: 3,
    firmness: 5,
    outcome: 3,
    highlights: [firstMessage, secondMessage],
    tip: TIP,
    headline: 'You held your position.',
    characterBelief: 'I know what is expected of me.',
    characterEmotion: 'thoughtful',
    goalAchieved: false,
    isHiddenFactDisclosed: false,
    axisDetails: mapAxes((axis) => ({
      criteria: [{ id: `${axis}.canned`, label: `You showed ${axis}`, isMet: true, quote: firstMessage }],
      cap: null,
    })),
    highlightDetails: [
      { caption: 'You came to the point', isPraise: true },
      { caption: 'You stayed with it', isPraise: true },
    ],
    tipDetail: {
      kind: 'improvement',
      axis: 'outcome',
      criterionId: 'outcome.canned',
      rule: TIP,
      userLine: firstMessage,
      betterLine: 'If this slips again, the launch slips. Can we agree on Friday?',
      demonstration: { precedingLine: OPENING_LINE[0], reply: 'Yes. Friday.', emotion: 'thoughtful' },
    },
    transcriptNotes: [{ exchangeIndex: 0, kind: 'stated', label: 'Stated your point' }],
    prepCard: {
      openingLine: firstMessage,
      bottomLine: 'I need this fixed by Friday.',
      pushbacks: [],
      nextStep: 'Check in on Monday.',
    },
  };
}

export function createCannedModel(): CannedModel {
  let safetyVerdict: SafetyVerdict = 'safe';
  return {
    generateReply: (context) => Promise.resolve(createReply(getUserMessages(context).length)),
    scoreTranscript: (context) => Promise.resolve(createCannedScorecard(getUserMessages(context))),
    classifySafety: () => Promise.resolve(safetyVerdict),
    setSafetyVerdict(verdict) {
      safetyVerdict = verdict;
    },
  };
}
