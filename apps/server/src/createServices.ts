import type { CharacterModel } from '@coach/domain/characterModel';
import type { Scenario } from '@coach/domain/scenario';
import type { FastifyBaseLogger } from 'fastify';
import { createAccountService, type AccountService } from './account/accountService.ts';
import { createChallengeService, type ChallengeService } from './auth/challengeService.ts';
import { createSignInLimits } from './auth/signInLimits.ts';
import { createTokenService, type TokenService } from './auth/tokenService.ts';
import type { BillingDependencies } from './billing/billingConfiguration.ts';
import { createBillingService, type BillingService } from './billing/billingService.ts';
import type { Clock } from './clock.ts';
import type { ServerSettings } from './configuration.ts';
import type { Database } from './database/database.ts';
import { createHistoryService, type HistoryService } from './history/historyService.ts';
import type { Mailer } from './mail/mailer.ts';
import { createCleanupService, type CleanupService } from './operations/cleanupService.ts';
import { createProgressService, type ProgressService } from './progress/progressService.ts';
import { createReportService, type ReportService } from './reports/reportService.ts';
import type { ServiceContext } from './serviceContext.ts';
import { createAccessService, type AccessService } from './sessions/accessService.ts';
import { createExchangeService, type ExchangeService } from './sessions/exchangeService.ts';
import { createGuardedModel } from './sessions/guardedModel.ts';
import { createScoringService, type ScoringService } from './sessions/scoringService.ts';
import { createSessionService, type SessionService } from './sessions/sessionService.ts';

export interface ServiceDependencies {
  settings: ServerSettings;
  clock: Clock;
  mailer: Mailer;
  model: CharacterModel;
  playableScenarios: readonly Scenario[];
  billing: BillingDependencies;
}

export interface Services {
  accessService: AccessService;
  accountService: AccountService;
  billingService: BillingService;
  challengeService: ChallengeService;
  cleanupService: CleanupService;
  exchangeService: ExchangeService;
  historyService: HistoryService;
  progressService: ProgressService;
  reportService: ReportService;
  scoringService: ScoringService;
  sessionService: SessionService;
  tokenService: TokenService;
}

export function createServices(
  { settings, clock, mailer, model, playableScenarios, billing }: ServiceDependencies,
  database: Database,
  logger: FastifyBaseLogger,
): Services {
  const billingService = createBillingService({ ...billing, database, clock, logger });
  const context: ServiceContext = {
    database,
    clock,
    logger,
    model: createGuardedModel(model),
    playableScenarios,
    resolveTier: billingService.resolveTier,
  };
  const signInLimits = createSignInLimits({ ...settings, database });
  const tokenService = createTokenService(context);
  const scoringService = createScoringService(context);
  return {
    accessService: createAccessService(context),
    accountService: createAccountService(context, signInLimits),
    billingService,
    challengeService: createChallengeService({ ...settings, database, clock, mailer, signInLimits }),
    cleanupService: createCleanupService(context, scoringService),
    exchangeService: createExchangeService(context, tokenService),
    historyService: createHistoryService(context),
    progressService: createProgressService(context),
    reportService: createReportService(context),
    scoringService,
    sessionService: createSessionService(context),
    tokenService,
  };
}
