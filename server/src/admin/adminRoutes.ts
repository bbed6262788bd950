import { listAuditEntries } from '../audit';
import { runTransaction, type Context } from '../core';
import type { RouteHandlers } from '../http';
import { changeMemberships } from './memberships';
import { getRoster } from './rosterQueries';
import { addColleague, changeUserAsAdministrator, resetPassword } from './userAdministration';
import { addVessel, changeVessel, replaceUnitKey } from './vesselAdministration';

export const createAdminHandlers = (context: Context) =>
  ({
    getRoster: ({ session }) => getRoster(context, session.user.orgId),
    addMembership: ({ session, params: { userId, vesselId } }) =>
      runTransaction(context, tx =>
        changeMemberships(tx, session.user, { userId, assign: [vesselId] }),
      ),
    removeMembership: ({ session, params: { userId, vesselId } }) =>
      runTransaction(context, tx =>
        changeMemberships(tx, session.user, { userId, remove: [vesselId] }),
      ),
    updateMemberships: ({ session, params, body }) =>
      runTransaction(context, tx => changeMemberships(tx, session.user, { ...params, ...body })),
    addUser: ({ session, body }) => addColleague(context, session.user, body),
    updateUser: ({ session, params, body }) =>
      runTransaction(context, async tx => ({
        user: await changeUserAsAdministrator(tx, session.user, params.userId, body),
      })),
    resetPassword: ({ session, params }) => resetPassword(context, session.user, params.userId),
    addVessel: ({ session: { user }, body }) =>
      runTransaction(context, tx => addVessel(tx, user, { ...body, orgId: user.orgId })),
    updateVessel: ({ session, params, body }) =>
      runTransaction(context, tx => changeVessel(tx, session.user, params.vesselId, body)),
    replaceUnitKey: ({ session, params }) =>
      runTransaction(context, tx => replaceUnitKey(tx, session.user, params.vesselId)),
    listAuditEntries: ({ session, query }) =>
      listAuditEntries(context.db, session.user.orgId, query),
  }) satisfies Partial<RouteHandlers>;
