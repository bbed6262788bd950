import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { createBridgeClient } from '../../../dev/programs';
import { startGateway, type GatewayOptions } from '../../src';
import { addCleanup, createTemporaryDirectory } from './lifecycle';
import { startShorePeer } from './shorePeer';

/** Starts a gateway in this process that reads the lines which the test writes. */
export const startTestGateway = async (
  shore: { url: string; unitKey: string },
  options: Partial<GatewayOptions> = {},
) => {
  const stdin = new PassThrough();
  const dataDirectory = options.dataDirectory ?? (await createTemporaryDirectory());
  const gateway = await startGateway({
    serverUrl: shore.url,
    unitKey: shore.unitKey,
    inputs: ['-'],
    bridgePort: 0,
    stdin,
    dataDirectory,
    ...options,
  });
  addCleanup(gateway.close);
  return {
    ...gateway,
    ...createBridgeClient(gateway.bridgeUrl),
    dataDirectory,
    stdin,
    writeLines: (lines: string[]) => stdin.write(`${lines.join('\r\n')}\r\n`),
    saveFile: (fileName: string, content: string) =>
      writeFile(path.join(dataDirectory, 'voyage', fileName), content),
  };
};

export const startGatewayWithPeer = async (options: Partial<GatewayOptions> = {}) => {
  const shore = await startShorePeer();
  return { shore, gateway: await startTestGateway(shore, options) };
};

export const restartGateway = async (
  shore: { url: string; unitKey: string },
  gateway: Awaited<ReturnType<typeof startTestGateway>>,
) => {
  await gateway.close();
  return startTestGateway(shore, { dataDirectory: gateway.dataDirectory });
};
