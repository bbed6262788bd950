import type { PushServerFrame } from '@headland/contract';
import type { WebSocket } from 'ws';
import { checkSession, findSessions } from '../accounts';
import { ApiError, appendToGroup, type Context } from '../core';
import { closeAsRefused, sendFrame } from '../sockets';
import { listDeliveries, type Delivery } from './deliveryQueries';
import { activateCredentials, findDevices, markDevicesSeen } from './deviceQueries';
import { prepareDeliveries } from './prepareDeliveries';

/** An Android phone's push socket. */
export interface Phone {
  socket: WebSocket;
  credentialHash: string;
  /** Null until the credential has been verified. */
  identity: { deviceId: string; userId: string } | null;
  /** The deliveries sent on this connection and not yet completed, by id. */
  sentDeliveries: Map<string, { delivery: Delivery; isConfirmed: boolean }>;
  isPongDue: boolean;
  /** True from a connection or a heartbeat until that contact is stored. */
  hasNewContact: boolean;
}

/** Closes the sockets that are no longer authorized. Returns the others by device id. */
const verifyPhones = async (context: Context, phones: Phone[]) => {
  const newPhones = phones.filter(phone => phone.identity === null);
  if (newPhones.length > 0) {
    await activateCredentials(
      context.db,
      newPhones.map(phone => phone.credentialHash),
    );
  }
  const devices = await findDevices(
    context.db,
    phones.map(phone => phone.credentialHash),
  );
  const sessions = await findSessions(
    context.db,
    [...devices.values()].map(device => device.tokenHash),
  );
  const phonesByDevice = new Map<string, Phone[]>();
  for (const phone of phones) {
    const device = devices.get(phone.credentialHash);
    const session = await checkSession(context, device && sessions.get(device.tokenHash));
    if (session instanceof ApiError) {
      closeAsRefused(phone.socket, session.code);
    } else if (device) {
      phone.identity = { deviceId: device.id, userId: session.user.id };
      appendToGroup(phonesByDevice, device.id, phone);
    }
  }
  return phonesByDevice;
};

const storeContacts = async (context: Context, phones: Phone[]) => {
  const seenPhones = phones.filter(phone => phone.hasNewContact);
  for (const phone of seenPhones) {
    phone.hasNewContact = false;
  }
  const deviceIds = seenPhones.flatMap(phone => phone.identity?.deviceId ?? []);
  if (deviceIds.length > 0) {
    await markDevicesSeen(context, deviceIds);
  }
};

/** Verifies each phone, sends what waits for it, and only then answers its ping. */
export const refreshPhones = async (context: Context, phones: Phone[]): Promise<void> => {
  const pingingPhones = phones.filter(phone => phone.isPongDue);
  for (const phone of pingingPhones) {
    phone.isPongDue = false;
  }
  const phonesByDevice = await verifyPhones(context, phones);
  const listWaitingPhones = ({ id, deviceId }: Delivery) =>
    (phonesByDevice.get(deviceId) ?? []).filter(phone => !phone.sentDeliveries.has(String(id)));

  const deliveries = await listDeliveries(context.db, { deviceIds: [...phonesByDevice.keys()] });
  const unsentDeliveries = deliveries.filter(delivery => listWaitingPhones(delivery).length > 0);
  for await (const { delivery, content } of prepareDeliveries(context, unsentDeliveries)) {
    const deliveryId = String(delivery.id);
    for (const phone of listWaitingPhones(delivery)) {
      phone.sentDeliveries.set(deliveryId, { delivery, isConfirmed: false });
      sendFrame<PushServerFrame>(phone.socket, { ...content, deliveryId });
    }
  }
  await storeContacts(context, phones);
  pingingPhones.forEach(({ socket }) => sendFrame<PushServerFrame>(socket, { type: 'pong' }));
};
