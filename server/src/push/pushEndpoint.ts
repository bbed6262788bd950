import { MINUTE_MS, parseJson, PUSH_PATH, PushClientFrameSchema } from '@headland/contract';
import { BatchWorker, computeHash, getTimestamp, type ServerContext } from '../core';
import { closeAsUnavailable, decodeMessage, type SocketEndpoint } from '../sockets';
import { completeDelivery } from './deliveryQueries';
import { refreshPhones, type Phone } from './phoneRefresh';

const MAX_FRAME_BYTES = 1024;
/** Longer than the phone's own ping interval, because each ping from here wakes its radio. */
const HEARTBEAT_INTERVAL_MS = 10 * MINUTE_MS;

export const createPushEndpoint = (context: ServerContext): SocketEndpoint => {
  const { db, clock, events, logger } = context;
  const phones = new Set<Phone>();

  const dropPhones = (error: unknown, failedPhones: Phone[]) => {
    logger.warn({ err: error }, 'Serving push sockets failed');
    failedPhones.forEach(({ socket }) => closeAsUnavailable(socket));
  };
  const refresher = new BatchWorker<Phone>(batch => refreshPhones(context, batch), dropPhones);

  // A phone that is still being verified may be the one that the event is about.
  const refreshMatching = (isMatch: (identity: NonNullable<Phone['identity']>) => boolean) =>
    refresher.add([...phones].filter(({ identity }) => !identity || isMatch(identity)));

  events.subscribe('pushesQueued', event => {
    const deviceIds = new Set(event.deviceIds);
    refreshMatching(({ deviceId }) => deviceIds.has(deviceId));
  });
  events.subscribe('usersChanged', event =>
    refreshMatching(({ userId }) => event.userIds.includes(userId)),
  );
  events.subscribe('credentialsRevoked', event =>
    refreshMatching(({ userId }) => userId === event.userId),
  );
  events.subscribe('dateChanged', () => refresher.add(phones));
  events.subscribe('eventsMissed', () => refresher.add(phones));

  const confirmDelivery = async (phone: Phone, deliveryId: string) => {
    const sent = phone.sentDeliveries.get(deliveryId);
    if (sent && !sent.isConfirmed) {
      sent.isConfirmed = true;
      await completeDelivery(db, sent.delivery, getTimestamp(clock));
      // A refresh that read the row before its deletion must still see it as sent.
      await refresher.flush();
      phone.sentDeliveries.delete(deliveryId);
    }
  };

  const receiveFrame = (phone: Phone, text: string) => {
    const frame = parseJson(PushClientFrameSchema, text);
    if (frame?.type === 'ping') {
      phone.isPongDue = true;
      refresher.add([phone]);
    } else if (frame?.type === 'confirm') {
      confirmDelivery(phone, frame.deliveryId).catch((error: unknown) =>
        dropPhones(error, [phone]),
      );
    }
  };

  return {
    path: PUSH_PATH,
    options: { maxPayload: MAX_FRAME_BYTES },
    heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
    // The credential is checked after the upgrade: a phone takes any HTTP error for an outage.
    acceptUpgrade: credential => socket => {
      const phone: Phone = {
        socket,
        credentialHash: computeHash(credential),
        identity: null,
        sentDeliveries: new Map(),
        isPongDue: false,
        hasNewContact: true,
      };
      phones.add(phone);
      socket.once('close', () => phones.delete(phone));
      socket.on('pong', () => {
        phone.hasNewContact = true;
        refresher.add([phone]);
      });
      socket.on('message', data => receiveFrame(phone, decodeMessage(data)));
      refresher.add([phone]);
    },
  };
};
