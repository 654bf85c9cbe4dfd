// The production server with the canned model, which needs no build and restarts quickly.
import { playableScenarios } from '@coach/catalog/public';
import { createFakeStore } from '@coach/dev-server/billing/fakeStore';
import { createCannedModel } from '@coach/dev-server/cannedModel';
import { systemClock } from '@coach/server/clock';
import { loadConfiguration } from '@coach/server/configuration';
import { createServer } from '@coach/server/createServer';
import { createSmtpMailer } from '@coach/server/mail/mailer';

const { host, port, smtpUrl, mailFrom, settings } = loadConfiguration(process.env);
const { app } = await createServer({
  settings,
  clock: systemClock,
  mailer: createSmtpMailer(smtpUrl, mailFrom),
  model: createCannedModel(),
  playableScenarios,
  billing: createFakeStore(systemClock),
});
await app.listen({ host, port });
