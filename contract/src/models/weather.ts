import * as v from 'valibot';
import { DirectionSchema, HeightSchema, SpeedSchema, TimestampSchema } from '../primitives';

export const WeatherSampleSchema = v.object({
  at: TimestampSchema,
  windKn: SpeedSchema,
  /** Where the true wind comes from. */
  windDirDeg: DirectionSchema,
  waveM: HeightSchema,
  swellM: HeightSchema,
  currentKn: SpeedSchema,
  /** Where the current sets to. */
  currentDirDeg: DirectionSchema,
});
export type WeatherSample = v.InferOutput<typeof WeatherSampleSchema>;
