import pg from 'pg';

export class DatabaseTimeoutError extends Error {}

// Connection, authorization, resource and shutdown errors, a missing or closed database, a
// read-only standby, and an expired transaction.
const OUTAGE_STATES = /^(08|28|53|57|58|3D000|55000|25006|25P03)/;
// The driver gives its own connection errors no code.
const OUTAGE_MESSAGES = /^Connection terminated|when trying to connect|is not queryable/;
// Data exceptions, exceeded limits, and not-null and check violations.
const REJECTED_DATA_STATES = /^(22|54|23502|23514)/;

const getSqlState = (error: unknown): string =>
  error instanceof pg.DatabaseError ? (error.code ?? '') : '';

const isNetworkError = (error: unknown): boolean =>
  error instanceof AggregateError
    ? error.errors.some(isNetworkError)
    : typeof error === 'object' && error !== null && 'syscall' in error;

export const isDatabaseOutage = (error: unknown): boolean =>
  error instanceof DatabaseTimeoutError ||
  isNetworkError(error) ||
  OUTAGE_STATES.test(getSqlState(error)) ||
  (error instanceof Error && OUTAGE_MESSAGES.test(error.message));

/** Tells whether PostgreSQL refused the values themselves, so that a retry cannot succeed. */
export const isRejectedData = (error: unknown): error is pg.DatabaseError =>
  REJECTED_DATA_STATES.test(getSqlState(error));

export const isUniqueViolation = (error: unknown): boolean => getSqlState(error) === '23505';

export const isDeadlock = (error: unknown): boolean => getSqlState(error) === '40P01';

export const isMissingTable = (error: unknown): boolean => getSqlState(error) === '42P01';
