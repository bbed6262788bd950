import * as v from 'valibot';

export const METRES_PER_NAUTICAL_MILE = 1852;

/** A sensor value. Missing or out of range reads as null (unknown) and keeps its record. */
const createMeasurementSchema = (maxValue: number) =>
  v.fallback(v.nullish(v.pipe(v.number(), v.minValue(0), v.maxValue(maxValue)), null), null);

export const SpeedSchema = createMeasurementSchema(1000);
export const HeightSchema = createMeasurementSchema(50);

/** Degrees clockwise from true north. 360 reads as 0. */
export const DirectionSchema = v.pipe(
  createMeasurementSchema(360),
  v.transform(degrees => (degrees === 360 ? 0 : degrees)),
);
