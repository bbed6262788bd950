import { isAccountErrorCode } from '@headland/contract';
import { ApiError, NetworkError } from '../services';
import type { SessionEndReason } from './session/sessionApi';

export const SESSION_END_MESSAGES: Record<SessionEndReason, string> = {
  accountInactive: 'Account not active. Update your account on the fleet service.',
  expired: 'Your session has ended. Sign in again.',
};

/** An error whose message is written for the user. */
export class UserFacingError extends Error {}

export const getErrorMessage = (error: unknown): string => {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (error instanceof NetworkError) {
    return 'Headland can’t reach the server. Check your connection and try again.';
  }
  if (error instanceof ApiError && error.status < 500) {
    return isAccountErrorCode(error.code) ? SESSION_END_MESSAGES.accountInactive : error.message;
  }
  return 'Something went wrong. Try again.';
};

export const getErrorCode = (error: unknown): string | null =>
  error instanceof ApiError ? error.code : null;
