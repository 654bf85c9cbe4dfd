import type { ErrorCode } from '@coach/domain/apiError';
import type { CharacterModel } from '@coach/domain/characterModel';
import { parseScorecard } from '@coach/domain/scorecard';
import { ApiError } from '../http/apiError.ts';

const MODEL_TIMEOUT_MS = 15_000;

class ModelTimeoutError extends Error {}

async function callWithTimeout<Result>(call: () => Promise<Result>): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new ModelTimeoutError(`No result within ${MODEL_TIMEOUT_MS} ms`)),
      MODEL_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([call(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

function callWithRetry<Result>(
  methodName: keyof CharacterModel,
  errorCode: ErrorCode,
  call: () => Promise<Result>,
): Promise<Result> {
  return callWithTimeout(call)
    .catch(() => callWithTimeout(call))
    .catch((cause: unknown) => {
      throw new ApiError(errorCode, `CharacterModel.${methodName} failed twice`, { cause });
    });
}

/** Gives each call of `model` a timeout and one retry. An invalid scorecard counts as a failed call. */
export function createGuardedModel(model: CharacterModel): CharacterModel {
  return {
    generateReply: (context) =>
      callWithRetry('generateReply', 'model_unavailable', () => model.generateReply(context)),
    classifySafety: (text) =>
      callWithRetry('classifySafety', 'model_unavailable', () => model.classifySafety(text)),
    scoreTranscript(context) {
      const userMessages = context.transcript
        .filter((turn) => turn.speaker === 'user')
        .map((turn) => turn.text);
      return callWithRetry('scoreTranscript', 'scoring_failed', async () =>
        parseScorecard(await model.scoreTranscript(context), userMessages),
      );
    },
  };
}
