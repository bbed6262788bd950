import { isIPv4 } from 'node:net';

/** Removes the brackets that a URL puts around an IPv6 address. */
export const stripBrackets = (hostname: string): string => hostname.replace(/^\[(.*)\]$/, '$1');

export const isLoopbackHost = (hostname: string): boolean =>
  hostname === 'localhost' ||
  stripBrackets(hostname) === '::1' ||
  (isIPv4(hostname) && hostname.startsWith('127.'));
