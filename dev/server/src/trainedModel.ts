import type { CharacterModel } from '@coach/domain/characterModel';
import { createRuleBasedModel, type EngineData } from '@coach/engine/ruleBasedModel';
import { prepareEngineFile } from '@coach/server/engineCache';
import { readEngineFile } from '@coach/server/engineFile';

export async function loadEngineData(): Promise<EngineData> {
  return readEngineFile(await prepareEngineFile());
}

/** Returns the real engine for development, tools and tests. The production server loads the build's file instead. */
export async function loadTrainedModel(): Promise<CharacterModel> {
  return createRuleBasedModel(await loadEngineData());
}
