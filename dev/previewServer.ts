import { readFileSync } from 'node:fs';
import path from 'node:path';
import { API_ROUTES, PUSH_PATH } from '@headland/contract';
import * as vite from 'vite';
import { dependencies } from '../package.json';
import { DEV_DATA_DIRECTORY, REPOSITORY_DIRECTORY } from './directories';

/** The directories under `dev/app` that hold an entry point. */
type PreviewEntry = 'realServer' | 'inMemory';

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

// The `.web.*` extensions select the browser builds of third-party libraries.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const formatDependencyLicences = (): string =>
  Object.keys(dependencies)
    .filter(name => !name.startsWith('@headland/'))
    .map(name => {
      const manifestPath = path.join(REPOSITORY_DIRECTORY, 'node_modules', name, 'package.json');
      const { license } = JSON.parse(readFileSync(manifestPath, 'utf8')) as { license: string };
      return `${name}: ${license}`;
    })
    .join('\n');

/** Omits the errors of proxied sockets, which Vite logs whenever a browser tab closes. */
const createLogger = (): vite.Logger => {
  const logger = vite.createLogger('warn', { allowClearScreen: false });
  return {
    ...logger,
    error: (message, options) => {
      if (!message.includes('ws proxy')) {
        logger.error(message, options);
      }
    },
  };
};

const buildConfig = (
  entry: PreviewEntry,
  mode: 'development' | 'production',
): vite.InlineConfig => ({
  configFile: false,
  mode,
  root: path.join(__dirname, 'app', entry),
  publicDir: path.join(REPOSITORY_DIRECTORY, 'assets/images'),
  cacheDir: path.join(DEV_DATA_DIRECTORY, 'vite', entry),
  logLevel: 'warn',
  customLogger: createLogger(),
  define: {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
    DEPENDENCY_LICENCES: JSON.stringify(formatDependencyLicences()),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    // Vite's scan misses the imports of the map's worker, and would reload the page for them.
    include: ['d3-geo', 'topojson-client'],
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: { '.js': 'jsx' } },
  },
});

/** Serves the server under the preview's origin, because the server sends no CORS headers. */
const buildProxy = (serverUrl: string): Record<string, vite.ProxyOptions> => ({
  [PUSH_PATH]: {
    target: serverUrl,
    ws: true,
    configure: proxy =>
      proxy.on('proxyReqWs', proxyRequest => {
        const credential = new URL(proxyRequest.path, serverUrl).searchParams.get('credential');
        proxyRequest.path = PUSH_PATH;
        proxyRequest.setHeader('Authorization', `Bearer ${credential}`);
      }),
  },
  '/v1': { target: serverUrl, ws: true },
  [API_ROUTES.getHealth.path]: { target: serverUrl },
});

const describeServer = (server: vite.ViteDevServer | vite.PreviewServer): PreviewServer => {
  const [url] = server.resolvedUrls?.local ?? [];
  if (!url) {
    throw new Error('Vite reported no local URL after listening');
  }
  return { url, close: () => server.close() };
};

/** Serves the app from source, against `serverUrl` or, without one, the in-memory server. */
export const startDevelopmentPreview = async (
  port: number,
  serverUrl?: string,
): Promise<PreviewServer> => {
  const server = await vite.createServer({
    ...buildConfig(serverUrl ? 'realServer' : 'inMemory', 'development'),
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: serverUrl ? buildProxy(serverUrl) : {},
    },
  });
  return describeServer(await server.listen());
};

/** Builds the real-server entry point in production mode. */
export const buildProductionPreview = async (outputDirectory: string): Promise<void> => {
  await vite.build({
    ...buildConfig('realServer', 'production'),
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      // The libraries' 'use client' directives matter only to server rendering.
      rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { moduleLevelDirective: false } },
    },
  });
};

/** Serves the output of `buildProductionPreview` against `serverUrl`, on an ephemeral port. */
export const serveProductionPreview = async (
  outputDirectory: string,
  serverUrl: string,
): Promise<PreviewServer> =>
  describeServer(
    await vite.preview({
      ...buildConfig('realServer', 'production'),
      build: { outDir: outputDirectory },
      preview: { host: '127.0.0.1', port: 0, proxy: buildProxy(serverUrl) },
    }),
  );
