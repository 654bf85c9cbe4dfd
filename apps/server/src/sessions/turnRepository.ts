import type { CharacterReply } from '@coach/domain/characterModel';
import type { Turn } from '@coach/domain/session';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { turns } from '../database/schema/sessions.ts';

export type LastReply = Pick<CharacterReply, 'hint' | 'isConcluded' | 'annotations'>;

// Subqueries for a select on `sessions`, so that a session and its turns arrive in one row and one snapshot.

export const liveTurnsColumn = sql<Turn[]>`(
  select coalesce(json_agg(turn), '[]') from (
    select id, index, speaker, text, emotion,
      to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt"
    from turns where session_id = sessions.id and not rewound order by index
  ) as turn)`;

export const rewoundTurnIdsColumn = sql<string[] | null>`(
  select json_agg(id) from turns where sessions.rewind_used and session_id = sessions.id and rewound)`;

export const lastReplyColumn = sql<LastReply | null>`(
  select to_json(reply) from (
    select hint, is_concluded as "isConcluded", annotations
    from turns where session_id = sessions.id and not rewound order by index desc limit 1
  ) as reply)`;

export async function insertCharacterTurn(
  executor: Executor,
  sessionId: string,
  turn: Turn,
  { hint, isConcluded, annotations }: CharacterReply,
): Promise<void> {
  await executor.insert(turns).values({ ...turn, sessionId, hint, isConcluded, annotations });
}

export async function markTurnsRewound(
  executor: Executor,
  sessionId: string,
  rewoundTurns: readonly Turn[],
): Promise<void> {
  const indexes = rewoundTurns.map((turn) => turn.index);
  await executor
    .update(turns)
    .set({ rewound: true })
    .where(and(eq(turns.sessionId, sessionId), inArray(turns.index, indexes)));
}

/** Hints and annotations are most of a turn's size and have no use after scoring. */
export async function clearModelData(executor: Executor, sessionId: string): Promise<void> {
  await executor
    .update(turns)
    .set({ hint: null, annotations: null })
    .where(and(eq(turns.sessionId, sessionId), eq(turns.speaker, 'character')));
}

export async function deleteTurns(executor: Executor, sessionId: string): Promise<void> {
  await executor.delete(turns).where(eq(turns.sessionId, sessionId));
}
