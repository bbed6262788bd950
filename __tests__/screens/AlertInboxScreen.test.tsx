import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';
import { buildAlert, buildVessel } from '../../dev/fixtures';
import { openTab, pressControl, renderSignedInApp, runAction } from '../setup/renderApp';
import { formatMinutesAgo } from '../setup/time';

const vessel = buildVessel();

const openInbox = async alertCount => {
  const alerts = Array.from({ length: alertCount }, (_, index) =>
    buildAlert(vessel, { type: 'bam', text: `Alert ${index}`, raisedAt: formatMinutesAgo(index) }),
  );
  const standIns = await renderSignedInApp({ vessels: [vessel], alerts });
  await openTab('Alert Inbox');
  return standIns;
};
const listTexts = () => screen.UNSAFE_getByType(FlashList.type).props.data.map(alert => alert.text);

test('puts a live alert first and counts it on the tab', async () => {
  const { fleet } = await openInbox(2);

  await runAction(() => fleet.raiseAlert(vessel.id, { type: 'crossTrack', text: 'New' }));

  expect(listTexts()).toEqual(['New', 'Alert 0', 'Alert 1']);
  expect(screen.getByRole('tab', { name: 'Alert Inbox, 3 open' })).toBeOnTheScreen();
});

test('loads the next page on request', async () => {
  await openInbox(60);
  expect(listTexts()).toHaveLength(50);

  await pressControl('Show older');

  expect(listTexts()).toHaveLength(60);
});

test('says so when no alert matches the filters', async () => {
  await openInbox(2);

  await pressControl('Emergency', 'radio');

  expect(screen.getByText('No alerts match these filters.')).toBeOnTheScreen();
});
