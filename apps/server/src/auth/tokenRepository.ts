import { and, eq, gt, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Database, Executor } from '../database/database.ts';
import { tokenPairs } from '../database/schema/auth.ts';
import { users } from '../database/schema/users.ts';
import type { Principal } from './principal.ts';

type TokenPairRow = typeof tokenPairs.$inferSelect;
export type TokenLineage = Pick<TokenPairRow, 'userId' | 'familyId' | 'generation'>;

/** What authentication reads about an access token, before its expiry is checked. */
export type Credential = Principal & TokenLineage & Pick<TokenPairRow, 'isUsed' | 'accessExpiresAt'>;

export const principalColumns = {
  userId: users.id,
  entitlementExpiresAt: users.entitlementExpiresAt,
  entitlementRecheckAt: users.entitlementRecheckAt,
};

/** Selects a `Credential` from `token_pairs` joined with `users`. */
export const credentialColumns = {
  ...principalColumns,
  familyId: tokenPairs.familyId,
  generation: tokenPairs.generation,
  isUsed: tokenPairs.isUsed,
  accessExpiresAt: tokenPairs.accessExpiresAt,
};

export function prepareFindCredential(
  database: Database,
): (accessTokenHash: string) => Promise<Credential | undefined> {
  const statement = database
    .select(credentialColumns)
    .from(tokenPairs)
    .innerJoin(users, eq(users.id, tokenPairs.userId))
    .where(eq(tokenPairs.accessTokenHash, sql.placeholder('accessTokenHash')))
    .prepare('find_credential');
  return async (accessTokenHash) => (await statement.execute({ accessTokenHash }))[0];
}

export async function findRefreshablePair(
  executor: Executor,
  refreshTokenHash: string,
  now: Date,
): Promise<TokenPairRow | undefined> {
  const [pair] = await executor
    .select()
    .from(tokenPairs)
    .where(
      and(
        eq(tokenPairs.refreshTokenHash, refreshTokenHash),
        gt(tokenPairs.refreshExpiresAt, now.toISOString()),
      ),
    );
  return pair;
}

export async function insertTokenPair(executor: Executor, pair: TokenPairRow): Promise<void> {
  await executor.insert(tokenPairs).values(pair);
}

function matchFamily({ userId, familyId }: TokenLineage): SQL | undefined {
  return and(eq(tokenPairs.userId, userId), eq(tokenPairs.familyId, familyId));
}

/** Pairs of the same generation, which concurrent refreshes create, stay valid together. */
export async function recordFirstUse(executor: Executor, lineage: TokenLineage): Promise<void> {
  await executor
    .delete(tokenPairs)
    .where(and(matchFamily(lineage), lt(tokenPairs.generation, lineage.generation)));
  await executor
    .update(tokenPairs)
    .set({ isUsed: true })
    .where(and(matchFamily(lineage), eq(tokenPairs.generation, lineage.generation)));
}

export async function deleteTokenFamily(executor: Executor, lineage: TokenLineage): Promise<void> {
  await executor.delete(tokenPairs).where(matchFamily(lineage));
}

export async function deleteExpiredTokenPairs(executor: Executor, now: Date): Promise<void> {
  await executor.delete(tokenPairs).where(lte(tokenPairs.refreshExpiresAt, now.toISOString()));
}
