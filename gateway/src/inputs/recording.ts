import type { FeedDecoder } from '../feed/feedDecoder';
import type { Observation } from '../feed/observations';
import { LineSplitter } from './lineSplitter';

/** Shorter runs of garbage, such as the zeros that a power cut leaves in a log, are skipped. */
const MAX_SKIPPED_MEGABYTES = 16;

/** Decodes a recording chunk by chunk. Throws if it is not an NMEA log. */
export async function* readRecording(
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
  decoder: FeedDecoder,
  onWarning: (message: string) => void,
): AsyncGenerator<Observation[]> {
  const splitter = new LineSplitter(onWarning);
  let isEmpty = true;
  for await (const chunk of chunks) {
    isEmpty = false;
    yield decoder.decodeLines(splitter.splitChunk(chunk));
    if (splitter.partialLength > MAX_SKIPPED_MEGABYTES * 1024 * 1024) {
      throw new Error(`Not an NMEA log: a line is longer than ${MAX_SKIPPED_MEGABYTES} MB`);
    }
  }
  yield [...decoder.decodeLines([splitter.takeLine()]), ...decoder.releaseAll()];

  if (!isEmpty && decoder.validSentenceCount + decoder.corruptSentenceCount === 0) {
    throw new Error('No NMEA sentences found: expected ASCII lines such as $GPRMC,...*hh');
  }
  if (decoder.corruptSentenceCount > 0) {
    onWarning(`Sentences skipped for a missing or wrong checksum: ${decoder.corruptSentenceCount}`);
  }
}
