import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';

const PACKAGE_NAME = 'com.example.coach';
const CLIENT_EMAIL = 'billing@example.com';
const SUBSCRIPTION_STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  onHold: 'ON_HOLD',
  paused: 'PAUSED',
  gracePeriod: 'IN_GRACE_PERIOD',
  pending: 'PENDING',
};

function sendError(reply, code, reason) {
  return reply
    .code(code)
    .send({ error: { code, message: reason, errors: [{ domain: 'androidpublisher', reason }] } });
}

function createSubscriptionPurchase({
  state,
  productId,
  isSandbox,
  accountToken,
  expiresAtMs,
  linkedPurchaseToken,
}) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    regionCode: 'GB',
    subscriptionState: `SUBSCRIPTION_STATE_${SUBSCRIPTION_STATES[state]}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    linkedPurchaseToken,
    ...(isSandbox && { testPurchase: {} }),
    ...(accountToken && { externalAccountIdentifiers: { obfuscatedExternalAccountId: accountToken } }),
    lineItems: [
      {
        productId,
        ...(state !== 'pending' && { expiryTime: new Date(expiresAtMs).toISOString() }),
        // Google's JSON omits false values.
        autoRenewingPlan: ['cancelled', 'expired', 'refunded'].includes(state)
          ? {}
          : { autoRenewEnabled: true },
      },
    ],
  };
}

/** Serves Google's OAuth token endpoint and `purchases.subscriptionsv2.get`. */
export function registerGooglePlayMock(app, writeCredentialFile) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const subscriptions = new Map();

  app.post('/oauth2.googleapis.com/token', async (request, reply) => {
    const token = await jwtVerify(request.body.assertion, publicKey, { issuer: CLIENT_EMAIL }).catch(
      () => null,
    );
    if (token?.payload.scope !== 'https://www.googleapis.com/auth/androidpublisher')
      return reply.code(400).send({ error: 'invalid_grant' });
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 3600 };
  });

  app.get(
    `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/subscriptionsv2/tokens/:token`,
    async (request, reply) => {
      if (request.headers.authorization !== `Bearer ${accessToken}`)
        return sendError(reply, 401, 'authError');
      const subscription = subscriptions.get(request.params.token);
      if (!subscription) return sendError(reply, 400, 'invalid');
      if (subscription.state === 'gone')
        return sendError(reply, 410, 'subscriptionPurchaseNoLongerAvailable');
      return createSubscriptionPurchase(subscription);
    },
  );

  function writeServiceAccount(clientEmail) {
    const serviceAccount = {
      type: 'service_account',
      client_email: clientEmail,
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    };
    return writeCredentialFile(`${clientEmail}.json`, JSON.stringify(serviceAccount));
  }

  return {
    writeServiceAccount,
    variables: {
      GOOGLE_PLAY_PACKAGE_NAME: PACKAGE_NAME,
      GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: writeServiceAccount(CLIENT_EMAIL),
    },
    addSubscription(subscription) {
      const purchaseToken = `token.AO-${randomUUID()}`;
      subscriptions.set(purchaseToken, subscription);
      return purchaseToken;
    },
  };
}
