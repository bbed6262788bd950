import { UPLINK_PATH } from '@headland/contract';
import { isLoopbackHost } from '../hosts';

export interface UplinkEndpoint {
  /** The uplink's http or https URL, which also serves the WebSocket. */
  url: URL;
  headers: { authorization: string };
}

/** Validates the server's address and the key. The key leaves the computer only over TLS. */
export const buildEndpoint = (serverUrl: string, unitKey: string): UplinkEndpoint => {
  const address = serverUrl.trim().replace(/^ws/i, 'http');
  if (!/^https?:\/\//i.test(address) || !URL.canParse(address)) {
    throw new Error(`Invalid server URL "${serverUrl}": expected https://HOST`);
  }
  const { origin, protocol, hostname, pathname } = new URL(address);
  if (protocol !== 'https:' && !isLoopbackHost(hostname)) {
    throw new Error(`TLS is required outside loopback: use https:// for the server ${hostname}`);
  }
  const key = unitKey.trim();
  if (!/^[\x21-\x7E]+$/.test(key)) {
    throw new Error('Invalid unit key: expected printable ASCII without spaces');
  }
  const basePath = pathname.replace(/\/$/, '');
  const path = basePath.endsWith(UPLINK_PATH) ? basePath : basePath + UPLINK_PATH;
  return { url: new URL(origin + path), headers: { authorization: `Bearer ${key}` } };
};
