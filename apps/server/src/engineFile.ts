import { readFile } from 'node:fs/promises';
import { deserialize } from 'node:v8';
import type { CharacterModel } from '@coach/domain/characterModel';
import { createRuleBasedModel, type EngineData } from '@coach/engine/ruleBasedModel';

/** The build writes this file beside the server bundle. */
export const ENGINE_FILE_NAME = 'engine.bin';

/** Creates the model from a file that holds V8-serialised `EngineData`. */
export async function loadEngineFile(filePath: string | URL): Promise<CharacterModel> {
  return createRuleBasedModel(deserialize(await readFile(filePath)) as EngineData);
}
