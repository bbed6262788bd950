import {
  API_ROUTES,
  buildRoutePath,
  ErrorBodySchema,
  parseJson,
  SECOND_MS,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from '@headland/contract';
import axios, { type AxiosResponse } from 'axios';
import type { ApiClient } from './apiClient';
import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

interface RequestParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** An error without the server's own body comes from a proxy or a captive portal. */
const createResponseError = ({ status, data }: AxiosResponse<string>): Error => {
  const body = parseJson(ErrorBodySchema, data);
  return body && body.code !== 'unavailable'
    ? new ApiError(status, body)
    : new NetworkError(`Server unavailable: HTTP ${status}`);
};

export const createAxiosApiClient = (
  serverUrl: string,
  timeoutMs = REQUEST_TIMEOUT_MS,
): ApiClient => {
  const http = axios.create({ baseURL: serverUrl, responseType: 'text', validateStatus: null });

  const sendRequest = async (
    name: RouteName,
    { params, query, body }: RequestParts,
    token?: string,
  ) => {
    const route: RouteDefinition = API_ROUTES[name];
    // On iOS the `timeout` option is an idle timer, so the deadline is an abort signal.
    const controller = new AbortController();
    const deadline = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await http.request<string>({
        method: route.method,
        url: buildRoutePath(route.path, params),
        params: query,
        // Without a body, axios would label a POST or PUT as a form, which the server refuses.
        data: body ?? (route.method === 'POST' || route.method === 'PUT' ? {} : undefined),
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: controller.signal,
      });
    } catch (error) {
      throw new NetworkError(`Request ${name} failed: ${String(error)}`);
    } finally {
      clearTimeout(deadline);
    }
  };

  const downloadText = async (name: RouteName, input: object, token?: string) => {
    const response = await sendRequest(name, input, token);
    if (response.status >= 300) {
      throw createResponseError(response);
    }
    return response.data;
  };

  return {
    downloadText,
    async request<Name extends RouteName>(name: Name, input: RouteInput<Name>, token?: string) {
      const text = await downloadText(name, input, token);
      const { response: schema }: RouteDefinition = API_ROUTES[name];
      const response = schema && parseJson(schema, text);
      if (response === null) {
        throw new NetworkError(`Response of ${name} does not match its schema`);
      }
      return response as RouteResponse<Name>;
    },
  };
};
