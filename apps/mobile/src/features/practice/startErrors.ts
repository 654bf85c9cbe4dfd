import { type ErrorMessages, getErrorMessage } from '../../api/errorMessages.ts';

const START_MESSAGES: ErrorMessages = {
  scenario_locked: 'This situation isn’t free this week. Choose another, or get Pro.',
  difficulty_locked: 'Hard Mode needs Pro. Choose another difficulty.',
  mode_locked: 'Voice practice needs Pro. Choose text instead.',
  quota_exhausted: 'You’ve used this month’s free sessions.',
  not_found: 'This session is no longer available. Go back and start again.',
  session_not_active: 'This session has already ended. Go back and start again.',
};

export function getStartErrorMessage(error: Error): string {
  return getErrorMessage(error, START_MESSAGES);
}
