import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { AckFrameSchema, parseJson, type AckFrame } from '@headland/contract';
import type { UplinkEndpoint } from './endpoint';

const compress = promisify(gzip);

/** Sends a serialized batch on an HTTP connection of its own. */
export const postBatch = async (
  { url, headers }: UplinkEndpoint,
  frame: string,
  signal: AbortSignal,
): Promise<AckFrame> => {
  const response = await fetch(url, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json', 'content-encoding': 'gzip' },
    body: new Uint8Array(await compress(frame)),
    redirect: 'error',
    signal,
  });
  const ack = parseJson(AckFrameSchema, await response.text());
  if (!response.ok || !ack) {
    throw new Error(`POST ${url.pathname} returned HTTP ${response.status} without an ack`);
  }
  return ack;
};
