import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@headland/contract';
import { buildChat, clock, getTime, setUpTestBed, waitUntil } from '../support';

const bed = setUpTestBed();

/** Sends a shore message and returns the server's answer. */
const sendMessage = (live, vessel, body, clientId = randomUUID()) => {
  const frameCount = live.frames.length;
  live.sendFrame({ type: 'chat.send', vesselId: vessel.id, body, clientId });
  return waitUntil(() => live.frames.slice(frameCount).find(frame => frame.clientId === clientId));
};

const listMessages = async (user, vessel) =>
  (await user.call('listMessages', { params: vessel.params })).messages;

test('a message is sent, reaches a unit on another server and becomes delivered', async () => {
  const { user, vessel } = await bed.addFleet();
  const [live, uplink] = [await user.openLive(), await vessel.openUplink(await bed.addServer())];
  const { message } = await sendMessage(live, vessel, 'Report status');
  expect(message.state).toBe('sent');
  expect((await uplink.waitForFrame('chat')).message).toEqual(message);
  uplink.sendFrame({ type: 'batch', seq: 1, records: [{ kind: 'chatDelivered', id: message.id }] });
  expect((await live.waitForFrame('chat.delivered')).message).toEqual({
    ...message,
    state: 'delivered',
  });
});

test("other members see who wrote a message, and the sender's socket gets no copy", async () => {
  const { user, admin, vessel } = await bed.addFleet();
  const [live, adminLive] = [await user.openLive(), await admin.openLive()];
  await sendMessage(live, vessel, 'Report status');
  expect((await adminLive.waitForFrame('chat.message')).message.senderName).toBe('Duty Officer');
  expect(await live.flushFrames('chat.message')).toEqual([]);
});

test("a ship's message reaches open apps and notifies phones", async () => {
  const { user, vessel } = await bed.addFleet();
  const [live, phone] = [await user.openLive(), await user.openPhone()];
  await vessel.postRecords([buildChat()]);
  expect((await live.waitForFrame('chat.message')).message).toMatchObject({
    senderKind: 'ship',
    body: 'Fire is out',
  });
  expect((await phone.waitForFrame('push')).notification).toMatchObject({
    title: 'Message from Aurora',
    body: 'Fire is out',
  });
});

test.each([
  ['500 code points', '🔥'.repeat(500), { type: 'chat.accepted' }],
  ['501 code points', 'a'.repeat(501), { code: 'invalidBody' }],
  ['only white space', ' \n\t', { code: 'invalidBody' }],
])('a body of %s gets its answer', async (_, body, expected) => {
  const { user, vessel } = await bed.addFleet();
  expect(await sendMessage(await user.openLive(), vessel, body)).toMatchObject(expected);
});

test('chat is closed in both directions without a capable unit', async () => {
  const { user, vessel } = await bed.addFleet({ chatCapable: false });
  expect((await sendMessage(await user.openLive(), vessel, 'Hello')).code).toBe('notChatCapable');
  expect((await vessel.postRecords([buildChat()])).discarded).toHaveLength(1);
});

test('a non-member cannot send', async () => {
  const { orgId, vessel } = await bed.addFleet();
  const live = await (await bed.addUser(orgId, { role: 'admin' })).openLive();
  expect((await sendMessage(live, vessel, 'Hello')).code).toBe('notFound');
});

test('a concurrent retry of one clientId stores one message', async () => {
  const { user, vessel } = await bed.addFleet();
  const sockets = [await user.openLive(), await user.openLive(await bed.addServer())];
  const clientId = randomUUID();
  const answers = await Promise.all(
    sockets.map(live => sendMessage(live, vessel, 'Hello', clientId)),
  );
  expect(answers[1]).toEqual(answers[0]);
  expect(await listMessages(user, vessel)).toEqual([answers[0].message]);
});

test('waiting messages arrive in order with their times, on each connection until confirmed', async () => {
  const { user, vessel } = await bed.addFleet();
  const live = await user.openLive();
  const answers = await Promise.all(
    ['one', 'two', 'three'].map(body => sendMessage(live, vessel, body)),
  );
  clock.advance(HOUR_MS);
  await (await vessel.openUplink()).waitForFrame('chat', 2);
  await vessel.postRecords([{ kind: 'chatDelivered', id: answers[0].message.id }]);
  const uplink = await vessel.openUplink();
  await uplink.waitForFrame('chat', 1);
  expect(uplink.frames).toMatchObject(
    ['two', 'three'].map(body => ({ message: { body, sentAt: getTime(-HOUR_MS) } })),
  );
});

test("another vessel's unit cannot confirm a message", async () => {
  const [{ user, vessel }, other] = [await bed.addFleet(), await bed.addFleet()];
  const { message } = await sendMessage(await user.openLive(), vessel, 'Hello');
  await other.vessel.postRecords([{ kind: 'chatDelivered', id: message.id }]);
  expect(await listMessages(user, vessel)).toMatchObject([{ state: 'sent' }]);
});

test('a flood of messages is refused', async () => {
  const { user, vessel } = await bed.addFleet();
  const live = await user.openLive();
  for (let count = 0; count < 2000; count++) {
    live.sendFrame({ type: 'chat.send', vesselId: vessel.id, body: '', clientId: randomUUID() });
  }
  expect((await live.flushFrames('chat.rejected')).map(({ code }) => code)).toContain(
    'rateLimited',
  );
});

test('the thread is paged from its newest end, oldest message first', async () => {
  const { user, vessel } = await bed.addFleet();
  await vessel.postRecords([buildChat(), buildChat(), buildChat()]);
  const readPage = cursor =>
    user.call('listMessages', { params: vessel.params, query: { limit: 2, cursor } });
  const newestPage = await readPage('');
  expect(newestPage.messages).toMatchObject([{ seq: 2 }, { seq: 3 }]);
  expect(await readPage(newestPage.next)).toMatchObject({ messages: [{ seq: 1 }], next: null });
});

test('a message is unread for everyone but its sender', async () => {
  const { user, admin, vessel } = await bed.addFleet();
  await sendMessage(await user.openLive(), vessel, 'Hello');
  expect((await user.call('listChatThreads')).threads).toMatchObject([{ lastSeq: 1, readSeq: 1 }]);
  expect((await admin.call('listChatThreads')).threads).toMatchObject([{ lastSeq: 1, readSeq: 0 }]);
});

test('the read mark moves neither back nor past the last message', async () => {
  const { user, vessel } = await bed.addFleet();
  await vessel.postRecords([buildChat(), buildChat()]);
  for (const seq of [Number.MAX_SAFE_INTEGER, 1]) {
    await user.call('markMessagesRead', { params: vessel.params, body: { seq } });
  }
  expect((await user.call('listChatThreads')).threads).toMatchObject([{ readSeq: 2 }]);
});
