import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIRECTORY } from '../migrationsDirectory.ts';
import { StartupError } from '../startupError.ts';
import { runWithClient } from './database.ts';
import { isDatabaseUnavailable, throwDriverError } from './errors.ts';

/** Drizzle's migrator is not concurrency-safe, so instances that start together queue on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('migrations'))").catch(throwDriverError);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  }).catch((error: Error) => {
    if (!isDatabaseUnavailable(error)) throw error;
    throw new StartupError(
      `PostgreSQL became unavailable during migration: ${(error.cause as Error).message}`,
    );
  });
}
