import { mapAxes } from '@coach/domain/axis';
import { applyActivation, applyExchange, createBriefingSession } from '@coach/domain/sessionRules';

export const SESSION_ID = 'session-0001';
export const SESSION_TIME = new Date('2027-01-05T09:00:00.000Z');
export const HINT = {
  aim: 'Say no plainly.',
  openingPhrase: 'I can’t take…',
  fullLine: 'I can’t take it on this week.',
};

function createTurn(id, index, speaker, text) {
  return {
    id,
    index,
    speaker,
    text,
    emotion: speaker === 'user' ? null : 'hopeful',
    createdAt: SESSION_TIME.toISOString(),
  };
}

/** The reply to the nth message is "Reply n". */
export function addExchange(state, { messageId, text }) {
  const session = applyExchange(state.session, SESSION_TIME);
  const count = session.exchangesUsed;
  const reply = createTurn(`reply-000${count}`, 2 * count, 'character', `Reply ${count}`);
  return {
    ...state,
    session,
    turns: [...state.turns, createTurn(messageId, 2 * count - 1, 'user', text), reply],
  };
}

export function createSessionState({ tier = 'free', mode = 'text', exchangeCount = 0 } = {}) {
  const fields = {
    id: SESSION_ID,
    userId: 'user-0001',
    scenarioId: 'extra-work-request',
    difficulty: 'realistic',
    mode,
    tier,
  };
  let state = {
    session: applyActivation(createBriefingSession(fields, SESSION_TIME), tier, SESSION_TIME),
    turns: [createTurn('opening-line', 0, 'character', '[Leans in] Got a second?')],
    hint: HINT,
    isConcluded: false,
  };
  for (let count = 1; count <= exchangeCount; count++) {
    state = addExchange(state, { messageId: `message-${count}`, text: `Message ${count}` });
  }
  return state;
}

export function createScorecard(overrides = {}) {
  return {
    clarity: 4,
    empathy: 3,
    firmness: 2,
    outcome: 2,
    highlights: ['Message 1', 'Message 2'],
    highlightDetails: [
      { caption: 'A plain no.', isPraise: true },
      { caption: 'You held it.', isPraise: true },
    ],
    tip: 'Give the same answer again.',
    headline: 'You held it, then left the door open',
    characterBelief: 'I think I still have a chance.',
    characterEmotion: 'hopeful',
    goalAchieved: false,
    isHiddenFactDisclosed: false,
    axisDetails: mapAxes((axis) => ({
      criteria: [
        { id: `${axis}-met`, label: `First ${axis} criterion`, isMet: true, quote: 'Message 1' },
        { id: `${axis}-unmet`, label: `Second ${axis} criterion`, isMet: false, quote: null },
      ],
      cap: axis === 'firmness' ? { maximumMark: 2, reason: 'You gave way', quote: 'Message 2' } : null,
    })),
    tipDetail: {
      kind: 'improvement',
      axis: 'firmness',
      criterionId: 'firmness-unmet',
      rule: 'Give the same answer again.',
      userLine: 'Message 2',
      betterLine: 'It’s still a no from me.',
      demonstration: { precedingLine: 'Reply 1', reply: 'Fair enough.', emotion: 'resigned' },
    },
    transcriptNotes: [{ exchangeIndex: 1, kind: 'gaveWay', label: 'You gave way here' }],
    prepCard: {
      openingLine: 'I can’t take it on.',
      bottomLine: 'None of the report.',
      pushbacks: [{ pushback: 'Just the charts?', answer: 'Not the charts either.', isOwnAnswer: true }],
      nextStep: 'Suggest that she asks her manager.',
    },
    ...overrides,
  };
}
