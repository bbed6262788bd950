import * as v from 'valibot';
import { DEFAULT_SILENCE_LIMIT_HOURS, LIMITS } from '../limits';
import { ImoSchema, MmsiSchema, TimestampSchema, UuidSchema } from '../primitives';
import { PositionSchema } from './position';
import { NameSchema } from './user';
import { VoyageSchema } from './voyage';
import { WeatherSampleSchema } from './weather';

export const UnitTypeSchema = v.picklist(['commUnit', 'dataBox', 'vdr']);
export type UnitType = v.InferOutput<typeof UnitTypeSchema>;

const SILENCE_LIMIT_MESSAGE = `Enter whole hours from 1 to ${LIMITS.silenceLimitHours}.`;

/** Hours without data after which a `silent` alert is raised. Null turns the alert off. */
export const SilenceLimitSchema = v.nullable(
  v.pipe(
    v.number(SILENCE_LIMIT_MESSAGE),
    v.integer(SILENCE_LIMIT_MESSAGE),
    v.minValue(1, SILENCE_LIMIT_MESSAGE),
    v.maxValue(LIMITS.silenceLimitHours, SILENCE_LIMIT_MESSAGE),
  ),
);

const VesselParticularsSchema = v.object({
  id: UuidSchema,
  orgId: UuidSchema,
  name: v.string(),
  imo: v.string(),
  mmsi: v.string(),
  unitType: UnitTypeSchema,
  chatCapable: v.boolean(),
});

export const VesselSchema = v.object({
  ...VesselParticularsSchema.entries,
  lastReceivedAt: v.nullable(TimestampSchema),
  position: v.nullable(PositionSchema),
  /** The last trusted fix while `position` is suspect, otherwise null. */
  trustedPosition: v.nullable(PositionSchema),
  voyage: v.nullable(VoyageSchema),
  weather: v.nullable(WeatherSampleSchema),
});
export type Vessel = v.InferOutput<typeof VesselSchema>;

/** What an administrator sees of each vessel of the organisation. It carries no telemetry. */
export const RosterVesselSchema = v.object({
  ...VesselParticularsSchema.entries,
  silenceLimitHours: SilenceLimitSchema,
  /** Members whom an emergency would notify: active, emergencies on, and a reachable phone. */
  notifiableMemberCount: v.number(),
});
export type RosterVessel = v.InferOutput<typeof RosterVesselSchema>;

const VesselSettingsSchema = v.object({
  name: NameSchema,
  imo: ImoSchema,
  mmsi: MmsiSchema,
  unitType: UnitTypeSchema,
  chatCapable: v.boolean(),
  silenceLimitHours: SilenceLimitSchema,
});

export const NewVesselSchema = v.object({
  ...VesselSettingsSchema.entries,
  chatCapable: v.optional(v.boolean(), false),
  silenceLimitHours: v.optional(SilenceLimitSchema, DEFAULT_SILENCE_LIMIT_HOURS),
});
export type NewVessel = v.InferOutput<typeof NewVesselSchema>;

export const VesselChangeSchema = v.partial(VesselSettingsSchema);
export type VesselChange = v.InferOutput<typeof VesselChangeSchema>;

export const MembershipSchema = v.object({ userId: UuidSchema, vesselId: UuidSchema });
export type Membership = v.InferOutput<typeof MembershipSchema>;
