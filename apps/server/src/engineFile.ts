import { readFile } from 'node:fs/promises';
import { deserialize } from 'node:v8';
import type { EngineData } from '@coach/engine/ruleBasedModel';
import { StartupError } from './startupError.ts';

/** The build writes this file beside the server bundle. */
export const ENGINE_FILE_NAME = 'engine.bin';

export async function readEngineFile(filePath: string | URL): Promise<EngineData> {
  try {
    return deserialize(await readFile(filePath)) as EngineData;
  } catch (error) {
    throw new StartupError(`Cannot read the engine file ${String(filePath)}: ${(error as Error).message}`);
  }
}
