import { ApiError, type ApiErrorCode } from './apiError.ts';

export type ErrorMessages = Partial<Record<ApiErrorCode, string>>;

const DEFAULT_MESSAGES: ErrorMessages = {
  network_error: 'We couldn’t reach the server. Check your connection, then try again.',
  timeout: 'The server took too long to answer. Check your connection, then try again.',
};

function getRateLimitMessage(retryAfterSeconds = 60): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return `That’s too many tries for now. Try again in ${minuteCount > 1 ? `${minuteCount} minutes` : 'a minute'}.`;
}

/** User-facing wording for `error`. `messages` holds the wording that is specific to the calling screen. */
export function getErrorMessage(error: unknown, messages: ErrorMessages = {}): string {
  if (!(error instanceof ApiError)) return 'Something went wrong on this phone. Please try again.';
  const message = messages[error.code] ?? DEFAULT_MESSAGES[error.code];
  if (message !== undefined) return message;
  return error.code === 'rate_limited'
    ? getRateLimitMessage(error.retryAfterSeconds)
    : 'Something went wrong on our side. Please try again in a moment.';
}
