import { findFreePort } from '@coach/dev-server/loopback';
import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/clock.ts';
import { createSmtpMailer } from '../src/mail/mailer.ts';
import { countOutcomes, createApiClient, getOutcome } from './support/apiClient.ts';
import { createEmailAddress, setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();

async function requestChallenge(email = createEmailAddress()) {
  const challenge = await server.api.requestSignIn({ body: { email } });
  const received = await server.inbox.waitForEmail(email);
  const redeemCode = (overrides) =>
    server.api.redeemCode({ body: { ...challenge, code: received.code, ...overrides } });
  return {
    ...challenge,
    received,
    redeemCode,
    redeemWrongCode: () => redeemCode({ code: received.code === '000000' ? '111111' : '000000' }),
    redeemLink: (overrides) =>
      server.api.redeemLink({ body: { ...challenge, linkToken: received.linkToken, ...overrides } }),
  };
}

const getUser = ({ accessToken }) => createApiClient(server.app, () => accessToken).getUser();
const refreshTokens = ({ refreshToken }) => server.api.refreshTokens({ body: { refreshToken } });

describe('challenges', () => {
  test('an address and a code work as people type and paste them', async () => {
    const first = await requestChallenge(' Sam.O@Example.COM ');
    const { user, tokens } = await first.redeemCode({
      code: ` ${first.received.code.replace(/^\d{3}/, '$& - ')}\n`,
    });
    expect(user).toMatchObject({ email: 'sam.o@example.com', tier: 'free', disclaimerAcceptedAt: null });
    expect(await getUser(tokens)).toEqual(user);
    expect((await (await requestChallenge('sam.o@example.com')).redeemLink()).user).toEqual(user);
  });

  test.each([
    '',
    'sam',
    'sam@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('refuses the address %j', async (email) => {
    expect(await getOutcome(server.api.requestSignIn({ body: { email } }))).toBe('invalid_request');
  });

  test('a known and an unknown address get responses of the same form', async () => {
    const getResponseForm = async (email) => {
      const { challengeId, deviceSecret, ...fields } = await server.api.requestSignIn({ body: { email } });
      return [challengeId.length, deviceSecret.length, fields];
    };
    const { email } = await server.signIn();
    expect(await getResponseForm(email)).toEqual(await getResponseForm(createEmailAddress()));
  });

  test('the code and the link are consumed together', async () => {
    const challenge = await requestChallenge();
    const outcomes = await countOutcomes(6, (index) =>
      index % 2 ? challenge.redeemLink() : challenge.redeemCode(),
    );
    expect(outcomes).toEqual({ ok: 1, challenge_expired: 5 });
  });

  test('opening the link consumes nothing, and only the requesting device can redeem it', async () => {
    const challenge = await requestChallenge();
    const { link, linkToken } = challenge.received;
    const page = await (await fetch(link)).text();
    expect(page).toContain(`href="conversationcoach://sign-in?token=${linkToken}"`);
    expect(await getOutcome(challenge.redeemLink({ deviceSecret: 'another-device' }))).toBe(
      'challenge_expired',
    );
    expect(await getOutcome((await requestChallenge()).redeemLink({ linkToken }))).toBe('link_invalid');
    expect(await getOutcome(challenge.redeemLink())).toBe('ok');
  });

  test('a challenge expires after ten minutes', async () => {
    const [first, second] = [await requestChallenge(), await requestChallenge()];
    server.clock.advanceTime(10 * MINUTE_MS - 1);
    expect(await getOutcome(first.redeemCode())).toBe('ok');
    server.clock.advanceTime(1);
    expect(await getOutcome(second.redeemCode())).toBe('challenge_expired');
    expect(await getOutcome(second.redeemLink())).toBe('challenge_expired');
  });

  test('a challenge allows five attempts, even concurrent ones', async () => {
    const challenge = await requestChallenge();
    expect(await countOutcomes(12, challenge.redeemWrongCode)).toEqual({
      code_incorrect: 5,
      code_attempts_exhausted: 7,
    });
    expect(await getOutcome(challenge.redeemCode())).toBe('code_attempts_exhausted');
  });

  test('ten wrong codes disable codes for the address, but not links', async () => {
    const email = createEmailAddress();
    await countOutcomes(5, (await requestChallenge(email)).redeemWrongCode);
    await (await requestChallenge(email)).redeemCode();
    expect(await countOutcomes(5, (await requestChallenge(email)).redeemWrongCode)).toEqual({
      code_incorrect: 5,
    });
    const challenge = await requestChallenge(email);
    expect(await getOutcome(challenge.redeemCode())).toBe('code_sign_in_disabled');
    expect(await getOutcome(challenge.redeemLink())).toBe('ok');
  });

  test('an address gets five emails an hour', async () => {
    const body = { email: createEmailAddress() };
    expect(await countOutcomes(8, () => server.api.requestSignIn({ body }))).toEqual({
      ok: 5,
      rate_limited: 3,
    });
  });

  test('no code, secret or token is stored in clear', async () => {
    const { received, deviceSecret, redeemCode } = await requestChallenge();
    const { tokens } = await redeemCode();
    const dump = Object.values(await server.dumpTables()).join();
    for (const secret of [
      `"${received.code}"`,
      received.linkToken,
      deviceSecret,
      tokens.accessToken,
      tokens.refreshToken,
    ]) {
      expect(dump).not.toContain(secret);
    }
  });
});

describe('tokens', () => {
  test('an access token lasts an hour and a refresh token 90 days', async () => {
    const { tokens } = await server.signIn();
    server.clock.advanceTime(HOUR_MS);
    expect(await getOutcome(getUser(tokens))).toBe('unauthenticated');
    const nextTokens = await refreshTokens(tokens);
    expect(await getOutcome(getUser(nextTokens))).toBe('ok');
    server.clock.advanceTime(90 * DAY_MS);
    expect(await getOutcome(refreshTokens(nextTokens))).toBe('refresh_token_invalid');
  });

  test('the old pair is valid until a new one is first used', async () => {
    const { tokens } = await server.signIn();
    const [firstTokens, retriedTokens] = [await refreshTokens(tokens), await refreshTokens(tokens)];
    await getUser(retriedTokens);
    expect(await getOutcome(refreshTokens(tokens))).toBe('refresh_token_invalid');
    expect(await getOutcome(getUser(tokens))).toBe('unauthenticated');
    expect(await getOutcome(getUser(firstTokens))).toBe('ok');
  });

  test('sign-out revokes one device', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn({ email: phone.email });
    await phone.api.signOut();
    expect(await getOutcome(getUser(phone.tokens))).toBe('unauthenticated');
    expect(await getOutcome(refreshTokens(phone.tokens))).toBe('refresh_token_invalid');
    expect(await getOutcome(getUser(tablet.tokens))).toBe('ok');
  });
});

describe('with an unreachable mail server', () => {
  const isolatedServer = setUpTestServer(async () => ({
    mailer: createSmtpMailer(`smtp://127.0.0.1:${await findFreePort()}`, 'coach@example.com'),
    settings: { signInEmailsPerIpPerHour: 7 },
  }));

  test('a failed email counts against the IP address only', async () => {
    const body = { email: createEmailAddress() };
    for (let attempt = 0; attempt < 7; attempt += 1) {
      expect(await getOutcome(isolatedServer.api.requestSignIn({ body }))).toBe('mail_unavailable');
    }
    await expect(
      isolatedServer.api.requestSignIn({ body: { email: createEmailAddress() } }),
    ).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: expect.any(Number),
    });
  });
});
