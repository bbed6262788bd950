import * as v from 'valibot';
import { TimestampSchema } from '../primitives';

export const AuditActionSchema = v.picklist([
  'userAdded',
  'userChanged',
  'passwordReset',
  'passwordChanged',
  'vesselAdded',
  'vesselChanged',
  'unitKeyReplaced',
  'vesselsAssigned',
  'vesselsRemoved',
]);
export type AuditAction = v.InferOutput<typeof AuditActionSchema>;

export const AuditEntrySchema = v.object({
  id: v.string(),
  at: TimestampSchema,
  /** Null when the service's operator made the change from the command line. */
  actorName: v.nullable(v.string()),
  action: AuditActionSchema,
  /** The name of the user or vessel that changed. */
  subjectName: v.string(),
  changes: v.array(
    v.object({ field: v.string(), from: v.nullable(v.string()), to: v.nullable(v.string()) }),
  ),
});
export type AuditEntry = v.InferOutput<typeof AuditEntrySchema>;
