import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createRootCertificate, createSigner } from './certificates.ts';

const BUNDLE_ID = 'com.example.coach';
const KEY_ID = 'TESTKEY123';
const STATUS_CODES = { active: 1, cancelled: 1, expired: 2, onHold: 3, gracePeriod: 4, refunded: 5 };
const ENVIRONMENTS_BY_HOST = {
  'api.storekit.apple.com': 'Production',
  'api.storekit-sandbox.apple.com': 'Sandbox',
};

/** Serves "Get All Subscription Statuses" of the App Store Server API. */
export async function registerAppStoreMock(app, writeCredentialFile) {
  const root = await createRootCertificate();
  const signPayload = await createSigner(root);
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const issuerId = randomUUID();
  const subscriptions = new Map();

  function createTransaction({ id, state, productId, isSandbox, accountToken, purchasedAtMs, expiresAtMs }) {
    return {
      transactionId: `${id}1`,
      originalTransactionId: id,
      bundleId: BUNDLE_ID,
      productId,
      type: 'Auto-Renewable Subscription',
      inAppOwnershipType: 'PURCHASED',
      environment: isSandbox ? 'Sandbox' : 'Production',
      appAccountToken: accountToken,
      purchaseDate: purchasedAtMs,
      signedDate: purchasedAtMs,
      expiresDate: state === 'gracePeriod' ? purchasedAtMs : expiresAtMs,
      ...(state === 'refunded' && { revocationDate: purchasedAtMs, revocationReason: 0 }),
    };
  }

  async function createLastTransaction(subscription) {
    const { id, state, purchasedAtMs, expiresAtMs } = subscription;
    return {
      originalTransactionId: id,
      status: STATUS_CODES[state],
      signedTransactionInfo: await signPayload(createTransaction(subscription)),
      signedRenewalInfo: await signPayload({
        originalTransactionId: id,
        signedDate: purchasedAtMs,
        autoRenewStatus: ['cancelled', 'expired'].includes(state) ? 0 : 1,
        ...(state === 'gracePeriod' && { gracePeriodExpiresDate: expiresAtMs }),
      }),
    };
  }

  async function isAuthorised({ headers }) {
    const options = {
      issuer: issuerId,
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
      maxTokenAge: '1h',
      requiredClaims: ['exp'],
    };
    const token = await jwtVerify(
      headers.authorization.replace('Bearer ', ''),
      apiKey.publicKey,
      options,
    ).catch(() => null);
    return token?.payload.bid === BUNDLE_ID && token.protectedHeader.kid === KEY_ID;
  }

  for (const [host, environment] of Object.entries(ENVIRONMENTS_BY_HOST)) {
    app.get(`/${host}/inApps/v1/subscriptions/:id`, async (request, reply) => {
      if (!(await isAuthorised(request))) return reply.code(401).send('Unauthenticated');
      const subscription = subscriptions.get(request.params.id);
      if (!subscription || createTransaction(subscription).environment !== environment) {
        return reply.code(404).send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      }
      // The response lists every subscription of the customer, not only the requested one.
      const earlierSubscription = { ...subscription, id: '1', state: 'expired' };
      const lastTransactions = await Promise.all(
        [earlierSubscription, subscription].map(createLastTransaction),
      );
      return {
        environment,
        bundleId: BUNDLE_ID,
        data: [{ subscriptionGroupIdentifier: '21000001', lastTransactions }],
      };
    });
  }

  return {
    root,
    createTransaction,
    variables: {
      APP_STORE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_ISSUER_ID: issuerId,
      APP_STORE_KEY_ID: KEY_ID,
      APP_STORE_PRIVATE_KEY_FILE: writeCredentialFile(
        'key.p8',
        apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      ),
      APP_STORE_ROOT_CERTIFICATE_FILE: writeCredentialFile('root.cer', Buffer.from(root.certificate.rawData)),
    },
    addSubscription(subscription) {
      subscription.id = String(2_000_000_000 + subscriptions.size);
      subscriptions.set(subscription.id, subscription);
      return signPayload(createTransaction(subscription));
    },
  };
}
