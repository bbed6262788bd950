import { connect } from 'node:net';
import { SECOND_MS } from '@headland/contract';
import type { InputContext, SocketAddress } from './input';
import { runWithReconnect } from './reconnect';
import { readStream } from './stream';

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const KEEPALIVE_DELAY_MS = 10 * SECOND_MS;

/**
 * Reads from a TCP server. Keepalive probes find a peer that lost power. Silence alone does not
 * end the connection, since an alarm panel may have nothing to say for days.
 */
export const readTcp = ({ host, port }: SocketAddress, context: InputContext): Promise<void> =>
  runWithReconnect(context, () => {
    const socket = connect({ host, port, timeout: CONNECT_TIMEOUT_MS });
    socket.on('timeout', () => socket.destroy(new Error('Connection timed out')));
    socket.on('connect', () => {
      socket.setTimeout(0).setKeepAlive(true, KEEPALIVE_DELAY_MS);
      context.onConnectionChange(null);
    });
    return readStream(socket, `${host}:${port}`, context);
  });
