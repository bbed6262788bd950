import type * as v from 'valibot';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /**
   * The names of path and query parameters decide access. `vesselId` and `alertId` require
   * membership of the vessel, and `userId` a user of the caller's organisation.
   */
  path: string;
  summary: string;
  /** Who may call: anyone, a signed-in user, an administrator, or a unit with its key. */
  access: 'public' | 'user' | 'admin' | 'unit';
  /** Widens `vesselId` from the caller's fleet to the organisation's roster. */
  vesselScope?: 'organisation';
  /** Opens the route to a user who still has a one-time password. */
  allowsOneTimePassword?: true;
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** The JSON answer. A route with neither `response` nor `fileTypes` answers 204. */
  response?: v.GenericSchema;
  /** Media types of the files that the route can answer with. */
  fileTypes?: readonly string[];
}

export const defineRoute = <const Definition extends RouteDefinition>(
  definition: Definition,
): Definition => definition;
