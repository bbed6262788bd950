import type { RecordKind, RecordOfKind, UplinkRecord } from '@headland/contract';
import { decodeRecording } from '../../src/decodeRecording';
import { START_MS } from './sentences';

export const decodeChunks = async (chunks: Iterable<Buffer>) => {
  const records: UplinkRecord[] = [];
  for await (const batch of decodeRecording(chunks, START_MS, () => undefined)) {
    records.push(...batch);
  }
  return records;
};

export const decodeLines = (lines: string[]) =>
  decodeChunks([Buffer.from(lines.join('\r\n'), 'latin1')]);

export const decodeKind = async <Kind extends RecordKind>(kind: Kind, lines: string[]) =>
  (await decodeLines(lines)).filter((record): record is RecordOfKind<Kind> => record.kind === kind);
