import { randomUUID } from 'node:crypto';
import pino from 'pino';
import { createTemporaryDatabase } from '../../../dev/database';
import { MIGRATIONS } from '../../migrations';
import { migrate } from '../../src';
import { buildClientConfig, createDatabase } from '../../src/db';
import { EventBus } from '../../src/events';
import { buildPosition, PASSWORD, setUpTestBed } from '../support';

const bed = setUpTestBed();

test('metrics are served only on their own port', async () => {
  const server = await bed.addServer({ metrics: { host: '127.0.0.1', port: 0 } });
  await (await bed.addFleet()).vessel.postRecords([buildPosition()], server);
  const metrics = await (await fetch(`${server.metricsUrl}/metrics`)).text();
  expect(metrics).toContain('headland_ingest_records_total{lane="telemetry",outcome="accepted"} 1');
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('logs are JSON and hold no secret', async () => {
  const lines = [];
  const logger = pino({ level: 'debug' }, { write: line => lines.push(line) });
  const server = await bed.addServer({}, { logger });
  const { user, vessel } = await bed.addFleet();
  const { token } = await bed
    .createClient(null, server)
    .call('signIn', { body: { email: user.email, password: PASSWORD } });
  await bed.createClient(token, server).call('listVessels', { query: { token } });
  await vessel.postRecords([buildPosition()], server);
  await server.close();
  expect(lines.map(line => JSON.parse(line).route)).toContain('/v1/vessels');
  for (const secret of [PASSWORD, token, vessel.unitKey]) {
    expect(lines.join()).not.toContain(secret);
  }
});

test('servers that start together apply each migration once', async () => {
  const { url, drop } = await createTemporaryDatabase();
  bed.addCleanup(drop);
  const appliedNames = await Promise.all([migrate(url), migrate(url), migrate(url)]);
  expect(appliedNames.flat()).toEqual(Object.keys(MIGRATIONS));
});

test('an event larger than one NOTIFY payload reaches other servers', async () => {
  const { user } = await bed.addFleet();
  const live = await user.openLive();
  const db = createDatabase(buildClientConfig(bed.getDatabaseUrl()), 1);
  bed.addCleanup(() => db.destroy());
  const userIds = [...Array.from({ length: 1000 }, () => randomUUID()), user.id];
  await new EventBus().notifyPeers(db, [{ kind: 'usersChanged', userIds }]);
  expect(await live.waitForFrame('fleet.changed')).toEqual({ type: 'fleet.changed' });
});
