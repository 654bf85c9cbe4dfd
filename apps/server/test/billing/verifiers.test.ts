import { base64url, decodeProtectedHeader } from 'jose';
import { describe, expect, test } from 'vitest';
import { loadBillingDependencies } from '../../src/billing/billingConfiguration.ts';
import { DAY_MS } from '../../src/clock.ts';
import { createRootCertificate, createSigner } from './support/certificates.ts';
import { getTier, setUpBillingTest } from './support/mockStores.ts';

const { server, stores, createPurchase } = setUpBillingTest();

describe('App Store', () => {
  async function submitResignedTransaction({
    root = stores.appStore.root,
    payload,
    ...certificateOverrides
  }) {
    const { subscription, body, submitPurchase } = await createPurchase('appStore');
    const signPayload = await createSigner(root, certificateOverrides);
    body.purchaseToken = await signPayload({
      ...stores.appStore.createTransaction(subscription),
      ...payload,
    });
    return submitPurchase();
  }

  test('accepts a certificate that expired after the transaction was signed', async () => {
    const overrides = {
      leaf: { notAfter: new Date('2022-01-01') },
      payload: { signedDate: Date.parse('2021-01-01') },
    };
    expect(await submitResignedTransaction(overrides)).toBe('ok');
  });

  test('refuses a chain below another root with the same name', async () => {
    expect(await submitResignedTransaction({ root: await createRootCertificate() })).toBe('purchase_invalid');
  });

  test.each([
    { leaf: { oid: null } },
    { leaf: { notAfter: new Date('2022-01-01') } },
    { intermediate: { oid: null } },
    { intermediate: { isCa: false } },
    { payload: { bundleId: 'com.example.other' } },
    { payload: { environment: 'Xcode' } },
  ])('refuses a transaction with %j', async (overrides) => {
    expect(await submitResignedTransaction(overrides)).toBe('purchase_invalid');
  });

  test('refuses an altered payload and an unsigned transaction', async () => {
    const { subscription, body, submitPurchase } = await createPurchase('appStore');
    const [header, payload, signature] = body.purchaseToken.split('.');
    const alteredPayload = base64url.encode(
      JSON.stringify({ ...stores.appStore.createTransaction(subscription), productId: 'pro_annual' }),
    );
    const unsignedHeader = base64url.encode(
      JSON.stringify({ ...decodeProtectedHeader(body.purchaseToken), alg: 'none' }),
    );
    for (const purchaseToken of [
      `${header}.${alteredPayload}.${signature}`,
      `${unsignedHeader}.${payload}.`,
    ]) {
      body.purchaseToken = purchaseToken;
      expect(await submitPurchase()).toBe('purchase_invalid');
    }
  });

  test('resubscribing from another account moves the original transaction to the new buyer', async () => {
    const { user, subscription, submitPurchase } = await createPurchase('appStore');
    await submitPurchase();
    const newBuyer = await server.signIn();
    subscription.accountToken = (await newBuyer.api.getEntitlement()).accountToken.toUpperCase();
    expect(await submitPurchase(newBuyer)).toBe('ok');
    expect([await getTier(user), await getTier(newBuyer)]).toEqual(['free', 'pro']);
  });
});

describe('Google Play', () => {
  test.each([
    ['pending', 'purchase_pending'],
    ['paused', 'purchase_expired'],
    ['gone', 'purchase_expired'],
  ])('state %s is refused with %s', async (state, expectedCode) => {
    const { user, submitPurchase } = await createPurchase('googlePlay', { state });
    expect([await submitPurchase(), await getTier(user)]).toEqual([expectedCode, 'free']);
  });

  test('a token that Google no longer holds ends Pro at the next check', async () => {
    const { user, subscription, submitPurchase } = await createPurchase('googlePlay');
    await submitPurchase();
    subscription.state = 'gone';
    server.clock.advanceTime(DAY_MS);
    expect(await getTier(user)).toBe('free');
  });

  test('a replacement inherits the owner of its linked token and retires that token', async () => {
    const { user, body, submitPurchase } = await createPurchase('googlePlay');
    await submitPurchase();
    const replacement = await createPurchase('googlePlay', {
      productId: 'pro_annual',
      accountToken: undefined,
      linkedPurchaseToken: body.purchaseToken,
    });
    expect(await replacement.submitPurchase()).toBe('purchase_owned_by_another_user');
    expect(await replacement.submitPurchase(user)).toBe('ok');
    expect(
      await server.queryRows('select product_id from subscriptions where user_id = $1', [user.id]),
    ).toEqual([{ product_id: 'pro_annual' }]);
  });

  test('status 400 from the token endpoint is not reported as an invalid purchase', async () => {
    const { body } = await createPurchase('googlePlay');
    const { purchaseVerifiers } = stores.loadDependencies({
      GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: stores.googlePlay.writeServiceAccount('unknown@example.com'),
    });
    await expect(purchaseVerifiers.googlePlay.verifyPurchase(body.purchaseToken)).rejects.toThrow(
      'invalid_grant',
    );
  });
});

describe('configuration', () => {
  test('empty variables configure no store', () => {
    expect(loadBillingDependencies({ APP_STORE_KEY_ID: '', SANDBOX_ACCOUNT_EMAILS: '' })).toEqual({
      purchaseVerifiers: {},
      sandboxAccountEmails: [],
    });
  });

  test.each([
    ['APP_STORE_ISSUER_ID', ''],
    ['APP_STORE_PRIVATE_KEY_FILE', 'missing.p8'],
    ['APP_STORE_ROOT_CERTIFICATE_FILE', import.meta.filename],
    ['GOOGLE_PLAY_SERVICE_ACCOUNT_FILE', import.meta.filename],
    ['GOOGLE_PLAY_PACKAGE_NAME', 'coach'],
    ['SANDBOX_ACCOUNT_EMAILS', 'reviewer'],
  ])('an invalid %s is named in the error', (name, value) => {
    expect(() => stores.loadDependencies({ [name]: value })).toThrow(name);
  });
});
