import { ERROR_STATUS, type ErrorCode } from '@headland/contract';
import type { FastifyReply } from 'fastify';

export const sendError = (reply: FastifyReply, code: ErrorCode, message: string): FastifyReply =>
  reply.code(ERROR_STATUS[code]).send({ code, message });
