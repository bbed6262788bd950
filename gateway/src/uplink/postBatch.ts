import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { AckFrameSchema, parseJson, type AckFrame } from '@headland/contract';
import type { UplinkEndpoint } from './endpoint';

const compress = promisify(gzip);

/**
 * Sends a serialized batch on an HTTP connection of its own, and fails once that has been idle for
 * `idleTimeoutMs`. `fetch` is avoided, since it takes about 30 MB to compile its HTTP parser.
 */
export const postBatch = async (
  { url, headers }: UplinkEndpoint,
  frame: string,
  idleTimeoutMs: number,
  signal: AbortSignal,
): Promise<AckFrame> => {
  const body = await compress(frame);
  const request = (url.protocol === 'https:' ? https : http).request(url, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json', 'content-encoding': 'gzip' },
    agent: false,
    timeout: idleTimeoutMs,
    signal,
  });
  request.on('timeout', () => request.destroy(new Error(`POST was idle for ${idleTimeoutMs} ms`)));
  const response = await new Promise<http.IncomingMessage>((resolve, reject) =>
    request.on('response', resolve).on('error', reject).end(body),
  );
  const ack = parseJson(AckFrameSchema, await text(response));
  if (response.statusCode !== 200 || !ack) {
    throw new Error(`POST ${url.pathname} returned HTTP ${response.statusCode} without an ack`);
  }
  return ack;
};
