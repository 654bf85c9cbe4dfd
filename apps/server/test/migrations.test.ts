import { createTemporaryDatabase } from '@coach/dev-server/databases';
import { readdir } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { runWithClient } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { MIGRATIONS_DIRECTORY } from '../src/migrationsDirectory.ts';

test('instances that start together apply each migration once', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(databaseUrl)));
  const { rowCount } = await runWithClient(databaseUrl, (client) =>
    client.query('select from drizzle.__drizzle_migrations'),
  );
  expect(rowCount).toBe((await readdir(MIGRATIONS_DIRECTORY)).filter((name) => name.endsWith('.sql')).length);
});
