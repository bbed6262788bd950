import { BoundedMap } from '../boundedMap';
import { NMEA_ENCODING } from './lineSplitter';

/** IEC 61162-450 starts radar images and other binary transfers with these tokens. */
const BINARY_TRANSFER_HEADER = /^R[apr]UdP/;
const SENTENCE_HEADER = 'UdPbC';
const COMPLETE_SENTENCE = /[$!][^$!]*\*[0-9A-F]{2}/i;
const MAX_PARTIAL_LINE_LENGTH = 512;
const MAX_SENDERS = 100;

/** An IEC 61162-450 datagram, or a second sentence start, cannot continue `partialLine`. */
const startsNewLine = (partialLine: string, text: string): boolean =>
  text.startsWith(SENTENCE_HEADER) || (/^[$!]/.test(text) && /[$!]/.test(partialLine));

/**
 * Splits datagrams into lines. Most hold whole lines, the last perhaps without its line ending,
 * but a serial server cuts its byte stream at any point.
 */
export class DatagramSplitter {
  private readonly partialLines = new BoundedMap<string, string>(MAX_SENDERS);

  /** Returns the lines that `datagram` completes. */
  splitDatagram(sender: string, datagram: Buffer): string[] {
    const text = datagram.toString(NMEA_ENCODING);
    if (BINARY_TRANSFER_HEADER.test(text)) {
      return [];
    }
    const partialLine = this.partialLines.get(sender) ?? '';
    const separator = startsNewLine(partialLine, text) ? '\n' : '';
    const lines = (partialLine + separator + text).split(/[\r\n]+/);
    const lastLine = lines.at(-1) ?? '';
    const isPartial =
      lastLine.length <= MAX_PARTIAL_LINE_LENGTH && !COMPLETE_SENTENCE.test(lastLine);
    this.partialLines.set(sender, isPartial ? lastLine : '');
    return isPartial ? lines.slice(0, -1) : lines;
  }
}
