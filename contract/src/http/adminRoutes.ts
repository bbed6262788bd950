import * as v from 'valibot';
import { LIMITS } from '../limits';
import {
  AuditEntrySchema,
  MembershipSchema,
  NewUserSchema,
  NewVesselSchema,
  RosterVesselSchema,
  UserChangeSchema,
  UserSchema,
  VesselChangeSchema,
} from '../models';
import { UuidSchema } from '../primitives';
import { defineRoute } from './defineRoute';
import {
  NextCursorSchema,
  PageQuerySchema,
  UserParamsSchema,
  VesselParamsSchema,
} from './parameters';

const VesselIdsSchema = v.optional(
  v.pipe(v.array(UuidSchema), v.maxLength(LIMITS.membershipChanges)),
  [],
);

const UnitKeyResponseSchema = v.object({ id: UuidSchema, unitKey: v.string() });

export const adminRoutes = {
  getRoster: defineRoute({
    method: 'GET',
    path: '/v1/memberships',
    summary: "List the organisation's users, vessels and memberships",
    access: 'admin',
    response: v.object({
      users: v.array(UserSchema),
      vessels: v.array(RosterVesselSchema),
      memberships: v.array(MembershipSchema),
    }),
  }),
  addMembership: defineRoute({
    method: 'PUT',
    path: '/v1/users/:userId/vessels/:vesselId',
    summary: 'Assign a vessel to a user',
    access: 'admin',
    vesselScope: 'organisation',
    params: MembershipSchema,
  }),
  removeMembership: defineRoute({
    method: 'DELETE',
    path: '/v1/users/:userId/vessels/:vesselId',
    summary: 'Remove a vessel from a user',
    access: 'admin',
    vesselScope: 'organisation',
    params: MembershipSchema,
  }),
  updateMemberships: defineRoute({
    method: 'PATCH',
    path: '/v1/users/:userId/vessels',
    summary: 'Assign and remove many vessels in one transaction',
    access: 'admin',
    params: UserParamsSchema,
    body: v.object({ assign: VesselIdsSchema, remove: VesselIdsSchema }),
  }),
  addUser: defineRoute({
    method: 'POST',
    path: '/v1/users',
    summary: "Add a colleague, who inherits the caller's agreement date",
    access: 'admin',
    body: NewUserSchema,
    response: v.object({ user: UserSchema, oneTimePassword: v.string() }),
  }),
  updateUser: defineRoute({
    method: 'PATCH',
    path: '/v1/users/:userId',
    summary: 'Change a role, suspend or restore',
    access: 'admin',
    params: UserParamsSchema,
    body: UserChangeSchema,
    response: v.object({ user: UserSchema }),
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/v1/users/:userId/password-reset',
    summary: "Issue a one-time password and end the user's sessions",
    access: 'admin',
    params: UserParamsSchema,
    response: v.object({ oneTimePassword: v.string() }),
  }),
  addVessel: defineRoute({
    method: 'POST',
    path: '/v1/vessels',
    summary: 'Add a vessel and assign it to the caller. The unit key is shown once',
    access: 'admin',
    body: NewVesselSchema,
    response: UnitKeyResponseSchema,
  }),
  updateVessel: defineRoute({
    method: 'PATCH',
    path: '/v1/vessels/:vesselId',
    summary: "Change a vessel's particulars or silence limit",
    access: 'admin',
    params: VesselParamsSchema,
    body: VesselChangeSchema,
  }),
  replaceUnitKey: defineRoute({
    method: 'POST',
    path: '/v1/vessels/:vesselId/unit-key',
    summary: 'Replace the unit key and disconnect the unit that holds the old one',
    access: 'admin',
    params: VesselParamsSchema,
    response: UnitKeyResponseSchema,
  }),
  listAuditEntries: defineRoute({
    method: 'GET',
    path: '/v1/audit-log',
    summary: 'List who changed what, newest first',
    access: 'admin',
    query: PageQuerySchema,
    response: v.object({ entries: v.array(AuditEntrySchema), next: NextCursorSchema }),
  }),
};
