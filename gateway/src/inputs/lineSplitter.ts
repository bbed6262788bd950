/** A sentence has at most 82 characters. TAG blocks and logger prefixes add some more. */
const MAX_LINE_LENGTH = 16_384;
const ENDS_WITH_SENTENCE = /[$!][^$!\\]*\*[0-9A-F]{2}$/i;

/** NMEA text is ISO 8859-1, and its checksums cover bytes. */
export const NMEA_ENCODING = 'latin1';

/** Splits a stream into lines, and drops an overlong line without buffering it. */
export class LineSplitter {
  /** The length so far of the line that has not ended yet. */
  partialLength = 0;
  private partialLine = '';

  constructor(private readonly onWarning: (message: string) => void) {}

  /** Returns the lines that `chunk` completes. */
  splitChunk(chunk: Buffer): string[] {
    const segments = chunk.toString(NMEA_ENCODING).split(/[\r\n]+/);
    const lines: string[] = [];
    segments.forEach((segment, index) => {
      if (index > 0) {
        lines.push(this.takeLine());
      }
      this.appendSegment(segment);
    });
    return lines;
  }

  /** Ends the current line early if only its line ending is missing. */
  takeCompleteLines(): string[] {
    return ENDS_WITH_SENTENCE.test(this.partialLine) ? [this.takeLine()] : [];
  }

  /** Ends the current line and returns it. An overlong line is returned empty. */
  takeLine(): string {
    const line = this.partialLine;
    this.partialLine = '';
    this.partialLength = 0;
    return line;
  }

  private appendSegment(segment: string): void {
    const wasOverlong = this.partialLength > MAX_LINE_LENGTH;
    this.partialLength += segment.length;
    if (this.partialLength <= MAX_LINE_LENGTH) {
      this.partialLine += segment;
    } else if (!wasOverlong) {
      this.partialLine = '';
      this.onWarning(`Skipped a line longer than ${MAX_LINE_LENGTH} characters`);
    }
  }
}
