import { computeProgress, type Progress } from '@coach/domain/progress';
import { getUserRow } from '../account/userRepository.ts';
import type { Principal } from '../auth/principal.ts';
import { ApiError } from '../http/apiError.ts';
import type { ServiceContext } from '../serviceContext.ts';
import { listProgressRecords } from './progressRepository.ts';

export interface ProgressService {
  getProgress(principal: Principal): Promise<Progress>;
}

export function createProgressService({
  database,
  clock,
  playableScenarios,
  resolveTier,
}: ServiceContext): ProgressService {
  const scenarioIds = playableScenarios.map((scenario) => scenario.id);
  return {
    async getProgress(principal) {
      if ((await resolveTier(principal)) !== 'pro')
        throw new ApiError('pro_required', 'Progress requires tier "pro"');
      const [user, records] = await Promise.all([
        getUserRow(database, principal.userId),
        listProgressRecords(database, principal.userId, scenarioIds),
      ]);
      const totals = { sessionCount: user.savedSessionCount, practiceSeconds: user.savedPracticeSeconds };
      return computeProgress(records, playableScenarios, clock.getNow(), totals);
    },
  };
}
