import {
  AccountStatusSchema,
  DateSchema,
  EmailSchema,
  MembershipSchema,
  NameSchema,
  NewPasswordSchema,
  NewUserSchema,
  NewVesselSchema,
  UuidSchema,
} from '@headland/contract';
import * as v from 'valibot';
import { parseInput, runTransaction, SYSTEM_CLOCK, type Context } from '../core';
import { buildClientConfig, createDatabase } from '../db';
import { EventBus } from '../events';
import { changeMemberships } from './memberships';
import { addUser, changeUserAsOperator, resetPassword } from './userAdministration';
import { getUserByEmail, insertOrganisation } from './userQueries';
import { addVessel } from './vesselAdministration';

const MAX_CONNECTIONS = 2;

const AddUserSchema = v.object({
  ...NewUserSchema.entries,
  orgId: UuidSchema,
  agreementValidUntil: DateSchema,
  password: NewPasswordSchema,
});

const SetUserSchema = v.object({
  email: EmailSchema,
  accountStatus: v.optional(AccountStatusSchema),
  agreementValidUntil: v.optional(DateSchema),
});

const AddVesselSchema = v.object({ ...NewVesselSchema.entries, orgId: UuidSchema });

const defineOperation =
  <Schema extends v.GenericSchema, Result>(
    schema: Schema,
    execute: (input: v.InferOutput<Schema>) => Promise<Result>,
  ) =>
  async (input: v.InferInput<Schema>): Promise<Result> =>
    execute(parseInput(schema, input));

/** Opens the operations of the service's operator. Running servers see each change at once. */
export const connectOperator = (databaseUrl: string) => {
  const db = createDatabase(buildClientConfig(databaseUrl), MAX_CONNECTIONS);
  const context: Context = {
    db,
    clock: SYSTEM_CLOCK,
    events: new EventBus(),
    isApnsEnabled: false,
  };
  return {
    addOrganisation: defineOperation(v.object({ name: NameSchema }), ({ name }) =>
      insertOrganisation(db, name),
    ),
    addUser: defineOperation(AddUserSchema, async newUser => {
      const { id } = await addUser(context, null, { ...newUser, mustChangePassword: false });
      return { id };
    }),
    setUser: defineOperation(SetUserSchema, change =>
      runTransaction(context, tx => changeUserAsOperator(tx, change)),
    ),
    resetPassword: defineOperation(v.object({ email: EmailSchema }), async ({ email }) =>
      resetPassword(context, null, (await getUserByEmail(db, email)).id),
    ),
    addVessel: defineOperation(AddVesselSchema, newVessel =>
      runTransaction(context, tx => addVessel(tx, null, newVessel)),
    ),
    assignVessel: defineOperation(MembershipSchema, async ({ userId, vesselId }) => {
      await runTransaction(context, tx =>
        changeMemberships(tx, null, { userId, assign: [vesselId] }),
      );
      return { userId, vesselId };
    }),
    close: () => db.destroy(),
  };
};

export type Operator = ReturnType<typeof connectOperator>;
