import type { Readable } from 'node:stream';
import type { Logger } from 'pino';
import type { Clock } from './clock';

/** Optional values default to those in `defaults.ts`. */
export interface GatewayOptions {
  serverUrl: string;
  unitKey: string;
  /** Each is `replay:FILE`, `tcp://HOST:PORT`, `udp://HOST:PORT` or `-`. */
  inputs: string[];
  dataDirectory: string;
  /** Watched for routes and user charts. Defaults to `voyage` inside `dataDirectory`. */
  voyageDirectory?: string;
  bridgeHost?: string;
  /** 0 takes a free port. If omitted, a free port is taken only when the default is in use. */
  bridgePort?: number;
  /** DNS names of the bridge page, besides the computer's own name and addresses. */
  bridgeNames?: string[];
  /** Required unless `bridgeHost` is a loopback address. */
  bridgePasscode?: string;
  positionIntervalMs?: number;
  aisIntervalMs?: number;
  weatherIntervalMs?: number;
  crossTrackLimitM?: number;
  outboxMaxRecords?: number;
  /** The byte stream that the input `-` reads. Defaults to the process's standard input. */
  stdin?: Readable;
  clock?: Clock;
  /** Silent by default. */
  logger?: Logger;
}
