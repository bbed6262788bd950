import { API_ROUTES, MINUTE_MS } from '@headland/contract';
import { NetworkError } from '../../src/services';
import { buildVessel, createId, TEST_LOGINS, TEST_PASSWORD } from '../fixtures';
import { createStandIns } from '../standIns';

const signIn = async (options?, login = TEST_LOGINS.admin) => {
  const standIns = createStandIns(options);
  const body = { email: login.email, password: TEST_PASSWORD };
  const { token } = await standIns.api.request('signIn', { body });
  const request = (name, input = {}) => standIns.api.request(name, input, token);
  return { ...standIns, token, request };
};

const connect = async () => {
  const vessel = buildVessel();
  const standIns = await signIn({ data: { vessels: [vessel] } });
  const frameTypes = [];
  const onClose = jest.fn();
  const connection = standIns.openLiveSocket({
    onOpen: () => connection.send({ type: 'auth', token: standIns.token }),
    onFrame: frame => frameTypes.push(frame.type),
    onClose,
  });
  await jest.advanceTimersByTimeAsync(0);
  const sendChat = () =>
    connection.send({
      type: 'chat.send',
      vesselId: vessel.id,
      body: 'Report status',
      clientId: createId(),
    });
  return { ...standIns, frameTypes, onClose, sendChat };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('in-memory server', () => {
  it('has a handler for every route of the contract', () => {
    expect(Object.keys(createStandIns().api.handlers).sort()).toEqual(
      Object.keys(API_ROUTES).sort(),
    );
  });

  it("lists only the user's vessels", async () => {
    const { request } = await signIn({}, TEST_LOGINS.operator);

    const { vessels } = await request('listVessels');

    expect(vessels.map(({ name }) => name).sort()).toEqual(
      TEST_LOGINS.operator.ships.map(({ particulars }) => particulars.name).sort(),
    );
  });

  it('has a track, route, chart, targets and weather for each canned vessel that reported', async () => {
    const { request } = await signIn();
    const vessels = (await request('listVessels')).vessels.filter(({ position }) => position);

    expect(vessels).toHaveLength(11);
    for (const { id } of vessels) {
      const params = { vesselId: id };
      expect((await request('getTrack', { params, query: {} })).points).not.toHaveLength(0);
      expect((await request('getVoyage', { params })).chartObjects).toHaveLength(3);
      expect((await request('listAisTargets', { params })).targets).not.toHaveLength(0);
      expect((await request('listWeatherSamples', { params })).samples).toHaveLength(24);
    }
  });

  it('pages alerts without a gap or an overlap', async () => {
    const { request } = await signIn();

    const firstPage = await request('listAlerts', { query: { limit: 5 } });
    const lastPage = await request('listAlerts', { query: { cursor: firstPage.next } });

    expect([...firstPage.alerts, ...lastPage.alerts]).toEqual(
      (await request('listAlerts', { query: {} })).alerts,
    );
  });

  it("refuses a request that fails the contract's schema", async () => {
    const { request } = await signIn();

    await expect(request('listAlerts', { query: { limit: 0 } })).rejects.toMatchObject({
      status: 400,
      code: 'invalidRequest',
    });
  });

  it('fails a route until it is restored', async () => {
    const { api, request } = await signIn();

    const restoreRoute = api.failRoute('getSession', 'suspended');
    await expect(request('getSession')).rejects.toMatchObject({ status: 403, code: 'suspended' });

    restoreRoute();
    await expect(request('getSession')).resolves.toHaveProperty('user');
  });

  it('releases a held reply with the data as of its request', async () => {
    const vessel = buildVessel({ name: 'Before' });
    const { api, request } = await signIn({ data: { vessels: [vessel] } });
    const releaseReply = api.holdNextReply('listVessels');
    const names = [];
    const loadName = async () => names.push((await request('listVessels')).vessels[0].name);

    const heldLoad = loadName();
    vessel.name = 'After';
    await loadName();
    releaseReply();
    await heldLoad;

    expect(names).toEqual(['After', 'Before']);
  });

  it('rejects with NetworkError while offline', async () => {
    const { request, setOffline } = await signIn();

    setOffline(true);

    await expect(request('listVessels')).rejects.toBeInstanceOf(NetworkError);
  });
});

describe('fake socket', () => {
  it('emits nothing but ready while its timers are off', async () => {
    const { frameTypes } = await connect();

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(frameTypes).toEqual(['ready']);
  });

  it('emits positions, alerts and chat replies on its timers', async () => {
    const { fleet, frameTypes, sendChat } = await connect();

    fleet.startTimers();
    sendChat();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect([...new Set(frameTypes)]).toEqual([
      'ready',
      'chat.accepted',
      'chat.delivered',
      'chat.message',
      'position.update',
      'alert.new',
      'alert.update',
    ]);
  });

  it('accepts a withheld message only on release', async () => {
    const { socket, frameTypes, sendChat } = await connect();
    const releaseAcceptance = socket.withholdAcceptance();

    sendChat();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(frameTypes).toEqual(['ready']);

    releaseAcceptance();
    expect(frameTypes).toEqual(['ready', 'chat.accepted']);
  });

  it('drops its connection when the phone goes offline', async () => {
    const { onClose, setOffline } = await connect();

    setOffline(true);

    expect(onClose).toHaveBeenCalledWith(1006, '');
  });
});
