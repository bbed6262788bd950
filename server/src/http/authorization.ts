import { API_ROUTES, UuidSchema, type RouteDefinition, type User } from '@headland/contract';
import * as v from 'valibot';
import { authenticateSession, type Session } from '../accounts';
import { isOrganisationUser, isOrganisationVessel } from '../admin';
import { isAlertInFleet } from '../alerts';
import { ApiError, createNotFoundError, type Context } from '../core';
import type { Database } from '../db';
import { isMember } from '../fleet';
import { authenticateUnit } from '../uplink';

export interface Caller {
  session?: Session;
  unitVesselId?: string;
}

export type Parameters = Record<string, unknown>;

interface ResourceGuard {
  subject: string;
  isVisible(db: Database, user: User, id: string, definition: RouteDefinition): Promise<boolean>;
}

/** The check that a path or query parameter of each name must pass. */
export const RESOURCE_GUARDS: Record<string, ResourceGuard> = {
  vesselId: {
    subject: 'Vessel',
    isVisible: (db, user, id, { vesselScope }) =>
      vesselScope === 'organisation'
        ? isOrganisationVessel(db, user.orgId, id)
        : isMember(db, user.id, id),
  },
  alertId: { subject: 'Alert', isVisible: (db, user, id) => isAlertInFleet(db, user.id, id) },
  userId: { subject: 'User', isVisible: (db, user, id) => isOrganisationUser(db, user.orgId, id) },
};

/** Authenticates the caller and checks their role and their access to every resource named. */
export const authorizeRequest = async (
  context: Context,
  definition: RouteDefinition,
  { secret, params, query }: { secret: string; params: Parameters; query: Parameters },
): Promise<Caller> => {
  if (definition.access === 'public') {
    return {};
  }
  if (definition.access === 'unit') {
    return { unitVesselId: await authenticateUnit(context.db, secret) };
  }
  const session = await authenticateSession(context, secret, {
    allowsOneTimePassword: definition.allowsOneTimePassword,
    allowsInactiveAccount: definition === API_ROUTES.signOut,
  });
  if (definition.access === 'admin' && session.user.role !== 'admin') {
    throw new ApiError('forbidden', 'Only an administrator can do this.');
  }
  for (const [name, id] of [...Object.entries(params), ...Object.entries(query)]) {
    const guard = Object.hasOwn(RESOURCE_GUARDS, name) ? RESOURCE_GUARDS[name] : undefined;
    if (!guard) {
      continue;
    }
    if (
      !v.is(UuidSchema, id) ||
      !(await guard.isVisible(context.db, session.user, id, definition))
    ) {
      throw createNotFoundError(guard.subject);
    }
  }
  return { session };
};
