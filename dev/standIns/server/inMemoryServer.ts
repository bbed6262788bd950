import {
  API_ROUTES,
  formatIssues,
  type ErrorCode,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from '@headland/contract';
import * as v from 'valibot';
import { NetworkError, type ApiClient } from '../../../src/services';
import { accountHandlers } from './accountHandlers';
import { adminHandlers } from './adminHandlers';
import { alertHandlers } from './alertHandlers';
import { fleetHandlers } from './fleetHandlers';
import { buildApiError, findUserByToken } from './queries';
import type { HandlerContext, RouteHandler, RouteHandlers } from './routeHandler';

export interface RecordedRequest {
  name: RouteName;
  input: unknown;
  token: string | undefined;
}

const parseRequest = <Name extends RouteName>(name: Name, input: RouteInput<Name>) => {
  const absent = v.optional(v.unknown());
  const { params = absent, query = absent, body = absent }: RouteDefinition = API_ROUTES[name];
  const result = v.safeParse(v.object({ params, query, body }), input);
  if (!result.success) {
    throw buildApiError('invalidRequest', formatIssues(result.issues));
  }
  return result.output as RouteRequest<Name>;
};

// Parsing also copies the response, so that the app never shares an object with the data.
const parseResponse = <Name extends RouteName>(name: Name, response: unknown) => {
  const route: RouteDefinition = API_ROUTES[name];
  return v.parse(route.response ?? v.void(), response) as RouteResponse<Name>;
};

/**
 * Answers every route of the contract from `ServerData`. It stores and looks up, and leaves the
 * rules to the real server: a test that needs a refusal asks for it with `failRoute`.
 */
export class InMemoryServer implements ApiClient {
  /** The requests that reached the server, oldest first. */
  readonly requests: RecordedRequest[] = [];
  /** A test may replace a handler to can another answer. */
  readonly handlers: RouteHandlers = {
    getHealth: () => ({ status: 'ok' }),
    postUplinkBatch: ({ body }) => ({ type: 'ack', seq: body.seq, discarded: [] }),
    ...accountHandlers,
    ...fleetHandlers,
    ...alertHandlers,
    ...adminHandlers,
  };
  isReachable = true;

  private readonly context: Omit<HandlerContext, 'getCaller'>;
  private readonly failures = new Map<RouteName, Error>();
  private readonly replyHolds = new Map<RouteName, Promise<void>>();

  constructor(context: Omit<HandlerContext, 'getCaller'>) {
    this.context = context;
  }

  async request<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    token?: string,
  ): Promise<RouteResponse<Name>> {
    if (!this.isReachable) {
      throw new NetworkError(`The in-memory server is unreachable for route ${name}`);
    }
    this.requests.push({ name, input, token });
    const replyHold = this.replyHolds.get(name);
    this.replyHolds.delete(name);
    try {
      return this.handleRequest(name, input, token);
    } finally {
      await replyHold;
    }
  }

  async downloadText<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    token: string,
  ): Promise<string> {
    await this.request(name, input, token);
    return `Canned file of ${name}. The real server writes the content of exports.`;
  }

  listRequests(name: RouteName): RecordedRequest[] {
    return this.requests.filter(request => request.name === name);
  }

  /** Fails every request to route `name`, until the returned function is called. */
  failRoute(name: RouteName, failure: ErrorCode | Error): () => void {
    this.failures.set(name, typeof failure === 'string' ? buildApiError(failure) : failure);
    return () => this.failures.delete(name);
  }

  /**
   * Handles the next request to route `name` at once, but holds its reply until the returned
   * function is called. Later requests overtake it.
   */
  holdNextReply(name: RouteName): () => void {
    let release = () => {};
    this.replyHolds.set(
      name,
      new Promise(resolve => {
        release = resolve;
      }),
    );
    return release;
  }

  private handleRequest<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    token: string | undefined,
  ): RouteResponse<Name> {
    const failure = this.failures.get(name);
    if (failure) {
      throw failure;
    }
    const getCaller = () => {
      const caller = findUserByToken(this.context.data, token);
      if (!caller) {
        throw buildApiError('unauthenticated');
      }
      return caller;
    };
    const handler: RouteHandler<Name> = this.handlers[name];
    return parseResponse(name, handler(parseRequest(name, input), { ...this.context, getCaller }));
  }
}
