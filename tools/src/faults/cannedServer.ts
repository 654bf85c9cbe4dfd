// The production server with the canned model, which needs no build and restarts quickly.
import { playableScenarios } from '@coach/catalog/public';
import { createFakeStore } from '@coach/dev-server/billing/fakeStore';
import { createCannedModel } from '@coach/dev-server/cannedModel';
import type { Clock } from '@coach/server/clock';
import { loadConfiguration } from '@coach/server/configuration';
import { createServer } from '@coach/server/createServer';
import { createSmtpMailer } from '@coach/server/mail/mailer';

/** Fixed, so that no run crosses a rotation or quota boundary. It precedes the expiry of any issued token. */
const clock: Clock = { getNow: () => new Date('2024-01-10T12:00:00Z') };

const { host, port, smtpUrl, mailFrom, settings } = loadConfiguration(process.env);
const { app } = await createServer({
  settings,
  clock,
  mailer: createSmtpMailer(smtpUrl, mailFrom),
  model: createCannedModel(),
  playableScenarios,
  billing: createFakeStore(clock),
});
await app.listen({ host, port });
