import type {
  LiveServerFrame,
  PushNotification,
  RouteName,
  RouteRequest,
  RouteResponse,
  User,
} from '@headland/contract';
import type { ServerData } from './serverData';

export interface HandlerContext {
  data: ServerData;
  /** Returns the user of the request's token, or throws the 401 `ApiError`. */
  getCaller: () => User;
  emitFrame: (frame: LiveServerFrame) => void;
  sendPush: (notification: PushNotification) => void;
}

export type RouteHandler<Name extends RouteName> = (
  request: RouteRequest<Name>,
  context: HandlerContext,
) => RouteResponse<Name>;

export type RouteHandlers = { [Name in RouteName]: RouteHandler<Name> };
