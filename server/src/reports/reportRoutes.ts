import type { Context } from '../core';
import { buildBaseName, ExportedFile } from '../exports';
import type { RouteHandlers } from '../http';
import { loadIncident } from './incident';
import { renderReport } from './renderReport';

export const createReportHandlers = (context: Context) =>
  ({
    getIncidentReport: async ({ session, params }) => {
      const incident = await loadIncident(context, params.alertId, session.user);
      const baseName = buildBaseName('incident', incident.vessel.imo, incident.alert.raisedAt);
      return new ExportedFile('text/html', `${baseName}.html`, renderReport(incident));
    },
  }) satisfies Partial<RouteHandlers>;
