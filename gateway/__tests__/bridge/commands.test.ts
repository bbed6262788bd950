import { HOUR_MS } from '@headland/contract';
import * as v from 'valibot';
import { COMMAND_SCHEMAS } from '../../src/bridge/commands';
import { runCleanups } from '../support/lifecycle';
import { buildRmc, buildSentence, START_MS } from '../support/sentences';
import { startGatewayWithPeer } from '../support/testGateway';

afterEach(runCleanups);

test.each(['2.5', '2,5', ' 2.5 m', '２．５'])('reads the typed height %p', waveM => {
  expect(v.parse(COMMAND_SCHEMAS.reportSeaState, { waveM, swellM: '' })).toEqual({
    waveM: 2.5,
    swellM: null,
  });
});

test.each(['', '-1', '31', '2-3', '8 ft'])('refuses the typed height %p', waveM => {
  expect(v.is(COMMAND_SCHEMAS.reportSeaState, { waveM, swellM: '' })).toBe(false);
});

test.each([
  [1, 2.5],
  [5, null],
])('%d h after an observation, a weather sample has waves of %p', async (hours, expected) => {
  const { shore, gateway } = await startGatewayWithPeer({ clock: () => START_MS });
  await gateway.sendCommand('reportSeaState', { waveM: '2.5', swellM: '1' });
  gateway.writeLines([
    buildRmc({ atMs: START_MS + hours * HOUR_MS }),
    buildSentence('WIMWD,270,T,,M,20,N,,M'),
  ]);
  expect((await shore.waitForRecords('weather', 2))[1]).toMatchObject({
    windKn: 20,
    waveM: expected,
  });
});

test('each emergency from the page gets a fresh code', async () => {
  const { shore, gateway } = await startGatewayWithPeer();
  await gateway.sendCommand('raiseEmergency', { text: 'Fire' });
  await gateway.sendCommand('raiseEmergency', { text: 'Fire' });
  const [first, second] = await shore.waitForRecords('alert', 2);
  expect(second.code).not.toBe(first.code);
});
