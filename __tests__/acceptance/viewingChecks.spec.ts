import { DAY_MS, HOUR_MS, MINUTE_MS } from '@headland/contract';
import { expect, test } from './support/fixtures';
import { listAges } from './support/organisation';

test('1. Suspended account', async ({ stack, user, ship, phone, expectedConsoleErrors }) => {
  await ship.sendFix();
  await stack.operator.setUser({ email: user.email, accountStatus: 'needsUpdate' });
  expectedConsoleErrors.push(/status of 403 .*\/v1\/sessions$/);
  const requestPaths = [];
  phone.page.on('request', request => requestPaths.push(new URL(request.url()).pathname));

  await phone.launchApp();
  await phone.submitCredentials(user.email);

  await expect(
    phone.getText('Account not active. Update your account on the fleet service.'),
  ).toBeVisible();
  expect(requestPaths.filter(path => path.startsWith('/v1/'))).toEqual(['/v1/sessions']);
  expect(phone.isLiveSocketOpen()).toBe(false);
});

test('2. Vessel card', async ({ organisation, user, ship, phone }) => {
  const otherShip = await organisation.addShip('Fulmar', [user]);
  await otherShip.sendFix({ lat: 20, lon: 140 });
  await otherShip.sendRecord({ kind: 'voyage', destination: 'Guam' });
  const waypoints = [
    { name: 'Departure', lat: 28, lon: 154 },
    { name: 'Nojima Saki', lat: 34.7, lon: 140.2 },
    { name: 'Uraga pilot', lat: 35.1, lon: 139.7 },
  ];
  await ship.sendFix();
  await ship.sendRecord({
    kind: 'voyage',
    destination: 'Yokohama',
    eta: '2099-03-05T06:30:00Z',
    route: { waypoints },
  });
  await phone.signIn(user.email);
  await expect(phone.getButton('Fulmar, data fresh')).toBeVisible();

  await phone.getButton('Kittiwake, data fresh').click();

  const card = phone.page.getByTestId('vessel-card');
  await expect(card.getByRole('heading')).toHaveText('Kittiwake');
  await expect(card.getByText('Yokohama')).toBeInViewport();
  await expect(card.getByText('5 Mar 2099, 06:30 UTC')).toBeInViewport();
  await expect(phone.page.getByTestId('map-route')).toHaveAttribute('data-point-count', '3');
  await expect(phone.page.getByTestId('map-route')).toBeInViewport();
});

test('3. Stale data colour', async ({ stack, user, ship, phone }) => {
  await ship.sendFix();
  stack.clock.advanceBy(90 * MINUTE_MS);

  await phone.signIn(user.email);

  await expect(phone.getButton('Kittiwake, data stale')).toHaveAttribute(
    'data-icon',
    'vesselStale',
  );
  await phone.openTab('Ship List');
  await expect(phone.getButton(/^Kittiwake Stale/)).toContainText('1 h 30 m ago');
});

test('4. Conning values', async ({ user, ship, phone }) => {
  await ship.sendFix({ lat: 35.5, lon: 139.8, sogKn: 12.3 });
  await phone.signIn(user.email);

  await phone.getButton('Kittiwake, data fresh').click();
  await phone.getButton('Details').click();

  await expect(phone.getText('35°30.000′N')).toBeVisible();
  await expect(phone.getText('139°48.000′E')).toBeVisible();
  await expect(phone.getText('12.3 kn')).toBeVisible();
});

test('5. Track range', async ({ user, ship, phone }) => {
  // Of 29 fixes 25 minutes apart, 15 are at most 6 h old.
  await ship.sendTrack(listAges(12 * HOUR_MS, 25 * MINUTE_MS));
  await ship.sendRecord({
    kind: 'aisTarget',
    mmsi: '298000100',
    name: 'JADE HERON',
    lat: 29.9,
    lon: 150.2,
  });
  await phone.signIn(user.email);
  await phone.openShipDetail('Kittiwake');
  await phone.openTab('Track/AIS/Voyage');
  const track = phone.page.getByTestId('map-track');
  await expect(track).toHaveAttribute('data-point-count', '29');

  await phone.page.getByRole('radio', { name: '6 h' }).click();
  await expect(track).toHaveAttribute('data-point-count', '15');

  await expect(phone.getButton('AIS target JADE HERON')).toBeVisible();
  await phone.page.getByRole('switch', { name: 'AIS targets' }).click();
  await expect(phone.getButton('AIS target JADE HERON')).toBeHidden();
});

test('6. Weather', async ({ organisation, user, ship, phone }) => {
  await ship.unit.sendRecords(
    listAges(DAY_MS, HOUR_MS).map((ageMs, index) => ({
      kind: 'weather',
      at: organisation.formatTimeAgo(ageMs),
      windKn: 5 + index,
      windDirDeg: 270,
      waveM: 1 + index / 10,
    })),
  );
  await phone.signIn(user.email);
  await phone.openShipDetail('Kittiwake');

  await phone.openTab('Weather');

  await expect(phone.getText('28.0 kn')).toBeVisible();
  await expect(phone.getText('3.3 m')).toBeVisible();
  const graph = phone.page.getByRole('img', { name: 'Wind and wave trend' });
  await expect(graph.getByTestId('wind-point')).toHaveCount(24);
  await expect(graph.getByTestId('wave-point')).toHaveCount(24);
});

test('12. Access limit', async ({ organisation, user, ship, phone }) => {
  const unassignedShip = await organisation.addShip('Fulmar', []);
  await unassignedShip.sendFix();
  await ship.sendFix();
  await phone.signIn(user.email);
  await phone.openTab('Ship List');
  await expect(phone.getButton(/^Kittiwake Fresh/)).toBeVisible();

  await phone.page.getByRole('searchbox').fill('Fulmar');

  await expect(phone.getText('No vessel found.')).toBeVisible();
  await expect(phone.getButton(/Fulmar/)).toBeHidden();
});
