import { EventEmitter } from 'node:events';
import type { CleanupStack } from '../../../dev/cleanupStack';
import { startServerProxy } from '../../../dev/proxies';

/** A loopback proxy in front of the server that counts bytes and can refuse connections. */
export const startSatelliteLink = async (cleanup: CleanupStack, serverUrl: string) => {
  const state = { isUp: true, byteCount: 0, segmentCount: 0, events: new EventEmitter() };
  const countSegment = (chunk: Buffer) => {
    state.byteCount += chunk.length;
    state.segmentCount++;
  };
  const proxy = await startServerProxy(() => (state.isUp ? serverUrl : undefined));
  proxy.on('request', countSegment).on('response', countSegment);
  proxy.on('response', () => state.events.emit('reply'));
  return Object.assign(state, { url: cleanup.addResource(proxy).httpUrl });
};
