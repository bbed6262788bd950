import type { CleanupStack } from '../../../dev/cleanupStack';
import { startTemporaryBackend } from '../../../dev/stack/backend';

/** Starts the real server on a temporary database, with one vessel. */
export const startServerWithVessel = async (cleanup: CleanupStack) => {
  const { server, operator, databaseUrl } = await startTemporaryBackend(cleanup);
  const { id: orgId } = await operator.addOrganisation({ name: 'Northern' });
  const { unitKey } = await operator.addVessel({
    orgId,
    name: 'Skarv',
    imo: '9074729',
    mmsi: '257000001',
    unitType: 'commUnit',
    chatCapable: true,
  });
  return { url: server.url, unitKey, databaseUrl };
};
