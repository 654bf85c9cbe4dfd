import { ApiError } from '../../api/apiError.ts';
import { type ErrorMessages, getErrorMessage } from '../../api/errorMessages.ts';

const SIGN_IN_MESSAGES: ErrorMessages = {
  code_incorrect: 'That code isn’t right. Check the latest email and try again.',
  challenge_expired: 'That email has expired or was already used. Ask for a new code.',
  code_attempts_exhausted: 'That’s too many wrong codes. Use the link in the email, or ask for a new code.',
  code_sign_in_disabled: 'Codes are paused for today after too many wrong tries. Use the link in the email.',
  link_invalid:
    'That link is from an older email, or was asked for on another device. Sign in with a code instead.',
  email_rejected: 'We can’t deliver to that address. Check the spelling, or use another.',
  mail_unavailable: 'We couldn’t send the email just now. Please try again in a moment.',
};

export function getSignInErrorMessage(error: Error): string {
  return getErrorMessage(error, SIGN_IN_MESSAGES);
}

/** After a transient failure the submit button reads Retry. */
export function getSubmitLabel(defaultLabel: string, error: Error | null): string {
  return error instanceof ApiError && error.isRetryable ? 'Retry' : defaultLabel;
}
