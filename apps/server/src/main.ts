import { playableScenarios } from '@coach/catalog/public';
import { loadBillingDependencies } from './billing/billingConfiguration.ts';
import { systemClock } from './clock.ts';
import { loadConfiguration } from './configuration.ts';
import { createServer } from './createServer.ts';
import { startListening } from './http/startListening.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { registerGracefulShutdown } from './operations/gracefulShutdown.ts';
import { startEngineThread } from './startEngineThread.ts';
import { runEntryPoint } from './startupError.ts';

await runEntryPoint(async () => {
  const { host, port, smtpUrl, mailFrom, settings } = loadConfiguration(process.env);
  const { app } = await createServer({
    settings,
    clock: systemClock,
    mailer: createSmtpMailer(smtpUrl, mailFrom),
    model: await startEngineThread(),
    playableScenarios,
    billing: loadBillingDependencies(process.env),
  });
  registerGracefulShutdown(app);
  await startListening(app, host, port);
});
