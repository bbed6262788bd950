import { API_ROUTES, LIMITS, type RouteDefinition, type RouteName } from '@headland/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, getBearerSecret, parseInput, type Context } from '../core';
import { ExportedFile } from '../exports';
import { authorizeRequest, RESOURCE_GUARDS, type Caller, type Parameters } from './authorization';
import type { RouteHandlers } from './routeHandlers';

const MAX_BODY_BYTES = 1024 * 1024;

type Handler = (input: object) => unknown;

interface RequestParts {
  Params: Parameters;
  Querystring: Parameters;
}

/** `?type=` means the same as leaving `type` out. */
const omitEmptyValues = (query: Parameters): Parameters =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

const assertParametersGuarded = (path: string): void => {
  for (const [, name = ''] of path.matchAll(/:(\w+)/g)) {
    if (!Object.hasOwn(RESOURCE_GUARDS, name)) {
      throw new Error(`Path parameter "${name}" of ${path} has no entry in RESOURCE_GUARDS`);
    }
  }
};

const sendResult = (reply: FastifyReply, result: unknown): FastifyReply => {
  if (result instanceof ExportedFile) {
    return reply
      .type(`${result.mediaType}; charset=utf-8`)
      .header('content-disposition', `attachment; filename="${result.fileName}"`)
      .send(result.content);
  }
  return result === undefined ? reply.code(204).send() : reply.send(result);
};

const registerRoute = (
  app: FastifyInstance,
  context: Context,
  definition: RouteDefinition,
  handler: Handler,
): void => {
  assertParametersGuarded(definition.path);
  const isUnitRoute = definition.access === 'unit';

  // Runs before decompression and parsing, so the body of an unauthorized request is never read.
  const authorizeCaller = async (request: FastifyRequest<RequestParts>) => {
    const caller = await authorizeRequest(context, definition, {
      secret: getBearerSecret(request.headers),
      params: request.params,
      query: omitEmptyValues(request.query),
    });
    request.setDecorator('caller', caller);
  };

  app.route<RequestParts>({
    method: definition.method,
    url: definition.path,
    bodyLimit: isUnitRoute ? LIMITS.uplinkBatchBytes : MAX_BODY_BYTES,
    // Ingest slows a unit down instead of refusing it.
    onRequest: isUnitRoute ? [authorizeCaller] : [app.rateLimit(), authorizeCaller],
    handler: async (request, reply) => {
      const { params, query, body } = definition;
      const result = await handler({
        ...request.getDecorator<Caller>('caller'),
        address: request.ip,
        bodyByteCount: request.getDecorator<number>('bodyByteCount'),
        params: params && parseInput(params, request.params),
        query: query && parseInput(query, omitEmptyValues(request.query)),
        body: body && parseInput(body, request.body),
      });
      return sendResult(reply, result);
    },
  });
};

/** Unlike the default parser, it accepts the empty body that clients send with a bare DELETE. */
const registerJsonParser = (app: FastifyInstance): void => {
  const parseJsonBody = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      request.setDecorator('bodyByteCount', Buffer.byteLength(text));
      return text === '' ? done(null) : parseJsonBody(request, text, done);
    },
  );
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, text, done) =>
    done(text === '' ? null : new ApiError('unsupportedMediaType', 'Expected application/json')),
  );
};

/** Registers every route of the contract. Its definition alone decides access and validation. */
export const registerRoutes = (
  app: FastifyInstance,
  context: Context,
  handlers: RouteHandlers,
): void => {
  app.decorateRequest('caller', null);
  app.decorateRequest('bodyByteCount', 0);
  registerJsonParser(app);
  for (const name of Object.keys(API_ROUTES) as RouteName[]) {
    registerRoute(app, context, API_ROUTES[name], handlers[name] as Handler);
  }
};
