import { parseArgs } from 'node:util';
import { runEntryPoint, StartupError } from '@coach/server/startupError';
import { z } from 'zod';
import { PRODUCTION_ARGUMENTS } from '../harness/deployment.ts';
import { runFaultTest } from './runFaultTest.ts';

const integerSchema = z
  .string()
  .regex(/^[1-9]\d*$/)
  .transform(Number);
const optionsSchema = z.strictObject({
  sessions: integerSchema.default(1000),
  seed: integerSchema.default(1),
});

await runEntryPoint(async () => {
  const { values } = parseArgs({
    options: { sessions: { type: 'string' }, seed: { type: 'string' } },
    strict: false,
  });
  const { data: options } = optionsSchema.safeParse(values);
  if (!options) throw new StartupError('Usage: npm run test:faults -- [--sessions COUNT] [--seed INTEGER]');

  const { violations, faultCounts, ...totals } = await runFaultTest({
    serverArguments: PRODUCTION_ARGUMENTS,
    minSessionCount: options.sessions,
    seed: options.seed,
  });
  for (const violation of violations) console.error(violation);
  console.table({ ...totals, ...faultCounts, violationCount: violations.length });
  if (violations.length > 0) process.exitCode = 1;
});
