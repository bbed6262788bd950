import { setMaxListeners } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pino } from 'pino';
import { startBridgeServer } from './bridge/bridgeServer';
import { createInput } from './inputs/createInput';
import type { GatewayOptions } from './options';
import { runServices } from './runServices';
import { createServices } from './services';
import { openStore } from './store/store';
import { buildEndpoint } from './uplink/endpoint';
import { createSocketConnector } from './uplink/socketConnection';

export interface Gateway {
  bridgeUrl: string;
  /**
   * Resolves when the gateway has stopped: after `close`, or once every input has ended and the
   * server has all their records. Rejects if the store or a replay fails.
   */
  finished: Promise<void>;
  /** Stops the gateway. What the server has not acknowledged stays in the outbox. */
  close: () => Promise<void>;
}

export const startGateway = async (options: GatewayOptions): Promise<Gateway> => {
  const { clock = Date.now, logger = pino({ enabled: false }) } = options;
  const connect = createSocketConnector(buildEndpoint(options.serverUrl, options.unitKey));
  const inputs = [...new Set(options.inputs)].map(source =>
    createInput(source, clock, options.stdin),
  );

  const storeDirectory = path.join(options.dataDirectory, 'store');
  await mkdir(options.dataDirectory, { recursive: true });
  // The store holds the chat, which other users of the computer may not read.
  await mkdir(storeDirectory, { recursive: true, mode: 0o700 });
  const store = await openStore(storeDirectory);
  try {
    const services = await createServices(options, { store, connect, inputs, clock, logger });
    await services.voyageDirectory.scanFiles({ isInitial: true });
    const bridge = await startBridgeServer(services, options);

    const controller = new AbortController();
    // Every input listens to this signal.
    setMaxListeners(0, controller.signal);
    const finished = runServices(services, controller).finally(async () => {
      await bridge.close();
      await store.close();
    });
    const close = () => {
      controller.abort();
      return finished;
    };
    return { bridgeUrl: bridge.url, finished, close };
  } catch (error) {
    await store.close();
    throw error;
  }
};
