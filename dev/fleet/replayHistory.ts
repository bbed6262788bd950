import { randomUUID } from 'node:crypto';
import {
  DEFAULT_SILENCE_LIMIT_HOURS,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  type UplinkRecordInput,
} from '@headland/contract';
import {
  INITIAL_DATA_AGE_MS,
  PAST_ALERTS,
  PAST_MESSAGES,
  type PastAlert,
  type PastMessage,
  type TestLogin,
} from '../fixtures';
import { listSampleTimes } from '../simulation';
import { signInShoreClient, uploadRecords, type Backend, type ShoreClient } from '../stack';
import type { SimulatedUnit } from './fleetQueries';
import { getSimulatedShip, listSimulatedShips, type SimulatedShip } from './simulatedShip';
import {
  buildAlertRecord,
  buildClearRecord,
  buildTelemetryRecords,
  buildVoyageRecords,
} from './uplinkRecords';

/** Shorter than the silence limit, so that the replay raises no `silent` alert by accident. */
const UPLOAD_INTERVAL_MS = 4 * HOUR_MS;

interface HistoryEvent {
  ageMs: number;
  run: (atMs: number) => Promise<unknown>;
}

interface Replay {
  units: SimulatedUnit[];
  upload: (ship: SimulatedShip, records: UplinkRecordInput[]) => Promise<void>;
  getShoreClient: (login: TestLogin) => Promise<ShoreClient>;
}

const listTelemetryEvents = ({ upload }: Replay, ship: SimulatedShip): HistoryEvent[] => {
  const { simulation, dataAgeMs } = ship;
  return listSampleTimes(-LIMITS.trackHours * HOUR_MS, -dataAgeMs, UPLOAD_INTERVAL_MS).map(
    offsetMs => ({
      ageMs: -offsetMs,
      run: atMs =>
        upload(ship, [
          ...buildTelemetryRecords(simulation, atMs - UPLOAD_INTERVAL_MS, atMs),
          ...buildVoyageRecords(simulation, atMs),
        ]),
    }),
  );
};

const listAlertEvents = (
  { units, upload, getShoreClient }: Replay,
  alert: PastAlert,
): HistoryEvent[] => {
  const { content, raisedMinutesAgo, acknowledgement, clearedMinutesAgo } = alert;
  const ship = getSimulatedShip(units, alert.ship);
  const events: HistoryEvent[] = [
    {
      ageMs: raisedMinutesAgo * MINUTE_MS,
      run: atMs => upload(ship, [buildAlertRecord(ship.simulation, content, atMs)]),
    },
  ];
  if (acknowledgement) {
    const { login, minutesAgo, note } = acknowledgement;
    events.push({
      ageMs: minutesAgo * MINUTE_MS,
      run: async () => (await getShoreClient(login)).acknowledgeOpenAlerts(ship.vesselId, note),
    });
  }
  if (clearedMinutesAgo !== undefined) {
    events.push({
      ageMs: clearedMinutesAgo * MINUTE_MS,
      run: atMs => upload(ship, [buildClearRecord(content, atMs)]),
    });
  }
  return events;
};

const replayMessage = async ({ units, upload, getShoreClient }: Replay, message: PastMessage) => {
  const ship = getSimulatedShip(units, message.ship);
  if (message.login) {
    const shoreClient = await getShoreClient(message.login);
    const { id } = await shoreClient.sendMessage(ship.vesselId, message.body);
    await upload(ship, [{ kind: 'chatDelivered', id }]);
  } else {
    await upload(ship, [{ kind: 'chat', id: randomUUID(), body: message.body }]);
  }
};

/**
 * Plays the fleet's last 72 hours through the public interfaces. The server's clock is set back to
 * each event's time, so that it records when things were received and acknowledged.
 */
export const replayHistory = async (
  { server, clock }: Backend,
  units: SimulatedUnit[],
): Promise<void> => {
  const shoreClients = new Map<TestLogin, ShoreClient>();
  const replay: Replay = {
    units,
    upload: (ship, records) => uploadRecords(server.url, ship.unitKey, records),
    getShoreClient: async login => {
      const client = shoreClients.get(login) ?? (await signInShoreClient(server.url, login.email));
      shoreClients.set(login, client);
      return client;
    },
  };
  const silenceCheck: HistoryEvent = {
    ageMs: INITIAL_DATA_AGE_MS.silent - DEFAULT_SILENCE_LIMIT_HOURS * HOUR_MS - MINUTE_MS,
    run: server.runScheduledTasks,
  };
  const events: HistoryEvent[] = [
    ...listSimulatedShips(units).flatMap(ship => listTelemetryEvents(replay, ship)),
    ...PAST_ALERTS.flatMap(alert => listAlertEvents(replay, alert)),
    ...PAST_MESSAGES.map(message => ({
      ageMs: message.minutesAgo * MINUTE_MS,
      run: () => replayMessage(replay, message),
    })),
    silenceCheck,
  ];

  const nowMs = Date.now();
  for (const { ageMs, run } of events.sort((a, b) => b.ageMs - a.ageMs)) {
    clock.setTime(nowMs - ageMs);
    await run(nowMs - ageMs);
  }
  clock.resetOffset();
};
