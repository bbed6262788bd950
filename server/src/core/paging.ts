import { parseJson } from '@headland/contract';
import * as v from 'valibot';
import { ApiError } from './apiError';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

export const IntegerCursorSchema = v.pipe(v.number(), v.safeInteger());

export const decodeCursor = <Schema extends v.GenericSchema>(schema: Schema, cursor: string) => {
  const sortKey = parseJson(schema, Buffer.from(cursor, 'base64url').toString());
  if (sortKey === null) {
    throw new ApiError('invalidRequest', 'cursor: Expected the "next" value of an earlier page');
  }
  return sortKey;
};

/** Builds a page from the result of a query for `limit + 1` rows. */
export const buildPage = <Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown) => {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const next =
    rows.length > limit && lastItem
      ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
      : null;
  return { items, next };
};
