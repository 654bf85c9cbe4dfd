import { createTemporaryDatabase, getMaintenanceUrl } from '@coach/dev-server/databases';
import { readdir } from 'node:fs/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runWithClient } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { StartupError } from '../src/startupError.ts';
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

test('a connection lost during migration is a StartupError that gives the cause', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  await runWithClient(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    const failure = migrateDatabase(databaseUrl).catch((error) => error);
    const terminationQuery = `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event = 'advisory'`;
    await vi.waitUntil(async () => (await client.query(terminationQuery)).rowCount, { timeout: 30_000 });
    expect(await failure).toBeInstanceOf(StartupError);
    expect((await failure).message).toContain('terminating connection');
  });
});

async function getStartupMessage(databaseUrl) {
  const error = await migrateDatabase(databaseUrl).catch((rejection) => rejection);
  expect(error).toBeInstanceOf(StartupError);
  return error.message;
}

test.each([
  ['postgres://coach:hunter2#@127.0.0.1/coach', 'Invalid URL'],
  ['postgres://coach:hunter2@127.0.0.1:port/coach', 'Invalid URL'],
  ['postgres://coach:hunter2@127.0.0.1/coach?sslrootcert=missing.pem', 'ENOENT'],
  ['mysql://coach:hunter2@127.0.0.1:port/coach', 'Expected a postgres:// URL'],
])('the malformed URL %s is reported without its password', async (databaseUrl, expectedCause) => {
  const message = await getStartupMessage(databaseUrl);
  expect(message).toContain(`Invalid DATABASE_URL: ${expectedCause}`);
  expect(message).not.toContain('hunter2');
});

test("another application's database is a StartupError that gives the cause", async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  await runWithClient(databaseUrl, (client) => client.query('create table users ()'));
  expect(await getStartupMessage(databaseUrl)).toMatch(/^Cannot migrate .*DATABASE_URL: .*users/);
});

test('a database that cannot store every character is refused', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const databaseName = await runWithClient(databaseUrl, (client) => client.database);
  await runWithClient(getMaintenanceUrl(), async (client) => {
    await client.query(`drop database ${databaseName}`);
    await client.query(`create database ${databaseName} encoding 'LATIN1' locale 'C' template template0`);
  });
  expect(await getStartupMessage(databaseUrl)).toContain('has encoding LATIN1; expected UTF8');
});
