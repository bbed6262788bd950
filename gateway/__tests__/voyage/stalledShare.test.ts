import fs from 'node:fs/promises';
import { addCleanup, runCleanups } from '../support/lifecycle';
import { buildRtz } from '../support/routes';
import { buildAlf } from '../support/sentences';
import { startGatewayWithPeer } from '../support/testGateway';

let shore;
let gateway;
let resumeShare;

beforeEach(async () => {
  const stalledListing = new Promise(resolve => (resumeShare = () => resolve([])));
  const readdir = jest.spyOn(fs, 'readdir').mockReturnValueOnce(stalledListing);
  addCleanup(() => readdir.mockRestore());
  ({ shore, gateway } = await startGatewayWithPeer());
  addCleanup(resumeShare);
});
afterEach(runCleanups);

test('a share that hangs at the start does not hold back an emergency', async () => {
  gateway.writeLines([buildAlf({ priority: 'E' })]);
  expect(await shore.waitForRecords('alert')).toMatchObject([{ type: 'emergency' }]);
});

test('a share that hangs is reported until it answers', async () => {
  expect((await gateway.getState()).voyage.refusals).toMatchObject([
    { reason: 'The directory does not answer' },
  ]);
  await gateway.saveFile('plan.rtz', buildRtz());
  resumeShare();
  await gateway.waitForState(({ voyage }) => voyage.route);
  expect((await gateway.getState()).voyage.refusals).toEqual([]);
});
