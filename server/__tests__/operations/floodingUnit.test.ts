import { SECOND_MS } from '@headland/contract';
import WebSocket from 'ws';
import { buildTrack, setUpTestBed, waitUntil } from '../support';

const ABNORMAL_CLOSURE = 1006;

const bed = setUpTestBed();

test("a unit's fifth connection replaces its oldest", async () => {
  const { vessel } = await bed.addFleet();
  const oldest = await vessel.openUplink();
  for (let count = 0; count < 4; count++) {
    await vessel.openUplink();
  }
  expect((await oldest.closed).code).toBe(ABNORMAL_CLOSURE);
});

test('a unit whose queue is full is not read on a new connection either', async () => {
  const { vessel } = await bed.addFleet();
  const pauseSpy = jest.spyOn(WebSocket.prototype, 'pause');
  const countPausedSockets = () => new Set(pauseSpy.mock.contexts).size;
  bed.addCleanup(() => pauseSpy.mockRestore());
  bed.addCleanup(() => bed.runSql('rollback'));
  await bed.runSql('begin; select from vessel_states for update');

  const uplink = await vessel.openUplink();
  const padding = 'x'.repeat(1024 * 1024);
  buildTrack(5, SECOND_MS).forEach((record, seq) =>
    uplink.sendFrame({ type: 'batch', seq, records: [{ ...record, padding }] }),
  );
  await waitUntil(() => countPausedSockets() === 1);
  await vessel.openUplink();
  expect(countPausedSockets()).toBe(2);
});
