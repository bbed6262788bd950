import * as v from 'valibot';

export const LatitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const LongitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

export const CoordinatesSchema = v.object({ lat: LatitudeSchema, lon: LongitudeSchema });
export type Coordinates = v.InferOutput<typeof CoordinatesSchema>;
