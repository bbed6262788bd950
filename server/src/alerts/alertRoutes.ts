import { runTransaction, type Context } from '../core';
import type { RouteHandlers } from '../http';
import { acknowledgeAlert, addNote } from './acknowledgement';
import { getAlert } from './alertQueries';
import { countAlerts, listAlerts } from './inboxQueries';
import { listTimeline } from './timelineQueries';

export const createAlertHandlers = (context: Context) => {
  const { db } = context;
  const getAlertWithTimeline = async (alertId: string) => ({
    alert: await getAlert(db, alertId),
    timeline: await listTimeline(db, alertId),
  });
  return {
    listAlerts: async ({ session: { user }, query }) => {
      const [page, counts] = await Promise.all([
        listAlerts(db, user.id, query),
        countAlerts(db, user.id),
      ]);
      return { ...page, ...counts };
    },
    getAlert: ({ params }) => getAlertWithTimeline(params.alertId),
    acknowledgeAlert: async ({ session: { user }, params: { alertId }, body }) => {
      await runTransaction(context, tx =>
        acknowledgeAlert(tx, { alertId, userId: user.id, ...body }),
      );
      return getAlertWithTimeline(alertId);
    },
    addAlertNote: async ({ session: { user }, params: { alertId }, body }) => {
      await runTransaction(context, tx => addNote(tx, { alertId, userId: user.id, ...body }));
      return getAlertWithTimeline(alertId);
    },
  } satisfies Partial<RouteHandlers>;
};
