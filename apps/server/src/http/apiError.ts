import { ERROR_STATUSES, type ErrorCode, type ErrorResponse } from '@coach/domain/apiError';

type ErrorDetails = Omit<ErrorResponse['error'], 'code' | 'message'>;

/** A refusal or failure with a stable code. `message` is sent and logged, so it must hold no user data. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, { cause, ...details }: ErrorDetails & ErrorOptions = {}) {
    super(message, { cause });
    this.code = code;
    this.statusCode = ERROR_STATUSES[code];
    this.details = details;
  }
}

export function createRateLimitError(limitName: string, retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  return new ApiError('rate_limited', `Rate limit "${limitName}" exceeded`, { retryAfterSeconds });
}
