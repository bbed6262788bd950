import { ERROR_STATUS, SECOND_MS } from '@headland/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, toApiError } from '../core';

/** Translates the errors with which Fastify itself refuses a request. */
const translateFastifyError = (error: Partial<FastifyError>): unknown => {
  const { statusCode = 500, message = '' } = error;
  if (statusCode === ERROR_STATUS.payloadTooLarge) {
    return new ApiError('payloadTooLarge', message);
  }
  if (statusCode === ERROR_STATUS.unsupportedMediaType) {
    return new ApiError('unsupportedMediaType', message);
  }
  return statusCode < 500 ? new ApiError('invalidRequest', message) : error;
};

export const sendError = (error: Error, request: FastifyRequest, reply: FastifyReply): void => {
  const { code, message, retryAfterMs } = toApiError(translateFastifyError(error), request.log);
  if (retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS));
  }
  reply.code(ERROR_STATUS[code]).send({ code, message });
};
