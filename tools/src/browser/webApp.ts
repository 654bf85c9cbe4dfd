import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { LOOPBACK_HOST } from '@coach/dev-server/loopback';
import type { DevServer } from '@coach/dev-server/startDevServer';
import type { BrowserContext } from '@playwright/test';
import sirv from 'sirv';
import { REPOSITORY_ROOT, runExpo } from '../expoCli.ts';

const PROJECT_DIRECTORY = 'dev/mobile';

export function exportWebApp(): Promise<void> {
  return runExpo(PROJECT_DIRECTORY, ['export', '--platform', 'web']);
}

/** Serves the output of `exportWebApp`. */
export async function serveWebApp(): Promise<{ url: string } & Disposable> {
  const exportDirectory = path.join(REPOSITORY_ROOT, PROJECT_DIRECTORY, 'dist');
  const server = createServer(sirv(exportDirectory, { single: true })).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://${LOOPBACK_HOST}:${port}/`, [Symbol.dispose]: () => server.close() };
}

export async function setServerUrls(
  context: BrowserContext,
  { apiUrl, controlUrl }: Pick<DevServer, 'apiUrl' | 'controlUrl'>,
): Promise<void> {
  await context.addInitScript((serverUrls) => Object.assign(globalThis, { serverUrls }), {
    apiUrl,
    controlUrl,
  });
}
