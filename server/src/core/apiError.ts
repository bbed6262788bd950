import { formatIssues, type ErrorCode } from '@headland/contract';
import type { Logger } from 'pino';
import * as v from 'valibot';
import { isDatabaseOutage } from '../db';

/** A refusal that the caller is meant to see, over HTTP or on the command line. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

export const createNotFoundError = (subject: string): ApiError =>
  new ApiError('notFound', `${subject} not found.`);

export const parseInput = <Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> => {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) {
    throw new ApiError('invalidRequest', formatIssues(result.issues));
  }
  return result.output;
};

/** Logs an unexpected error and replaces it with one that discloses nothing. */
export const toApiError = (error: unknown, logger: Pick<Logger, 'warn' | 'error'>): ApiError => {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDatabaseOutage(error)) {
    logger.warn({ err: error }, 'Database unavailable');
    return new ApiError('unavailable', 'The service is unavailable. Try again shortly.');
  }
  logger.error({ err: error }, 'Unexpected error');
  return new ApiError('internal', 'Something went wrong on the server.');
};
