import { type ScoredSession, scoredSessionSchema } from '@coach/domain/history';
import { createProgressRecord, progressRecordSchema } from '@coach/domain/progress';
import { z } from 'zod';
import type { HistoryStore, ValueKey, ValueStore } from './localStore.ts';
import { selectJson, type SqlDatabase, type SqlStatement } from './sqlDatabase.ts';
import { buildSetValueStatement } from './valueStore.ts';

const SYNC_CURSOR_KEY: ValueKey<number> = { name: 'historySyncCursor', schema: z.int() };

const SELECT_SCORED_SESSION = `
  SELECT json_object(
    'session', json(sessions.json),
    'scorecard', json(scorecards.json),
    'turns', json((SELECT json_group_array(json(turns.json) ORDER BY turn_index) FROM turns WHERE turns.session_id = sessions.id))
  ) AS json
  FROM sessions JOIN scorecards ON scorecards.session_id = sessions.id
  WHERE sessions.id = ?`;

const APPLY_PENDING_DELETIONS: SqlStatement = [
  'DELETE FROM sessions WHERE id IN (SELECT session_id FROM pending_deletions)',
];

function buildDeleteStatement(sessionId: string): SqlStatement {
  return ['DELETE FROM sessions WHERE id = ?', [sessionId]];
}

function buildSaveStatements(scoredSession: ScoredSession): SqlStatement[] {
  const { session, turns, scorecard } = scoredSession;
  return [
    buildDeleteStatement(session.id),
    [
      'INSERT INTO sessions (id, ended_at, json, progress_record_json) VALUES (?, ?, ?, ?)',
      [
        session.id,
        session.endedAt,
        JSON.stringify(session),
        JSON.stringify(createProgressRecord(scoredSession)),
      ],
    ],
    [
      'INSERT INTO turns (session_id, turn_index, json) SELECT ?, key, value FROM json_each(?)',
      [session.id, JSON.stringify(turns)],
    ],
    ['INSERT INTO scorecards (session_id, json) VALUES (?, ?)', [session.id, JSON.stringify(scorecard)]],
  ];
}

export function createHistoryStore(database: SqlDatabase, values: ValueStore): HistoryStore {
  return {
    async listRecords() {
      const records = await selectJson(
        database,
        'SELECT progress_record_json AS json FROM sessions ORDER BY ended_at DESC, id',
      );
      return progressRecordSchema.array().parse(records);
    },
    async getSession(sessionId) {
      const [scoredSession] = await selectJson(database, SELECT_SCORED_SESSION, [sessionId]);
      return scoredSession ? scoredSessionSchema.parse(scoredSession) : null;
    },
    async saveSession(scoredSession) {
      await database.executeBatch([...buildSaveStatements(scoredSession), APPLY_PENDING_DELETIONS]);
    },
    async getSyncCursor() {
      return (await values.getValue(SYNC_CURSOR_KEY)) ?? 0;
    },
    async applyChanges({ savedSessions, deletedSessionIds, cursor }) {
      await database.executeBatch([
        ...savedSessions.flatMap(buildSaveStatements),
        ...deletedSessionIds.map(buildDeleteStatement),
        APPLY_PENDING_DELETIONS,
        buildSetValueStatement(SYNC_CURSOR_KEY, cursor),
      ]);
    },
    async deleteSession(sessionId) {
      await database.executeBatch([
        ['INSERT OR IGNORE INTO pending_deletions (session_id) VALUES (?)', [sessionId]],
        APPLY_PENDING_DELETIONS,
      ]);
    },
    async listPendingDeletions() {
      const { rows } = await database.execute('SELECT session_id FROM pending_deletions');
      return rows.map((row) => String(row.session_id));
    },
    async acknowledgeDeletion(sessionId) {
      await database.execute('DELETE FROM pending_deletions WHERE session_id = ?', [sessionId]);
    },
  };
}
