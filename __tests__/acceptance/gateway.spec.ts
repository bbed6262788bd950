import { writeFile } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { computeDestination, formatTimestamp, MINUTE_MS, SECOND_MS } from '@headland/contract';
import { writeRtzFile } from '../../dev/fleet/gateway/rtzFile';
import { formatFixSentences } from '../../dev/fleet/gateway/sentences';
import { appendChecksum, startGateway } from '../../gateway/src';
import { test as base, expect } from './support/fixtures';
import { DEFAULT_FIX } from './support/organisation';

const test = base.extend({
  /** Starts the real gateway as the unit of `ship`. */
  startUnit: ({ stack, ship, cleanup }, use, testInfo) =>
    use(async options =>
      cleanup.addResource(
        await startGateway({
          serverUrl: stack.server.url,
          unitKey: ship.unitKey,
          dataDirectory: testInfo.outputPath('gateway'),
          bridgePort: 0,
          positionIntervalMs: SECOND_MS,
          ...options,
        }),
      ),
    ),
});

test('a replayed recording moves the ship on the Fleet Map', async ({
  user,
  phone,
  startUnit,
}, testInfo) => {
  const recordingPath = testInfo.outputPath('recording.log');
  await writeFile(
    recordingPath,
    [
      'GPZDA,120000.00,01,08,2019,,',
      'GPGGA,120000.00,2200.000,S,01756.000,W,1,09,0.9,1.0,M,,M,,',
      'GPVTG,270.0,T,,M,10.0,N,18.5,K,A',
      'HEHDT,268.0,T',
      'GPGGA,120002.00,2200.000,S,01756.006,W,1,09,0.9,1.0,M,,M,,',
      'GPVTG,270.0,T,,M,10.1,N,18.7,K,A',
      'HEHDT,269.0,T',
    ].map(sentence => `$${appendChecksum(sentence)}\r\n`),
  );
  await phone.signIn(user.email);

  await startUnit({ inputs: [`replay:${recordingPath}`] });

  const marker = phone.getButton('Kittiwake, data fresh');
  await expect(marker).toHaveAttribute('data-lon', /^-17\.9334/);
  await expect(marker).toHaveAttribute('data-rotation', '269');
  await phone.openShipDetail('Kittiwake');
  await expect(phone.getText('22°00.000′S')).toBeVisible();
  await expect(phone.getText('017°56.006′W')).toBeVisible();
});

test('an emergency from the bridge page is acknowledged and discussed in the app', async ({
  user,
  phone,
  secondPhone,
  startUnit,
}) => {
  const { bridgeUrl } = await startUnit({ inputs: ['-'], stdin: new PassThrough() });
  const bridge = secondPhone.page;
  await Promise.all([bridge.goto(bridgeUrl), phone.signIn(user.email)]);

  await bridge.getByRole('button', { name: 'Raise emergency' }).click();
  await bridge.getByRole('radio', { name: 'Fire' }).check();
  await bridge.getByRole('textbox', { name: 'Details (optional)' }).fill('Hold 2');
  await bridge.getByRole('button', { name: 'Send emergency' }).click();

  await phone.getNotification('Emergency: Kittiwake Fire: Hold 2').click();
  await phone.acknowledgeAlert('Coastguard informed');
  await expect(phone.getText('Acknowledged')).toBeVisible();

  await phone.getButton('Chat').click();
  await phone.sendMessage('Report status');
  await expect(bridge.getByRole('log', { name: 'Conversation' })).toContainText('Report status');
  await expect(phone.getText('Delivered')).toBeVisible();

  await bridge.getByRole('textbox', { name: 'Message to shore' }).fill('Boundary cooling started');
  await bridge.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(phone.getText('Boundary cooling started')).toBeVisible();
});

test('a ship steered off its RTZ route raises an alert, which clears on its return', async ({
  user,
  phone,
  startUnit,
}, testInfo) => {
  const voyageDirectory = testInfo.outputPath('voyage');
  writeRtzFile(voyageDirectory, {
    name: 'Northbound',
    crossTrackLimitM: 100,
    waypoints: [
      { name: 'Departure', lat: 29, lon: 150 },
      { name: 'Landfall', lat: 31, lon: 150 },
    ],
  });
  const sentenceStream = new PassThrough();
  await startUnit({ inputs: ['-'], stdin: sentenceStream, voyageDirectory });
  await phone.signIn(user.email);

  // The gateway follows the fixes' own times, so two minutes of sailing are written at once.
  let fix = { ...DEFAULT_FIX, at: formatTimestamp(Date.now() - 4 * MINUTE_MS) };
  const sailTwoMinutes = courseDeg => {
    for (let second = 0; second < 120; second++) {
      const at = formatTimestamp(Date.parse(fix.at) + SECOND_MS);
      fix = {
        ...fix,
        ...computeDestination(fix, courseDeg, 6),
        at,
        cogDeg: courseDeg,
        headingDeg: courseDeg,
      };
      sentenceStream.write(formatFixSentences(fix));
    }
  };

  sailTwoMinutes(30);
  const notification = phone.getNotification('Off route: Kittiwake');
  await expect(notification).toContainText('to starboard of the leg to Landfall (limit 100 m)');
  await notification.click();
  await expect(phone.getText('Open')).toBeVisible();

  sailTwoMinutes(330);
  await expect(phone.getText('Cleared at')).toBeVisible();
});
