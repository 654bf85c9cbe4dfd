import { runWithClient } from '@coach/server/database/database';
import { StartupError } from '@coach/server/startupError';
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEV_DATABASE_NAME = 'conversation_coach_dev';

export interface TemporaryDatabase {
  databaseUrl: string;
  drop(): Promise<void>;
}

/** The database to connect to in order to create others. `userInfo` works where `USER` is unset. */
export function getMaintenanceUrl(): string {
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`
  );
}

/** `URL` cannot parse a socket address such as `postgres://user@/name?host=/tmp`. */
function getDatabaseUrl(databaseName: string): string {
  return getMaintenanceUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

async function createDatabaseIfMissing(databaseName: string): Promise<string> {
  await runWithClient(getMaintenanceUrl(), async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount !== 0) return;
    await client
      .query(`create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`)
      .catch((error: Error) => {
        throw new StartupError(
          `Cannot create database "${databaseName}" at ${client.host}:${client.port} as "${client.user}": ${error.message}\n` +
            'Give the role CREATEDB, or set DATABASE_URL to a role that has it.',
        );
      });
  });
  return getDatabaseUrl(databaseName);
}

/** Returns `DATABASE_URL`, or else the URL of a local database that persists between runs. */
export async function prepareDevDatabase(): Promise<string> {
  return process.env.DATABASE_URL || createDatabaseIfMissing(DEV_DATABASE_NAME);
}

/** Creates an empty database on the server of `DATABASE_URL`, or else on the local one. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `conversation_coach_test_${randomBytes(6).toString('hex')}`;
  return {
    databaseUrl: await createDatabaseIfMissing(databaseName),
    async drop() {
      await runWithClient(getMaintenanceUrl(), (client) =>
        client.query(`drop database ${pg.escapeIdentifier(databaseName)} with (force)`),
      );
    },
  };
}
