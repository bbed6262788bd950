// Usage: tsx checkPrograms.ts SERVER_ENTRY_FILE GATEWAY_ENTRY_FILE
import assert from 'node:assert/strict';
import * as v from 'valibot';
import { CleanupStack } from '../cleanupStack';
import { createTemporaryDatabase, runQuery } from '../database';
import { TEST_LOGINS, TEST_PASSWORD } from '../fixtures';
import { formatFixSentences } from '../fleet/gateway/sentences';
import { signInShoreClient } from '../stack/shoreClient';
import { spawnGateway } from './gatewayProcess';
import { runServerCommand, spawnServer, type ServerProcessOptions } from './serverProcess';
import { createTemporaryDirectory } from './temporaryDirectory';

const { email } = TEST_LOGINS.operator;
const EXPECTED_FIX = { lat: 35.5, lon: 139.75, sogKn: 12.3, cogDeg: 90, headingDeg: 91 };

const CreatedSchema = v.object({ id: v.string() });
const CreatedVesselSchema = v.object({ id: v.string(), unitKey: v.string() });

const addUserWithVessel = async (options: ServerProcessOptions) => {
  const runCommand = (commandLine: string, input?: string) =>
    runServerCommand(options, commandLine.split(' '), input);

  const org = v.parse(CreatedSchema, await runCommand('add-org --name Northern'));
  const user = v.parse(
    CreatedSchema,
    await runCommand(
      `add-user --org ${org.id} --email ${email} --name Duty --role operator --valid-until 2099-12-31`,
      TEST_PASSWORD,
    ),
  );
  const vessel = v.parse(
    CreatedVesselSchema,
    await runCommand(
      `add-vessel --org ${org.id} --name Skarv --imo 9074729 --mmsi 257000001 --unit commUnit`,
    ),
  );
  await runCommand(`assign --user ${user.id} --vessel ${vessel.id}`);
  return vessel;
};

const checkPrograms = async (cleanup: CleanupStack): Promise<void> => {
  const [serverFile, gatewayFile] = process.argv.slice(2);
  assert(serverFile && gatewayFile, 'Expected the entry files of the built server and gateway');

  const database = await createTemporaryDatabase();
  cleanup.addCleanup(database.drop);
  const serverOptions = { entryFile: serverFile, databaseUrl: database.url };
  const server = await spawnServer(cleanup, serverOptions);
  const accounts = await runQuery(database.url, 'SELECT email FROM users');
  assert.deepEqual(accounts, [], 'A first start must create no account');

  const vessel = await addUserWithVessel(serverOptions);
  const gateway = await spawnGateway(cleanup, {
    entryFile: gatewayFile,
    serverUrl: server.url,
    unitKey: vessel.unitKey,
    dataDirectory: await createTemporaryDirectory(cleanup),
  });
  assert.equal((await fetch(gateway.bridgeUrl)).status, 200, 'The bridge page must be served');
  // At the end of its input, the gateway empties its outbox and exits.
  gateway.stdin.end(formatFixSentences({ ...EXPECTED_FIX, at: new Date().toISOString() }));
  assert.equal(await gateway.exited, 0, gateway.output.stderr);

  const client = await signInShoreClient(server.url, email);
  const { position } = await client.request('getPosition', { params: { vesselId: vessel.id } });
  assert.deepEqual([position?.lat, position?.lon], [EXPECTED_FIX.lat, EXPECTED_FIX.lon]);
  assert.equal(await server.stop(), 0, server.output.stderr);
  console.log("The built server returned the built gateway's fix.");
};

const cleanup = new CleanupStack();
void checkPrograms(cleanup).finally(() => cleanup.close());
