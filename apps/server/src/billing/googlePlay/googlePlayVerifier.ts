import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { ApiError } from '../../http/apiError.ts';
import { type PurchaseVerifier, STORE_TIMEOUT_MS, type StoreSubscription } from '../purchaseVerifier.ts';

const APPLICATIONS_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const ANDROID_PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** One URL path segment that is not a dot segment, and short enough for a PostgreSQL index. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;

/** Any other state (paused, on hold, expired) gives no access. Google reports a revoked purchase as expired. */
const STATUSES_BY_STATE: Partial<Record<string, StoreSubscription['status']>> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  // Renewal is off, and the period is paid until expiryTime.
  SUBSCRIPTION_STATE_CANCELED: 'active',
};

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(lineItemSchema).min(1),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
});

export interface GooglePlayConfiguration {
  packageName: string;
  clientEmail: string;
  /** PEM. */
  privateKey: string;
}

function getExpiryTimeMs({ expiryTime }: z.infer<typeof lineItemSchema>): number {
  return expiryTime === undefined ? 0 : Date.parse(expiryTime);
}

function convertPurchase(
  purchaseToken: string,
  purchase: z.infer<typeof subscriptionPurchaseSchema>,
): StoreSubscription {
  // A deferred plan change has a line item for each product.
  const lineItem = purchase.lineItems.reduce((latest, item) =>
    getExpiryTimeMs(item) > getExpiryTimeMs(latest) ? item : latest,
  );
  return {
    externalId: purchaseToken,
    isSandbox: purchase.testPurchase !== undefined,
    status: STATUSES_BY_STATE[purchase.subscriptionState] ?? 'expired',
    productId: lineItem.productId,
    expiresAt: lineItem.expiryTime === undefined ? null : new Date(lineItem.expiryTime),
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedExternalId: purchase.linkedPurchaseToken,
  };
}

/** Reads subscriptions from the Google Play Developer API's `purchases.subscriptionsv2.get`. */
export function createGooglePlayVerifier(
  { packageName, clientEmail, privateKey }: GooglePlayConfiguration,
  fetchImplementation: typeof fetch,
): PurchaseVerifier {
  const authClient = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: [ANDROID_PUBLISHER_SCOPE],
    transporterOptions: { fetchImplementation, timeout: STORE_TIMEOUT_MS, retryConfig: { retry: 0 } },
  });

  async function verifyPurchase(purchaseToken: string): Promise<StoreSubscription> {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
      throw new ApiError('purchase_invalid', 'purchaseToken is not in the format of a Google Play token');
    }
    const { status, data } = await authClient.request({
      url: `${APPLICATIONS_URL}/${packageName}/purchases/subscriptionsv2/tokens/${purchaseToken}`,
      validateStatus: () => true,
    });
    if (status === 400 || status === 404)
      throw new ApiError('purchase_invalid', `Google Play does not know purchaseToken (status ${status})`);
    if (status === 410)
      throw new ApiError('purchase_expired', 'Google Play no longer holds the subscription (status 410)');
    if (status !== 200) throw new ApiError('store_unavailable', `Google Play answered with status ${status}`);
    return convertPurchase(purchaseToken, subscriptionPurchaseSchema.parse(data));
  }

  return { verifyPurchase, fetchSubscription: ({ externalId }) => verifyPurchase(externalId) };
}
