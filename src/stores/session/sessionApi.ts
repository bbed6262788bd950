import {
  isAccountErrorCode,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from '@headland/contract';
import { ApiError, NetworkError, type ApiClient } from '../../services';

/** Why the server no longer accepts a session. */
export type SessionEndReason = 'expired' | 'accountInactive';

/** The API as one session calls it. */
export interface SessionApi {
  request<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
  ): Promise<RouteResponse<Name>>;
  downloadText<Name extends RouteName>(name: Name, input: RouteInput<Name>): Promise<string>;
}

interface SessionApiOptions {
  token: string;
  signal: AbortSignal;
  onUnreachable: () => void;
  onSessionEnd: (reason: SessionEndReason) => void;
}

export const getSessionEndReason = (error: unknown): SessionEndReason | null => {
  if (!(error instanceof ApiError)) {
    return null;
  }
  if (isAccountErrorCode(error.code)) {
    return 'accountInactive';
  }
  return error.status === 401 ? 'expired' : null;
};

/** Once `signal` aborts, nothing is sent and a reply still in flight is rejected. */
export const createSessionApi = (
  client: ApiClient,
  { token, signal, onUnreachable, onSessionEnd }: SessionApiOptions,
): SessionApi => {
  const assertActive = () => {
    if (signal.aborted) {
      throw new Error('The session has ended');
    }
  };

  const guardRequest = async <Response>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> => {
    assertActive();
    const response = await sendRequest().catch((error: unknown) => {
      assertActive();
      const endReason = getSessionEndReason(error);
      if (endReason) {
        onSessionEnd(endReason);
      } else if (error instanceof NetworkError) {
        onUnreachable();
      }
      throw error;
    });
    assertActive();
    return response;
  };

  return {
    request: (name, input) => guardRequest(() => client.request(name, input, token)),
    downloadText: (name, input) => guardRequest(() => client.downloadText(name, input, token)),
  };
};
