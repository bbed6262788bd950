import * as v from 'valibot';
import { MINUTE_MS } from '../limits';
import { CoordinatesSchema, DirectionSchema, SpeedSchema, TimestampSchema } from '../primitives';

/** Ages, measured behind the vessel's latest fix, at which a target fades and is removed. */
export const AIS_TARGET_FADE_MS = 6 * MINUTE_MS;
export const AIS_TARGET_EXPIRY_MS = 15 * MINUTE_MS;

export const AisTargetSchema = v.object({
  at: TimestampSchema,
  mmsi: v.pipe(v.string(), v.regex(/^\d{9}$/, 'Expected nine digits')),
  name: v.nullable(v.string()),
  ...CoordinatesSchema.entries,
  sogKn: SpeedSchema,
  cogDeg: DirectionSchema,
});
export type AisTarget = v.InferOutput<typeof AisTargetSchema>;
