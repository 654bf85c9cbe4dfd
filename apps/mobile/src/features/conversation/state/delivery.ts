import { ApiError } from '../../../api/apiError.ts';
import type { NetworkMonitor } from '../../../services/networkMonitor.ts';

const STALL_TIMEOUT_MS = 20_000;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 8000;

/** `held` follows a transient failure. `stalled` follows 20 seconds without an answer. Retries continue in both. */
export type DeliveryStatus = 'sending' | 'held' | 'stalled';

interface DeliveryOptions<Result> {
  /** Must be idempotent: attempts can overlap, and a failed one may have reached the server. */
  sendRequest: () => Promise<Result>;
  networkMonitor: NetworkMonitor;
  onStatusChange: (status: DeliveryStatus) => void;
  onSuccess: (result: Result) => void;
  onFailure: (error: unknown) => void;
}

/** The server has already retried `model_unavailable`, so that error goes to the user. */
function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && error.isRetryable && error.code !== 'model_unavailable';
}

/**
 * Repeats `sendRequest`, with exponential backoff and on reconnection, until it succeeds or fails permanently.
 * Returns the function that cancels the delivery, after which no callback runs.
 */
export function startDelivery<Result>({
  sendRequest,
  networkMonitor,
  onStatusChange,
  onSuccess,
  onFailure,
}: DeliveryOptions<Result>): () => void {
  let status: DeliveryStatus | 'finished' = 'sending';
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const stallTimer = setTimeout(() => setStatus('stalled'), STALL_TIMEOUT_MS);
  const removeNetworkListener = networkMonitor.addListener((isOnline) => {
    if (isOnline) sendAttempt();
  });

  function setStatus(nextStatus: DeliveryStatus): void {
    status = nextStatus;
    onStatusChange(nextStatus);
  }

  function finishDelivery(): void {
    status = 'finished';
    clearTimeout(retryTimer);
    clearTimeout(stallTimer);
    removeNetworkListener();
  }

  function handleResult(result: Result): void {
    if (status === 'finished') return;
    finishDelivery();
    onSuccess(result);
  }

  function handleError(error: unknown): void {
    if (status === 'finished') return;
    if (!isTransientError(error)) {
      finishDelivery();
      onFailure(error);
      return;
    }
    if (status === 'sending') setStatus('held');
    clearTimeout(retryTimer);
    retryTimer = setTimeout(sendAttempt, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  function sendAttempt(): void {
    clearTimeout(retryTimer);
    sendRequest().then(handleResult, handleError);
  }

  setStatus(networkMonitor.isOnline() ? 'sending' : 'held');
  sendAttempt();
  return finishDelivery;
}
