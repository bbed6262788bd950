import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { decodeRecording } from '../decodeRecording';
import { hasErrorCode } from '../errors';

export const printRecords = async (filePath: string): Promise<void> => {
  const warnings = new Set<string>();

  async function* formatRecords(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
    for await (const records of decodeRecording(chunks, Date.now(), text => warnings.add(text))) {
      yield records.map(record => `${JSON.stringify(record)}\n`).join('');
    }
  }

  try {
    const input = filePath === '-' ? process.stdin : createReadStream(filePath);
    await pipeline(input, formatRecords, process.stdout, { end: false });
  } catch (error) {
    // A reader such as `head` may close the pipe early.
    if (!hasErrorCode(error, 'EPIPE')) {
      throw error;
    }
  }
  warnings.forEach(warning => process.stderr.write(`warning: ${warning}\n`));
};
