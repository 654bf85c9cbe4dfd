import { mapAxes } from '@coach/domain/axis';

/** A saved session of one exchange that lasted a minute. `marks` are clarity, empathy, firmness and outcome. */
export function createSavedSession(
  number,
  { marks = [4, 3, 2, 3], goalAchieved = true, tipRule = 'Say no once.', ...sessionFields } = {},
) {
  const endedAt = sessionFields.endedAt ?? new Date(Date.UTC(2026, 2, 10, 12, number)).toISOString();
  const startedAt = new Date(Date.parse(endedAt) - 60_000).toISOString();
  const [clarity, empathy, firmness, outcome] = marks;
  const userLine = 'I can’t take it on; "no" is my answer 🙂';
  return {
    session: {
      id: `session-${number}`,
      userId: 'user-0001',
      scenarioId: 'extra-work-request',
      difficulty: 'realistic',
      mode: 'text',
      status: 'scored',
      tier: 'pro',
      startedAt,
      endedAt,
      endReason: 'wrapUp',
      exchangeLimit: 12,
      exchangesUsed: 1,
      rewindUsed: false,
      isSaved: true,
      version: 4,
      ...sessionFields,
    },
    turns: [
      {
        id: 'turn-0000',
        index: 0,
        speaker: 'character',
        text: 'Have you got a minute?',
        emotion: 'hopeful',
        createdAt: startedAt,
      },
      { id: 'turn-0001', index: 1, speaker: 'user', text: userLine, emotion: null, createdAt: endedAt },
      {
        id: 'turn-0002',
        index: 2,
        speaker: 'character',
        text: 'Not even the charts?',
        emotion: 'surprised',
        createdAt: endedAt,
      },
    ],
    scorecard: {
      clarity,
      empathy,
      firmness,
      outcome,
      goalAchieved,
      highlights: ['I can’t take it on', 'my answer'],
      tip: tipRule,
      headline: 'You held your no',
      characterBelief: 'I need to ask someone else.',
      characterEmotion: 'resigned',
      isHiddenFactDisclosed: false,
      axisDetails: mapAxes(() => ({ criteria: [], cap: null })),
      highlightDetails: [
        { caption: 'A plain no.', isPraise: true },
        { caption: 'You owned it.', isPraise: true },
      ],
      tipDetail: {
        kind: 'improvement',
        axis: 'firmness',
        criterionId: 'held',
        rule: tipRule,
        userLine,
        betterLine: 'It’s a no from me.',
        demonstration: { precedingLine: 'Have you got a minute?', reply: 'Understood.', emotion: 'resigned' },
      },
      transcriptNotes: [],
      prepCard: {
        openingLine: 'I can’t take this on.',
        bottomLine: 'None of it.',
        pushbacks: [],
        nextStep: 'Suggest asking the team lead.',
      },
    },
  };
}

/** Route handlers over an in-memory change log. An entry is a saved session or the id of a deleted one. */
export function createHistoryHandlers(changeLog, pageSize = 100) {
  return {
    getHistoryChanges({ query }) {
      const page = changeLog.slice(query.cursor, query.cursor + pageSize);
      const cursor = query.cursor + page.length;
      return {
        savedSessions: page.filter((change) => typeof change !== 'string'),
        deletedSessionIds: page.filter((change) => typeof change === 'string'),
        cursor,
        hasMore: cursor < changeLog.length,
      };
    },
    deleteSavedSession({ params }) {
      changeLog.push(params.sessionId);
    },
  };
}
