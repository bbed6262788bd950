import type { Alert, AlertEvent, User } from '@headland/contract';
import { compareAlerts, matchesAlertFilter } from '../../../src/utils/alertList';
import { buildAlertEvent, formatNow } from '../../fixtures';
import { getById, listMemberVessels, selectPage } from './queries';
import type { HandlerContext, RouteHandlers } from './routeHandler';
import type { ServerData } from './serverData';

const listMemberAlerts = ({ data, getCaller }: HandlerContext): Alert[] => {
  const vesselIds = new Set(listMemberVessels(data, getCaller()).map(({ id }) => id));
  return data.alerts.filter(alert => vesselIds.has(alert.vesselId)).sort(compareAlerts);
};

const buildAlertResponse = (data: ServerData, alert: Alert) => {
  const buildEvents = (
    kind: AlertEvent['kind'],
    at: string | null,
    fields?: Partial<AlertEvent>,
  ) => (at ? [buildAlertEvent(kind, { id: `${alert.id}-${kind}`, at, ...fields })] : []);
  const timeline = [
    ...buildEvents('raised', alert.raisedAt),
    ...buildEvents('received', alert.receivedAt),
    ...buildEvents('acknowledged', alert.ackAt, { userName: alert.ackByName, text: alert.note }),
    ...buildEvents('cleared', alert.clearedAt),
    ...(data.alertEvents[alert.id] ?? []),
  ];
  return { alert, timeline: timeline.sort((a, b) => a.at.localeCompare(b.at)) };
};

const appendNote = ({ data, getCaller }: HandlerContext, alert: Alert, text: string): void => {
  const event = buildAlertEvent('note', { userName: getCaller().displayName, text });
  data.alertEvents[alert.id] = [...(data.alertEvents[alert.id] ?? []), event];
};

export const applyAcknowledgement = (
  alert: Alert,
  user: User,
  note: string | null,
  at = formatNow(),
): void => {
  alert.status = 'acknowledged';
  alert.ackBy = user.id;
  alert.ackByName = user.displayName;
  alert.ackAt = at;
  alert.note = note;
  alert.revision++;
};

export const applyClear = (alert: Alert, at = formatNow()): void => {
  alert.status = 'cleared';
  alert.clearedAt = at;
  alert.revision++;
};

export const alertHandlers = {
  listAlerts: ({ query }, context) => {
    const alerts = listMemberAlerts(context);
    const matches = alerts.filter(alert => matchesAlertFilter(alert, query));
    const { rows, next } = selectPage(matches, query);
    return {
      alerts: rows,
      openCount: alerts.filter(({ status }) => status === 'open').length,
      acknowledgedCount: alerts.filter(({ status }) => status === 'acknowledged').length,
      next,
    };
  },
  getAlert: ({ params }, context) =>
    buildAlertResponse(context.data, getById(listMemberAlerts(context), params.alertId)),
  acknowledgeAlert: ({ params, body }, context) => {
    const alert = getById(listMemberAlerts(context), params.alertId);
    if (alert.status === 'open') {
      applyAcknowledgement(alert, context.getCaller(), body.note || null);
      context.emitFrame({ type: 'alert.update', alert });
    } else if (body.note) {
      appendNote(context, alert, body.note);
    }
    return buildAlertResponse(context.data, alert);
  },
  addAlertNote: ({ params, body }, context) => {
    const alert = getById(listMemberAlerts(context), params.alertId);
    appendNote(context, alert, body.note);
    return buildAlertResponse(context.data, alert);
  },
  getIncidentReport: () => {},
} satisfies Partial<RouteHandlers>;
