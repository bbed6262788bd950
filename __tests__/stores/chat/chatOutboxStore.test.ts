import { buildVessel } from '../../../dev/fixtures';
import { advanceTime, startSession } from '../../setup/startSession';

const vessel = buildVessel();

const sendUnacceptedMessage = async (text = 'Report status') => {
  const phone = await startSession({ vessels: [vessel] });
  const accept = phone.socket.withholdAcceptance();
  phone.getState('chatOutbox').setDraft(vessel.id, text);
  phone.getState('chatOutbox').sendDraft(vessel.id);
  await advanceTime();
  return {
    phone,
    accept,
    getUnsent: () => phone.getState('chatOutbox').unsentMessages,
    listSendFrames: () => phone.socket.sentFrames.filter(frame => frame.type === 'chat.send'),
  };
};

test('a message fails after 30 s without acceptance, and not before', async () => {
  const { getUnsent } = await sendUnacceptedMessage();

  await advanceTime(29_999);
  expect(getUnsent()).toMatchObject([{ failure: null }]);

  await advanceTime(1);
  expect(getUnsent()).toMatchObject([{ failure: 'timeout' }]);
});

test('a retry reuses the client id', async () => {
  const { phone, getUnsent, listSendFrames } = await sendUnacceptedMessage();
  await advanceTime(30_000);

  phone.getState('chatOutbox').retry(getUnsent()[0].clientId);

  const [first, second] = listSendFrames();
  expect(second).toEqual(first);
});

test('a late acceptance overrides the failure', async () => {
  const { phone, accept, getUnsent } = await sendUnacceptedMessage();
  await advanceTime(30_000);

  accept();

  expect(getUnsent()).toEqual([]);
  expect(phone.getState('chat').threads.get(vessel.id).messages).toMatchObject([{ state: 'sent' }]);
});

test('a failed message that the thread turns out to hold is not shown twice', async () => {
  const { phone, accept, getUnsent } = await sendUnacceptedMessage();
  phone.setOffline(true);
  accept();
  await advanceTime(30_000);
  await phone.goOnline();

  await phone.getState('chat').loadNewestMessages(vessel.id);

  expect(getUnsent()).toEqual([]);
});

test('a pending message is sent again on a new socket', async () => {
  const { phone, listSendFrames } = await sendUnacceptedMessage();

  phone.socket.dropConnections();
  await advanceTime(1000);

  expect(listSendFrames()).toHaveLength(2);
});

test('a rejection fails the message at once, with its reason', async () => {
  const { phone, getUnsent } = await sendUnacceptedMessage();
  const { clientId } = getUnsent()[0];

  phone.socket.emitFrame({ type: 'chat.rejected', clientId, code: 'notChatCapable' });

  expect(getUnsent()).toMatchObject([{ failure: 'notChatCapable' }]);
});

test('a pending message survives a restart as failed', async () => {
  const { phone, getUnsent } = await sendUnacceptedMessage();

  await phone.restart();

  expect(getUnsent()).toMatchObject([{ body: 'Report status', failure: 'timeout' }]);
});

test('a draft survives a restart', async () => {
  const phone = await startSession({ vessels: [vessel] });
  phone.getState('chatOutbox').setDraft(vessel.id, 'Half a sent');

  await phone.restart();

  expect(phone.getState('chatOutbox').drafts).toEqual({ [vessel.id]: 'Half a sent' });
});

test('a whitespace-only draft is not sent', async () => {
  const { listSendFrames } = await sendUnacceptedMessage(' \n ');

  expect(listSendFrames()).toEqual([]);
});
