import { hash, randomBytes } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

/** Generates a session token, unit key or push credential. */
export const generateSecret = (): string => randomBytes(32).toString('hex');

/** A fast hash, for random secrets and for content. Passwords use `hashPassword`. */
export const computeHash = (text: string): string => hash('sha256', text, 'base64url');

/** Returns the bearer secret of a request, or the empty string, which matches no stored hash. */
export const getBearerSecret = (headers: IncomingHttpHeaders): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
