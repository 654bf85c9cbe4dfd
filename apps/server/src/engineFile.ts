import { readFile } from 'node:fs/promises';
import { deserialize } from 'node:v8';
import type { EngineData } from '@coach/engine/ruleBasedModel';

/** The build writes this file beside the server bundle. */
export const ENGINE_FILE_NAME = 'engine.bin';

export async function readEngineFile(filePath: string | URL): Promise<EngineData> {
  return deserialize(await readFile(filePath)) as EngineData;
}
