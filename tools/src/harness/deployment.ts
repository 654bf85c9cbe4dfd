import { randomBytes, randomUUID } from 'node:crypto';
import { setPro } from '@coach/dev-server/billing/fakeStore';
import { createTemporaryDatabase } from '@coach/dev-server/databases';
import { type Inbox, startInbox } from '@coach/dev-server/inbox';
import { LOOPBACK_HOST } from '@coach/dev-server/loopback';
import type { Tier } from '@coach/domain/entitlement';
import { upsertUser } from '@coach/server/account/userRepository';
import { createTokenService } from '@coach/server/auth/tokenService';
import { systemClock } from '@coach/server/clock';
import { createDatabase, type Database } from '@coach/server/database/database';
import { migrateDatabase } from '@coach/server/database/migrate';
import rootPackage from '../../../package.json' with { type: 'json' };
import { type ServerProcess, startServerProcess } from './serverProcess.ts';

/** The arguments that `npm start` passes to Node. */
export const PRODUCTION_ARGUMENTS = rootPackage.scripts.start.split(' ').slice(1);

/** Distinguishes the connections of the server processes from the harness's own. */
const SERVER_APPLICATION_NAME = 'server-process';
/** Every client shares one IP address. The limiters still count each request. */
const UNREACHABLE_RATE_LIMIT = '1000000000';

export interface Account {
  userId: string;
  email: string;
  tier: Tier;
  accessToken: string;
}

/** A migrated temporary database and an SMTP inbox, which any number of server processes can share. */
export interface Deployment extends AsyncDisposable {
  databaseUrl: string;
  database: Database;
  inbox: Inbox;
  /** The caller stops the process before it disposes of the deployment. */
  startServer(nodeArguments: readonly string[], environment?: Record<string, string>): Promise<ServerProcess>;
  createAccount(tier: Tier): Promise<Account>;
  /** Terminates the server processes' connections to this database, and returns their count. */
  dropServerConnections(): Promise<number>;
}

export async function createDeployment(): Promise<Deployment> {
  const temporaryDatabase = await createTemporaryDatabase();
  const { databaseUrl } = temporaryDatabase;
  await migrateDatabase(databaseUrl);
  const database = createDatabase({ databaseUrl, poolSize: 4, onConnectionError: console.error });
  const tokenService = createTokenService({ database, clock: systemClock });
  const inbox = await startInbox();
  const sharedEnvironment = {
    DATABASE_URL: databaseUrl,
    PGAPPNAME: SERVER_APPLICATION_NAME,
    AUTH_SECRET: randomBytes(32).toString('base64'),
    PUBLIC_URL: 'https://coach.example.com',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'coach@example.com',
    HOST: LOOPBACK_HOST,
    PORT: '0',
    LOG_LEVEL: 'info',
    REQUESTS_PER_IP_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
    SIGN_IN_EMAILS_PER_IP_PER_HOUR: UNREACHABLE_RATE_LIMIT,
  };

  return {
    databaseUrl,
    database,
    inbox,
    startServer: (nodeArguments, environment) =>
      startServerProcess(nodeArguments, { ...sharedEnvironment, ...environment }),

    async createAccount(tier) {
      const email = `user-${randomUUID()}@example.com`;
      const { id: userId } = await upsertUser(database, email, systemClock.getNow());
      if (tier === 'pro') await setPro(database, systemClock, { email, isPro: true });
      const { accessToken } = await tokenService.issueTokens(userId);
      return { userId, email, tier, accessToken };
    },

    async dropServerConnections() {
      const { rows } = await database.$client.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name = $1`,
        [SERVER_APPLICATION_NAME],
      );
      return rows.length;
    },

    async [Symbol.asyncDispose]() {
      await Promise.all([inbox.stop(), database.$client.end()]);
      await temporaryDatabase.drop();
    },
  };
}
