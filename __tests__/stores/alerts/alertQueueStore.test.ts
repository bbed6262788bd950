import { buildAlert, buildVessel } from '../../../dev/fixtures';
import { advanceTime, startSession } from '../../setup/startSession';

const startWithAlert = async () => {
  const vessel = buildVessel();
  const alert = buildAlert(vessel);
  const phone = await startSession({ vessels: [vessel], alerts: [alert] });
  const submitAcknowledgement = () =>
    phone
      .getState('alertQueue')
      .submit({ route: 'acknowledgeAlert', alertId: alert.id, note: 'Calling the master' });
  return {
    phone,
    alert,
    submitAcknowledgement,
    getActions: () => phone.getState('alertQueue').actions,
  };
};

test('replays an offline acknowledgement after a restart', async () => {
  const { phone, alert, submitAcknowledgement, getActions } = await startWithAlert();
  phone.setOffline(true);
  await submitAcknowledgement();
  await phone.restart();

  await phone.goOnline();

  expect(alert).toMatchObject({ status: 'acknowledged', note: 'Calling the master' });
  expect(getActions()).toEqual([]);
});

test('retries after a server error with the same client id', async () => {
  const { phone, submitAcknowledgement } = await startWithAlert();
  const restoreRoute = phone.api.failRoute('acknowledgeAlert', 'internal');
  await submitAcknowledgement();

  restoreRoute();
  await advanceTime(15_000);

  const [first, second] = phone.api.listRequests('acknowledgeAlert');
  expect(second.input).toEqual(first.input);
});

test('drops an action whose alert is no longer accessible', async () => {
  const { phone, submitAcknowledgement, getActions } = await startWithAlert();
  phone.api.failRoute('acknowledgeAlert', 'notFound');

  await submitAcknowledgement();

  expect(getActions()).toEqual([]);
});

test('sends an acknowledgement although storage is full', async () => {
  const { phone, alert, submitAcknowledgement } = await startWithAlert();
  phone.storage.isFull = true;

  await submitAcknowledgement();

  expect(alert.status).toBe('acknowledged');
});

test('rejects an acknowledgement that can be neither sent nor stored', async () => {
  const { phone, submitAcknowledgement, getActions } = await startWithAlert();
  phone.storage.isFull = true;
  phone.setOffline(true);

  await expect(submitAcknowledgement()).rejects.toThrow('could not be sent or saved');
  expect(getActions()).toEqual([]);
});
