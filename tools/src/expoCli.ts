import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { StartupError } from '@coach/server/startupError';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

/** No Expo account, telemetry, DevTools download or Bonjour advertisement. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

/** Runs the Expo CLI in `projectDirectory`, which is relative to the repository root. */
export function spawnExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  const cwd = path.join(REPOSITORY_ROOT, projectDirectory);
  const cliPath = createRequire(path.join(cwd, 'package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...args], {
    cwd,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(projectDirectory: string, args: string[]): Promise<void> {
  const child = spawnExpo(projectDirectory, args);
  await once(child, 'exit');
  if (child.exitCode !== 0)
    throw new StartupError(`expo ${args.join(' ')} ended with ${child.exitCode ?? child.signalCode}`);
}
