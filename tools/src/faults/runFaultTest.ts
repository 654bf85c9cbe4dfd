import { describeError } from '../describeError.ts';
import { mapConcurrently } from '../harness/concurrency.ts';
import { createDeployment } from '../harness/deployment.ts';
import { createRandom, pickInteger } from '../harness/random.ts';
import { type FaultCounts, startFaultyCluster } from './faultyCluster.ts';
import { findViolations } from './findViolations.ts';
import { playUser, type SessionLog, SESSIONS_PER_USER } from './playUser.ts';

const CONCURRENT_USER_COUNT = 16;
const MAX_SEED = 2 ** 31 - 1;

interface FaultTestOptions {
  /** Node's arguments for one server instance. */
  serverArguments: readonly string[];
  minSessionCount: number;
  /** Fixes each user's actions and the random stream of the faults, but not the interleaving of requests. */
  seed: number;
}

interface FaultTestResult {
  sessionCount: number;
  exchangeCount: number;
  faultCounts: FaultCounts;
  violations: string[];
}

export async function runFaultTest({
  serverArguments,
  minSessionCount,
  seed,
}: FaultTestOptions): Promise<FaultTestResult> {
  const random = createRandom(seed);
  const userSeeds = Array.from({ length: Math.ceil(minSessionCount / SESSIONS_PER_USER) }, () =>
    pickInteger(random, 0, MAX_SEED),
  );
  await using deployment = await createDeployment();
  await using cluster = await startFaultyCluster(deployment, serverArguments, random);

  const violations: string[] = [];
  const users = await mapConcurrently(userSeeds, CONCURRENT_USER_COUNT, async (userSeed, userIndex) => {
    const account = await deployment.createAccount(userIndex % 2 === 0 ? 'free' : 'pro');
    const logs = await playUser(cluster, account, createRandom(userSeed)).catch((error): SessionLog[] => {
      violations.push(`user ${account.userId} could not finish: ${describeError(error)}`);
      return [];
    });
    return { account, logs };
  });
  for (const { account, logs } of users)
    violations.push(...(await findViolations(deployment, account, logs)));

  const sessionLogs = users.flatMap((user) => user.logs);
  return {
    sessionCount: sessionLogs.length,
    exchangeCount: sessionLogs.flatMap((log) => log.exchanges).length,
    faultCounts: cluster.counts,
    violations,
  };
}
