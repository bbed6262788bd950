import { formatTimestamp, HOUR_MS, type Vessel } from '@headland/contract';
import { formatNow } from '../../fixtures';
import { getById, listMemberVessels, listThread, selectPage } from './queries';
import type { HandlerContext, RouteHandlers } from './routeHandler';
import { getDetails, updateDetails, type VesselDetails } from './serverData';

const getVessel = (
  { data, getCaller }: HandlerContext,
  vesselId: string,
): Vessel & VesselDetails => ({
  ...getById(listMemberVessels(data, getCaller()), vesselId),
  ...getDetails(data, vesselId),
});

export const fleetHandlers = {
  listVessels: (_, { data, getCaller }) => ({
    vessels: listMemberVessels(data, getCaller()).sort((a, b) => a.name.localeCompare(b.name)),
    serverTime: formatNow(),
  }),
  getPosition: ({ params }, context) => {
    const { position, trustedPosition } = getVessel(context, params.vesselId);
    return { position, trustedPosition };
  },
  getTrack: ({ params, query }, context) => {
    const until = query.until ?? formatNow();
    const since = formatTimestamp(Date.parse(until) - query.hours * HOUR_MS);
    const { track } = getVessel(context, params.vesselId);
    return { points: track.filter(({ at }) => at >= since && at <= until) };
  },
  getVoyage: ({ params }, context) => {
    const { voyage, route, chartObjects } = getVessel(context, params.vesselId);
    return { voyage, route, chartObjects };
  },
  listAisTargets: ({ params }, context) => ({
    targets: getVessel(context, params.vesselId).aisTargets,
  }),
  listWeatherSamples: ({ params }, context) => ({
    samples: getVessel(context, params.vesselId).weatherSamples,
  }),
  listChatThreads: (_, { data, getCaller }) => ({
    threads: listMemberVessels(data, getCaller()).flatMap(({ id }) => {
      const lastMessage = listThread(data, id).at(-1);
      return lastMessage
        ? { vesselId: id, lastSeq: lastMessage.seq, readSeq: getDetails(data, id).readSeq }
        : [];
    }),
  }),
  listMessages: ({ params, query }, context) => {
    const thread = listThread(context.data, getVessel(context, params.vesselId).id);
    const { rows, next } = selectPage(thread.reverse(), query);
    return { messages: rows.reverse(), next };
  },
  markMessagesRead: ({ params, body }, { data }) =>
    updateDetails(data, params.vesselId, { readSeq: body.seq }),
} satisfies Partial<RouteHandlers>;
