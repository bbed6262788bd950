import {
  RoleSchema,
  type Role,
  type RosterVessel,
  type UnitType,
  type User,
} from '@headland/contract';
import { countAgreementDays } from './agreement';

export const ROLE_LABELS: Record<Role, string> = { operator: 'Operator', admin: 'Administrator' };

export const ROLE_CHOICES = RoleSchema.options.map(value => ({ value, label: ROLE_LABELS[value] }));

export const UNIT_TYPE_LABELS: Record<UnitType, string> = {
  commUnit: 'Communication unit',
  dataBox: 'Data box',
  vdr: 'Voyage data recorder',
};

/** Tells whether an emergency on `vessel` would wake nobody. */
export const isUnwatched = (vessel: RosterVessel): boolean => vessel.notifiableMemberCount === 0;

/** Names what keeps `user` from signing in, or returns null. */
export const getAccountBlock = (user: User, nowMs: number): string | null => {
  if (user.accountStatus === 'suspended') {
    return user.suspendedBy === 'admin' ? 'Suspended' : 'Suspended by the service';
  }
  if (user.accountStatus === 'needsUpdate') {
    return 'Needs update';
  }
  return countAgreementDays(user.agreementValidUntil, nowMs) < 0 ? 'Agreement ended' : null;
};
