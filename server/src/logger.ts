import pino, { type Logger } from 'pino';
import type { ServerConfig } from './config';

/** The driver attaches row values and its client, credentials included, to errors. */
const serializeError = ({ name, message, code, stack }: NodeJS.ErrnoException) => ({
  name,
  message,
  code,
  stack,
});

export const createLogger = (level: ServerConfig['logLevel'] = 'info'): Logger =>
  pino({ level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } });
