import {
  ChartGeometryPartsSchema,
  formatIssues,
  LabelSchema,
  LIMITS,
  type ChartGeometry,
  type ChartShape,
} from '@headland/contract';
import * as v from 'valibot';
import { getErrorMessage } from '../errors';
import { assertSize, decodeText, hasExcessMatches } from './fileContent';

const MAX_COLLECTION_DEPTH = 8;
/** Parsing time and memory follow this count. A vertex is three values: an array and two numbers. */
const MAX_VALUE_COUNT = 1_000_000;
/** One of these characters precedes each array element and object member. */
const VALUE_DELIMITER = /[[{,]/;
/** Leaves room in a batch for the record and the frame around the objects. */
const MAX_CHART_BYTES = LIMITS.uplinkBatchBytes - 1024;
const LABEL_PROPERTIES = ['label', 'name', 'title', 'text', 'description'];
const KINDS = { Point: 'mark', LineString: 'line', Polygon: 'area' } as const;

const ListSchema = v.array(v.unknown());
const ObjectSchema = v.looseObject({ type: v.string() }, 'Expected a GeoJSON object with a type');
const FeatureSchema = v.object({
  geometry: v.nullish(v.unknown()),
  properties: v.nullish(v.record(v.string(), v.unknown()), {}),
});
const DocumentSchema = v.looseObject(
  {
    type: v.string(),
    crs: v.nullish(
      v.object({
        properties: v.object({
          name: v.pipe(v.string(), v.regex(/CRS:?84|4326|4979/i, 'Expected WGS 84 coordinates')),
        }),
      }),
    ),
  },
  ObjectSchema.message,
);

const parseValue = <Schema extends v.GenericSchema>(
  schema: Schema,
  value: unknown,
): v.InferOutput<Schema> => {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) {
    throw new Error(formatIssues(result.issues));
  }
  return result.output;
};

/** Splits multi-part geometries and collections into the simple ones that the uplink carries. */
const flattenGeometry = (value: unknown, depth: number): ChartGeometry[] => {
  const geometry = parseValue(ObjectSchema, value);
  if (depth > MAX_COLLECTION_DEPTH) {
    throw new Error(`Geometries are nested more than ${MAX_COLLECTION_DEPTH} deep`);
  }
  if (geometry.type === 'GeometryCollection') {
    return parseValue(ListSchema, geometry.geometries).flatMap(part =>
      flattenGeometry(part, depth + 1),
    );
  }
  return parseValue(ChartGeometryPartsSchema, geometry);
};

const findLabel = (properties: Record<string, unknown>): string => {
  const valuesByName = new Map(
    Object.entries(properties).map(([name, value]) => [name.trim().toLowerCase(), value]),
  );
  const labels = LABEL_PROPERTIES.map(name => valuesByName.get(name))
    .filter(value => typeof value === 'string' || typeof value === 'number')
    .map(value => v.parse(LabelSchema, String(value)));
  return labels.find(label => label !== '') ?? '';
};

const convertFeature = (feature: unknown, index: number): ChartShape[] => {
  try {
    const { geometry, properties } = parseValue(FeatureSchema, feature);
    const label = findLabel(properties);
    const parts = geometry === null ? [] : flattenGeometry(geometry, 0);
    return parts.map(part => ({ kind: KINDS[part.type], label, geometry: part }));
  } catch (cause) {
    throw new Error(`Feature ${index + 1}: ${getErrorMessage(cause)}`, { cause });
  }
};

const parseJsonText = (text: string): unknown => {
  if (hasExcessMatches(text, VALUE_DELIMITER, MAX_VALUE_COUNT)) {
    throw new Error(`The JSON has more than ${MAX_VALUE_COUNT} values`);
  }
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`Invalid or incomplete JSON: ${getErrorMessage(cause)}`, { cause });
  }
};

const listFeatures = (value: unknown): unknown[] => {
  const document = parseValue(DocumentSchema, value);
  if (document.type === 'FeatureCollection') {
    return parseValue(v.object({ features: ListSchema }), document).features;
  }
  return [document.type === 'Feature' ? document : { geometry: document }];
};

/** Measures one object and its delimiter at a time, so that no copy of the whole chart is made. */
const countJsonBytes = (objects: ChartShape[]): number =>
  objects.reduce((sum, object) => sum + Buffer.byteLength(JSON.stringify(object)) + 1, 1);

/** Parses a GeoJSON feature collection, feature or geometry into user chart objects. */
export const parseUserChart = (content: Uint8Array): ChartShape[] => {
  const objects = listFeatures(parseJsonText(decodeText(content))).flatMap(convertFeature);
  if (objects.length > LIMITS.chartObjects) {
    throw new Error(`Expected at most ${LIMITS.chartObjects} objects, found ${objects.length}`);
  }
  assertSize('The chart', countJsonBytes(objects), MAX_CHART_BYTES);
  return objects;
};
