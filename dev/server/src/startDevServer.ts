import { playableScenarios } from '@coach/catalog/public';
import type { CharacterModel } from '@coach/domain/characterModel';
import { systemClock } from '@coach/server/clock';
import { DEFAULT_APP_URL, type ServerSettings } from '@coach/server/configuration';
import { createServer, type Server, type ServerDependencies } from '@coach/server/createServer';
import { startListening } from '@coach/server/http/startListening';
import { createSmtpMailer } from '@coach/server/mail/mailer';
import { createFakeStore } from './billing/fakeStore.ts';
import { createControlApi } from './controlApi.ts';
import { createTemporaryDatabase } from './databases.ts';
import { startInbox, type Inbox, type ReceivedEmail } from './inbox.ts';
import { LOOPBACK_HOST, LOOPBACK_ORIGIN, reservePort } from './loopback.ts';

const DEV_SETTINGS = {
  databasePoolSize: 5,
  authSecret: 'development',
  supportEmail: 'support@example.com',
  logLevel: 'warn',
  trustedProxies: [],
  corsOrigins: [LOOPBACK_ORIGIN],
  // Every local client shares one IP address.
  requestsPerIpPerMinute: 1_000_000,
  signInEmailsPerIpPerHour: 1_000_000,
} satisfies Partial<ServerSettings>;

export interface DevServerOptions extends Partial<Omit<ServerDependencies, 'settings'>> {
  /** Without it, the server gets a temporary database, which `stop` drops. */
  databaseUrl?: string;
  /** The address that the API binds to and that emailed links use. The other servers stay on loopback. */
  host?: string;
  /** Ports default to free ones. */
  apiPort?: number;
  controlPort?: number;
  /** The address of the app that the emailed link opens. */
  appUrl?: string;
  settings?: Partial<ServerSettings>;
  onEmail?: (email: ReceivedEmail) => void;
}

export interface DevServer extends Server {
  apiUrl: string;
  controlUrl: string;
  databaseUrl: string;
  inbox: Inbox;
  stop(): Promise<void>;
}

type Teardown = () => Promise<void>;

/** Imports on demand, so that a server with another model does not load the engine's data. */
async function loadRuleBasedModel(): Promise<CharacterModel> {
  const { loadTrainedModel } = await import('./trainedModel.ts');
  return loadTrainedModel();
}

async function startComponents(
  options: DevServerOptions,
  teardowns: Teardown[],
): Promise<Omit<DevServer, 'stop'>> {
  const { host = LOOPBACK_HOST, controlPort = 0, appUrl = DEFAULT_APP_URL, clock = systemClock } = options;

  let { databaseUrl } = options;
  if (databaseUrl === undefined) {
    const temporaryDatabase = await createTemporaryDatabase();
    teardowns.push(() => temporaryDatabase.drop());
    databaseUrl = temporaryDatabase.databaseUrl;
  }

  const inbox = await startInbox(options.onEmail);
  teardowns.push(() => inbox.stop());

  // `publicUrl` needs the port before the server can listen on it.
  const reservation = await reservePort();
  teardowns.push(reservation.release);
  const apiPort = options.apiPort || reservation.port;
  const apiUrl = `http://${host}:${apiPort}`;
  const server = await createServer({
    settings: {
      ...DEV_SETTINGS,
      databaseUrl,
      publicUrl: apiUrl,
      appUrl: appUrl.replace(/\/?$/, '/'),
      ...options.settings,
    },
    clock,
    mailer: options.mailer ?? createSmtpMailer(inbox.smtpUrl, 'coach@example.com'),
    model: options.model ?? (await loadRuleBasedModel()),
    playableScenarios: options.playableScenarios ?? playableScenarios,
    billing: options.billing ?? createFakeStore(clock),
    logDestination: options.logDestination,
  });
  await reservation.release();
  await startListening(server.app, host, apiPort);
  teardowns.push(async () => {
    // A browser holds connections open, and a graceful close would wait for them.
    server.app.server.close().closeAllConnections();
    await server.app.close();
  });

  const controlApi = await createControlApi({ inbox, database: server.database, clock });
  const controlUrl = await startListening(controlApi, LOOPBACK_HOST, controlPort);
  teardowns.push(() => controlApi.close());

  return { ...server, apiUrl, controlUrl, databaseUrl, inbox };
}

/** Starts the real server with a local SMTP inbox, the fake store and the control API. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const teardowns: Teardown[] = [];
  async function stop(): Promise<void> {
    for (const teardown of teardowns.splice(0).reverse()) await teardown();
  }

  try {
    return { ...(await startComponents(options, teardowns)), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
