import { z } from 'zod';
import { sessionStateSchema } from './session.ts';

/** Every error code, with its HTTP status. Codes are stable; clients choose their wording by code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  /** The code is wrong and the challenge has attempts left. */
  code_incorrect: 400,
  /** The challenge is unknown, expired or already used. */
  challenge_expired: 400,
  /** The link belongs to another challenge: an older email, or one requested on another device. */
  link_invalid: 400,
  /** The access token is missing, unknown or expired: refresh and retry. */
  unauthenticated: 401,
  /** The only error that signs the user out. */
  refresh_token_invalid: 401,
  scenario_locked: 403,
  difficulty_locked: 403,
  mode_locked: 403,
  quota_exhausted: 403,
  pro_required: 403,
  not_found: 404,
  version_conflict: 409,
  session_not_active: 409,
  session_not_scorable: 409,
  exchange_limit_reached: 409,
  rewind_unavailable: 409,
  extension_unavailable: 409,
  purchase_owned_by_another_user: 409,
  purchase_pending: 409,
  payload_too_large: 413,
  /** The mail server permanently refused the recipient. */
  email_rejected: 422,
  purchase_invalid: 422,
  purchase_expired: 422,
  purchase_refunded: 422,
  rate_limited: 429,
  /** The challenge has had five wrong codes. Its link still works. */
  code_attempts_exhausted: 429,
  /** The address has had ten wrong codes in a day. Links still work. */
  code_sign_in_disabled: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
  model_unavailable: 503,
  /** The session stays in `scoring`. */
  scoring_failed: 503,
  store_unavailable: 503,
  store_not_configured: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    /** Technical English for developers, not for display. */
    message: z.string(),
    /** Present with `rate_limited`. */
    retryAfterSeconds: z.int().optional(),
    /** The session's current state. Present with every 409 of a session route. */
    state: sessionStateSchema.optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
