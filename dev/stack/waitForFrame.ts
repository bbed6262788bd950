import { on } from 'node:events';
import { parseJson } from '@headland/contract';
import type * as v from 'valibot';
import type { WebSocket } from 'ws';

/** Resolves with the next frame whose type is in `types`. Rejects if `socket` closes first. */
export const waitForFrame = async <Frame extends { type: string }, Type extends Frame['type']>(
  socket: WebSocket,
  schema: v.GenericSchema<unknown, Frame>,
  types: Type[],
): Promise<Extract<Frame, { type: Type }>> => {
  for await (const [data] of on(socket, 'message', { close: ['close'] })) {
    const frame = parseJson(schema, String(data));
    if (types.some(type => type === frame?.type)) {
      return frame as Extract<Frame, { type: Type }>;
    }
  }
  throw new Error(`${socket.url} closed before a frame of type ${types.join(' or ')}`);
};
