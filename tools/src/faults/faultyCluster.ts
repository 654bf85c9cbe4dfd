import { setTimeout as delay } from 'node:timers/promises';
import { type CallRoute, createApiClient, ResponseError } from '../harness/apiClient.ts';
import type { Deployment } from '../harness/deployment.ts';
import { pickInteger, pickItem, type Random } from '../harness/random.ts';
import type { ServerProcess } from '../harness/serverProcess.ts';

const INSTANCE_COUNT = 2;
const REQUESTS_PER_KILL = 300;
const REQUESTS_PER_CONNECTION_DROP = 130;
const ABORT_PROBABILITY = 0.05;
const RESPONSE_LOSS_PROBABILITY = 0.1;
const DUPLICATION_PROBABILITY = 0.15;
const MAX_DELAY_MS = 20;
const MAX_ATTEMPT_COUNT = 50;
const MAX_START_COUNT = 10;

export interface FaultCounts {
  requestCount: number;
  killCount: number;
  /** Requests that were in progress on an instance when it was killed. */
  interruptedRequestCount: number;
  droppedConnectionCount: number;
  unavailableResponseCount: number;
  abortedRequestCount: number;
  lostResponseCount: number;
  duplicateCount: number;
}

export interface FaultyCluster extends AsyncDisposable {
  counts: FaultCounts;
  /**
   * Calls `send` with a client of a random instance until it succeeds or is refused. Some calls are
   * duplicated, so `send` may run concurrently with itself and receive two responses.
   */
  sendWithRetries<Result>(
    accessToken: string,
    send: (callRoute: CallRoute) => Promise<Result>,
  ): Promise<Result>;
}

interface Instance {
  server: ServerProcess;
  pendingRequestCount: number;
}

/** A failure after which the client cannot know whether the request took effect. */
class RetryableError extends Error {}

/** Two instances behind an unreliable network. The request count triggers the instance and database faults. */
export async function startFaultyCluster(
  deployment: Deployment,
  serverArguments: readonly string[],
  random: Random,
): Promise<FaultyCluster> {
  const instances: Instance[] = await Promise.all(
    Array.from({ length: INSTANCE_COUNT }, async () => ({
      server: await deployment.startServer(serverArguments),
      pendingRequestCount: 0,
    })),
  );
  const counts: FaultCounts = {
    requestCount: 0,
    killCount: 0,
    interruptedRequestCount: 0,
    droppedConnectionCount: 0,
    unavailableResponseCount: 0,
    abortedRequestCount: 0,
    lostResponseCount: 0,
    duplicateCount: 0,
  };
  let pendingRestart: Promise<void> | undefined;

  const pickDelayMs = (): number => pickInteger(random, 0, MAX_DELAY_MS);

  /** An instance exits if it loses its connection while it migrates, and a supervisor starts it again. */
  function restartServer(startCount = 1): Promise<ServerProcess> {
    const start = deployment.startServer(serverArguments);
    return startCount === MAX_START_COUNT ? start : start.catch(() => restartServer(startCount + 1));
  }

  async function killAndRestart(instance: Instance): Promise<void> {
    counts.killCount += 1;
    counts.interruptedRequestCount += instance.pendingRequestCount;
    await instance.server.stop('SIGKILL');
    instance.server = await restartServer();
    pendingRestart = undefined;
  }

  async function injectServerFaults(): Promise<void> {
    counts.requestCount += 1;
    if (counts.requestCount % REQUESTS_PER_KILL === 0) {
      const busyInstances = instances.filter((instance) => instance.pendingRequestCount > 0);
      if (busyInstances.length > 0) pendingRestart ??= killAndRestart(pickItem(random, busyInstances));
    }
    if (counts.requestCount % REQUESTS_PER_CONNECTION_DROP === 0) {
      const connectionCount = await deployment.dropServerConnections();
      counts.droppedConnectionCount += connectionCount;
    }
  }

  /** Any error response other than `database_unavailable`, such as a 500, reaches the caller. */
  function classifyFailure(error: Error): never {
    if (error instanceof ResponseError) {
      if (error.code !== 'database_unavailable') throw error;
      counts.unavailableResponseCount += 1;
    }
    if (error.name === 'TimeoutError') counts.abortedRequestCount += 1;
    throw new RetryableError(error.message, { cause: error });
  }

  function createFaultyClient(accessToken: string): CallRoute {
    return async (route, request) => {
      await injectServerFaults();
      const instance = pickItem(random, instances);
      const signal = random() < ABORT_PROBABILITY ? AbortSignal.timeout(pickDelayMs()) : undefined;
      const callRoute = createApiClient(instance.server.url, accessToken, signal);
      instance.pendingRequestCount += 1;
      const response = await callRoute(route, request)
        .catch(classifyFailure)
        .finally(() => (instance.pendingRequestCount -= 1));
      if (random() >= RESPONSE_LOSS_PROBABILITY) return response;
      counts.lostResponseCount += 1;
      throw new RetryableError('The response was lost');
    };
  }

  async function retryRequest<Result>(send: () => Promise<Result>): Promise<Result> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await send();
      } catch (error) {
        if (!(error instanceof RetryableError) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
      await delay(pickDelayMs());
    }
  }

  return {
    counts,
    async sendWithRetries(accessToken, send) {
      const sendCopy = (): ReturnType<typeof send> =>
        retryRequest(() => send(createFaultyClient(accessToken)));
      if (random() >= DUPLICATION_PROBABILITY) return sendCopy();
      counts.duplicateCount += 1;
      const [, duplicateResult] = await Promise.all([sendCopy(), delay(pickDelayMs()).then(sendCopy)]);
      return duplicateResult;
    },
    async [Symbol.asyncDispose]() {
      await pendingRestart;
      await Promise.all(instances.map(({ server }) => server.stop('SIGTERM')));
    },
  };
}
