import { createReadStream, fstatSync } from 'node:fs';
import { Socket } from 'node:net';
import type { Readable } from 'node:stream';
import tty from 'node:tty';

const STDIN_FD = 0;

/**
 * Opens the process's standard input. In a worker, `process.stdin` would pass each chunk through
 * the main thread, whose heap keeps up to 30 MB of them between collections.
 */
export const openStandardInput = (): Readable => {
  if (tty.isatty(STDIN_FD)) {
    return new tty.ReadStream(STDIN_FD);
  }
  const stats = fstatSync(STDIN_FD);
  return stats.isFIFO() || stats.isSocket()
    ? new Socket({ fd: STDIN_FD, readable: true, writable: false })
    : createReadStream('', { fd: STDIN_FD, autoClose: false });
};
