import { formatTimestamp, HOUR_MS } from '@headland/contract';
import { getTimestamp, type Context } from '../core';
import { exportTrack } from '../exports';
import type { RouteHandlers } from '../http';
import { listAisTargets } from './aisQueries';
import { listTrackPoints } from './trackQueries';
import { getPosition, getVesselParticulars, listVessels } from './vesselQueries';
import { getVoyageWithRoute, listChartObjects } from './voyageQueries';
import { listWeatherTrend } from './weatherQueries';

export const createFleetHandlers = ({ db, clock }: Context) =>
  ({
    listVessels: async ({ session }) => ({
      vessels: await listVessels(db, session.user.id),
      serverTime: getTimestamp(clock),
    }),
    getPosition: ({ params }) => getPosition(db, params.vesselId),
    getTrack: async ({ params: { vesselId }, query: { hours, until, format } }) => {
      const endsAt = until ?? getTimestamp(clock);
      const from = formatTimestamp(Date.parse(endsAt) - hours * HOUR_MS);
      // Without `until` the range is open, since a ship's clock may be a few minutes ahead.
      const points = await listTrackPoints(db, vesselId, { from, until: until ?? 'infinity' });
      if (format === 'json') {
        return { points };
      }
      return exportTrack(format, {
        vessel: await getVesselParticulars(db, vesselId),
        points,
        endsAt,
      });
    },
    getVoyage: async ({ params }) => ({
      ...(await getVoyageWithRoute(db, params.vesselId)),
      chartObjects: await listChartObjects(db, params.vesselId),
    }),
    listAisTargets: async ({ params }) => ({ targets: await listAisTargets(db, params.vesselId) }),
    listWeatherSamples: async ({ params }) => ({
      samples: await listWeatherTrend(db, params.vesselId),
    }),
  }) satisfies Partial<RouteHandlers>;
