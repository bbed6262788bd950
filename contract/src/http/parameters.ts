import * as v from 'valibot';
import { DEFAULT_PAGE_SIZE, LIMITS } from '../limits';
import { UuidSchema } from '../primitives';

export const VesselParamsSchema = v.object({ vesselId: UuidSchema });
export const AlertParamsSchema = v.object({ alertId: UuidSchema });
export const UserParamsSchema = v.object({ userId: UuidSchema });

/** A number that the client passes as a number and the server reads from the query string. */
export const QueryNumberSchema = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.decimal())], 'Expected a number'),
  v.transform(Number),
);

export const PageQuerySchema = v.object({
  cursor: v.optional(v.pipe(v.string(), v.maxLength(200))),
  limit: v.optional(
    v.pipe(QueryNumberSchema, v.integer(), v.minValue(1), v.maxValue(LIMITS.pageSize)),
    DEFAULT_PAGE_SIZE,
  ),
});

/** The `cursor` of the next, older page, or null on the last page. */
export const NextCursorSchema = v.nullable(v.string());
