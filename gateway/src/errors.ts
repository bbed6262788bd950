export const getErrorMessage = (error: unknown): string => {
  // A failed connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError && error.message === '') {
    return getErrorMessage(error.errors[0]);
  }
  return typeof error === 'object' && error !== null && 'message' in error
    ? String(error.message)
    : String(error);
};

export const hasErrorCode = (error: unknown, code: string): boolean =>
  typeof error === 'object' && error !== null && 'code' in error && error.code === code;

export const getErrorCause = (error: unknown): unknown =>
  typeof error === 'object' && error !== null && 'cause' in error ? error.cause : error;
