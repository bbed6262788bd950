import { API_ROUTES, LIMITS, type Position } from '@headland/contract';
import * as v from 'valibot';

const TrackSchema = v.object({
  hours: v.number(),
  /** The server's time up to which the track is complete. */
  untilMs: v.number(),
  ...API_ROUTES.getTrack.response.entries,
});
export type Track = v.InferOutput<typeof TrackSchema>;

export interface VesselDetails {
  track: Track;
  voyage: v.InferOutput<typeof API_ROUTES.getVoyage.response>;
  aisTargets: v.InferOutput<typeof API_ROUTES.listAisTargets.response>;
  weather: v.InferOutput<typeof API_ROUTES.listWeatherSamples.response>;
}
export type DetailKind = keyof VesselDetails;

export const DETAIL_SCHEMAS: {
  [Kind in DetailKind]: v.GenericSchema<unknown, VesselDetails[Kind]>;
} = {
  track: TrackSchema,
  voyage: API_ROUTES.getVoyage.response,
  aisTargets: API_ROUTES.listAisTargets.response,
  weather: API_ROUTES.listWeatherSamples.response,
};

const getMinute = (position: Position): string => position.at.slice(0, 'YYYY-MM-DDTHH:MM'.length);

/** Appends a live fix if it starts a later minute, which keeps the track at one fix a minute. */
export const extendTrack = (track: Track, position: Position): Track => {
  const lastPoint = track.points.at(-1);
  if (lastPoint && getMinute(position) <= getMinute(lastPoint)) {
    return track;
  }
  return {
    hours: track.hours,
    untilMs: Math.max(track.untilMs, Date.parse(position.at)),
    points: [...track.points.slice(1 - LIMITS.trackPoints), position],
  };
};
