export type SqlValue = string | number | null;

/** Exactly one statement: op-sqlite ignores any further statement in the same string. */
export type SqlStatement = [sql: string] | [sql: string, parameters: SqlValue[]];

/** The subset of an op-sqlite connection that the store uses. */
export interface SqlDatabase {
  execute: (sql: string, parameters?: SqlValue[]) => Promise<{ rows: Record<string, unknown>[] }>;
  /** Runs `statements` in one transaction. */
  executeBatch: (statements: SqlStatement[]) => Promise<unknown>;
}

/** Parses the `json` column of each row that `sql` selects. */
export async function selectJson(
  database: SqlDatabase,
  sql: string,
  parameters?: SqlValue[],
): Promise<unknown[]> {
  const { rows } = await database.execute(sql, parameters);
  return rows.map((row): unknown => JSON.parse(String(row.json)));
}
