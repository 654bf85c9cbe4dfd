import { z } from 'zod';
import { timestampSchema } from './primitives.ts';

export const tierSchema = z.enum(['free', 'pro']);
export type Tier = z.infer<typeof tierSchema>;

export const storeSchema = z.enum(['appStore', 'googlePlay']);
export type Store = z.infer<typeof storeSchema>;

export const entitlementSourceSchema = z.enum([...storeSchema.options, 'operator']);
export type EntitlementSource = z.infer<typeof entitlementSourceSchema>;

export const entitlementSchema = z.object({
  tier: tierSchema,
  /** In the past for a lapsed user. Null, like `source`, for a user who has never had Pro. */
  expiresAt: timestampSchema.nullable(),
  source: entitlementSourceSchema.nullable(),
  productId: z.string().nullable(),
  willRenew: z.boolean(),
  /** Passed to the store as `appAccountToken` (Apple) or `obfuscatedAccountId` (Google). */
  accountToken: z.uuid(),
  /** The stores whose purchases the server can verify. */
  configuredStores: z.array(storeSchema),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const purchaseSchema = z.object({
  store: storeSchema,
  /** Apple's signed transaction (a JWS with its certificate chain) or Google's purchase token. */
  purchaseToken: z.string().regex(/^[\x21-\x7e]{1,16000}$/, 'Expected 1 to 16000 printable ASCII characters'),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export function getTier(entitlementExpiresAt: Date | string | null, now: Date): Tier {
  return entitlementExpiresAt !== null && new Date(entitlementExpiresAt) > now ? 'pro' : 'free';
}

export const BILLING_PERIODS = ['annual', 'monthly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** The subscription products that grant Pro. Both stores use the same ids. */
export const PRO_PRODUCT_IDS: Record<BillingPeriod, string> = {
  annual: 'pro_annual',
  monthly: 'pro_monthly',
};

/** Undefined if `productId` is not a Pro product. */
export function findBillingPeriod(productId: string | null): BillingPeriod | undefined {
  return BILLING_PERIODS.find((period) => PRO_PRODUCT_IDS[period] === productId);
}
