import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { createCannedModel } from '@coach/dev-server/cannedModel';
import { prepareDevDatabase } from '@coach/dev-server/databases';
import { startDevServer } from '@coach/dev-server/startDevServer';
import { runEntryPoint, StartupError } from '@coach/server/startupError';
import getPort, { portNumbers } from 'get-port';
import { spawnExpo } from '../expoCli.ts';

const DEFAULT_PORTS = { app: 8081, api: 3000, control: 3100 };
const PORT_SEARCH_RANGE = 50;
const POLL_INTERVAL_MS = 200;

const USAGE = `Usage: npm run dev -- [--canned-model] [--host ADDRESS]
  --canned-model  Replace the engine with canned replies.
  --host ADDRESS  Serve the API on ADDRESS for a phone; sign-in links then open the development build.`;

function parseOptions(): { 'canned-model'?: boolean; host?: string } {
  try {
    return parseArgs({ options: { 'canned-model': { type: 'boolean' }, host: { type: 'string' } } }).values;
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\n${USAGE}`);
  }
}

function findFreePort(defaultPort: number): Promise<number> {
  return getPort({ port: portNumbers(defaultPort, defaultPort + PORT_SEARCH_RANGE) });
}

/** Returns whether `url` answered before `bundler` exited. */
async function waitForBundler(bundler: ChildProcess, url: string): Promise<boolean> {
  while (bundler.exitCode === null && bundler.signalCode === null) {
    if (await fetch(url).catch(() => undefined)) return true;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}

await runEntryPoint(async () => {
  const options = parseOptions();
  const appPort = await findFreePort(DEFAULT_PORTS.app);
  const browserAppUrl = `http://localhost:${appPort}/`;
  const server = await startDevServer({
    databaseUrl: await prepareDevDatabase(),
    apiPort: await findFreePort(DEFAULT_PORTS.api),
    controlPort: await findFreePort(DEFAULT_PORTS.control),
    host: options.host,
    appUrl: options.host === undefined ? browserAppUrl : undefined,
    model: options['canned-model'] ? createCannedModel() : undefined,
  });

  const bundler = spawnExpo('dev/mobile', ['start', '--web', '--localhost', '--port', String(appPort)], {
    EXPO_PUBLIC_API_URL: server.apiUrl,
    EXPO_PUBLIC_CONTROL_URL: server.controlUrl,
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => bundler.kill());

  const bundlerExit = once(bundler, 'exit');
  const addresses = `
  App    ${browserAppUrl}
  API    ${server.apiUrl}
  Inbox  ${server.controlUrl}/emails/latest (also in the panel beside the app)

  The first page load waits for the bundle. Ctrl-C stops everything.

`;
  if (await waitForBundler(bundler, `${browserAppUrl}status`)) process.stdout.write(addresses);

  await bundlerExit;
  await server.stop();
  process.exitCode = bundler.killed ? 0 : (bundler.exitCode ?? 1);
});
