import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';

const INT32_BYTES = 4;
const FLOAT8_BYTES = 8;
const NULL_LENGTH = -1;

/**
 * Binds one number of each row as a `float8[]` in PostgreSQL's binary format, which the driver uses
 * for a buffer. It saves printing each number here and parsing it there.
 */
export const toFloat8Array = <Row>(
  rows: readonly Row[],
  getValue: (row: Row) => number | null,
): RawBuilder<unknown> => {
  // Dimension count, may-hold-nulls flag, element type, length and lower bound.
  const header = [1, 1, pg.types.builtins.FLOAT8, rows.length, 1];
  const maxByteCount = header.length * INT32_BYTES + rows.length * (INT32_BYTES + FLOAT8_BYTES);
  const buffer = Buffer.allocUnsafe(maxByteCount);
  let offset = 0;
  for (const field of header) {
    offset = buffer.writeInt32BE(field, offset);
  }
  for (const row of rows) {
    const value = getValue(row);
    if (value === null) {
      offset = buffer.writeInt32BE(NULL_LENGTH, offset);
    } else {
      offset = buffer.writeInt32BE(FLOAT8_BYTES, offset);
      offset = buffer.writeDoubleBE(value, offset);
    }
  }
  return sql`${buffer.subarray(0, offset)}::float8[]`;
};
