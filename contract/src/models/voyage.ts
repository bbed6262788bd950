import * as v from 'valibot';
import { LIMITS } from '../limits';
import {
  CoordinatesSchema,
  createTruncatedTextSchema,
  TimestampSchema,
  UuidSchema,
} from '../primitives';

/** A name or label from the vessel. Missing reads as the empty string. */
export const LabelSchema = v.nullish(createTruncatedTextSchema(LIMITS.nameLength), '');

const CrossTrackLimitSchema = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(1_000_000),
  v.transform(Math.round),
);

export const LegGeometrySchema = v.picklist(['rhumb', 'greatCircle']);
export type LegGeometry = v.InferOutput<typeof LegGeometrySchema>;

/** `leg` and the two limits describe the leg that ends at this waypoint. */
export const WaypointSchema = v.object({
  ...CoordinatesSchema.entries,
  name: LabelSchema,
  leg: v.nullish(LegGeometrySchema),
  portLimitM: v.nullish(CrossTrackLimitSchema),
  starboardLimitM: v.nullish(CrossTrackLimitSchema),
});
export type Waypoint = v.InferOutput<typeof WaypointSchema>;

/** A route as the unit sends it. */
export const RoutePlanSchema = v.object({
  name: LabelSchema,
  /** Applies to each side of a leg that has no limit of its own. Null means no limit. */
  crossTrackLimitM: v.nullish(CrossTrackLimitSchema, null),
  waypoints: v.pipe(v.array(WaypointSchema), v.minLength(1), v.maxLength(LIMITS.routeWaypoints)),
});
export type RoutePlan = v.InferOutput<typeof RoutePlanSchema>;

export const RouteSchema = v.object({
  id: UuidSchema,
  vesselId: UuidSchema,
  ...RoutePlanSchema.entries,
});
export type Route = v.InferOutput<typeof RouteSchema>;

export const VoyageSchema = v.object({
  at: TimestampSchema,
  destination: v.nullable(v.string()),
  eta: v.nullable(TimestampSchema),
  /** False once the unit has reported arrival. */
  active: v.boolean(),
  routeId: v.nullable(UuidSchema),
});
export type Voyage = v.InferOutput<typeof VoyageSchema>;
