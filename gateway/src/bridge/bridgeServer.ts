import helmet from '@fastify/helmet';
import { fastify, type FastifyInstance } from 'fastify';
import { DEFAULTS } from '../defaults';
import { getErrorMessage, hasErrorCode } from '../errors';
import { isLoopbackHost } from '../hosts';
import type { GatewayOptions } from '../options';
import type { Services } from '../services';
import { addApiRoutes } from './apiRoutes';
import { addPageRoutes } from './pageRoutes';
import { addPasscodeGuard } from './passcodeGuard';
import { addSiteGuard } from './siteGuard';

const MIN_PASSCODE_LENGTH = 8;
const MAX_BODY_BYTES = 16 * 1024;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'"],
  connectSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

const assertPasscode = (host: string, passcode: string | undefined): void => {
  if (passcode === undefined && !isLoopbackHost(host)) {
    throw new Error(`BRIDGE_PASSCODE is required when the bridge page listens on ${host}`);
  }
  if (passcode !== undefined && passcode.trim().length < MIN_PASSCODE_LENGTH) {
    throw new Error(`BRIDGE_PASSCODE must have at least ${MIN_PASSCODE_LENGTH} characters`);
  }
};

/** A default port that is in use must not stop the ship's data, so a free one replaces it. */
const listenOnPort = async (app: FastifyInstance, host: string, port?: number): Promise<string> => {
  try {
    return await app.listen({ host, port: port ?? DEFAULTS.bridgePort });
  } catch (cause) {
    if (port === undefined && hasErrorCode(cause, 'EADDRINUSE')) {
      return listenOnPort(app, host, 0);
    }
    throw new Error(`Cannot serve the bridge page: ${getErrorMessage(cause)}`, { cause });
  }
};

export const startBridgeServer = async (
  services: Services,
  options: GatewayOptions,
): Promise<{ url: string; close: () => Promise<void> }> => {
  const { bridgeHost = DEFAULTS.bridgeHost, bridgeNames = [], bridgePasscode } = options;
  assertPasscode(bridgeHost, bridgePasscode);

  const app = fastify({ bodyLimit: MAX_BODY_BYTES, forceCloseConnections: true });
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    // The page is served over plain HTTP, where browsers ignore or warn about these.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    // Under "no-referrer", some browsers send "Origin: null" with the page's own requests.
    referrerPolicy: { policy: 'same-origin' },
  });
  app.addHook('onRequest', async (_, reply) => {
    reply.header('cache-control', 'no-store');
  });
  addSiteGuard(app, [bridgeHost, ...bridgeNames]);
  if (bridgePasscode !== undefined) {
    await addPasscodeGuard(app, bridgePasscode, options.unitKey);
  }
  addApiRoutes(app, services);
  addPageRoutes(app);

  const url = await listenOnPort(app, bridgeHost, options.bridgePort);
  services.logger.info({ bridgeUrl: url }, `Bridge page at ${url}`);
  return { url, close: () => app.close() };
};
