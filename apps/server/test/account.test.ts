import { CREATIVE_IDS } from '@coach/domain/adReport';
import { describe, expect, test } from 'vitest';
import { getOutcome } from './support/apiClient.ts';
import { setUpTestServer, START_TIME } from './support/testServer.ts';

describe('settings', () => {
  const server = setUpTestServer();

  test('the first acceptance of the disclaimer is kept', async () => {
    const { api } = await server.signIn();
    await api.acceptDisclaimer();
    server.clock.advanceTime(1_000);
    expect((await api.acceptDisclaimer()).disclaimerAcceptedAt).toBe(START_TIME);
  });

  test('each notification setting changes independently', async () => {
    const { api } = await server.signIn();
    await api.updateNotificationSettings({ body: { notifyMonthly: true, notifyNudge: true } });
    await api.updateNotificationSettings({ body: { notifyNudge: false } });
    await api.updateNotificationSettings({ body: {} });
    expect(await api.getUser()).toMatchObject({ notifyMonthly: true, notifyNudge: false });
  });
});

describe('deletion', () => {
  const server = setUpTestServer();

  async function createUserWithRowsInEveryTable() {
    const user = await server.signIn();
    await (await user.completeSession()).report();
    await user.api.reportAd({ body: { creativeId: CREATIVE_IDS[0], reason: 'other' } });
    await user.setPro(true);
    await user.api.deleteSavedSession({ params: (await user.completeSession()).params });
    await user.completeSession();
    await user.startSession();
    return user;
  }

  /** The per-IP counter belongs to no user. */
  async function dumpUserData() {
    const dump = await server.dumpTables();
    return { ...dump, rate_limits: dump.rate_limits.filter((row) => !row.includes('emailsPerIp:')) };
  }

  test('restores every table to its state before the user signed up', async () => {
    await createUserWithRowsInEveryTable();
    const expectedDump = await dumpUserData();

    const user = await createUserWithRowsInEveryTable();
    for (const [tableName, rows] of Object.entries(await dumpUserData())) {
      const failureMessage = `createUserWithRowsInEveryTable must add a row to ${tableName}`;
      expect(rows.length, failureMessage).toBeGreaterThan(expectedDump[tableName].length);
    }

    await user.api.deleteUser();
    expect(await dumpUserData()).toEqual(expectedDump);
    expect(await getOutcome(user.api.getUser())).toBe('unauthenticated');
    expect(await getOutcome(server.api.refreshTokens({ body: user.tokens }))).toBe('refresh_token_invalid');
  });
});
