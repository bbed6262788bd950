import type { RouteInput, RouteName, RouteResponse } from '@headland/contract';

/**
 * Calls the routes of the contract's table. Both methods reject with `ApiError` when the server
 * refuses, and with `NetworkError` when it cannot be reached.
 */
export interface ApiClient {
  request<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    token?: string,
  ): Promise<RouteResponse<Name>>;
  /** Requests a route that answers with a text file, and returns the file's content. */
  downloadText<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    token: string,
  ): Promise<string>;
}
