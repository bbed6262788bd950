import type { AuditAction, AuditEntry } from '@headland/contract';
import { ROLE_LABELS, UNIT_TYPE_LABELS } from './roster';

export const AUDIT_ACTION_LABELS: Record<AuditAction, string> = {
  userAdded: 'Colleague added',
  userChanged: 'Account changed',
  passwordReset: 'Password reset',
  passwordChanged: 'Password changed',
  vesselAdded: 'Vessel added',
  vesselChanged: 'Vessel changed',
  unitKeyReplaced: 'Unit key replaced',
  vesselsAssigned: 'Vessels assigned',
  vesselsRemoved: 'Vessels removed',
};

const BOOLEAN_LABELS = { true: 'Yes', false: 'No' };

const FIELDS: Record<string, { label: string; values?: Record<string, string> }> = {
  email: { label: 'E-mail' },
  role: { label: 'Role', values: ROLE_LABELS },
  accountStatus: {
    label: 'Status',
    values: { active: 'Active', needsUpdate: 'Needs update', suspended: 'Suspended' },
  },
  agreementValidUntil: { label: 'Agreement until' },
  vessel: { label: 'Vessel' },
  name: { label: 'Name' },
  imo: { label: 'IMO' },
  mmsi: { label: 'MMSI' },
  unitType: { label: 'Onboard unit', values: UNIT_TYPE_LABELS },
  chatCapable: { label: 'Chat-capable', values: BOOLEAN_LABELS },
  silenceLimitHours: { label: 'Silence limit in hours', values: { null: 'Off' } },
};

/** Formats a change as `Role: Operator → Administrator`. */
export const formatAuditChange = ({ field, from, to }: AuditEntry['changes'][number]): string => {
  const { label, values } = FIELDS[field] ?? { label: field };
  const texts = [from, to].map(value => values?.[String(value)] ?? value);
  return `${label}: ${texts.filter(text => text !== null).join(' → ')}`;
};
