import type { CharacterModel } from '@coach/domain/characterModel';
import type { Scenario } from '@coach/domain/scenario';
import type { FastifyBaseLogger } from 'fastify';
import type { TierResolver } from './auth/principal.ts';
import type { Clock } from './clock.ts';
import type { Database } from './database/database.ts';

/** The dependencies that the services of signed-in users share. */
export interface ServiceContext {
  database: Database;
  clock: Clock;
  logger: FastifyBaseLogger;
  model: CharacterModel;
  playableScenarios: readonly Scenario[];
  resolveTier: TierResolver;
}
