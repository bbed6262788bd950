import * as v from 'valibot';
import { LIMITS } from '../limits';
import {
  AisTargetSchema,
  AlertSeveritySchema,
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

const OptionalNameSchema = v.nullish(createTruncatedTextSchema(LIMITS.nameLength), null);

const AlertIdentitySchema = v.object({
  id: createLenientSchema(UuidSchema),
  type: UnitAlertTypeSchema,
  code: createLenientSchema(
    v.pipe(
      v.union([v.string(), v.number()]),
      v.transform(String),
      createTruncatedTextSchema(LIMITS.alertCodeLength),
    ),
  ),
  text: v.optional(v.fallback(createTruncatedTextSchema(LIMITS.alertTextLength), ''), ''),
});

export const PositionRecordSchema = v.object({
  kind: v.literal('position'),
  ...v.omit(PositionSchema, ['suspect']).entries,
  at: TimestampInputSchema,
});

export const AisTargetRecordSchema = v.object({
  kind: v.literal('aisTarget'),
  ...AisTargetSchema.entries,
  at: TimestampInputSchema,
  name: OptionalNameSchema,
});

export const WeatherRecordSchema = v.object({
  kind: v.literal('weather'),
  ...WeatherSampleSchema.entries,
  at: TimestampInputSchema,
});

export const VoyageRecordSchema = v.object({
  kind: v.literal('voyage'),
  at: TimestampInputSchema,
  destination: OptionalNameSchema,
  eta: v.nullish(TimestampInputSchema, null),
  active: v.optional(v.boolean(), true),
  route: v.nullish(RoutePlanSchema, null),
});

export const ChartRecordSchema = v.object({
  kind: v.literal('chart'),
  at: TimestampInputSchema,
  objects: v.pipe(v.array(ChartShapeSchema), v.maxLength(LIMITS.chartObjects)),
});

export const AlertRecordSchema = v.object({
  kind: v.literal('alert'),
  ...AlertIdentitySchema.entries,
  raisedAt: createLenientSchema(TimestampInputSchema),
  severity: v.optional(v.fallback(AlertSeveritySchema, 'alarm'), 'alarm'),
  lat: createLenientSchema(LatitudeSchema),
  lon: createLenientSchema(LongitudeSchema),
});

export const AlertClearedRecordSchema = v.object({
  kind: v.literal('alertCleared'),
  ...AlertIdentitySchema.entries,
  at: createLenientSchema(TimestampInputSchema),
});

export const ChatRecordSchema = v.object({
  kind: v.literal('chat'),
  id: UuidSchema,
  sentAt: createLenientSchema(TimestampInputSchema),
  body: ChatBodySchema,
});

/** `id` is the id of the shore message that the unit has stored. */
export const ChatDeliveredRecordSchema = v.object({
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
