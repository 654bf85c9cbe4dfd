import type { Tier } from '@coach/domain/entitlement';

/** The authenticated user of a request. */
export interface Principal {
  userId: string;
  entitlementExpiresAt: string | null;
  entitlementRecheckAt: string | null;
}

/** Gets the user's current tier, after reading the store's state again if that is due. */
export type TierResolver = (principal: Principal) => Promise<Tier>;
