import {
  DAY_MS,
  DEFAULT_SILENCE_LIMIT_HOURS,
  formatTimestamp,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  type Vessel,
} from '@headland/contract';
import {
  ALL_SHIPS,
  ALL_TEST_LOGINS,
  buildAlert,
  buildShoreSender,
  buildVessel,
  createId,
  INITIAL_DATA_AGE_MS,
  PAST_ALERTS,
  PAST_MESSAGES,
  type PastAlert,
  type ShipDefinition,
} from '../../fixtures';
import { listSampleTimes, ShipSimulation } from '../../simulation';
import { applyAcknowledgement, applyClear } from './alertHandlers';
import { appendMessage, getUserByEmail } from './queries';
import { buildServerData, updateDetails, type ServerData } from './serverData';

const FIX_INTERVAL_MS = 20 * MINUTE_MS;

const formatMinutesAgo = (minutes: number): string =>
  formatTimestamp(Date.now() - minutes * MINUTE_MS);

const addTelemetry = (
  data: ServerData,
  vessel: Vessel,
  simulation: ShipSimulation,
  untilMs: number,
) => {
  const track = listSampleTimes(
    untilMs - LIMITS.trackHours * HOUR_MS,
    untilMs,
    FIX_INTERVAL_MS,
  ).map(atMs => ({ ...simulation.computeFix(atMs), suspect: simulation.isSpoofed(atMs) }));
  const weatherSamples = listSampleTimes(untilMs - DAY_MS, untilMs, HOUR_MS).map(atMs =>
    simulation.computeWeather(atMs),
  );
  const { route: routePlan, ...voyage } = simulation.computeVoyage(untilMs);
  const route = { ...routePlan, id: createId(), vesselId: vessel.id };

  vessel.lastReceivedAt = formatTimestamp(untilMs);
  vessel.position = track.at(-1) ?? null;
  vessel.voyage = { ...voyage, active: true, routeId: route.id };
  vessel.weather = weatherSamples.at(-1) ?? null;
  if (vessel.position?.suspect) {
    vessel.trustedPosition = track.findLast(({ suspect }) => !suspect) ?? null;
  }
  updateDetails(data, vessel.id, {
    track,
    route,
    weatherSamples,
    aisTargets: simulation.computeAisTargets(untilMs),
    chartObjects: simulation.computeUserChart(untilMs).map(shape => ({ ...shape, id: createId() })),
  });
};

const addPastAlert = (
  data: ServerData,
  vessel: Vessel,
  simulation: ShipSimulation,
  { content, raisedMinutesAgo, acknowledgement, clearedMinutesAgo }: PastAlert,
) => {
  const { at, lat, lon } = simulation.computeFix(Date.now() - raisedMinutesAgo * MINUTE_MS);
  const alert = buildAlert(vessel, { ...content, raisedAt: at, lat, lon });
  if (acknowledgement) {
    const { login, note, minutesAgo } = acknowledgement;
    applyAcknowledgement(
      alert,
      getUserByEmail(data, login.email),
      note,
      formatMinutesAgo(minutesAgo),
    );
  }
  if (clearedMinutesAgo !== undefined) {
    applyClear(alert, formatMinutesAgo(clearedMinutesAgo));
  }
  data.alerts.push(alert);
};

const addSilentAlert = (data: ServerData, vessel: Vessel) => {
  const raisedMs = Date.now() - INITIAL_DATA_AGE_MS.silent + DEFAULT_SILENCE_LIMIT_HOURS * HOUR_MS;
  data.alerts.push(
    buildAlert(vessel, {
      type: 'silent',
      severity: 'warning',
      text: `No data received for over ${DEFAULT_SILENCE_LIMIT_HOURS} h.`,
      raisedAt: formatTimestamp(raisedMs),
    }),
  );
};

const addShip = (data: ServerData, ship: ShipDefinition) => {
  const nowMs = Date.now();
  const simulation = new ShipSimulation(ship.passage, nowMs);
  const vessel = buildVessel({ ...ship.particulars, lastReceivedAt: null, position: null });
  data.vessels.push(vessel);

  const members = ALL_TEST_LOGINS.filter(login => login.ships.includes(ship));
  for (const { email } of members) {
    data.memberships.push({ userId: getUserByEmail(data, email).id, vesselId: vessel.id });
  }
  updateDetails(data, vessel.id, {
    notifiableMemberCount: members.filter(login => login.accountStatus === 'active').length,
  });

  const dataAgeMs = INITIAL_DATA_AGE_MS[ship.reporting];
  if (dataAgeMs !== null) {
    addTelemetry(data, vessel, simulation, nowMs - dataAgeMs);
  }
  if (ship.reporting === 'silent') {
    addSilentAlert(data, vessel);
  }
  for (const pastAlert of PAST_ALERTS.filter(alert => alert.ship === ship)) {
    addPastAlert(data, vessel, simulation, pastAlert);
  }
  for (const { login, body, minutesAgo } of PAST_MESSAGES.filter(
    message => message.ship === ship,
  )) {
    const sender = login && buildShoreSender(getUserByEmail(data, login.email));
    appendMessage(data, vessel.id, { ...sender, body, sentAt: formatMinutesAgo(minutesAgo) });
  }
};

/** Builds the fictional fleet with its history, as of the current time. */
export const buildCannedData = (): ServerData => {
  const data = buildServerData();
  for (const ship of ALL_SHIPS) {
    addShip(data, ship);
  }
  return data;
};
