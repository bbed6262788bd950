import type { BridgeState } from '../../gateway/src/bridge/bridgeState';
import { waitUntil } from '../waitUntil';

/** Calls the API behind a gateway's bridge page. */
export const createBridgeClient = (bridgeUrl: string) => {
  const getState = async () =>
    (await (await fetch(`${bridgeUrl}/api/state`)).json()) as BridgeState;
  const postJson = (route: string, body: unknown) =>
    fetch(`${bridgeUrl}/api/${route}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  return {
    getState,
    postJson,
    sendCommand: (name: string, body: unknown = {}) => postJson(`commands/${name}`, body),
    waitForState: (isExpected: (state: BridgeState) => unknown) =>
      waitUntil(async () => {
        const state = await getState();
        return isExpected(state) ? state : null;
      }, String(isExpected)),
  };
};
