import type { NewVessel, User, VesselChange } from '@headland/contract';
import { clearSilentAlerts } from '../alerts';
import { listChanges, recordAuditEntry, type Actor } from '../audit';
import { computeHash, generateSecret, type Transaction } from '../core';
import { insertMemberships, listMemberIds } from './membershipQueries';
import { lockOrganisation } from './userQueries';
import { insertVessel, lockVessel, updateVesselColumns } from './vesselQueries';

const AUDITED_FIELDS = [
  'name',
  'imo',
  'mmsi',
  'unitType',
  'chatCapable',
  'silenceLimitHours',
] as const;

/** Adds a vessel and, if an administrator adds it, assigns it to them. */
export const addVessel = async (
  tx: Transaction,
  actor: Actor,
  newVessel: NewVessel & { orgId: string },
) => {
  await lockOrganisation(tx.db, newVessel.orgId);
  const unitKey = generateSecret();
  const vessel = await insertVessel(tx.db, { ...newVessel, unitKeyHash: computeHash(unitKey) });
  const changes = listChanges(['imo', 'mmsi'], {}, vessel);
  await recordAuditEntry(tx, { actor, action: 'vesselAdded', subject: vessel, changes });
  if (actor) {
    await insertMemberships(tx.db, actor.id, [vessel.id]);
    tx.publish({ kind: 'usersChanged', userIds: [actor.id] });
  }
  return { id: vessel.id, unitKey };
};

export const changeVessel = async (
  tx: Transaction,
  actor: User,
  vesselId: string,
  change: VesselChange,
): Promise<void> => {
  const before = await lockVessel(tx.db, vesselId);
  const changes = listChanges(AUDITED_FIELDS, before, { ...before, ...change });
  if (changes.length === 0) {
    return;
  }
  const vessel = await updateVesselColumns(tx.db, vesselId, change);
  await recordAuditEntry(tx, { actor, action: 'vesselChanged', subject: vessel, changes });
  // A laid-up vessel sends no data that would clear its alert.
  if (vessel.silenceLimitHours === null) {
    await clearSilentAlerts(tx, [vesselId]);
  }
  tx.publish({ kind: 'usersChanged', userIds: await listMemberIds(tx.db, vesselId) });
};

export const replaceUnitKey = async (tx: Transaction, actor: User, vesselId: string) => {
  const unitKey = generateSecret();
  const vessel = await updateVesselColumns(tx.db, vesselId, { unitKeyHash: computeHash(unitKey) });
  await recordAuditEntry(tx, { actor, action: 'unitKeyReplaced', subject: vessel });
  tx.publish({ kind: 'unitChanged', vesselId });
  return { id: vesselId, unitKey };
};
