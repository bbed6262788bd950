import { getUser } from '../accounts';
import { recordAuditEntry, type Actor } from '../audit';
import { ApiError, createNotFoundError, type Transaction } from '../core';
import { deleteMemberships, insertMemberships } from './membershipQueries';
import { findVesselNames } from './rosterQueries';
import { lockOrganisation } from './userQueries';

interface MembershipChange {
  userId: string;
  assign?: string[];
  remove?: string[];
}

/** Changes nothing unless every vessel belongs to the user's organisation. */
export const changeMemberships = async (
  tx: Transaction,
  actor: Actor,
  { userId, assign = [], remove = [] }: MembershipChange,
): Promise<void> => {
  const vesselIds = new Set([...assign, ...remove]);
  if (vesselIds.size < new Set(assign).size + new Set(remove).size) {
    throw new ApiError('invalidRequest', 'A vessel id appears in both "assign" and "remove"');
  }
  const subject = await getUser(tx.db, userId);
  await lockOrganisation(tx.db, subject.orgId);
  const names = await findVesselNames(tx.db, subject.orgId, [...vesselIds]);
  if (names.size < vesselIds.size) {
    throw createNotFoundError('Vessel');
  }

  const assignedIds = await insertMemberships(tx.db, userId, assign);
  if (assignedIds.length > 0) {
    const changes = assignedIds.map(id => ({
      field: 'vessel',
      from: null,
      to: names.get(id) ?? id,
    }));
    await recordAuditEntry(tx, { actor, action: 'vesselsAssigned', subject, changes });
  }
  const removedIds = await deleteMemberships(tx.db, userId, remove);
  if (removedIds.length > 0) {
    const changes = removedIds.map(id => ({
      field: 'vessel',
      from: names.get(id) ?? id,
      to: null,
    }));
    await recordAuditEntry(tx, { actor, action: 'vesselsRemoved', subject, changes });
  }
  if (assignedIds.length + removedIds.length > 0) {
    tx.publish({ kind: 'usersChanged', userIds: [userId] });
  }
};
