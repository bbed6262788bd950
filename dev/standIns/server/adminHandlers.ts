import type { AuditAction, User } from '@headland/contract';
import { buildUser, buildVessel, createId, formatNow } from '../../fixtures';
import { getById, selectPage } from './queries';
import type { HandlerContext, RouteHandlers } from './routeHandler';
import { getDetails, updateDetails, type ServerData } from './serverData';

const ONE_TIME_PASSWORD = 'canned-one-time-password';
const UNIT_KEY = 'canned-unit-key';

/** Adds an audit entry and tells the open apps to reload. */
const recordChange = (context: HandlerContext, action: AuditAction, subjectName: string): void => {
  context.data.auditEntries.unshift({
    id: createId(),
    at: formatNow(),
    actorName: context.getCaller().displayName,
    action,
    subjectName,
    changes: [],
  });
  context.emitFrame({ type: 'fleet.changed' });
};

const issueOneTimePassword = (data: ServerData, user: User): string => {
  data.passwords[user.id] = ONE_TIME_PASSWORD;
  user.mustChangePassword = true;
  return ONE_TIME_PASSWORD;
};

const updateMemberships = (
  context: HandlerContext,
  userId: string,
  { assign = [], remove = [] }: { assign?: string[]; remove?: string[] },
): void => {
  const { data } = context;
  const changedIds = new Set([...assign, ...remove]);
  data.memberships = [
    ...data.memberships.filter(row => row.userId !== userId || !changedIds.has(row.vesselId)),
    ...assign.map(vesselId => ({ userId, vesselId })),
  ];
  const action = assign.length > 0 ? 'vesselsAssigned' : 'vesselsRemoved';
  recordChange(context, action, getById(data.users, userId).displayName);
};

export const adminHandlers = {
  getRoster: (_, { data }) => ({
    users: data.users,
    vessels: data.vessels.map(vessel => ({ ...vessel, ...getDetails(data, vessel.id) })),
    memberships: data.memberships,
  }),
  addMembership: ({ params }, context) =>
    updateMemberships(context, params.userId, { assign: [params.vesselId] }),
  removeMembership: ({ params }, context) =>
    updateMemberships(context, params.userId, { remove: [params.vesselId] }),
  updateMemberships: ({ params, body }, context) => updateMemberships(context, params.userId, body),
  addUser: ({ body }, context) => {
    const user = buildUser(body);
    context.data.users.push(user);
    recordChange(context, 'userAdded', user.displayName);
    return { user, oneTimePassword: issueOneTimePassword(context.data, user) };
  },
  updateUser: ({ params, body }, context) => {
    const user = getById(context.data.users, params.userId);
    user.role = body.role ?? user.role;
    if (body.suspended !== undefined) {
      user.accountStatus = body.suspended ? 'suspended' : 'active';
      user.suspendedBy = body.suspended ? 'admin' : null;
    }
    recordChange(context, 'userChanged', user.displayName);
    return { user };
  },
  resetPassword: ({ params }, context) => {
    const user = getById(context.data.users, params.userId);
    recordChange(context, 'passwordReset', user.displayName);
    return { oneTimePassword: issueOneTimePassword(context.data, user) };
  },
  addVessel: ({ body: { silenceLimitHours, ...particulars } }, context) => {
    const vessel = buildVessel({ ...particulars, lastReceivedAt: null, position: null });
    context.data.vessels.push(vessel);
    context.data.memberships.push({ userId: context.getCaller().id, vesselId: vessel.id });
    updateDetails(context.data, vessel.id, { silenceLimitHours });
    recordChange(context, 'vesselAdded', vessel.name);
    return { id: vessel.id, unitKey: UNIT_KEY };
  },
  updateVessel: ({ params, body: { silenceLimitHours, ...particulars } }, context) => {
    const vessel = Object.assign(getById(context.data.vessels, params.vesselId), particulars);
    if (silenceLimitHours !== undefined) {
      updateDetails(context.data, vessel.id, { silenceLimitHours });
    }
    recordChange(context, 'vesselChanged', vessel.name);
  },
  replaceUnitKey: ({ params }, context) => {
    const vessel = getById(context.data.vessels, params.vesselId);
    recordChange(context, 'unitKeyReplaced', vessel.name);
    return { id: vessel.id, unitKey: UNIT_KEY };
  },
  listAuditEntries: ({ query }, { data }) => {
    const { rows, next } = selectPage(data.auditEntries, query);
    return { entries: rows, next };
  },
} satisfies Partial<RouteHandlers>;
