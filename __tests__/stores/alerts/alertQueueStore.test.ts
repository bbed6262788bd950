import { buildAlert, buildVessel } from '../../../dev/fixtures';
import { advanceTime, startSession } from '../../setup/startSession';

const startWithAlert = async () => {
  const vessel = buildVessel();
  const alert = buildAlert(vessel);
  const phone = await startSession({ vessels: [vessel], alerts: [alert] });
  const acknowledge = () =>
    phone
      .getState('alertQueue')
      .submit({ route: 'acknowledgeAlert', alertId: alert.id, note: 'Calling the master' });
  return { phone, alert, acknowledge, getActions: () => phone.getState('alertQueue').actions };
};

test('replays an offline acknowledgement after a restart', async () => {
  const { phone, alert, acknowledge, getActions } = await startWithAlert();
  phone.setOffline(true);
  await acknowledge();
  await phone.restart();

  await phone.goOnline();

  expect(alert).toMatchObject({ status: 'acknowledged', note: 'Calling the master' });
  expect(getActions()).toEqual([]);
});

test('retries after a server error with the same client id', async () => {
  const { phone, acknowledge } = await startWithAlert();
  const restoreRoute = phone.api.failRoute('acknowledgeAlert', 'internal');
  await acknowledge();

  restoreRoute();
  await advanceTime(15_000);

  const [first, second] = phone.api.listRequests('acknowledgeAlert');
  expect(second.input).toEqual(first.input);
});

test('drops an action whose alert is no longer accessible', async () => {
  const { phone, acknowledge, getActions } = await startWithAlert();
  phone.api.failRoute('acknowledgeAlert', 'notFound');

  await acknowledge();

  expect(getActions()).toEqual([]);
});

test('sends an acknowledgement although storage is full', async () => {
  const { phone, alert, acknowledge } = await startWithAlert();
  phone.storage.isFull = true;

  await acknowledge();

  expect(alert.status).toBe('acknowledged');
});

test('rejects an acknowledgement that can be neither sent nor stored', async () => {
  const { phone, acknowledge, getActions } = await startWithAlert();
  phone.storage.isFull = true;
  phone.setOffline(true);

  await expect(acknowledge()).rejects.toThrow('could not be sent or saved');
  expect(getActions()).toEqual([]);
});
