import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../migrationsDirectory.ts';
import { StartupError } from '../startupError.ts';
import { runWithClient } from './database.ts';
import { isQueryError, throwDriverError } from './errors.ts';

/** SQL_ASCII stores UTF-8 bytes unchanged. Any other encoding rejects characters that messages contain. */
const SUPPORTED_ENCODINGS = ['UTF8', 'SQL_ASCII'];

async function assertSupportedEncoding(client: pg.Client): Promise<void> {
  const { rows } = await client
    .query<{ server_encoding: string }>('show server_encoding')
    .catch(throwDriverError);
  const encoding = String(rows[0]?.server_encoding);
  if (!SUPPORTED_ENCODINGS.includes(encoding))
    throw new StartupError(`Database "${client.database}" has encoding ${encoding}; expected UTF8`);
}

/** Drizzle's migrator is not concurrency-safe, so instances that start together queue on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, async (client) => {
    await assertSupportedEncoding(client);
    await client.query("select pg_advisory_lock(hashtext('migrations'))").catch(throwDriverError);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  }).catch((error: Error) => {
    if (!isQueryError(error)) throw error;
    throw new StartupError(`Cannot migrate the database of DATABASE_URL: ${error.cause.message}`);
  });
}
