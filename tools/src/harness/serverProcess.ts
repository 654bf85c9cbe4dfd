import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { REPOSITORY_ROOT } from '../expoCli.ts';

const LISTENING_PATTERN = /listening at (http:\/\/[\d.]+:\d+)/;

export interface ServerProcess extends AsyncDisposable {
  url: string;
  pid: number;
  /** Resolves once the process has exited. */
  stop(signal: NodeJS.Signals): Promise<void>;
}

/** Runs Node with `nodeArguments` in the repository root, and resolves when it logs its listening address. */
export async function startServerProcess(
  nodeArguments: readonly string[],
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killChild = (): boolean => child.kill('SIGKILL');
  process.on('exit', killChild);
  const exit = once(child, 'exit').finally(() => process.off('exit', killChild));

  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    child.stdout.on('data', (chunk: Buffer) => {
      output += chunk.toString();
      const listeningUrl = LISTENING_PATTERN.exec(output)?.[1];
      if (!listeningUrl) return;
      // The rest of the log is read and discarded, as a full pipe would block the server.
      child.stdout.removeAllListeners('data').resume();
      resolve(listeningUrl);
    });
    exit.then(() => reject(new Error(`"node ${nodeArguments.join(' ')}" exited before listening`)), reject);
  });

  async function stop(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exit;
  }

  return { url, pid: Number(child.pid), stop, [Symbol.asyncDispose]: () => stop('SIGTERM') };
}
