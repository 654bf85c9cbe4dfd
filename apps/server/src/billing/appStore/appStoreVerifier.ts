import type { KeyObject, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../http/apiError.ts';
import {
  type PurchaseVerifier,
  STORE_TIMEOUT_MS,
  type StoreSubscription,
  type SubscriptionReference,
} from '../purchaseVerifier.ts';
import { verifySignedData } from './signedData.ts';

const PRODUCTION_ORIGIN = 'https://api.storekit.apple.com';
const SANDBOX_ORIGIN = 'https://api.storekit-sandbox.apple.com';

const STATUS_CODES = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 } as const;
const STATUSES_BY_CODE = {
  [STATUS_CODES.active]: 'active',
  [STATUS_CODES.expired]: 'expired',
  [STATUS_CODES.billingRetry]: 'expired',
  [STATUS_CODES.gracePeriod]: 'active',
  [STATUS_CODES.revoked]: 'refunded',
} as const;

const transactionSchema = z.object({
  originalTransactionId: z.string().regex(/^\d+$/),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});

const renewalInfoSchema = z.object({
  autoRenewStatus: z.literal([0, 1]),
  gracePeriodExpiresDate: z.number().optional(),
});

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.enum(STATUS_CODES),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

export interface AppStoreConfiguration {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  rootCertificate: X509Certificate;
}

/** Reads subscriptions from the App Store Server API's "Get All Subscription Statuses". */
export function createAppStoreVerifier(
  { bundleId, issuerId, keyId, privateKey, rootCertificate }: AppStoreConfiguration,
  fetchImplementation: typeof fetch,
): PurchaseVerifier {
  async function verifyTransaction(jws: string): Promise<z.infer<typeof transactionSchema>> {
    const transaction = transactionSchema.parse(await verifySignedData(jws, rootCertificate));
    if (transaction.bundleId !== bundleId) throw new Error(`Expected bundleId "${bundleId}"`);
    return transaction;
  }

  async function fetchLastTransaction({
    externalId,
    isSandbox,
  }: SubscriptionReference): Promise<z.infer<typeof lastTransactionSchema>> {
    const bearerToken = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await fetchImplementation(
      `${isSandbox ? SANDBOX_ORIGIN : PRODUCTION_ORIGIN}/inApps/v1/subscriptions/${externalId}`,
      {
        headers: { authorization: `Bearer ${bearerToken}` },
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      },
    );
    // Apple signed externalId, so a 404 is retryable too: the API can lag behind a new purchase.
    if (!response.ok) {
      await response.body?.cancel();
      throw new ApiError('store_unavailable', `The App Store answered with status ${response.status}`);
    }
    const lastTransaction = statusResponseSchema
      .parse(await response.json())
      .data.flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === externalId);
    if (!lastTransaction)
      throw new ApiError(
        'store_unavailable',
        'The App Store response lacks the requested originalTransactionId',
      );
    return lastTransaction;
  }

  async function fetchSubscription(reference: SubscriptionReference): Promise<StoreSubscription> {
    const { status, signedTransactionInfo, signedRenewalInfo } = await fetchLastTransaction(reference);
    const transaction = await verifyTransaction(signedTransactionInfo);
    const renewalInfo = renewalInfoSchema.parse(await verifySignedData(signedRenewalInfo, rootCertificate));
    const gracePeriodExpiresDate =
      status === STATUS_CODES.gracePeriod ? renewalInfo.gracePeriodExpiresDate : undefined;
    return {
      externalId: reference.externalId,
      isSandbox: transaction.environment === 'Sandbox',
      status: transaction.revocationDate === undefined ? STATUSES_BY_CODE[status] : 'refunded',
      productId: transaction.productId,
      expiresAt: new Date(gracePeriodExpiresDate ?? transaction.expiresDate),
      willRenew: renewalInfo.autoRenewStatus === 1,
      accountToken: transaction.appAccountToken ?? null,
    };
  }

  return {
    fetchSubscription,
    // A signed transaction still verifies after a refund, so it only identifies the subscription.
    async verifyPurchase(purchaseToken) {
      const { originalTransactionId, environment } = await verifyTransaction(purchaseToken).catch(
        (cause: unknown) => {
          throw new ApiError(
            'purchase_invalid',
            'purchaseToken is not a transaction that the App Store signed for this app',
            { cause },
          );
        },
      );
      return fetchSubscription({ externalId: originalTransactionId, isSandbox: environment === 'Sandbox' });
    },
  };
}
