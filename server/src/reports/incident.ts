import {
  computeIncidentWindow,
  formatTimestamp,
  HOUR_MS,
  type Alert,
  type User,
} from '@headland/contract';
import { getPreferences } from '../accounts';
import { getAlert, listTimeline } from '../alerts';
import { listMessagesInRange } from '../chat';
import { getTimestamp, type Context } from '../core';
import {
  getVesselParticulars,
  getVoyageWithRoute,
  listTrackPoints,
  listWeatherSamples,
} from '../fleet';

const MAX_WEATHER_ROWS = 24;
const CHAT_MARGIN_MS = 12 * HOUR_MS;

/** The chat has no 72-hour limit, and for a late alert it starts only after the receipt. */
const computeChatEnd = ({ clearedAt, receivedAt }: Alert): string =>
  clearedAt === null
    ? 'infinity'
    : formatTimestamp(Math.max(Date.parse(clearedAt), Date.parse(receivedAt)) + CHAT_MARGIN_MS);

export const loadIncident = async ({ db, clock }: Context, alertId: string, reader: User) => {
  const alert = await getAlert(db, alertId);
  const { vesselId } = alert;
  const { hours, until } = computeIncidentWindow(alert, clock.now());
  const range = { from: formatTimestamp(Date.parse(until) - hours * HOUR_MS), until };
  return {
    alert,
    range,
    reader,
    generatedAt: getTimestamp(clock),
    speedUnit: (await getPreferences(db, reader.id)).speedUnit,
    vessel: await getVesselParticulars(db, vesselId),
    timeline: await listTimeline(db, alertId),
    track: await listTrackPoints(db, vesselId, range),
    weather: await listWeatherSamples(db, vesselId, range, MAX_WEATHER_ROWS),
    messages: await listMessagesInRange(db, vesselId, { ...range, until: computeChatEnd(alert) }),
    ...(await getVoyageWithRoute(db, vesselId, alert.raisedAt)),
  };
};

export type Incident = Awaited<ReturnType<typeof loadIncident>>;
