import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Connection, authorisation, missing database, resources, connections disallowed, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|53|55000|57)/;

/** Marks a failure of a direct pg call, as `DrizzleQueryError` does for a Drizzle query. */
class DriverError extends Error {}

export function throwDriverError(cause: unknown): never {
  throw new DriverError('A pg call failed', { cause });
}

/** The `cause` of such an error comes from pg. */
export function isQueryError(error: unknown): error is Error & { cause: Error } {
  return error instanceof DrizzleQueryError || error instanceof DriverError;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!isQueryError(error)) return false;
  // pg reports socket failures and timeouts as plain errors without a SQLSTATE.
  return !(error.cause instanceof pg.DatabaseError) || UNAVAILABLE_SQLSTATE.test(error.cause.code ?? '');
}
