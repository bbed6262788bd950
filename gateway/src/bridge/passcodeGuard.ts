import { createHmac, timingSafeEqual } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@headland/contract';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { sendError } from './errorReply';

const SESSION_PATH = '/api/session';
const MAX_ATTEMPTS_PER_MINUTE = 5;

const SessionRequestSchema = v.object({ passcode: v.string() });

const isSameSecret = (actual: string, expected: string): boolean =>
  Buffer.byteLength(actual) === Buffer.byteLength(expected) &&
  timingSafeEqual(Buffer.from(actual), Buffer.from(expected));

/**
 * Requires a bearer token on the API, which `POST /api/session` gives for the passcode. The token
 * is derived from the passcode and the unit key, so an open page survives a restart of the
 * gateway, a new passcode signs every page out, and a passcode cannot be guessed through tokens.
 */
export const addPasscodeGuard = async (
  app: FastifyInstance,
  passcode: string,
  unitKey: string,
): Promise<void> => {
  const deriveToken = (text: string) =>
    createHmac('sha256', unitKey)
      .update(`bridge:${text.normalize('NFKC').trim()}`)
      .digest('hex');
  const token = deriveToken(passcode);

  app.addHook('onRequest', async (request, reply) => {
    const route = request.routeOptions.url ?? '';
    const isProtected = route.startsWith('/api/') && route !== SESSION_PATH;
    if (isProtected && !isSameSecret(request.headers.authorization ?? '', `Bearer ${token}`)) {
      return sendError(reply, 'unauthenticated', 'Enter the passcode.');
    }
  });

  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_, { statusCode, after }) => ({
      statusCode,
      code: 'rateLimited',
      message: `Too many attempts. Try again in ${after}.`,
    }),
  });
  const config = { rateLimit: { max: MAX_ATTEMPTS_PER_MINUTE, timeWindow: MINUTE_MS } };
  app.post(SESSION_PATH, { config }, async ({ body }, reply) =>
    v.is(SessionRequestSchema, body) && isSameSecret(deriveToken(body.passcode), token)
      ? { token }
      : sendError(reply, 'invalidCredentials', 'That passcode is not right.'),
  );
};
