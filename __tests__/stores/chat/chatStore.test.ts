import { buildMessage, buildVessel } from '../../../dev/fixtures';
import { startSession } from '../../setup/startSession';

const vessel = buildVessel();
const listRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

const startWithMessages = async (messageCount, fields = {}) => {
  const messages = listRange(1, messageCount).map(seq => buildMessage(vessel, { seq, ...fields }));
  const phone = await startSession({ vessels: [vessel], messages });
  const loadNewest = () => phone.getState('chat').loadNewestMessages(vessel.id);
  const getThread = () => phone.getState('chat').threads.get(vessel.id);
  await loadNewest();
  return {
    phone,
    loadNewest,
    getThread,
    listSeqs: () => getThread().messages.map(({ seq }) => seq),
  };
};

test('pages back to the start of the thread', async () => {
  const { phone, getThread, listSeqs } = await startWithMessages(70);

  await phone.getState('chat').loadOlderMessages(vessel.id);

  expect(listSeqs()).toEqual(listRange(1, 70));
  expect(getThread().olderCursor).toBeNull();
});

test('a reload keeps the older pages that join the newest', async () => {
  const { phone, loadNewest, listSeqs } = await startWithMessages(70);
  await phone.getState('chat').loadOlderMessages(vessel.id);

  await loadNewest();

  expect(listSeqs()).toEqual(listRange(1, 70));
});

test('leaves no gap after more than a page of missed messages', async () => {
  const { phone, loadNewest, listSeqs } = await startWithMessages(2);
  phone.data.messages.push(...listRange(3, 62).map(seq => buildMessage(vessel, { seq })));

  await loadNewest();

  expect(listSeqs()).toEqual(listRange(13, 62));
});

test('an older reply does not turn delivered back into sent', async () => {
  const { phone, loadNewest, getThread } = await startWithMessages(1, {
    senderKind: 'shore',
    state: 'sent',
  });
  const releaseReply = phone.api.holdNextReply('listMessages');
  const load = loadNewest();
  phone.fleet.confirmMessages(vessel.id);

  releaseReply();
  await load;

  expect(getThread().messages).toMatchObject([{ state: 'delivered' }]);
});

test('sends a read mark made offline after reconnecting', async () => {
  const { phone } = await startWithMessages(3);
  phone.setOffline(true);
  phone.getState('chat').markRead(vessel.id, 3);

  await phone.goOnline();

  expect(phone.data.details[vessel.id].readSeq).toBe(3);
});
