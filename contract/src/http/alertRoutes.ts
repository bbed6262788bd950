import * as v from 'valibot';
import {
  AlertEventSchema,
  AlertSchema,
  AlertStatusFilterSchema,
  AlertTypeSchema,
  NoteSchema,
} from '../models';
import { UuidSchema } from '../primitives';
import { defineRoute } from './defineRoute';
import { AlertParamsSchema, NextCursorSchema, PageQuerySchema } from './parameters';

const AlertResponseSchema = v.object({ alert: AlertSchema, timeline: v.array(AlertEventSchema) });

/** Identifies one action of the user, so that a replay does not store its note twice. */
const ClientIdSchema = v.optional(UuidSchema);

export const alertRoutes = {
  listAlerts: defineRoute({
    method: 'GET',
    path: '/v1/alerts',
    summary: 'List alerts, newest first. The counts cover the whole fleet, whatever the filters',
    access: 'user',
    query: v.object({
      vesselId: v.optional(UuidSchema),
      type: v.optional(AlertTypeSchema),
      status: v.optional(AlertStatusFilterSchema),
      ...PageQuerySchema.entries,
    }),
    response: v.object({
      alerts: v.array(AlertSchema),
      openCount: v.number(),
      acknowledgedCount: v.number(),
      next: NextCursorSchema,
    }),
  }),
  getAlert: defineRoute({
    method: 'GET',
    path: '/v1/alerts/:alertId',
    summary: 'Read an alert and its timeline, oldest entry first',
    access: 'user',
    params: AlertParamsSchema,
    response: AlertResponseSchema,
  }),
  acknowledgeAlert: defineRoute({
    method: 'POST',
    path: '/v1/alerts/:alertId/acknowledge',
    summary: 'Acknowledge an open alert. On any other alert, only the note is kept',
    access: 'user',
    params: AlertParamsSchema,
    body: v.optional(v.object({ note: v.nullish(NoteSchema), clientId: ClientIdSchema }), {}),
    response: AlertResponseSchema,
  }),
  addAlertNote: defineRoute({
    method: 'POST',
    path: '/v1/alerts/:alertId/notes',
    summary: 'Add a note to the timeline',
    access: 'user',
    params: AlertParamsSchema,
    body: v.object({
      note: v.pipe(NoteSchema, v.nonEmpty('Type a note.')),
      clientId: ClientIdSchema,
    }),
    response: AlertResponseSchema,
  }),
  getIncidentReport: defineRoute({
    method: 'GET',
    path: '/v1/alerts/:alertId/report',
    summary: 'Export the printable incident report',
    access: 'user',
    params: AlertParamsSchema,
    fileTypes: ['text/html'],
  }),
};
