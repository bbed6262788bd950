import * as v from 'valibot';
import { AckFrameSchema, BatchFrameSchema, UPLINK_PATH } from '../uplink';
import { accountRoutes } from './accountRoutes';
import { adminRoutes } from './adminRoutes';
import { alertRoutes } from './alertRoutes';
import { chatRoutes } from './chatRoutes';
import { defineRoute } from './defineRoute';
import { fleetRoutes } from './fleetRoutes';

/** Every HTTP route. The server's router, the app's client and the OpenAPI file read this table. */
export const API_ROUTES = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/healthz',
    summary: 'Answer 200 when the server is ready',
    access: 'public',
    response: v.object({ status: v.literal('ok') }),
  }),
  postUplinkBatch: defineRoute({
    method: 'POST',
    path: UPLINK_PATH,
    summary: 'Send one batch of records, for a unit that cannot hold a socket',
    access: 'unit',
    body: BatchFrameSchema,
    response: AckFrameSchema,
  }),
  ...accountRoutes,
  ...fleetRoutes,
  ...alertRoutes,
  ...chatRoutes,
  ...adminRoutes,
};

export type ApiRoutes = typeof API_ROUTES;
export type RouteName = keyof ApiRoutes;
type RequestPart = 'params' | 'query' | 'body';

/** The request parts that a client passes to a route. */
export type RouteInput<Name extends RouteName> = {
  [Part in keyof ApiRoutes[Name] & RequestPart]: ApiRoutes[Name][Part] extends v.GenericSchema
    ? v.InferInput<ApiRoutes[Name][Part]>
    : never;
};

/** The request parts after validation, as a handler receives them. */
export type RouteRequest<Name extends RouteName> = {
  [Part in keyof ApiRoutes[Name] & RequestPart]: ApiRoutes[Name][Part] extends v.GenericSchema
    ? v.InferOutput<ApiRoutes[Name][Part]>
    : never;
};

export type RouteResponse<Name extends RouteName> = ApiRoutes[Name] extends {
  response: infer Schema extends v.GenericSchema;
}
  ? v.InferOutput<Schema>
  : void;

/** Substitutes `params` into a route's path pattern. */
export const buildRoutePath = (pattern: string, params: Record<string, string> = {}): string =>
  pattern.replace(/:(\w+)/g, (_, name: string) => {
    const value = params[name];
    if (value === undefined) {
      throw new Error(`Missing path parameter "${name}" for ${pattern}`);
    }
    return encodeURIComponent(value);
  });
