import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  LIVE_PATH,
  LiveServerFrameSchema,
  type ChatMessage,
  type LiveClientFrame,
  type RouteInput,
  type RouteName,
} from '@headland/contract';
import { WebSocket } from 'ws';
import { createAxiosApiClient } from '../../src/services/api/axiosApiClient';
import { TEST_PASSWORD } from '../fixtures';
import { waitForFrame } from './waitForFrame';

/** Signs in as a user without the app, to call routes and send chat messages. */
export const signInShoreClient = async (serverUrl: string, email: string) => {
  const api = createAxiosApiClient(serverUrl);
  const { token } = await api.request('signIn', { body: { email, password: TEST_PASSWORD } });

  const request = <Name extends RouteName>(name: Name, input: RouteInput<Name>) =>
    api.request(name, input, token);

  const sendMessage = async (vesselId: string, body: string): Promise<ChatMessage> => {
    const socket = new WebSocket(serverUrl + LIVE_PATH);
    const sendFrame = (frame: LiveClientFrame) => socket.send(JSON.stringify(frame));
    await once(socket, 'open');
    try {
      sendFrame({ type: 'auth', token });
      await waitForFrame(socket, LiveServerFrameSchema, ['ready']);
      sendFrame({ type: 'chat.send', vesselId, body, clientId: randomUUID() });
      const answer = await waitForFrame(socket, LiveServerFrameSchema, [
        'chat.accepted',
        'chat.rejected',
      ]);
      if (answer.type === 'chat.rejected') {
        throw new Error(`The server rejected a message to vessel ${vesselId}: ${answer.code}`);
      }
      return answer.message;
    } finally {
      socket.terminate();
    }
  };

  const acknowledgeOpenAlerts = async (vesselId: string, note: string | null): Promise<void> => {
    const { alerts } = await request('listAlerts', { query: { vesselId, status: 'open' } });
    for (const { id } of alerts) {
      await request('acknowledgeAlert', { params: { alertId: id }, body: { note } });
    }
  };

  return { request, sendMessage, acknowledgeOpenAlerts };
};

export type ShoreClient = Awaited<ReturnType<typeof signInShoreClient>>;
