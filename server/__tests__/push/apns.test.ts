import { randomBytes, verify } from 'node:crypto';
import { EMERGENCY_SOUND_FILE } from '@headland/contract';
import { buildAlert, setUpTestBed, waitUntil } from '../support';
import { startApnsServer } from '../support/apnsServer';

let apns;
beforeAll(async () => {
  apns = await startApnsServer();
});
const bed = setUpTestBed(() => ({ apns: apns.config }));
afterAll(() => {
  apns.close();
});

const addFleetWithIphone = async (token = randomBytes(32).toString('hex')) => {
  const fleet = await bed.addFleet();
  await fleet.user.call('registerPushToken', { body: { platform: 'ios', token } });
  return { ...fleet, token };
};

const waitUntilQueueEmpty = () =>
  waitUntil(async () => (await bed.runSql('select from graphile_worker.jobs')).length === 0);

test('an emergency is a time-sensitive alert with its own sound, target and collapse id', async () => {
  const { user, vessel, token } = await addFleetWithIphone();
  await vessel.postRecords([buildAlert()]);
  const [{ id }] = await user.listAlerts();
  await waitUntilQueueEmpty();
  const [{ headers, payload }] = apns.listRequests(token);
  expect(headers).toMatchObject({
    'apns-topic': 'app.headland.mobile',
    'apns-push-type': 'alert',
    'apns-collapse-id': id,
  });
  expect(payload).toEqual({
    kind: 'alert',
    alertId: id,
    vesselId: vessel.id,
    aps: {
      alert: { title: 'Emergency: Aurora', body: 'Fire in the engine room' },
      sound: EMERGENCY_SOUND_FILE,
      'interruption-level': 'time-sensitive',
    },
  });
});

test('requests are signed with the configured key', async () => {
  const { user, token } = await addFleetWithIphone();
  await user.call('sendTestNotification');
  await waitUntilQueueEmpty();
  const [, header, claims, signature] = apns
    .listRequests(token)[0]
    .headers.authorization.split(/[ .]/);
  const key = { key: apns.publicKey, dsaEncoding: 'ieee-p1363' };
  expect(
    verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url')),
  ).toBe(true);
});

test('503 is retried, and the timeline then shows the notification', async () => {
  const { user, vessel, token } = await addFleetWithIphone();
  apns.failNextRequest(token, 503, 'ServiceUnavailable');
  await vessel.postRecords([buildAlert()]);
  await waitUntilQueueEmpty();
  const requests = apns.listRequests(token);
  expect(requests).toHaveLength(2);
  const { timeline } = await user.call('getAlert', { params: requests[0].payload });
  expect(timeline.at(-1).kind).toBe('notified');
});

test('410 removes the device and is not retried', async () => {
  const { user, vessel, token } = await addFleetWithIphone();
  apns.failNextRequest(token, 410, 'Unregistered');
  await vessel.postRecords([buildAlert()]);
  await waitUntilQueueEmpty();
  expect(apns.listRequests(token)).toHaveLength(1);
  expect(await user.getErrorCode('sendTestNotification')).toBe('noPushDevice');
});

test('a phone that changes hands stops ringing for its last user', async () => {
  const previous = await addFleetWithIphone();
  const current = await addFleetWithIphone(previous.token);
  await previous.vessel.postRecords([buildAlert()]);
  await current.vessel.postRecords([buildAlert()]);
  await waitUntilQueueEmpty();
  expect(apns.listRequests(current.token)).toMatchObject([{ payload: current.vessel.params }]);
});

describe('a job that a killed server left locked', () => {
  const raiseWithAbandonedJob = async vessel => {
    const alterJobs = (lockedBy, lockedAt) =>
      bed.runSql(`alter table graphile_worker._private_jobs
        alter locked_by set default ${lockedBy}, alter locked_at set default ${lockedAt}`);
    await alterJobs("'killed'", "now() - interval '2 minutes'");
    await vessel.postRecords([buildAlert()]);
    await alterJobs('null', 'null');
  };

  test('is taken over', async () => {
    const { vessel, token } = await addFleetWithIphone();
    await raiseWithAbandonedJob(vessel);
    await bed.server.runScheduledTasks();
    await waitUntilQueueEmpty();
    expect(apns.listRequests(token)).toHaveLength(1);
  });

  test('is dropped if the account was suspended meanwhile', async () => {
    const { user, vessel, token } = await addFleetWithIphone();
    await raiseWithAbandonedJob(vessel);
    await bed.operator.setUser({ email: user.email, accountStatus: 'suspended' });
    await bed.server.runScheduledTasks();
    await waitUntilQueueEmpty();
    expect(apns.listRequests(token)).toEqual([]);
  });
});
