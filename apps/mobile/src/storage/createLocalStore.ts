import { createConversationStore } from './conversationStore.ts';
import { createHistoryStore } from './historyStore.ts';
import type { LocalStore } from './localStore.ts';
import { migrateDatabase } from './migrations.ts';
import { createSerialQueue } from './serialQueue.ts';
import type { SqlDatabase, SqlStatement } from './sqlDatabase.ts';
import { createValueStore } from './valueStore.ts';

interface Connection {
  database: SqlDatabase;
  isNewDatabase: boolean;
}

async function prepareConnection(database: SqlDatabase): Promise<Connection> {
  await database.execute('PRAGMA foreign_keys = ON');
  const { previousVersion } = await migrateDatabase(database);
  return { database, isNewDatabase: previousVersion === 0 };
}

/** Reads the table names from the schema, so that the tables of later migrations are included. */
async function deleteAllRows({ database }: Connection): Promise<void> {
  const { rows } = await database.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  await database.executeBatch(rows.map((row): SqlStatement => [`DELETE FROM "${String(row.name)}"`]));
}

/** Opens and migrates the database on first use. After a failure, the next operation tries again. */
export function createLocalStore(openDatabase: () => Promise<SqlDatabase>): LocalStore {
  const enqueueTask = createSerialQueue();
  let connection: Connection | undefined;

  // op-sqlite runs a plain `execute` inside any open transaction, so reads are serialised with writes.
  function runExclusively<Result>(
    operation: (connection: Connection) => Result | Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => {
      connection ??= await prepareConnection(await openDatabase());
      return operation(connection);
    });
  }

  const serialDatabase: SqlDatabase = {
    execute: (sql, parameters) => runExclusively(({ database }) => database.execute(sql, parameters)),
    executeBatch: (statements) => runExclusively(({ database }) => database.executeBatch(statements)),
  };
  const values = createValueStore(serialDatabase);

  return {
    values,
    conversations: createConversationStore(serialDatabase),
    history: createHistoryStore(serialDatabase, values),
    isNewInstallation: () => runExclusively(({ isNewDatabase }) => isNewDatabase),
    acknowledgeInstallation: () =>
      runExclusively((openConnection) => {
        openConnection.isNewDatabase = false;
      }),
    clearAll: () => runExclusively(deleteAllRows),
  };
}
