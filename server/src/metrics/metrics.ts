import { SECOND_MS } from '@headland/contract';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.5, 2.5, 10];

export const createMetrics = () => {
  const registry = new Registry();
  const registers = [registry];
  const requestDuration = new Histogram({
    name: 'headland_http_request_duration_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers,
  });
  return {
    registry,
    observeRequest: (
      labels: { method: string; route: string; status: number },
      durationMs: number,
    ) => requestDuration.observe(labels, durationMs / SECOND_MS),
    openSockets: new Gauge({
      name: 'headland_open_sockets',
      help: 'Open WebSockets',
      labelNames: ['path'],
      registers,
    }),
    commitDuration: new Histogram({
      name: 'headland_ingest_commit_duration_seconds',
      help: 'Time to commit one group of uplink records',
      labelNames: ['lane'],
      buckets: DURATION_BUCKETS_SECONDS,
      registers,
    }),
    records: new Counter({
      name: 'headland_ingest_records_total',
      help: 'Uplink records, accepted (resent ones included) or discarded',
      labelNames: ['lane', 'outcome'],
      registers,
    }),
    queuedRecords: new Gauge({
      name: 'headland_ingest_queued_records',
      help: 'Uplink records that wait for a commit',
      labelNames: ['lane'],
      registers,
    }),
    apnsRequests: new Counter({
      name: 'headland_apns_requests_total',
      help: 'Requests to APNs',
      labelNames: ['outcome'],
      registers,
    }),
    taskFailures: new Counter({
      name: 'headland_scheduled_task_failures_total',
      help: 'Failed runs of a scheduled task',
      labelNames: ['task'],
      registers,
    }),
  };
};

export type Metrics = ReturnType<typeof createMetrics>;
