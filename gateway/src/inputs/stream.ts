import { addAbortSignal, type Readable } from 'node:stream';
import type { InputContext } from './input';
import { LineSplitter } from './lineSplitter';

/** Decodes a live byte stream until it ends or the context's signal aborts. */
export const readStream = async (
  stream: Readable,
  origin: string,
  { decoder, signal, onObservations, onWarning }: InputContext,
): Promise<void> => {
  const splitter = new LineSplitter(onWarning);
  const chunks: AsyncIterable<Buffer> = addAbortSignal(signal, stream);
  try {
    for await (const chunk of chunks) {
      // An alert without a line ending must not wait for the device's next sentence.
      const lines = [...splitter.splitChunk(chunk), ...splitter.takeCompleteLines()];
      await onObservations(decoder.decodeLines(lines, origin));
    }
    await onObservations(decoder.decodeLines([splitter.takeLine()], origin));
  } catch (error) {
    if (!signal.aborted) {
      throw error;
    }
  }
};
