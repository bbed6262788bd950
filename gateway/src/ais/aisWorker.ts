import { parentPort } from 'node:worker_threads';
import { decodeAisPayload } from './aisMessage';
import { packMessage } from './messageTuple';

parentPort?.on('message', (payloads: string[]) => {
  const messages = payloads.map(decodeAisPayload);
  parentPort?.postMessage(messages.map(message => message && packMessage(message)));
});
