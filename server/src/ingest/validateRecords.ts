import { formatIssues, formatTimestamp, MINUTE_MS, UplinkRecordSchema } from '@headland/contract';
import * as v from 'valibot';
import type { Entry, Slice } from './batch';

const MAX_LEAD_MINUTES = 10;
const PARSE_CONFIG = { abortEarly: true };

/** Returns the valid records of a slice, and lists the others in the batch's `discarded`. */
export const validateSlice = ({ batch, indexes }: Slice, nowMs: number): Entry[] => {
  const latestTime = formatTimestamp(nowMs + MAX_LEAD_MINUTES * MINUTE_MS);
  const entries: Entry[] = [];
  for (const index of indexes) {
    const { success, output, issues } = v.safeParse(
      UplinkRecordSchema,
      batch.records[index],
      PARSE_CONFIG,
    );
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
