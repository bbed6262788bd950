import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { API_ROUTES, MINUTE_MS } from '@headland/contract';
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { ApiError, createNotFoundError, getBearerSecret, type ServerContext } from '../core';
import type { Metrics } from '../metrics';
import { sendError } from './errorHandler';
import type { RouteHandlers } from './routeHandlers';
import { registerRoutes } from './router';

/** For each session, and for each address without one. */
const MAX_REQUESTS_PER_MINUTE = 60_000;
/** Long enough for the largest batch on a slow satellite link. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

const FREQUENT_ROUTES: string[] = [API_ROUTES.getHealth.path, API_ROUTES.postUplinkBatch.path];

interface AppOptions {
  handlers: RouteHandlers;
  metrics: Metrics;
  trustedProxies: string | undefined;
}

/** Logs the route's pattern, because a URL can hold whatever a client put there. */
const recordResponse = (metrics: Metrics, request: FastifyRequest, reply: FastifyReply): void => {
  const route = request.routeOptions.url ?? 'unknown';
  const labels = { method: request.method, route, status: reply.statusCode };
  metrics.observeRequest(labels, reply.elapsedTime);
  const level = reply.statusCode < 400 && FREQUENT_ROUTES.includes(route) ? 'debug' : 'info';
  const durationMs = Math.round(reply.elapsedTime);
  request.log[level]({ ...labels, address: request.ip, durationMs }, 'Request completed');
};

export const buildApp = async (
  context: ServerContext,
  { handlers, metrics, trustedProxies }: AppOptions,
): Promise<FastifyInstance> => {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const sendNotFound = (request: FastifyRequest, reply: FastifyReply) =>
    sendError(createNotFoundError('Route'), request, reply);
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    // A URL that cannot be decoded, or an overlong id, names no resource.
    frameworkErrors: (_error, request, reply) => sendNotFound(request, reply),
  });
  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
  await app.register(rateLimit, {
    // The router applies it, ahead of authorization.
    global: false,
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: request => getBearerSecret(request.headers).slice(0, 64) || request.ip,
    errorResponseBuilder: () => new ApiError('rateLimited', 'Too many requests. Wait a minute.'),
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    recordResponse(metrics, request, reply);
    done();
  });
  registerRoutes(app, context, handlers);
  return app;
};
