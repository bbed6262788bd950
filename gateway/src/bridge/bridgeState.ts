import { createHash } from 'node:crypto';
import { formatTimestamp, type Coordinates, type WeatherSample } from '@headland/contract';
import type { RegisteredAlert } from '../alerts/alertRegister';
import type { StoredMessage } from '../chat/chatService';
import type { InputStatus } from '../inputs/inputReader';
import type { Delivery } from '../outbox/outbox';
import type { SeaState } from '../reporting/seaStateService';
import type { Motion } from '../sentences';
import type { Services } from '../services';
import type { Discard } from '../uplink/discardTracker';
import type { LinkStatus } from '../uplink/uplink';
import type { CrossTrack } from '../voyage/legTracker';
import type { FileRefusal } from '../voyage/voyageDirectory';
import type { Destination } from '../voyage/voyageState';

export type BridgeAlert = RegisteredAlert & { delivery: Delivery };
export type BridgeMessage = StoredMessage & { delivery: Delivery };

/** The answer of `GET /api/state`: everything that the bridge page shows. */
export interface BridgeState {
  shipTime: string;
  link: LinkStatus & {
    lastAckAt: string | null;
    queuedCount: number;
    shedCount: number;
    discards: Discard[];
  };
  inputs: InputStatus[];
  navigation: Motion & { coordinates: Coordinates | null; headingDeg: number | null };
  weather: WeatherSample;
  seaState: SeaState | null;
  voyage: Destination & {
    active: boolean;
    route: { name: string; waypointCount: number } | null;
    isRouteAhead: boolean;
    crossTrack: CrossTrack | null;
    directory: string;
    refusals: FileRefusal[];
  };
  /** Newest first. */
  alerts: BridgeAlert[];
  chatRevision: string;
  /** Oldest first. Null when the page already has those of `chatRevision`. */
  messages: BridgeMessage[] | null;
}

export const buildBridgeState = (services: Services, knownChatRevision?: string): BridgeState => {
  const { ship, uplink, outbox, voyage, voyageDirectory } = services;
  const nowMs = ship.clock.getTimeMs();
  const motion = ship.ownShip.getMotion();
  const coordinates = ship.ownShip.getCoordinates();
  const { destination, eta, active, route, isRouteAhead } = voyage.getState();
  const messages = services.chat
    .listMessages()
    .map(message => ({ ...message, delivery: outbox.getDelivery(message.id) }));
  const chatRevision = createHash('sha256')
    .update(messages.map(({ id, isUnread, delivery }) => id + isUnread + delivery.state).join())
    .digest('hex');

  return {
    shipTime: formatTimestamp(nowMs),
    link: {
      ...uplink.status,
      lastAckAt: uplink.lastAckAtMs === null ? null : formatTimestamp(uplink.lastAckAtMs),
      queuedCount: outbox.countRecords(),
      shedCount: outbox.countShedRecords(),
      discards: uplink.discards.listDiscards(),
    },
    inputs: services.inputReaders.map(reader => reader.getStatus()),
    navigation: {
      coordinates,
      sogKn: motion?.sogKn ?? null,
      cogDeg: motion?.cogDeg ?? null,
      headingDeg: ship.ownShip.getHeadingDeg(),
    },
    weather: ship.weather.buildRecord(),
    seaState: services.seaState.getSeaState(nowMs),
    voyage: {
      destination,
      eta,
      active,
      route: route && { name: route.plan.name, waypointCount: route.plan.waypoints.length },
      isRouteAhead,
      crossTrack: coordinates && voyage.crossTrack,
      directory: voyageDirectory.path,
      refusals: voyageDirectory.listRefusals(),
    },
    alerts: services.alerts
      .listActiveAlerts()
      .sort((first, second) => second.raisedAt.localeCompare(first.raisedAt))
      .map(alert => ({ ...alert, delivery: outbox.getDelivery(alert.recordId) })),
    chatRevision,
    messages: chatRevision === knownChatRevision ? null : messages,
  };
};
