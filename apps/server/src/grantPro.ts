import { emailSchema } from '@coach/domain/auth';
import { z } from 'zod';
import { grantPro } from './billing/operatorGrant.ts';
import { DAY_MS, getOffsetTimestamp } from './clock.ts';
import { createDatabase, runWithClient } from './database/database.ts';
import { runEntryPoint, StartupError } from './startupError.ts';

const MAX_DAY_COUNT = 3650;
const USAGE = `Usage: DATABASE_URL=postgres://… npm run grant-pro -- EMAIL DAY_COUNT
DAY_COUNT is an integer from 0 to ${MAX_DAY_COUNT}; 0 ends an earlier grant.`;

const inputSchema = z.tuple([
  z.string().min(1),
  emailSchema,
  z.string().regex(/^\d+$/).transform(Number).pipe(z.number().max(MAX_DAY_COUNT)),
]);

await runEntryPoint(async () => {
  const input = inputSchema.safeParse([process.env.DATABASE_URL, ...process.argv.slice(2)]);
  if (!input.success) throw new StartupError(USAGE);
  const [databaseUrl, email, dayCount] = input.data;
  // Reports a failed connection with its address and cause.
  await runWithClient(databaseUrl, (client) => client.query('select 1'));

  const database = createDatabase({
    databaseUrl,
    poolSize: 1,
    onConnectionError: (error) => process.stderr.write(`${error.message}\n`),
  });
  const expiresAt = getOffsetTimestamp(new Date(), dayCount * DAY_MS);
  const isGranted = await grantPro(database, email, expiresAt).finally(() => database.$client.end());
  if (!isGranted)
    throw new StartupError(`No user has the email "${email}". The user must sign in once first.`);
  process.stdout.write(`The Pro grant of ${email} ends at ${expiresAt}\n`);
});
