import * as v from 'valibot';
import { DEFAULT_TRACK_HOURS, LIMITS } from '../limits';
import {
  AisTargetSchema,
  ChartObjectSchema,
  PositionSchema,
  RouteSchema,
  VesselSchema,
  VoyageSchema,
  WeatherSampleSchema,
} from '../models';
import { TimestampInputSchema, TimestampSchema } from '../primitives';
import { defineRoute } from './defineRoute';
import { QueryNumberSchema, VesselParamsSchema } from './parameters';

const HOURS_MESSAGE = `Expected more than 0 and at most ${LIMITS.trackHours} hours`;

export const fleetRoutes = {
  listVessels: defineRoute({
    method: 'GET',
    path: '/v1/vessels',
    summary: "List the user's vessels by name",
    access: 'user',
    response: v.object({ vessels: v.array(VesselSchema), serverTime: TimestampSchema }),
  }),
  getPosition: defineRoute({
    method: 'GET',
    path: '/v1/vessels/:vesselId/position',
    summary: 'Read the newest fix',
    access: 'user',
    params: VesselParamsSchema,
    response: v.pick(VesselSchema, ['position', 'trustedPosition']),
  }),
  getTrack: defineRoute({
    method: 'GET',
    path: '/v1/vessels/:vesselId/track',
    summary: 'Read or export the track, oldest first, one fix a minute',
    access: 'user',
    params: VesselParamsSchema,
    query: v.object({
      hours: v.optional(
        v.pipe(
          QueryNumberSchema,
          v.gtValue(0, HOURS_MESSAGE),
          v.maxValue(LIMITS.trackHours, HOURS_MESSAGE),
        ),
        DEFAULT_TRACK_HOURS,
      ),
      until: v.optional(TimestampInputSchema),
      format: v.optional(v.picklist(['json', 'csv', 'gpx']), 'json'),
    }),
    response: v.object({ points: v.array(PositionSchema) }),
    fileTypes: ['text/csv', 'application/gpx+xml'],
  }),
  getVoyage: defineRoute({
    method: 'GET',
    path: '/v1/vessels/:vesselId/voyage',
    summary: 'Read the voyage, its route and the user chart',
    access: 'user',
    params: VesselParamsSchema,
    response: v.object({
      voyage: v.nullable(VoyageSchema),
      route: v.nullable(RouteSchema),
      chartObjects: v.array(ChartObjectSchema),
    }),
  }),
  listAisTargets: defineRoute({
    method: 'GET',
    path: '/v1/vessels/:vesselId/ais-targets',
    summary: "List the AIS targets at most 15 minutes behind the vessel's latest fix",
    access: 'user',
    params: VesselParamsSchema,
    response: v.object({ targets: v.array(AisTargetSchema) }),
  }),
  listWeatherSamples: defineRoute({
    method: 'GET',
    path: '/v1/vessels/:vesselId/weather',
    summary: 'List the 24 hours of weather that end at the newest sample, oldest first',
    access: 'user',
    params: VesselParamsSchema,
    response: v.object({ samples: v.array(WeatherSampleSchema) }),
  }),
};
