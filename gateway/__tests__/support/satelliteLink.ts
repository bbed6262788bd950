import { EventEmitter, once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import type { CleanupStack } from '../../../dev/cleanupStack';

/** A loopback proxy in front of the server that counts bytes and can refuse connections. */
export const startSatelliteLink = async (cleanup: CleanupStack, serverUrl: string) => {
  const state = { isUp: true, byteCount: 0, segmentCount: 0, events: new EventEmitter() };
  const proxy = createServer({ noDelay: true }, ship => {
    if (!state.isUp) {
      ship.destroy();
      return;
    }
    const shore = connect({
      host: '127.0.0.1',
      port: Number(new URL(serverUrl).port),
      noDelay: true,
    });
    for (const [from, to] of [
      [ship, shore],
      [shore, ship],
    ] as const) {
      pipeline(from, to, () => to.destroy());
      from.on('data', chunk => {
        state.byteCount += chunk.length;
        state.segmentCount++;
      });
    }
    shore.on('data', () => state.events.emit('reply'));
  });
  await once(cleanup.addResource(proxy).listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, { url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}` });
};
