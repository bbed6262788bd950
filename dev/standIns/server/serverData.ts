import {
  DEFAULT_SILENCE_LIMIT_HOURS,
  type AisTarget,
  type Alert,
  type AlertEvent,
  type AuditEntry,
  type ChartObject,
  type ChatMessage,
  type Membership,
  type Position,
  type Preferences,
  type Route,
  type User,
  type Vessel,
  type WeatherSample,
} from '@headland/contract';
import { ALL_TEST_LOGINS, buildUser, formatDateAfterDays } from '../../fixtures';

export interface VesselDetails {
  track: Position[];
  route: Route | null;
  chartObjects: ChartObject[];
  aisTargets: AisTarget[];
  weatherSamples: WeatherSample[];
  silenceLimitHours: number | null;
  notifiableMemberCount: number;
  /** The highest chat `seq` marked as read. */
  readSeq: number;
}

/** All that the in-memory server holds. A test may edit it at any time. */
export interface ServerData {
  users: User[];
  /** By user id. A user without an entry has `TEST_PASSWORD`. */
  passwords: Record<string, string>;
  /** Shared by all users. Missing values are the defaults. */
  preferences: Partial<Preferences>;
  vessels: Vessel[];
  /** By vessel id. */
  details: Record<string, Partial<VesselDetails>>;
  memberships: Membership[];
  alerts: Alert[];
  /** By alert id: the timeline entries that do not follow from the alert's own fields. */
  alertEvents: Record<string, AlertEvent[]>;
  /** Oldest first. */
  messages: ChatMessage[];
  /** Newest first. */
  auditEntries: AuditEntry[];
}

const DEFAULT_DETAILS: VesselDetails = {
  track: [],
  route: null,
  chartObjects: [],
  aisTargets: [],
  weatherSamples: [],
  silenceLimitHours: DEFAULT_SILENCE_LIMIT_HOURS,
  notifiableMemberCount: 1,
  readSeq: 0,
};

export const getDetails = (data: ServerData, vesselId: string): VesselDetails => ({
  ...DEFAULT_DETAILS,
  ...data.details[vesselId],
});

export const updateDetails = (
  data: ServerData,
  vesselId: string,
  changes: Partial<VesselDetails>,
): void => {
  data.details[vesselId] = { ...data.details[vesselId], ...changes };
};

const buildTestUsers = (): User[] =>
  ALL_TEST_LOGINS.map(({ email, displayName, role, accountStatus, agreementDays }) =>
    buildUser({
      email,
      displayName,
      role,
      accountStatus,
      agreementValidUntil: formatDateAfterDays(agreementDays),
    }),
  );

/** Completes `overrides`. By default the users are the test logins, each a member of every vessel. */
export const buildServerData = (overrides: Partial<ServerData> = {}): ServerData => {
  const { users = buildTestUsers(), vessels = [] } = overrides;
  return {
    users,
    passwords: {},
    preferences: {},
    vessels,
    details: {},
    memberships: users.flatMap(user =>
      vessels.map(vessel => ({ userId: user.id, vesselId: vessel.id })),
    ),
    alerts: [],
    alertEvents: {},
    messages: [],
    auditEntries: [],
    ...overrides,
  };
};
