import { computeHash } from '../core';
import type { Database } from '../db';

/** Records that the vessel sent the record with this identity. Returns false for a resend. */
export const claimRecord = async (db: Database, vesselId: string, identity: unknown) => {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('receivedRecords')
    .values({ vesselId, recordHash: computeHash(JSON.stringify(identity)) })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
};

export const updateUrgentReceipt = async (
  db: Database,
  vesselId: string,
  lastReceivedAt: string,
) => {
  await db
    .updateTable('vesselUrgentStates')
    .set({ lastReceivedAt })
    .where('vesselId', '=', vesselId)
    .execute();
};
