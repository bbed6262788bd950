import { accessSync, constants } from 'node:fs';
import type { Readable } from 'node:stream';
import type { Clock } from '../clock';
import { stripBrackets } from '../hosts';
import type { Input } from './input';
import { replayFile } from './replay';
import { openStandardInput } from './standardInput';
import { readStream } from './stream';
import { readTcp } from './tcp';
import { readUdp } from './udp';

const REPLAY_PREFIX = 'replay:';

/** Creates the input that `source` names. `stdin` replaces the process's standard input. */
export const createInput = (source: string, clock: Clock, stdin?: Readable): Input => {
  if (source === '-') {
    const stream = stdin ?? openStandardInput();
    return {
      name: 'Standard input',
      mode: 'live',
      run: context => readStream(stream, '', context),
    };
  }
  if (source.startsWith(REPLAY_PREFIX)) {
    const filePath = source.slice(REPLAY_PREFIX.length);
    accessSync(filePath, constants.R_OK);
    return {
      name: source,
      mode: 'recording',
      run: context => replayFile(filePath, clock, context),
    };
  }

  const url = URL.canParse(source) ? new URL(source) : null;
  if (url && Number(url.port) > 0) {
    const address = { host: stripBrackets(url.hostname), port: Number(url.port) };
    if (url.protocol === 'tcp:') {
      return { name: source, mode: 'live', run: context => readTcp(address, context) };
    }
    if (url.protocol === 'udp:') {
      const udpAddress = {
        ...address,
        interfaceAddress: url.searchParams.get('interface') ?? undefined,
      };
      return { name: source, mode: 'live', run: context => readUdp(udpAddress, context) };
    }
  }
  throw new Error(
    `Invalid input "${source}": expected replay:FILE, tcp://HOST:PORT, udp://HOST:PORT or -`,
  );
};
