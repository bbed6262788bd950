import type { User } from '@headland/contract';
import { expressionBuilder } from 'kysely';
import { ApiError, getUtcDate, type Clock } from '../core';
import type { Tables } from '../db';

const INACTIVE_MESSAGE = 'Account not active. Update your account on the fleet service.';

/** Returns why the account may not use the service. An agreement covers its last UTC day. */
export const findAccountRefusal = (
  { accountStatus, agreementValidUntil }: Pick<User, 'accountStatus' | 'agreementValidUntil'>,
  clock: Clock,
): ApiError | null => {
  if (accountStatus !== 'active') {
    return new ApiError(accountStatus, INACTIVE_MESSAGE);
  }
  return agreementValidUntil < getUtcDate(clock)
    ? new ApiError('agreementExpired', INACTIVE_MESSAGE)
    : null;
};

/** The SQL condition on `users` under which `findAccountRefusal` returns null. */
export const isAccountUsable = (clock: Clock) => {
  const eb = expressionBuilder<Tables, 'users'>();
  return eb.and([
    eb('users.accountStatus', '=', 'active'),
    eb('users.agreementValidUntil', '>=', getUtcDate(clock)),
  ]);
};
