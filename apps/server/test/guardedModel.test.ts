import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createGuardedModel } from '../src/sessions/guardedModel.ts';
import { getOutcome } from './support/apiClient.ts';

const createPendingPromise = () => new Promise(() => undefined);

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

test('a call is retried after 15 seconds, and leaves no timer behind', async () => {
  const classifySafety = vi.fn().mockImplementationOnce(createPendingPromise).mockResolvedValue('safe');
  const verdict = createGuardedModel({ classifySafety }).classifySafety('Hello');
  await vi.advanceTimersByTimeAsync(14_999);
  expect(classifySafety).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1);
  expect(await verdict).toBe('safe');
  expect(vi.getTimerCount()).toBe(0);
});

test.each([
  ['generateReply', 'model_unavailable'],
  ['classifySafety', 'model_unavailable'],
  ['scoreTranscript', 'scoring_failed'],
])('two timeouts of %s give %s', async (methodName, expectedCode) => {
  const method = vi.fn(createPendingPromise);
  const outcome = getOutcome(createGuardedModel({ [methodName]: method })[methodName]({ transcript: [] }));
  await vi.advanceTimersByTimeAsync(30_000);
  expect(await outcome).toBe(expectedCode);
  expect(method).toHaveBeenCalledTimes(2);
});
