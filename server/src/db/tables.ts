import type {
  AccountStatus,
  AisTarget,
  AlertEvent,
  AlertSeverity,
  AlertStatus,
  AlertType,
  AuditAction,
  AuditEntry,
  ChartGeometry,
  ChartShape,
  ChatMessage,
  Membership,
  NewVessel,
  Position,
  Preferences,
  PushRegistration,
  Role,
  Voyage,
  Waypoint,
  WeatherSample,
} from '@headland/contract';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

/** A `timestamptz`, read and written as ISO 8601 text. */
type Timestamp = string;

/** A JSON column: read parsed, written serialized. */
type Json<Value> = ColumnType<Value, string | undefined, string>;

interface VesselRow {
  vesselId: string;
}

/** What a push delivery is about. Its content is built at the moment of sending. */
export type PushSubject =
  | { kind: 'alert' | 'withdraw'; vesselId: string; alertId: string; alertType: AlertType }
  | { kind: 'chat'; vesselId: string; vesselName: string; body: string }
  | { kind: 'test' };

export interface Tables {
  organisations: { id: Generated<string>; name: string };
  users: {
    id: Generated<string>;
    orgId: string;
    email: string;
    displayName: string;
    role: Role;
    agreementValidUntil: string;
    serviceStatus: Generated<AccountStatus>;
    suspendedByAdmin: Generated<boolean>;
    accountStatus: GeneratedAlways<AccountStatus>;
    passwordHash: string;
    mustChangePassword: boolean;
    preferences: Json<Partial<Preferences>>;
  };
  sessions: { id: Generated<string>; userId: string; tokenHash: string; createdAt: Timestamp };
  passwordAttempts: { id: Generated<number>; emailHash: string; network: string; at: Timestamp };
  auditEntries: {
    id: Generated<number>;
    orgId: string;
    at: Timestamp;
    actorName: string | null;
    action: AuditAction;
    subjectName: string;
    changes: Json<AuditEntry['changes']>;
  };
  vessels: NewVessel & { id: Generated<string>; orgId: string; unitKeyHash: string };
  fleetMemberships: Membership;
  vesselStates: VesselRow & {
    lastReceivedAt: Timestamp | null;
    position: Json<Position | null>;
    trustedPosition: Json<Position | null>;
    consistentSince: Timestamp | null;
    chartAt: Timestamp | null;
  };
  vesselUrgentStates: VesselRow & {
    lastReceivedAt: Timestamp | null;
    lastChatSeq: Generated<number>;
  };
  vesselReceipts: VesselRow & { lastReceivedAt: Timestamp | null };
  receivedRecords: VesselRow & { recordHash: string };
  positionReports: VesselRow & Position & { id: Generated<number>; isTrackPoint: boolean };
  routes: VesselRow & {
    id: Generated<string>;
    name: string;
    crossTrackLimitM: number | null;
    waypoints: Json<Waypoint[]>;
    contentHash: string;
  };
  voyages: VesselRow & Voyage & { id: Generated<number> };
  userChartObjects: VesselRow & {
    id: Generated<string>;
    drawOrder: number;
    kind: ChartShape['kind'];
    label: string;
    geometry: Json<ChartGeometry>;
  };
  aisTargets: VesselRow & AisTarget;
  weatherSamples: VesselRow & WeatherSample;
  alerts: VesselRow & {
    id: Generated<string>;
    type: AlertType;
    code: string | null;
    severity: AlertSeverity;
    text: string;
    lat: number | null;
    lon: number | null;
    raisedAt: Timestamp;
    receivedAt: Timestamp;
    lastOccurredAt: Timestamp;
    occurrenceCount: Generated<number>;
    status: Generated<AlertStatus>;
    ackBy: string | null;
    ackAt: Timestamp | null;
    note: string | null;
    clearedAt: Timestamp | null;
    lastNotifiedAt: Timestamp;
    revision: Generated<number>;
  };
  alertCounts: VesselRow & { openCount: number; acknowledgedCount: number };
  alertEvents: {
    id: Generated<number>;
    alertId: string;
    kind: AlertEvent['kind'];
    at: Timestamp;
    userId: string | null;
    text: string | null;
    clientId: string | null;
  };
  serviceHeartbeat: { at: Timestamp | null };
  serviceOutages: { startedAt: Timestamp; endedAt: Timestamp };
  chatMessages: Omit<ChatMessage, 'id' | 'senderName'> & {
    id: Generated<string>;
    receivedAt: Timestamp;
  };
  chatReadMarks: Membership & { readSeq: number };
  pushDevices: {
    id: Generated<string>;
    sessionId: string;
    platform: PushRegistration['platform'];
    credentialHash: string | null;
    pendingCredentialHash: string | null;
    apnsToken: string | null;
    lastSeenAt: string;
  };
  pushDeliveries: {
    id: Generated<number>;
    deviceId: string;
    notificationId: string;
    subject: Json<PushSubject>;
  };
}
