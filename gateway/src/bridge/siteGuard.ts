import { isIP } from 'node:net';
import { hostname as getHostname } from 'node:os';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { stripBrackets } from '../hosts';
import { sendError } from './errorReply';

const isSameOrigin = ({ headers, method, url }: FastifyRequest): boolean => {
  if (headers.origin !== undefined) {
    return URL.canParse(headers.origin) && new URL(headers.origin).host === headers.host;
  }
  const site = headers['sec-fetch-site'];
  const isLinkToPage = method === 'GET' && url === '/' && headers['sec-fetch-dest'] === 'document';
  return site === undefined || site === 'same-origin' || site === 'none' || isLinkToPage;
};

/**
 * Refuses requests that another site makes through a browser aboard: directly, which the Origin
 * header shows, or by pointing its own DNS name at this computer, which the Host header shows.
 */
export const addSiteGuard = (app: FastifyInstance, extraNames: readonly string[]): void => {
  const names = ['localhost', getHostname(), `${getHostname()}.local`, ...extraNames];
  const allowedNames = new Set(names.map(name => name.toLowerCase()));

  app.addHook('onRequest', async (request, reply) => {
    const hostname = stripBrackets(request.hostname).toLowerCase();
    if (!isIP(hostname) && !allowedNames.has(hostname)) {
      return sendError(reply, 'forbidden', 'Unknown host name. Allow it with --bridge-name.');
    }
    if (!isSameOrigin(request)) {
      return sendError(reply, 'forbidden', 'Requests from other sites are refused.');
    }
  });
};
