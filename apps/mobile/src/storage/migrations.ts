import type { SqlDatabase, SqlStatement } from './sqlDatabase.ts';

/** Append only. `PRAGMA user_version` is the number of migrations applied. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    'CREATE TABLE stored_values (name TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT',
    'CREATE TABLE conversations (session_id TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT',
    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY,
      ended_at TEXT NOT NULL,
      json TEXT NOT NULL,
      progress_record_json TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE turns (
      session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
      turn_index INTEGER NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (session_id, turn_index)
    ) STRICT`,
    `CREATE TABLE scorecards (
      session_id TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
      json TEXT NOT NULL
    ) STRICT`,
    'CREATE TABLE pending_deletions (session_id TEXT PRIMARY KEY) STRICT',
  ],
];

/** Applies the pending migrations in one transaction. `previousVersion` is 0 for a new database. */
export async function migrateDatabase(database: SqlDatabase): Promise<{ previousVersion: number }> {
  const { rows } = await database.execute('PRAGMA user_version');
  const previousVersion = Number(rows[0]?.user_version);
  if (previousVersion < MIGRATIONS.length) {
    const statements = [
      ...MIGRATIONS.slice(previousVersion).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await database.executeBatch(statements.map((sql): SqlStatement => [sql]));
  }
  return { previousVersion };
}
