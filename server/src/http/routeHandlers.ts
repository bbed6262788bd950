import type { ApiRoutes, RouteName, RouteRequest, RouteResponse } from '@headland/contract';
import type { Session } from '../accounts';
import type { ExportedFile } from '../exports';

interface CallerByAccess {
  public: object;
  user: { session: Session };
  admin: { session: Session };
  unit: { unitVesselId: string };
}

type HandlerInput<Name extends RouteName> = RouteRequest<Name> &
  CallerByAccess[ApiRoutes[Name]['access']] & { address: string; bodyByteCount: number };

type HandlerOutput<Name extends RouteName> = ApiRoutes[Name] extends { fileTypes: unknown }
  ? Exclude<RouteResponse<Name>, void> | ExportedFile
  : RouteResponse<Name>;

/** One handler for each route of the contract. It runs only for an authorized, valid request. */
export type RouteHandlers = {
  [Name in RouteName]: (
    input: HandlerInput<Name>,
  ) => HandlerOutput<Name> | Promise<HandlerOutput<Name>>;
};
