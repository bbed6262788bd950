import {
  AccountStatusSchema,
  DateSchema,
  RoleSchema,
  UnitTypeSchema,
  UuidSchema,
  type AccountStatus,
  type Role,
  type UnitType,
} from '@headland/contract';
import { InvalidArgumentError, Option, type Command } from 'commander';
import * as v from 'valibot';
import { connectOperator, type Operator } from '../admin';
import { readDatabaseUrl } from '../config';
import { readPassword } from './readPassword';

interface AddUserOptions {
  org: string;
  email: string;
  name: string;
  role: Role;
  validUntil: string;
}

interface SetUserOptions {
  email: string;
  status?: AccountStatus;
  validUntil?: string;
}

interface AddVesselOptions {
  org: string;
  name: string;
  imo: string;
  mmsi: string;
  unit: UnitType;
  chat?: boolean;
}

/** Validates an option whose flag differs from its field, so that the error names the flag. */
const createParser = (schema: v.GenericSchema<string>) => (value: string) => {
  const result = v.safeParse(schema, value.trim());
  if (!result.success) {
    throw new InvalidArgumentError(result.issues[0].message);
  }
  return result.output;
};
const parseId = createParser(UuidSchema);
const parseDate = createParser(DateSchema);

const VALID_UNTIL = [
  '--valid-until <YYYY-MM-DD>',
  'last UTC day of the agreement',
  parseDate,
] as const;

const printResult = async (operate: (operator: Operator) => Promise<object>): Promise<void> => {
  const operator = connectOperator(readDatabaseUrl(process.env));
  try {
    console.log(JSON.stringify(await operate(operator)));
  } finally {
    await operator.close();
  }
};

export const addOperatorCommands = (program: Command): void => {
  program
    .command('add-org')
    .description('add an organisation and print its id')
    .requiredOption('--name <name>', 'name of the organisation')
    .action((options: { name: string }) =>
      printResult(operator => operator.addOrganisation(options)),
    );

  program
    .command('add-user')
    .description('add a user, with the password from standard input, and print the id')
    .requiredOption('--org <id>', 'id of the organisation', parseId)
    .requiredOption('--email <email>', 'e-mail address to sign in with')
    .requiredOption('--name <name>', 'name that colleagues see')
    .addOption(
      new Option('--role <role>', 'role').choices(RoleSchema.options).makeOptionMandatory(),
    )
    .requiredOption(...VALID_UNTIL)
    .action(({ org, email, name, role, validUntil }: AddUserOptions) =>
      printResult(async operator =>
        operator.addUser({
          orgId: org,
          email,
          displayName: name,
          role,
          agreementValidUntil: validUntil,
          password: await readPassword(),
        }),
      ),
    );

  program
    .command('set-user')
    .description("change a user's status or agreement date, and print the user")
    .requiredOption('--email <email>', 'e-mail address of the user')
    .addOption(
      new Option('--status <status>', 'account status').choices(AccountStatusSchema.options),
    )
    .option(...VALID_UNTIL)
    .action(({ email, status, validUntil }: SetUserOptions) =>
      printResult(operator =>
        operator.setUser({ email, accountStatus: status, agreementValidUntil: validUntil }),
      ),
    );

  program
    .command('reset-password')
    .description("end a user's sessions and print a one-time password")
    .requiredOption('--email <email>', 'e-mail address of the user')
    .action((options: { email: string }) =>
      printResult(operator => operator.resetPassword(options)),
    );

  program
    .command('add-vessel')
    .description('add a vessel, and print its id and its unit key, which is shown only now')
    .requiredOption('--org <id>', 'id of the organisation', parseId)
    .requiredOption('--name <name>', 'name of the vessel')
    .requiredOption('--imo <number>', 'IMO number')
    .requiredOption('--mmsi <number>', 'MMSI')
    .addOption(
      new Option('--unit <type>', 'onboard unit')
        .choices(UnitTypeSchema.options)
        .makeOptionMandatory(),
    )
    .option('--chat', 'the unit is chat-capable')
    .action(({ org, name, imo, mmsi, unit, chat }: AddVesselOptions) =>
      printResult(operator =>
        operator.addVessel({ orgId: org, name, imo, mmsi, unitType: unit, chatCapable: chat }),
      ),
    );

  program
    .command('assign')
    .description('assign a vessel to a user of the same organisation, and print the membership')
    .requiredOption('--user <id>', 'id of the user', parseId)
    .requiredOption('--vessel <id>', 'id of the vessel', parseId)
    .action(({ user, vessel }: { user: string; vessel: string }) =>
      printResult(operator => operator.assignVessel({ userId: user, vesselId: vessel })),
    );
};
