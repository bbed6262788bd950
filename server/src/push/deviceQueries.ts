import { MINUTE_MS } from '@headland/contract';
import { sql } from 'kysely';
import { isAccountUsable, isNotificationEnabled } from '../accounts';
import { ApiError, getTimestamp, type Context } from '../core';
import { matchAnyUuid, type Database, type PushSubject, type Tables } from '../db';

type PushContext = Omit<Context, 'events'>;

/** An Android phone unseen for longer is off, out of reach or no longer has the app. */
const MAX_UNSEEN_MS = 30 * MINUTE_MS;

/** Selects the devices that can be reached and whose account may use the service. */
const selectReachableDevices = ({ db, clock, isApnsEnabled }: PushContext) =>
  db
    .selectFrom('pushDevices as devices')
    .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .where(isAccountUsable(clock))
    .where('devices.platform', 'in', isApnsEnabled ? ['android', 'ios'] : ['android']);

/** Selects the devices that may get `subject`. It is asked at queueing and again at sending. */
export const selectRecipients = (context: PushContext, subject: PushSubject) => {
  const devices = selectReachableDevices(context).select('devices.id');
  if (subject.kind === 'test') {
    return devices;
  }
  const memberIds = context.db
    .selectFrom('fleetMemberships')
    .select('userId')
    .where('vesselId', '=', subject.vesselId);
  const memberDevices = devices.where('users.id', 'in', memberIds);
  switch (subject.kind) {
    case 'alert':
      return memberDevices.where(isNotificationEnabled(subject.alertType));
    case 'withdraw':
      // An iPhone sounds once, so there is nothing to stop.
      return memberDevices.where('devices.platform', '=', 'android');
    case 'chat':
      return memberDevices;
  }
};

/** Counts the members whom an emergency would notify, by vessel id. */
export const countNotifiableMembers = async (context: PushContext, orgId: string) => {
  const notifiableUserIds = selectReachableDevices(context)
    .select('users.id')
    .where('users.orgId', '=', orgId)
    .where(isNotificationEnabled('emergency'))
    .where(eb =>
      eb.or([
        eb('devices.platform', '=', 'ios'),
        eb('devices.lastSeenAt', '>=', getTimestamp(context.clock, -MAX_UNSEEN_MS)),
      ]),
    );
  const rows = await context.db
    .selectFrom('fleetMemberships')
    .select(({ fn }) => ['vesselId', fn.countAll<number>().as('memberCount')])
    .where('userId', 'in', notifiableUserIds)
    .groupBy('vesselId')
    .execute();
  return new Map(rows.map(({ vesselId, memberCount }) => [vesselId, memberCount]));
};

/**
 * Registers a session's device. A repeated registration keeps the waiting deliveries, and an APNs
 * token leaves any other session that held it.
 */
export const upsertDevice = async (
  db: Database,
  device: Omit<Tables['pushDevices'], 'id' | 'pendingCredentialHash'>,
) => {
  const { sessionId, platform, apnsToken, credentialHash, lastSeenAt } = device;
  // The session may have been revoked since the request was authorized.
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', 'Sign in again.'));
  await db
    .deleteFrom('pushDevices')
    .where('apnsToken', '=', apnsToken)
    .where('sessionId', '<>', sessionId)
    .execute();
  // The old credential stays valid, because the answer with the new one may never arrive.
  const change = { platform, apnsToken, lastSeenAt, pendingCredentialHash: credentialHash };
  await db
    .insertInto('pushDevices')
    .values(device)
    .onConflict(conflict => conflict.column('sessionId').doUpdateSet(change))
    .execute();
};

/** Makes those of `credentialHashes` that are pending the only credentials of their devices. */
export const activateCredentials = async (db: Database, credentialHashes: string[]) => {
  await db
    .updateTable('pushDevices')
    .set(eb => ({
      credentialHash: eb.ref('pendingCredentialHash'),
      pendingCredentialHash: null,
    }))
    .where('pendingCredentialHash', '=', sql<string>`any(${credentialHashes})`)
    .execute();
};

/** Skips a locked device, because the pushes of all phones would wait for its lock. */
export const markDevicesSeen = async ({ db, clock }: PushContext, deviceIds: string[]) => {
  const unlockedIds = db
    .selectFrom('pushDevices')
    .select('id')
    .where('id', '=', matchAnyUuid(deviceIds))
    .forNoKeyUpdate()
    .skipLocked();
  await db
    .updateTable('pushDevices')
    .set({ lastSeenAt: getTimestamp(clock) })
    .where('id', 'in', unlockedIds)
    .execute();
};

export const deleteDevice = async (db: Database, apnsToken: string): Promise<void> => {
  await db.deleteFrom('pushDevices').where('apnsToken', '=', apnsToken).execute();
};

/** Returns the devices that exist, by credential hash. */
export const findDevices = async (db: Database, credentialHashes: string[]) => {
  const devices = await db
    .selectFrom('pushDevices as devices')
    .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
    .select(['devices.id', 'credentialHash', 'tokenHash'])
    .where('credentialHash', '=', sql<string>`any(${credentialHashes})`)
    .execute();
  return new Map(devices.map(device => [device.credentialHash, device]));
};
