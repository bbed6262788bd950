import { randomUUID } from 'node:crypto';
import {
  computeImoCheckDigit,
  DownlinkFrameSchema,
  HOUR_MS,
  LIVE_PATH,
  LiveServerFrameSchema,
  PUSH_PATH,
  PushServerFrameSchema,
  UPLINK_PATH,
} from '@headland/contract';
import pg from 'pg';
import { createTemporaryDatabase } from '../../../dev/database';
import { connectOperator, startServer } from '../../src';
import { hashPassword } from '../../src/accounts';
import { computeHash, generateSecret } from '../../src/core';
import { createClient, openSocket } from './clients';
import { clock } from './records';

export const PASSWORD = 'correct horse battery';

let vesselCount = 0;

export const buildNewVessel = fields => {
  const digits = String(900_000 + ++vesselCount);
  const imo = digits + computeImoCheckDigit(digits);
  return {
    name: 'Aurora',
    imo,
    mmsi: `431${digits}`,
    unitType: 'commUnit',
    chatCapable: true,
    ...fields,
  };
};

const authorize = secret => ({ headers: { authorization: `Bearer ${secret}` } });

/** Gives a test file its own database and server. Scheduled tasks run only when a test asks. */
export const setUpTestBed = (getConfig = () => ({})) => {
  let database;
  let sqlClient;
  let passwordHash;
  const testCleanups = [];

  const launchServer = (overrides, dependencies) => {
    const config = {
      databaseUrl: database.url,
      port: 0,
      logLevel: 'error',
      schedulerIntervalMs: HOUR_MS,
    };
    return startServer({ ...config, ...getConfig(), ...overrides }, { clock, ...dependencies });
  };

  const connect = async (...parameters) => {
    const connection = await openSocket(...parameters);
    bed.addCleanup(() => connection.socket.terminate());
    return connection;
  };

  const bed = {
    server: null,
    operator: null,
    getDatabaseUrl: () => database.url,
    runSql: async (text, values) => (await sqlClient.query(text, values)).rows,
    addCleanup: cleanup => testCleanups.push(cleanup),
    createClient: (secret, server) => createClient(() => (server ?? bed.server).url, secret),

    /** Starts a further server on the same database, until the test ends. */
    addServer: async (overrides, dependencies) => {
      const server = await launchServer(overrides, dependencies);
      bed.addCleanup(server.close);
      return server;
    },

    restartServer: async (downtimeMs = 0) => {
      await bed.server.close();
      clock.advance(downtimeMs);
      bed.server = await launchServer();
    },

    openLiveSocket: async (token, server = bed.server) => {
      const live = await connect(server.url + LIVE_PATH, LiveServerFrameSchema);
      live.sendFrame({ type: 'auth', token });
      return live;
    },

    openPushSocket: (credential, server = bed.server) =>
      connect(server.url + PUSH_PATH, PushServerFrameSchema, authorize(credential)),

    /** Inserts a session directly, which saves each test a slow password hash. */
    addSession: async ({ id, email }) => {
      const token = generateSecret();
      await bed.runSql(
        'insert into sessions (user_id, token_hash, created_at) values ($1, $2, now())',
        [id, computeHash(token)],
      );
      const client = bed.createClient(token);
      const registerPhone = async () =>
        (await client.call('registerPushToken', { body: { platform: 'android' } })).credential;
      return {
        id,
        email,
        token,
        ...client,
        registerPhone,
        listAlerts: async query => (await client.call('listAlerts', { query })).alerts,
        openLive: async server => {
          const live = await bed.openLiveSocket(token, server);
          await live.waitForFrame('ready');
          return live;
        },
        openPhone: async server => {
          const phone = await bed.openPushSocket(await registerPhone(), server);
          await phone.flushFrames('push');
          return phone;
        },
      };
    },

    addUser: async (
      orgId,
      { role = 'operator', vessels = [], displayName = 'Duty Officer' } = {},
    ) => {
      const [user] = await bed.runSql(
        `insert into users (org_id, email, display_name, role, password_hash, agreement_valid_until,
          must_change_password) values ($1, $2, $3, $4, $5, '2099-12-31', false) returning id, email`,
        [orgId, `${randomUUID()}@example.com`, displayName, role, passwordHash],
      );
      for (const vessel of vessels) {
        await bed.runSql('insert into fleet_memberships values ($1, $2)', [user.id, vessel.id]);
      }
      return bed.addSession(user);
    },

    addVessel: async (orgId, fields) => {
      const newVessel = buildNewVessel(fields);
      const { id, unitKey } = await bed.operator.addVessel({ orgId, ...newVessel });
      return {
        ...newVessel,
        id,
        unitKey,
        params: { vesselId: id },
        postRecords: (records, server) =>
          bed
            .createClient(unitKey, server)
            .call('postUplinkBatch', { body: { type: 'batch', seq: 1, records } }),
        openUplink: (server = bed.server, options = {}) =>
          connect(server.url + UPLINK_PATH, DownlinkFrameSchema, {
            ...authorize(unitKey),
            ...options,
          }),
      };
    },

    /** Adds an organisation with one vessel, which an administrator and an operator both manage. */
    addFleet: async vesselFields => {
      const { id: orgId } = await bed.operator.addOrganisation({ name: 'Northern Line' });
      const vessel = await bed.addVessel(orgId, vesselFields);
      const admin = await bed.addUser(orgId, {
        role: 'admin',
        displayName: 'Fleet Manager',
        vessels: [vessel],
      });
      const user = await bed.addUser(orgId, { vessels: [vessel] });
      const getVessel = async () =>
        (await admin.call('listVessels')).vessels.find(({ id }) => id === vessel.id);
      return {
        orgId,
        vessel,
        admin,
        user,
        getVessel,
        membership: { userId: user.id, vesselId: vessel.id },
      };
    },
  };

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    passwordHash = await hashPassword(PASSWORD);
    bed.server = await launchServer();
    bed.operator = connectOperator(database.url);
    sqlClient = new pg.Client({ connectionString: database.url });
    await sqlClient.connect();
  });

  afterEach(async () => {
    for (const cleanup of testCleanups.splice(0).reverse()) {
      await cleanup();
    }
  });

  afterAll(async () => {
    await Promise.all([bed.server?.close(), bed.operator?.close(), sqlClient?.end()]);
    await database.drop();
  });

  return bed;
};
