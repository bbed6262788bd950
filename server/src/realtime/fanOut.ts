import type { LiveServerFrame } from '@headland/contract';
import { getAlert } from '../alerts';
import { findMessage } from '../chat';
import { appendToGroup, BatchWorker, type ServerContext } from '../core';
import type { Database } from '../db';
import type { EventOfKind, VesselChange } from '../events';
import { findPositionUpdates, findVesselUpdates } from '../fleet';
import { sendJson } from '../sockets';
import type { LiveClient } from './liveClient';
import type { Subscriptions } from './subscriptions';

type UrgentEvent = EventOfKind<'alertChanged' | 'chatChanged'>;

const LIST_FIELDS = { 'position.update': 'positions', 'vessel.update': 'vessels' } as const;

const loadFrame = async (
  db: Database,
  event: UrgentEvent,
): Promise<LiveServerFrame | undefined> => {
  if (event.kind === 'alertChanged') {
    return { type: event.frameType, alert: event.local ?? (await getAlert(db, event.alertId)) };
  }
  const message =
    event.local ?? (await findMessage(db, { vesselId: event.vesselId, id: event.messageId }));
  return message && { type: event.frameType, message };
};

/** Forwards committed changes to the members of their vessels. */
export const startFanOut = (
  { db, events, logger }: ServerContext,
  subscriptions: Subscriptions,
) => {
  const isWatched = (vesselId: string) => subscriptions.getWatchers(vesselId).size > 0;

  /** Sends each client one frame with its share of `items`. Each item is serialized once. */
  const sendListFrames = async (type: keyof typeof LIST_FIELDS, items: { vesselId: string }[]) => {
    await subscriptions.waitUntilVerified();
    const itemsByClient = new Map<LiveClient, string[]>();
    for (const item of items.filter(({ vesselId }) => isWatched(vesselId))) {
      const json = JSON.stringify(item);
      subscriptions
        .getWatchers(item.vesselId)
        .forEach(client => appendToGroup(itemsByClient, client, json));
    }
    for (const [{ socket }, clientItems] of itemsByClient) {
      sendJson(socket, `{"type":"${type}","${LIST_FIELDS[type]}":[${clientItems.join(',')}]}`);
    }
  };

  const forwardPositions = async (batch: EventOfKind<'positionsStored'>[]) => {
    const localUpdates = batch.flatMap(({ local }) => local ?? []);
    const remoteKeys = batch
      .flatMap(({ local, fixKeys }) => (local ? [] : fixKeys))
      .filter(([vesselId]) => isWatched(vesselId));
    const remoteUpdates = remoteKeys.length > 0 ? await findPositionUpdates(db, remoteKeys) : [];
    await sendListFrames('position.update', remoteUpdates.concat(localUpdates));
  };

  const forwardVesselChanges = async (changes: VesselChange[]) => {
    const watchedChanges = changes.filter(({ vesselId }) => isWatched(vesselId));
    if (watchedChanges.length > 0) {
      await sendListFrames('vessel.update', await findVesselUpdates(db, watchedChanges));
    }
  };

  const forwardUrgentEvents = async (batch: UrgentEvent[]) => {
    for (const event of batch.filter(({ vesselId }) => isWatched(vesselId))) {
      const frame = await loadFrame(db, event);
      await subscriptions.waitUntilVerified();
      const senderSocketId = event.kind === 'chatChanged' ? event.senderSocketId : undefined;
      for (const client of subscriptions.getWatchers(event.vesselId)) {
        if (frame && client.id !== senderSocketId) {
          client.sendFrame(frame);
        }
      }
    }
  };

  const createWorker = <Item>(forwardItems: (items: Item[]) => Promise<void>) =>
    new BatchWorker<Item>(forwardItems, error => {
      logger.warn({ err: error }, 'Forwarding live events failed');
      subscriptions.reloadAllClients();
    });

  // Separate queues, so that an alert never waits for a read of positions.
  const positionWorker = createWorker(forwardPositions);
  const vesselWorker = createWorker(forwardVesselChanges);
  const urgentWorker = createWorker(forwardUrgentEvents);
  events.subscribe('positionsStored', event => positionWorker.add([event]));
  events.subscribe('vesselDataStored', event => vesselWorker.add(event.changes));
  events.subscribe('alertChanged', event => urgentWorker.add([event]));
  events.subscribe('chatChanged', event => urgentWorker.add([event]));
};
