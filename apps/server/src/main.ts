import { playableScenarios } from '@coach/catalog/public';
import { createRuleBasedModel } from '@coach/engine/ruleBasedModel';
import { loadBillingDependencies } from './billing/billingConfiguration.ts';
import { systemClock } from './clock.ts';
import { loadConfiguration } from './configuration.ts';
import { createServer } from './createServer.ts';
import { ENGINE_FILE_NAME, readEngineFile } from './engineFile.ts';
import { startListening } from './http/startListening.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { registerGracefulShutdown } from './operations/gracefulShutdown.ts';
import { runEntryPoint } from './startupError.ts';

await runEntryPoint(async () => {
  const { host, port, smtpUrl, mailFrom, settings } = loadConfiguration(process.env);
  const { app } = await createServer({
    settings,
    clock: systemClock,
    mailer: createSmtpMailer(smtpUrl, mailFrom),
    model: createRuleBasedModel(await readEngineFile(new URL(ENGINE_FILE_NAME, import.meta.url))),
    playableScenarios,
    billing: loadBillingDependencies(process.env),
  });
  registerGracefulShutdown(app);
  await startListening(app, host, port);
});
