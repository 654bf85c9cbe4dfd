import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { StartupError } from '../startupError.ts';
import { isDatabaseUnavailable, throwDriverError } from './errors.ts';

export const DATABASE_URL_PATTERN = /^postgres(ql)?:\/\//;

const EXAMPLE_DATABASE_URL = 'postgres://USER:PASSWORD@localhost:5432/DATABASE';
const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 10_000;
/** Enforced by the client, for a server that has stopped answering. */
const QUERY_TIMEOUT_MS = 12_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

interface DatabaseOptions {
  databaseUrl: string;
  poolSize: number;
  onConnectionError: (error: Error) => void;
}

export function createDatabase({ databaseUrl, poolSize, onConnectionError }: DatabaseOptions): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // An unhandled `error` event ends the process. The pool's event covers idle clients only.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/**
 * Use this instead of `database.transaction`, which leaks its pool client when BEGIN fails.
 * To avoid deadlocks, a transaction that locks a user's row does so before it locks any other.
 */
export async function runTransaction<Result>(
  database: Database,
  run: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch(throwDriverError);
  try {
    const result = await drizzle(client, DRIZZLE_OPTIONS).transaction(run);
    client.release();
    return result;
  } catch (error) {
    // After a timeout the transaction may still be open, so the pool must destroy the client.
    client.release(isDatabaseUnavailable(error));
    throw error;
  }
}

function createClient(databaseUrl: string): pg.Client {
  try {
    // pg would take any other string as a path on a host named "base".
    if (!DATABASE_URL_PATTERN.test(databaseUrl)) throw new Error('Expected a postgres:// URL');
    return new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  } catch (error) {
    throw new StartupError(
      `Invalid DATABASE_URL: ${(error as Error).message}\n` +
        `Use the form ${EXAMPLE_DATABASE_URL}, with a percent-encoded password.`,
    );
  }
}

/** Calls `run` with a dedicated connection. An invalid URL or a failure to connect is a `StartupError`. */
export async function runWithClient<Result>(
  databaseUrl: string,
  run: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = createClient(databaseUrl);
  // A lost connection also rejects the current or next query, which reports it.
  client.on('error', () => undefined);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    // The AggregateError of a host with several addresses has a code and an empty message.
    const cause = error.message || error.code;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${cause}\n` +
        `Start PostgreSQL, or set DATABASE_URL, for example ${EXAMPLE_DATABASE_URL}`,
    );
  });
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}
