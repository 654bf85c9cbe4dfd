import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIRECTORY } from '../migrationsDirectory.ts';
import { runWithClient } from './database.ts';

/** Drizzle's migrator is not concurrency-safe, so instances that start together queue on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
