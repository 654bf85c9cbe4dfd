import type { Database } from '../database/database.ts';
import { findUserIdByEmail, saveSubscription } from './subscriptionRepository.ts';

/**
 * Grants Pro until `expiresAt`, replacing any earlier grant and leaving store subscriptions unchanged.
 * Returns false if no user has `email`.
 */
export async function grantPro(database: Database, email: string, expiresAt: string): Promise<boolean> {
  const userId = await findUserIdByEmail(database, email);
  if (userId === undefined) return false;
  return saveSubscription(database, {
    source: 'operator',
    externalId: userId,
    userId,
    productId: null,
    isSandbox: false,
    willRenew: false,
    expiresAt,
    recheckAt: null,
  });
}
