import { LIVE_PATH } from '@headland/contract';
import { SAMPLE_ALERTS } from '../../dev/fixtures';
import { signInShoreClient } from '../../dev/stack';
import { expect, OFFLINE_CONSOLE_ERROR, test } from './support/fixtures';

/** Holds back each `chat.send` on its way to the server, until the returned function is called. */
const holdChatFrames = async page => {
  let releaseFrames;
  const release = new Promise(resolve => (releaseFrames = resolve));
  await page.routeWebSocket(`**${LIVE_PATH}`, appSocket => {
    const serverSocket = appSocket.connectToServer();
    appSocket.onMessage(async frame => {
      if (JSON.parse(frame).type === 'chat.send') {
        await release;
      }
      serverSocket.send(frame);
    });
  });
  return releaseFrames;
};

test('7. Cross-track notification', async ({ user, ship, phone }) => {
  await phone.signIn(user.email);
  await expect.poll(() => phone.isLiveSocketOpen()).toBe(true);
  await phone.setAppState('background');
  await expect.poll(() => phone.isLiveSocketOpen()).toBe(false);

  await ship.raiseAlert(SAMPLE_ALERTS.crossTrack);

  const notification = phone.getNotification('Off route: Kittiwake');
  await expect(notification).toBeVisible();
  expect(phone.isLiveSocketOpen()).toBe(false);

  await notification.click();
  await phone.setAppState('active');

  await expect(phone.page.getByRole('heading', { name: 'Off route' })).toBeVisible();
  await expect(phone.getText(SAMPLE_ALERTS.crossTrack.text).first()).toBeVisible();
});

test('8. Acknowledge', async ({ stack, user, ship, phone }) => {
  await ship.raiseAlert(SAMPLE_ALERTS.bam);
  await ship.raiseAlert(SAMPLE_ALERTS.emergency);
  await phone.signIn(user.email);
  await expect(phone.page.getByRole('tab', { name: 'Alert Inbox, 2 open' })).toBeVisible();
  await phone.openAlert(SAMPLE_ALERTS.emergency.text);

  await phone.acknowledgeAlert('Master called by phone');

  await expect(phone.getText('Acknowledged')).toBeVisible();
  await expect(phone.getText(/^Acknowledged by Duty Officer, .+ \d\d:\d\d UTC$/)).toBeVisible();
  await expect(phone.page.getByRole('tab', { name: 'Alert Inbox, 1 open' })).toBeVisible();
  const { request } = await signInShoreClient(stack.server.url, user.email);
  const { alerts } = await request('listAlerts', { query: { status: 'acknowledged' } });
  expect(alerts).toMatchObject([
    {
      type: 'emergency',
      ackBy: user.id,
      ackAt: expect.any(String),
      note: 'Master called by phone',
    },
  ]);
});

test('9. Chat delivery', async ({ user, ship, phone }) => {
  await ship.sendFix();
  const releaseChatFrames = await holdChatFrames(phone.page);
  await phone.signIn(user.email);
  await phone.openShipDetail('Kittiwake');
  await phone.getButton('Chat').click();

  await phone.sendMessage('Report status');
  await expect(phone.getText('Pending')).toBeVisible();

  releaseChatFrames();
  await expect(phone.getText('Sent, not aboard yet')).toBeVisible();

  await expect.poll(() => ship.shoreMessages).toMatchObject([{ body: 'Report status' }]);
  await ship.unit.confirmMessage(ship.shoreMessages[0]);
  await ship.unit.sendMessage('All well aboard');
  await expect(phone.getText('Delivered')).toBeVisible();
  await expect(phone.getText('All well aboard')).toBeVisible();
});

test('10. Chat unavailable', async ({ organisation, user, phone }) => {
  await organisation.addShip('Skua', [user], { unitType: 'vdr', chatCapable: false });
  await phone.signIn(user.email);

  await phone.openShipDetail('Skua');

  await expect(phone.getButton('Chat')).toBeDisabled();
  await expect(phone.getText('This vessel has no chat-capable unit.')).toBeVisible();
});

test('11. Offline', async ({ user, ship, phone, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(OFFLINE_CONSOLE_ERROR);
  await ship.sendFix();
  await phone.signIn(user.email);
  await expect(phone.getButton('Kittiwake, data fresh')).toBeVisible();
  await phone.setAirplaneMode(true);

  await phone.launchApp();

  await expect(phone.getText(/^Offline — showing data from \d\d:\d\d/)).toBeVisible();
  await expect(phone.getButton('Kittiwake, data fresh')).toBeVisible();
  await phone.openShipDetail('Kittiwake');
  await phone.getButton('Chat').click();
  await phone.getField('Message').fill('Report status');
  await expect(phone.getText(/^Chat is unavailable while offline/)).toBeVisible();
  await expect(phone.getButton('Send')).toBeDisabled();
});
