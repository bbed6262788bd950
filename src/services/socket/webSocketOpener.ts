import { LIVE_PATH, LiveServerFrameSchema, parseJson } from '@headland/contract';
import type { OpenLiveSocket } from './liveSocket';

const ABNORMAL_CLOSURE = 1006;

export const createWebSocketOpener =
  (serverUrl: string): OpenLiveSocket =>
  listener => {
    const socket = new WebSocket(serverUrl.replace(/^http/i, 'ws').replace(/\/$/, '') + LIVE_PATH);

    socket.onopen = () => listener.onOpen();
    socket.onclose = event => listener.onClose(event.code ?? ABNORMAL_CLOSURE, event.reason ?? '');
    socket.onmessage = event => {
      // A frame type from a newer server is ignored.
      const frame = parseJson(LiveServerFrameSchema, String(event.data));
      if (frame) {
        listener.onFrame(frame);
      }
    };

    return {
      send: frame => {
        if (socket.readyState === WebSocket.OPEN) {
          socket.send(JSON.stringify(frame));
        }
      },
      close: () => {
        socket.onopen = null;
        socket.onclose = null;
        socket.onmessage = null;
        socket.close();
      },
    };
  };
