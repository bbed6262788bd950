import { runCleanups } from '../support/lifecycle';
import { buildAlf } from '../support/sentences';
import { restartGateway, startGatewayWithPeer } from '../support/testGateway';

afterEach(runCleanups);

test('an alert that is still active after a restart is not sent again, and can be cleared', async () => {
  const { shore, gateway } = await startGatewayWithPeer();
  gateway.writeLines([buildAlf()]);
  await gateway.waitForState(state => state.alerts[0]?.delivery.state === 'delivered');

  const restarted = await restartGateway(shore, gateway);
  restarted.writeLines([buildAlf(), buildAlf({ state: 'N' })]);
  await shore.waitForRecords('alertCleared');
  expect(shore.records.map(record => record.kind)).toEqual(['alert', 'alertCleared']);
});
