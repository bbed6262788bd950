import * as v from 'valibot';
import { LIMITS } from '../limits';
import {
  createTypedTextSchema,
  LatitudeSchema,
  LongitudeSchema,
  TimestampSchema,
  UuidSchema,
} from '../primitives';

/** The alert types that a unit raises. */
export const UnitAlertTypeSchema = v.picklist(['emergency', 'crossTrack', 'bam']);
export type UnitAlertType = v.InferOutput<typeof UnitAlertTypeSchema>;

/** The server raises `silent` itself. */
export const AlertTypeSchema = v.picklist([...UnitAlertTypeSchema.options, 'silent']);
export type AlertType = v.InferOutput<typeof AlertTypeSchema>;

export const ALERT_TYPE_LABELS: Record<AlertType, string> = {
  emergency: 'Emergency',
  crossTrack: 'Off route',
  bam: 'Bridge alert',
  silent: 'Silent vessel',
};

/** Ordered from the most to the least severe. */
export const AlertSeveritySchema = v.picklist(['alarm', 'warning', 'caution']);
export type AlertSeverity = v.InferOutput<typeof AlertSeveritySchema>;

export const AlertStatusSchema = v.picklist(['open', 'acknowledged', 'cleared']);
export type AlertStatus = v.InferOutput<typeof AlertStatusSchema>;

/** `active` selects the open and the acknowledged alerts. */
export const AlertStatusFilterSchema = v.picklist([...AlertStatusSchema.options, 'active']);
export type AlertStatusFilter = v.InferOutput<typeof AlertStatusFilterSchema>;

export const NoteSchema = createTypedTextSchema(LIMITS.noteLength);

export const AlertSchema = v.object({
  id: UuidSchema,
  vesselId: UuidSchema,
  vesselName: v.string(),
  type: AlertTypeSchema,
  code: v.nullable(v.string()),
  severity: AlertSeveritySchema,
  text: v.string(),
  lat: v.nullable(LatitudeSchema),
  lon: v.nullable(LongitudeSchema),
  raisedAt: TimestampSchema,
  receivedAt: TimestampSchema,
  lastOccurredAt: TimestampSchema,
  occurrenceCount: v.number(),
  status: AlertStatusSchema,
  ackBy: v.nullable(UuidSchema),
  ackByName: v.nullable(v.string()),
  ackAt: v.nullable(TimestampSchema),
  /** The note of the first acknowledgement. Later notes are in the timeline. */
  note: v.nullable(v.string()),
  clearedAt: v.nullable(TimestampSchema),
  /** Increases with every change. Of two copies of an alert, the higher revision is newer. */
  revision: v.number(),
});
export type Alert = v.InferOutput<typeof AlertSchema>;

export const AlertEventSchema = v.object({
  id: v.string(),
  kind: v.picklist([
    'raised',
    'received',
    'repeated',
    'notified',
    'acknowledged',
    'note',
    'cleared',
  ]),
  at: TimestampSchema,
  /** The user who was notified, acknowledged or wrote the note. */
  userName: v.nullable(v.string()),
  text: v.nullable(v.string()),
});
export type AlertEvent = v.InferOutput<typeof AlertEventSchema>;

/** Formats the heading of a timeline entry, as the app and the incident report show it. */
export const formatAlertEventTitle = ({ kind, userName }: AlertEvent): string =>
  ({
    raised: 'Raised',
    received: 'Received ashore',
    repeated: 'Repeated',
    notified: `${userName} was notified`,
    acknowledged: `Acknowledged by ${userName}`,
    note: `Note by ${userName}`,
    cleared: 'Cleared',
  })[kind];
