import type { FeedDecoder } from '../feed/feedDecoder';
import type { Observation } from '../feed/observations';
import { parseLine } from '../feed/parseLine';
import { decodeSentence } from '../sentences';
import { LineSplitter } from './lineSplitter';

/** Shorter runs of garbage, such as the zeros that a power cut leaves in a log, are skipped. */
const MAX_SKIPPED_MEGABYTES = 16;
/** How far the first date is looked for before the clock's is taken. */
const MAX_LOOKAHEAD_BYTES = 1024 * 1024;
/** Small steps keep few objects alive across a garbage collection, so the heap does not grow. */
const LINES_PER_STEP = 256;

const hasDate = (line: string): boolean =>
  parseLine(line).sentences.some(({ formatter, data }) => {
    const reading = decodeSentence(formatter, data);
    return reading !== null && 'dateMs' in reading && reading.dateMs !== null;
  });

/** Decodes a recording chunk by chunk. Throws if it is not an NMEA log. */
export async function* readRecording(
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
  decoder: FeedDecoder,
  onWarning: (message: string) => void,
): AsyncGenerator<Observation[]> {
  const splitter = new LineSplitter(onWarning);
  let byteCount = 0;
  let isLookingAhead = true;
  let lines: string[] = [];
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    const newLines = splitter.splitChunk(chunk);
    lines = lines.concat(newLines);
    if (!isLookingAhead) {
      while (lines.length > 0) {
        yield decoder.decodeLines(lines.splice(0, LINES_PER_STEP));
      }
    } else if (byteCount >= MAX_LOOKAHEAD_BYTES || newLines.some(hasDate)) {
      isLookingAhead = false;
      yield decoder.decodeLines(lines.splice(0));
    }
    if (splitter.partialLength > MAX_SKIPPED_MEGABYTES * 1024 * 1024) {
      throw new Error(`Not an NMEA log: a line is longer than ${MAX_SKIPPED_MEGABYTES} MB`);
    }
  }
  yield [...decoder.decodeLines([...lines, splitter.takeLine()]), ...decoder.releaseAll()];

  if (byteCount > 0 && decoder.validSentenceCount + decoder.corruptSentenceCount === 0) {
    throw new Error('No NMEA sentences found: expected ASCII lines such as $GPRMC,...*hh');
  }
  if (decoder.corruptSentenceCount > 0) {
    onWarning(`Sentences skipped for a missing or wrong checksum: ${decoder.corruptSentenceCount}`);
  }
}
