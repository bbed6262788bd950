import { randomUUID } from 'node:crypto';
import { computeImoCheckDigit, formatTimestamp, HOUR_MS } from '@headland/contract';
import type { CleanupStack } from '../../../dev/cleanupStack';
import { ORGANISATION_NAME, TEST_LOGINS, type TestLogin } from '../../../dev/fixtures';
import { addTestUser } from '../../../dev/fleet/seedAccounts';
import { listSampleTimes } from '../../../dev/simulation';
import { ShipClient, type Backend } from '../../../dev/stack';

export const DEFAULT_FIX = { lat: 30, lon: 150, sogKn: 12, cogDeg: 0, headingDeg: 0 };

/** Creates an organisation of its own for one test, on a server that other tests share. */
export const createOrganisation = async (
  { operator, server, clock }: Backend,
  cleanup: CleanupStack,
) => {
  const { id: orgId } = await operator.addOrganisation({ name: ORGANISATION_NAME });
  let vesselCount = 0;

  /** Formats the time `ageMs` before now, on the server's clock. */
  const formatTimeAgo = (ageMs = 0) => formatTimestamp(clock.now() - ageMs);

  const addUser = (login: TestLogin = TEST_LOGINS.operator) =>
    addTestUser(operator, orgId, { ...login, email: `${randomUUID()}@example.com` });

  /** Adds a vessel that has not reported yet, with a unit on the real uplink. */
  const addShip = async (name, members, particulars = {}) => {
    const imoDigits = String(400_200 + ++vesselCount);
    const { id, unitKey } = await operator.addVessel({
      orgId,
      name,
      imo: imoDigits + computeImoCheckDigit(imoDigits),
      mmsi: `299${imoDigits}`,
      unitType: 'commUnit',
      chatCapable: true,
      ...particulars,
    });
    for (const member of members) {
      await operator.assignVessel({ userId: member.id, vesselId: id });
    }

    const shoreMessages = [];
    const unit = cleanup.addResource(
      new ShipClient(server.url, unitKey, message => shoreMessages.push(message)),
    );
    const sendRecord = record => unit.sendRecords([{ at: formatTimeAgo(), ...record }]);
    return {
      id,
      unitKey,
      unit,
      shoreMessages,
      sendRecord,
      sendFix: (fix = {}) => sendRecord({ kind: 'position', ...DEFAULT_FIX, ...fix }),
      /** Sends a fix for each age, of a ship that sails north at 12 kn to `DEFAULT_FIX`. */
      sendTrack: agesMs =>
        unit.sendRecords(
          agesMs.map(ageMs => ({
            kind: 'position',
            ...DEFAULT_FIX,
            at: formatTimeAgo(ageMs),
            lat: DEFAULT_FIX.lat - (DEFAULT_FIX.sogKn * (ageMs / HOUR_MS)) / 60,
          })),
        ),
      raiseAlert: content =>
        sendRecord({
          kind: 'alert',
          id: randomUUID(),
          raisedAt: formatTimeAgo(),
          ...DEFAULT_FIX,
          ...content,
        }),
      clearAlert: content => sendRecord({ kind: 'alertCleared', id: randomUUID(), ...content }),
    };
  };

  return { addUser, addShip, formatTimeAgo };
};

/** Lists the ages from 0 to under `durationMs`, `intervalMs` apart, oldest first. */
export const listAges = (durationMs, intervalMs) =>
  listSampleTimes(-durationMs, 0, intervalMs).map(Math.abs);
