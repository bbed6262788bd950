import type { RecordOfKind } from '@headland/contract';
import { applyAlertClear, applyAlertRecord, clearSilentAlerts } from '../alerts';
import { confirmDelivery, storeShipMessage } from '../chat';
import { getTimestamp, groupBy, type Transaction } from '../core';
import { lockUrgentState, updateUrgentReceipt, type LockedVessel } from '../fleet';
import type { Entry } from './batch';

type UrgentRecord = RecordOfKind<'alert' | 'alertCleared' | 'chat' | 'chatDelivered'>;

/** Discards one record, with the message as its reason. */
export class RefusedRecordError extends Error {}

/** Returns false for a record that changed nothing, such as a resent one. */
const applyRecord = (tx: Transaction, vessel: LockedVessel, record: UrgentRecord) => {
  switch (record.kind) {
    case 'alert':
      return applyAlertRecord(tx, vessel.id, record);
    case 'alertCleared':
      return applyAlertClear(tx, vessel.id, record);
    case 'chat':
      if (!vessel.chatCapable) {
        throw new RefusedRecordError('kind: The vessel is not chat-capable');
      }
      return storeShipMessage(tx, vessel, record);
    case 'chatDelivered':
      return confirmDelivery(tx, vessel.id, record.id);
  }
};

export const writeUrgentRecords = async (tx: Transaction, entries: Entry<UrgentRecord>[]) => {
  for (const [vesselId, vesselEntries] of groupBy(entries, entry => entry.batch.vesselId)) {
    const vessel = await lockUrgentState(tx.db, vesselId);
    let isAnyStored = false;
    for (const { record } of vesselEntries) {
      isAnyStored = (await applyRecord(tx, vessel, record)) || isAnyStored;
    }
    if (isAnyStored) {
      await updateUrgentReceipt(tx.db, vesselId, getTimestamp(tx.clock));
      await clearSilentAlerts(tx, [vesselId]);
      tx.publish({ kind: 'vesselDataStored', changes: [{ vesselId, changed: [] }] });
    }
  }
};
