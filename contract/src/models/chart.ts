import * as v from 'valibot';
import { LIMITS } from '../limits';
import { LatitudeSchema, LongitudeSchema, UuidSchema } from '../primitives';
import { LabelSchema } from './voyage';

/** A GeoJSON position. An altitude is dropped. */
const VertexSchema = v.pipe(
  v.tuple([LongitudeSchema, LatitudeSchema]),
  // valibot builds a tuple by pushing, which leaves it three times the size of this copy.
  v.transform(([lon, lat]): [number, number] => [lon, lat]),
);

const createVertexListSchema = (minLength: number) =>
  v.pipe(v.array(VertexSchema), v.minLength(minLength), v.maxLength(LIMITS.chartObjectVertices));

export const ChartGeometrySchema = v.variant('type', [
  v.object({ type: v.literal('Point'), coordinates: VertexSchema }),
  v.object({ type: v.literal('LineString'), coordinates: createVertexListSchema(2) }),
  v.object({
    type: v.literal('Polygon'),
    coordinates: v.pipe(v.array(createVertexListSchema(3)), v.minLength(1)),
  }),
]);
export type ChartGeometry = v.InferOutput<typeof ChartGeometrySchema>;

/** Reads a GeoJSON geometry as a list of single ones, splitting a MultiPoint and its like. */
export const ChartGeometryPartsSchema = v.pipe(
  v.object({ type: v.string(), coordinates: v.array(v.unknown()) }),
  v.transform(({ type, coordinates }): unknown =>
    type.startsWith('Multi')
      ? coordinates.map(part => ({ type: type.slice('Multi'.length), coordinates: part }))
      : [{ type, coordinates }],
  ),
  v.array(ChartGeometrySchema),
);

/** A user chart object as the unit sends it. */
export const ChartShapeSchema = v.object({
  kind: v.picklist(['line', 'area', 'mark']),
  label: LabelSchema,
  geometry: ChartGeometrySchema,
});
export type ChartShape = v.InferOutput<typeof ChartShapeSchema>;

export const ChartObjectSchema = v.object({ id: UuidSchema, ...ChartShapeSchema.entries });
export type ChartObject = v.InferOutput<typeof ChartObjectSchema>;
