import { setPro } from '@coach/dev-server/billing/fakeStore';
import { createCannedModel } from '@coach/dev-server/cannedModel';
import { startDevServer } from '@coach/dev-server/startDevServer';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { createScenarios } from '../../../../packages/domain/test/support/scenarios.ts';
import { createApiClient } from './apiClient.ts';
import { createSessionClient } from './sessionClient.ts';

export const START_TIME = '2026-03-11T09:00:00.000Z';

export function createEmailAddress() {
  return `user-${randomUUID()}@example.com`;
}

function createTestClock() {
  let nowMs = Date.parse(START_TIME);
  return {
    getNow: () => new Date(nowMs),
    setTime: (time) => (nowMs = new Date(time).getTime()),
    advanceTime: (durationMs) => (nowMs += durationMs),
  };
}

/** Signs in through the real routes. Like the app, the user's client refreshes an expired access token. */
async function signIn(server, { email = createEmailAddress(), tier = 'free' } = {}) {
  const challenge = await server.api.requestSignIn({ body: { email } });
  const { code } = await server.inbox.waitForEmail(email);
  const result = await server.api.redeemCode({ body: { ...challenge, code } });

  let pendingRefresh;
  const user = {
    id: result.user.id,
    email,
    tokens: result.tokens,
    api: createApiClient(server.app, async () => {
      if (new Date(user.tokens.accessTokenExpiresAt) <= server.clock.getNow()) {
        pendingRefresh ??= server.api.refreshTokens({ body: user.tokens });
        user.tokens = await pendingRefresh;
        pendingRefresh = undefined;
      }
      return user.tokens.accessToken;
    }),
    setPro: (isPro) => setPro(server.database, server.clock, { email, isPro }),
    createSession: (setup) => createSessionClient(user.api, setup),
    async startSession(setup) {
      const session = await user.createSession(setup);
      await session.activate();
      return session;
    },
    /** Plays one exchange, a minute after the opening line, and scores it. */
    async completeSession(setup) {
      const session = await user.startSession(setup);
      server.clock.advanceTime(60_000);
      await session.send();
      await session.wrapUp();
      return Object.assign(session, { result: await session.score() });
    },
  };
  if (tier === 'pro') await user.setPro(true);
  return user;
}

/** The real server on a temporary database, with a manual clock, the canned model and 13 generated scenarios. */
async function startTestServer(options = {}) {
  const { clock = createTestClock(), model = createCannedModel() } = options;
  const logLines = [];
  const devServer = await startDevServer({
    playableScenarios: createScenarios(),
    logDestination: { write: (line) => logLines.push(line) },
    ...options,
    clock,
    model,
    settings: { logLevel: 'info', ...options.settings },
  });
  // The scheduled run would change rows in the middle of a file that takes over a minute.
  const { runCleanup } = devServer.services.cleanupService;
  devServer.services.cleanupService.runCleanup = () => Promise.resolve();
  const server = {
    ...devServer,
    runCleanup,
    clock,
    model,
    logLines,
    api: createApiClient(devServer.app),
    signIn: (account) => signIn(server, account),
    queryRows: async (text, values) => (await devServer.database.$client.query(text, values)).rows,
    /** Every table's rows as JSON text, by table name. */
    async dumpTables() {
      const tables = await server.queryRows("select tablename from pg_tables where schemaname = 'public'");
      const dump = {};
      for (const { tablename } of tables) {
        const rows = await server.queryRows(
          `select to_json(record)::text as json from "${tablename}" as record order by 1`,
        );
        dump[tablename] = rows.map((row) => row.json);
      }
      return dump;
    },
  };
  return server;
}

/** One server for the enclosing file or `describe` block. The clock and spies are reset after each test. */
export function setUpTestServer(getOptions = () => ({})) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(await getOptions()));
  });
  afterEach(() => {
    server.clock.setTime(START_TIME);
    vi.restoreAllMocks();
  });
  afterAll(() => server.stop?.());
  return server;
}
