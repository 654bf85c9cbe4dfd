import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { CharacterModel } from '@coach/domain/characterModel';
import { createBirpc } from 'birpc';
import { createEngineChannel } from './engineChannel.ts';
import { StartupError } from './startupError.ts';

/**
 * Runs the engine, which is over half of an exchange's CPU time, beside the HTTP and database work.
 * A later failure of the thread is an unhandled `error` event, which ends the process.
 */
export async function startEngineThread(): Promise<CharacterModel> {
  const worker = new Worker(new URL('engineThread.js', import.meta.url));
  await once(worker, 'message').catch((error: Error) => {
    throw new StartupError(error.message);
  });
  const { generateReply, scoreTranscript, classifySafety } = createBirpc<CharacterModel>(
    {},
    // The server applies its own timeout to every call.
    {
      ...createEngineChannel(worker),
      timeout: -1,
    },
  );
  worker.unref();
  return { generateReply, scoreTranscript, classifySafety };
}
