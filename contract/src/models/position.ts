import * as v from 'valibot';
import { CoordinatesSchema, DirectionSchema, SpeedSchema, TimestampSchema } from '../primitives';

export const PositionSchema = v.object({
  at: TimestampSchema,
  ...CoordinatesSchema.entries,
  sogKn: SpeedSchema,
  cogDeg: DirectionSchema,
  headingDeg: DirectionSchema,
  /** True when the vessel could not have reached this fix from its last trusted one. */
  suspect: v.boolean(),
});
export type Position = v.InferOutput<typeof PositionSchema>;
