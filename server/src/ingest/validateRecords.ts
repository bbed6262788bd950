import { formatIssues, formatTimestamp, MINUTE_MS, UplinkRecordSchema } from '@headland/contract';
import * as v from 'valibot';
import { readKind, readRecords, type Entry, type Slice } from './batch';

const MAX_LEAD_MINUTES = 10;
/** Validating this many records blocks the event loop for a few milliseconds. */
const RECORDS_PER_TURN = 500;
const PARSE_CONFIG = { abortEarly: true };

const SCHEMAS_BY_KIND = new Map<unknown, (typeof UplinkRecordSchema.options)[number]>(
  UplinkRecordSchema.options.map(schema => [schema.entries.kind.literal, schema]),
);

/** The variant schema takes as long to find a kind as to validate it, so it only reports bad kinds. */
const parseRecord = (record: unknown) =>
  v.safeParse(SCHEMAS_BY_KIND.get(readKind(record)) ?? UplinkRecordSchema, record, PARSE_CONFIG);

const validateSlice = ({ batch, indexes }: Slice, latestTime: string): Entry[] => {
  const records = readRecords(batch);
  const entries: Entry[] = [];
  for (const index of indexes) {
    const { success, output, issues } = parseRecord(records[index]);
    if (!success) {
      batch.discarded.push({ index, reason: formatIssues(issues) });
    } else if (output.kind !== 'alertCleared' && 'at' in output && output.at > latestTime) {
      const reason = `at: More than ${MAX_LEAD_MINUTES} minutes ahead of the server's clock`;
      batch.discarded.push({ index, reason });
    } else {
      entries.push({ batch, index, record: output });
    }
  }
  return entries;
};

/** Returns the valid records, and lists the others in their batch's `discarded`. */
export const validateSlices = async (
  slices: Slice[],
  nowMs: number,
  waitForTurn: () => Promise<void>,
): Promise<Entry[]> => {
  const latestTime = formatTimestamp(nowMs + MAX_LEAD_MINUTES * MINUTE_MS);
  const entries: Entry[] = [];
  let turnRecordCount = 0;
  for (const slice of slices) {
    turnRecordCount += slice.indexes.length;
    if (turnRecordCount >= RECORDS_PER_TURN) {
      await waitForTurn();
      turnRecordCount = 0;
    }
    entries.push(...validateSlice(slice, latestTime));
  }
  return entries;
};
