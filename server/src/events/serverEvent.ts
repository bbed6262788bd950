import type { Alert, ChatMessage, PositionUpdate, VesselUpdate } from '@headland/contract';

export type FixKey = [vesselId: string, at: string];

export type VesselChange = Pick<VesselUpdate, 'vesselId' | 'changed'>;

/**
 * A committed change. Other servers get only its identifiers, as a wake-up, and read the rest from
 * the database. `local` saves the committing server that read.
 */
export type ServerEvent =
  | { kind: 'positionsStored'; fixKeys: FixKey[]; local?: PositionUpdate[] }
  | { kind: 'vesselDataStored'; changes: VesselChange[] }
  | {
      kind: 'alertChanged';
      frameType: 'alert.new' | 'alert.update';
      vesselId: string;
      alertId: string;
      local?: Alert;
    }
  | {
      kind: 'chatChanged';
      frameType: 'chat.message' | 'chat.delivered';
      vesselId: string;
      messageId: string;
      /** The live socket that gets `chat.accepted` instead. */
      senderSocketId?: string;
      local?: ChatMessage;
    }
  /** The accounts, preferences or vessels of these users changed. */
  | { kind: 'usersChanged'; userIds: string[] }
  /** A session or a push registration of this user ended. */
  | { kind: 'credentialsRevoked'; userId: string }
  | { kind: 'unitChanged'; vesselId: string }
  | { kind: 'pushesQueued'; deviceIds: string[] }
  /** UTC midnight has passed, so agreements may have expired. */
  | { kind: 'dateChanged' }
  /** The LISTEN connection stays down, so clients are better served by another server. */
  | { kind: 'listenerUnavailable' }
  /** Any event may have been lost, so every subscriber reads its state again. */
  | { kind: 'eventsMissed' };

export type EventOfKind<Kind extends ServerEvent['kind']> = Extract<ServerEvent, { kind: Kind }>;
