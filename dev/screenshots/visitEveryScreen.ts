import { SHIPS, TEST_LOGINS } from '../fixtures';
import type { Phone } from '../stack';

type ScreenVisitor = (screenName: string) => Promise<unknown>;

/** Waits until `readyText` shows and nothing is loading, then calls the visitor. */
type Visit = (screenName: string, readyText: string | RegExp) => Promise<void>;

const visitSignIn = async (phone: Phone, visit: Visit) => {
  await phone.launchApp();
  await visit('sign-in', 'Sign in');
  await phone.submitCredentials(TEST_LOGINS.admin.email);
  await visit('permission-explainer', 'Continue');
  await phone.answerPermissionPrompt('Allow');
};

const visitFleet = async (phone: Phone, visit: Visit) => {
  const { name } = SHIPS.emergency.particulars;
  await visit('fleet-map', name);
  await phone.getButton('Legend').click();
  await visit('legend', 'Legend');
  await phone.confirmDialog('Close');
  await phone.getButton(new RegExp(`^${name}, data`)).click();
  await visit('vessel-card', 'Details');
  await phone.openTab('Ship List');
  await visit('ship-list', 'All vessels');
};

const visitShipDetail = async (phone: Phone, visit: Visit) => {
  await phone.openShipDetail(SHIPS.gale.particulars.name);
  await visit('conning', 'Latitude');
  await phone.openTab('Track/AIS/Voyage');
  await visit('track', /^\d+ NM$/);
  await phone.openTab('Weather');
  await visit('weather', '24 h trend');
  await phone.openTab('Alerts');
  await visit('vessel-alerts', 'Any');
  await phone.getButton(/^Chat/).click();
  await visit('chat', 'Delivered');
};

const visitAlerts = async (phone: Phone, visit: Visit) => {
  await phone.openTab('Alert Inbox');
  await visit('alert-inbox', 'Open alerts');
  await phone.tapRow('Open emergency');
  await visit('alert', 'Received ashore');
  await phone.getButton('Acknowledge').click();
  await visit('acknowledge', 'Note (optional)');
  await phone.confirmDialog('Cancel');
  await phone.tapRow('Track around this alert');
  await visit('incident-track', 'Export CSV');
};

const visitSettings = async (phone: Phone, visit: Visit) => {
  const openRow = async (row: string, screenName: string, readyText: string | RegExp) => {
    await phone.getButton(new RegExp(`^${row}`)).click();
    await visit(screenName, readyText);
  };
  const goBack = () => phone.getButton('Back').click();
  const visitRow: typeof openRow = (...args) => openRow(...args).then(goBack);

  await phone.openTab('Settings');
  await visit('settings', 'Notifications');
  await visitRow('Change password', 'change-password', 'New password');
  await visitRow('Map credits', 'map-credits', 'Base map');
  await visitRow('Change log', 'change-log', /^By /);

  await openRow('Fleet Membership', 'membership-people', 'Pick a colleague');
  await visitRow(TEST_LOGINS.operator.displayName, 'membership', 'Assign all');
  await goBack();

  await openRow('People', 'people', 'Add a colleague');
  await visitRow(TEST_LOGINS.operator.displayName, 'colleague', 'Reset password');
  await visitRow('Add a colleague', 'add-colleague', 'Add colleague');
  await goBack();

  await openRow('Vessels', 'vessels', 'Add a vessel');
  await visitRow(SHIPS.gale.particulars.name, 'edit-vessel', 'Save changes');
  await visitRow('Add a vessel', 'add-vessel', 'Add vessel');
};

/** Signs in to the development fleet and opens each screen of the app once. */
export const visitEveryScreen = async (phone: Phone, visitor: ScreenVisitor): Promise<void> => {
  const visit: Visit = async (screenName, readyText) => {
    await phone.getText(readyText).first().waitFor();
    await phone.page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await visitor(screenName);
  };
  for (const visitArea of [visitSignIn, visitFleet, visitShipDetail, visitAlerts, visitSettings]) {
    await visitArea(phone, visit);
  }
};
