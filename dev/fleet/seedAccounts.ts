import type { Operator } from '../../server/src';
import {
  ALL_SHIPS,
  ALL_TEST_LOGINS,
  formatDateAfterDays,
  ORGANISATION_NAME,
  TEST_PASSWORD,
  type TestLogin,
} from '../fixtures';
import type { SimulatedUnit } from './fleetQueries';

/** Adds the account of `login`, and returns `login` with the new user's id. */
export const addTestUser = async (
  operator: Operator,
  orgId: string,
  login: TestLogin,
): Promise<TestLogin & { id: string }> => {
  const { email, displayName, role, accountStatus, agreementDays } = login;
  const agreementValidUntil = formatDateAfterDays(agreementDays);
  const { id } = await operator.addUser({
    orgId,
    email,
    displayName,
    role,
    agreementValidUntil,
    password: TEST_PASSWORD,
  });
  await operator.setUser({ email, accountStatus });
  return { ...login, id };
};

/** Adds the organisation, the test logins, the ships and their memberships. */
export const seedAccounts = async (operator: Operator): Promise<SimulatedUnit[]> => {
  const { id: orgId } = await operator.addOrganisation({ name: ORGANISATION_NAME });
  const users = await Promise.all(
    ALL_TEST_LOGINS.map(login => addTestUser(operator, orgId, login)),
  );

  const epochMs = Date.now();
  const units: SimulatedUnit[] = [];
  for (const ship of ALL_SHIPS) {
    const { id: vesselId, unitKey } = await operator.addVessel({ orgId, ...ship.particulars });
    for (const user of users.filter(({ ships }) => ships.includes(ship))) {
      await operator.assignVessel({ userId: user.id, vesselId });
    }
    units.push({ imo: ship.particulars.imo, vesselId, unitKey, epochMs });
  }
  return units;
};

/** Counts each test login's agreement from today again, so that none expires between runs. */
export const renewAgreements = async (operator: Operator): Promise<void> => {
  for (const { email, agreementDays } of ALL_TEST_LOGINS) {
    await operator.setUser({ email, agreementValidUntil: formatDateAfterDays(agreementDays) });
  }
};
