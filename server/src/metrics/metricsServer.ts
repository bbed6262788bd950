import fastify from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import type { Metrics } from './metrics';

/** Serves `/metrics` on a port of its own, so that the public proxy cannot expose it. */
export const startMetricsServer = async (
  { registry }: Metrics,
  address: { host: string; port: number },
) => {
  collectDefaultMetrics({ register: registry });
  const app = fastify();
  app.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  return { url: await app.listen(address), close: () => app.close() };
};
