import { isDeepStrictEqual } from 'node:util';
import type { Turn } from '@coach/domain/session';
import type { Account, Deployment } from '../harness/deployment.ts';
import { type SessionLog, SESSIONS_PER_USER } from './playUser.ts';

interface StoredSession {
  id: string;
  status: string;
  exchangesUsed: number;
  hasScorecard: boolean;
  /** All turns after the opening line, rewound ones included. */
  turns: (Pick<Turn, 'id' | 'index' | 'text'> & { rewound: boolean })[];
}

const SESSIONS_SQL = `
  select id, status, exchanges_used as "exchangesUsed",
    exists (select from scorecards where session_id = sessions.id) as "hasScorecard",
    array(
      select json_build_object('id', id, 'index', index, 'text', text, 'rewound', rewound)
      from turns where session_id = sessions.id and index > 0 order by index
    ) as turns
  from sessions where user_id = $1 and status <> 'briefing'`;

const COUNTERS_SQL = `
  select saved_session_count as "savedSessionCount", history_revision as "historyRevision",
    (select coalesce(sum(sessions_started), 0)::int from monthly_usage where user_id = $1) as "chargedSessionCount"
  from users where id = $1`;

function describeMismatch(subject: string, actual: unknown, expected: unknown): string[] {
  return isDeepStrictEqual(actual, expected)
    ? []
    : [`${subject}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`];
}

function checkSession(
  { sessionId, exchanges }: SessionLog,
  storedSession: StoredSession | undefined,
): string[] {
  const expectedSession: StoredSession = {
    id: sessionId,
    status: 'scored',
    exchangesUsed: exchanges.length,
    hasScorecard: true,
    turns: exchanges.flatMap(({ acknowledgements: [turns = []], isRewound }) =>
      turns.map(({ id, index, text }) => ({ id, index, text, rewound: isRewound })),
    ),
  };
  return [
    ...describeMismatch(`session ${sessionId}`, storedSession, expectedSession),
    ...exchanges.flatMap(({ acknowledgements: [firstTurns, ...duplicates] }) =>
      duplicates.flatMap((turns) =>
        describeMismatch(`duplicate response in ${sessionId}`, turns, firstTurns),
      ),
    ),
  ];
}

/** Compares the stored rows of `account` with the responses in `logs`. */
export async function findViolations(
  { database }: Deployment,
  { userId, tier }: Account,
  logs: readonly SessionLog[],
): Promise<string[]> {
  const { rows: sessions } = await database.$client.query<StoredSession>(SESSIONS_SQL, [userId]);
  const { rows: counters } = await database.$client.query(COUNTERS_SQL, [userId]);
  const savedSessionCount = tier === 'pro' ? SESSIONS_PER_USER : 0;
  return [
    ...describeMismatch(`activated sessions of user ${userId}`, sessions.length, SESSIONS_PER_USER),
    ...describeMismatch(`counters of user ${userId}`, counters[0], {
      savedSessionCount,
      historyRevision: savedSessionCount,
      chargedSessionCount: SESSIONS_PER_USER - savedSessionCount,
    }),
    ...logs.flatMap((log) =>
      checkSession(
        log,
        sessions.find(({ id }) => id === log.sessionId),
      ),
    ),
  ];
}
