import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { RecordKind, UplinkRecord } from '@headland/contract';
import { WebSocketServer } from 'ws';
import { addCleanup, waitUntil } from './lifecycle';

/** A minimal uplink server on loopback, whose faults a test can switch on. */
export const startShorePeer = async ({ autoPong = true } = {}) => {
  const server = createServer(async (request, response) => {
    const frame = await text(request.pipe(createGunzip()));
    peer.postCount++;
    if (peer.isAnsweringPosts) {
      response.end(receiveBatch(frame));
    }
  });
  const sockets = new WebSocketServer({
    server,
    autoPong,
    perMessageDeflate: { serverNoContextTakeover: true },
    verifyClient: ({ req }, accept) =>
      accept(req.headers.authorization === `Bearer ${peer.unitKey}`),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const peer = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    unitKey: randomUUID() as string,
    sockets: sockets.clients,
    records: [] as UplinkRecord[],
    postCount: 0,
    isAnsweringPosts: true,
    isAcknowledging: true,
    discardedKind: null as RecordKind | null,
    listRecords: (kind: RecordKind) => peer.records.filter(record => record.kind === kind),
    waitForRecords: async (kind: RecordKind, count = 1) => {
      await waitUntil(() => peer.listRecords(kind).length >= count);
      return peer.listRecords(kind);
    },
    dropConnections: () => sockets.clients.forEach(socket => socket.terminate()),
    sendChat: async (body: string, id: string = randomUUID()) => {
      await waitUntil(() => sockets.clients.size > 0);
      const message = {
        id,
        vesselId: id,
        seq: 1,
        clientId: null,
        senderKind: 'shore',
        senderId: null,
        senderName: 'Duty officer',
        body,
        sentAt: new Date().toISOString(),
        state: 'sent',
      };
      sockets.clients.forEach(socket => socket.send(JSON.stringify({ type: 'chat', message })));
      return id;
    },
  };

  const receiveBatch = (frame: string) => {
    const { seq, records }: { seq: number; records: UplinkRecord[] } = JSON.parse(frame);
    peer.records.push(...records);
    const discarded = records.flatMap(({ kind }, index) =>
      kind === peer.discardedKind ? [{ index, reason: 'Not allowed' }] : [],
    );
    return JSON.stringify({ type: 'ack', seq, discarded });
  };

  sockets.on('connection', socket =>
    socket.on('message', data => {
      const ack = receiveBatch(data.toString());
      if (peer.isAcknowledging) {
        socket.send(ack);
      }
    }),
  );
  addCleanup(() => {
    peer.dropConnections();
    server.close().closeAllConnections();
  });
  return peer;
};
