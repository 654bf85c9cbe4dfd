import { ERROR_STATUSES, type ErrorCode, type ErrorResponse } from '@coach/domain/apiError';
import type { SessionState } from '@coach/domain/session';

/** The server's codes, and those of failures that the client detects. */
export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout' | 'invalid_response';

type ApiErrorDetails = Omit<ErrorResponse['error'], 'code'> & { code: ApiErrorCode };

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds?: number;
  /** The session's current state. Present with every 409 of a session route. */
  readonly state?: SessionState;

  constructor({ code, message, retryAfterSeconds, state }: ApiErrorDetails, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
    this.state = state;
  }

  /** Whether the same request may succeed shortly. */
  get isRetryable(): boolean {
    const { code } = this;
    if (code === 'network_error' || code === 'timeout' || code === 'invalid_response') return true;
    return code !== 'store_not_configured' && ERROR_STATUSES[code] >= 500;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
