import { sql, type RawBuilder } from 'kysely';

/**
 * Binds `values` as one array parameter. It bypasses the driver's serializer, which quotes and
 * escapes each element, since none of these element types needs that.
 */
export const toSqlArray = (
  values: readonly (string | number | boolean | null)[],
  elementType: 'uuid' | 'timestamptz' | 'float8' | 'int8' | 'boolean',
): RawBuilder<unknown> => {
  const literal = `{${values.map(value => value ?? 'NULL').join(',')}}`;
  return sql`${literal}::${sql.raw(elementType)}[]`;
};

/** The right side of `column = any(ids)`. Unlike `in`, it takes an empty or a very long list. */
export const matchAnyUuid = (ids: readonly string[]): RawBuilder<string> =>
  sql<string>`any(${toSqlArray(ids, 'uuid')})`;

/** Formats a `timestamptz` column as the contract's timestamp, for use inside JSON. */
export const formatSqlTimestamp = <Result extends string | null = string>(
  column: string,
): RawBuilder<NoInfer<Result>> =>
  sql<Result>`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
