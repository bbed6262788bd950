import * as v from 'valibot';
import { LIMITS } from '../limits';
import {
  AisTargetSchema,
  AlertSeveritySchema,
  ChartGeometryPartsSchema,
  ChartShapeSchema,
  ChatBodySchema,
  PositionSchema,
  RoutePlanSchema,
  UnitAlertTypeSchema,
  WeatherSampleSchema,
} from '../models';
import {
  createTruncatedTextSchema,
  LatitudeSchema,
  LongitudeSchema,
  TimestampInputSchema,
  UuidSchema,
} from '../primitives';

/** Reads a missing or invalid value as null, so that it never costs an alert. */
const createLenientSchema = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.optional(v.fallback(v.nullable(schema), null), null);

/** Accepts the options of `schema` in any letter case. */
const createCaseInsensitiveSchema = <Option extends string>(
  schema: v.PicklistSchema<readonly Option[], undefined>,
) =>
  v.pipe(
    v.string(),
    v.description(schema.options.join(', ')),
    v.transform(
      text => schema.options.find(option => option.toLowerCase() === text.toLowerCase()) ?? text,
    ),
    schema,
  );

/**
 * The ship's time of an alert or a clear. An unreadable one stays as text, since it still
 * identifies a resend. One without a non-zero digit comes from no running clock, and reads as null.
 */
const ShipTimeSchema = createLenientSchema(
  v.union([
    TimestampInputSchema,
    v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.regex(/[1-9]/)),
  ]),
);

/** Reads a value that matches `emptySchema`, or a missing one, as null. */
const createEmptiableSchema = <Schema extends v.GenericSchema>(
  schema: Schema,
  emptySchema: v.GenericSchema,
) =>
  v.nullish(
    v.lazy(input =>
      v.is(emptySchema, input)
        ? v.pipe(
            emptySchema,
            v.transform(() => null),
          )
        : schema,
    ),
    null,
  );

const OptionalNameSchema = v.nullish(createTruncatedTextSchema(LIMITS.nameLength), null);

const AlertIdentitySchema = v.object({
  id: createLenientSchema(UuidSchema),
  type: createCaseInsensitiveSchema(UnitAlertTypeSchema),
  code: createLenientSchema(
    v.pipe(
      v.union([v.string(), v.number()]),
      v.transform(String),
      createTruncatedTextSchema(LIMITS.alertCodeLength),
    ),
  ),
  text: v.optional(v.fallback(createTruncatedTextSchema(LIMITS.alertTextLength), ''), ''),
});

const PositionRecordSchema = v.object({
  kind: v.literal('position'),
  ...v.omit(PositionSchema, ['suspect']).entries,
  at: TimestampInputSchema,
});

const AisTargetRecordSchema = v.object({
  kind: v.literal('aisTarget'),
  ...AisTargetSchema.entries,
  at: TimestampInputSchema,
  name: OptionalNameSchema,
});

const WeatherRecordSchema = v.object({
  kind: v.literal('weather'),
  ...WeatherSampleSchema.entries,
  at: TimestampInputSchema,
});

const VoyageRecordSchema = v.object({
  kind: v.literal('voyage'),
  at: TimestampInputSchema,
  destination: OptionalNameSchema,
  eta: createEmptiableSchema(TimestampInputSchema, v.literal('')),
  active: v.optional(v.boolean(), true),
  route: createEmptiableSchema(RoutePlanSchema, v.object({ waypoints: v.strictTuple([]) })),
});

const ChartRecordSchema = v.object({
  kind: v.literal('chart'),
  at: TimestampInputSchema,
  objects: v.pipe(
    v.array(v.object({ ...ChartShapeSchema.entries, geometry: ChartGeometryPartsSchema })),
    v.transform(objects =>
      objects.flatMap(object => object.geometry.map(geometry => ({ ...object, geometry }))),
    ),
    v.maxLength(LIMITS.chartObjects),
  ),
});

const AlertRecordSchema = v.object({
  kind: v.literal('alert'),
  ...AlertIdentitySchema.entries,
  raisedAt: ShipTimeSchema,
  severity: v.optional(
    v.fallback(createCaseInsensitiveSchema(AlertSeveritySchema), 'alarm'),
    'alarm',
  ),
  lat: createLenientSchema(LatitudeSchema),
  lon: createLenientSchema(LongitudeSchema),
});

const AlertClearedRecordSchema = v.object({
  kind: v.literal('alertCleared'),
  ...AlertIdentitySchema.entries,
  at: ShipTimeSchema,
});

const ChatRecordSchema = v.object({
  kind: v.literal('chat'),
  id: UuidSchema,
  sentAt: createLenientSchema(TimestampInputSchema),
  body: v.pipe(createTruncatedTextSchema(LIMITS.chatBodyLength), ChatBodySchema),
});

/** `id` is the id of the shore message that the unit has stored. */
const ChatDeliveredRecordSchema = v.object({
  kind: v.literal('chatDelivered'),
  id: UuidSchema,
});

export const UplinkRecordSchema = v.variant('kind', [
  PositionRecordSchema,
  AisTargetRecordSchema,
  WeatherRecordSchema,
  VoyageRecordSchema,
  ChartRecordSchema,
  AlertRecordSchema,
  AlertClearedRecordSchema,
  ChatRecordSchema,
  ChatDeliveredRecordSchema,
]);

/** A record as a unit may send it, with optional fields left out. */
export type UplinkRecordInput = v.InferInput<typeof UplinkRecordSchema>;
/** A validated record, with every field present. */
export type UplinkRecord = v.InferOutput<typeof UplinkRecordSchema>;
export type RecordKind = UplinkRecord['kind'];
export type RecordOfKind<Kind extends RecordKind> = Extract<UplinkRecord, { kind: Kind }>;

const URGENT_KINDS: readonly RecordKind[] = ['alert', 'alertCleared', 'chat', 'chatDelivered'];

/** Urgent records overtake queued telemetry, aboard and ashore. */
export const isUrgentKind = (kind: RecordKind): boolean => URGENT_KINDS.includes(kind);
