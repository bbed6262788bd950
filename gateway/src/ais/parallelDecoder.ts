import { on } from 'node:events';
import { Readable } from 'node:stream';
import type { AisObservation, Observation } from '../feed/observations';
import { startWorker } from '../startWorker';
import { unpackMessage, type MessageTuple } from './messageTuple';

/** Starting a thread takes about as long as decoding this many payloads. */
const MIN_PAYLOAD_COUNT = 10_000;
const MAX_PENDING_BATCHES = 8;

class DecoderThread {
  private readonly worker = startWorker('aisWorker');
  /** In the order of the requests. Rejects if the worker fails. */
  private readonly replies = on(this.worker, 'message');

  async fillMessages(observations: AisObservation[]): Promise<void> {
    this.worker.postMessage(observations.map(observation => observation.payload));
    const [tuples] = (await this.replies.next()).value as [(MessageTuple | null)[]];
    observations.forEach((observation, index) => {
      const tuple = tuples[index];
      observation.message = tuple ? unpackMessage(tuple) : null;
    });
  }

  async close(): Promise<void> {
    await this.worker.terminate();
  }
}

/**
 * Yields `batches` in order. In a long recording, their AIS payloads are decoded in advance on a
 * second thread, since they take over a third of the time.
 */
export async function* decodeAisInParallel(
  batches: AsyncIterable<Observation[]>,
): AsyncGenerator<Observation[]> {
  let thread: DecoderThread | undefined;
  let payloadCount = 0;

  const decodeBatch = async (batch: Observation[]): Promise<Observation[]> => {
    const observations = batch.filter(observation => observation.type === 'ais');
    payloadCount += observations.length;
    if (observations.length > 0 && payloadCount > MIN_PAYLOAD_COUNT) {
      thread ??= new DecoderThread();
      await thread.fillMessages(observations);
    }
    return batch;
  };

  try {
    yield* Readable.from(batches).map(decodeBatch, { concurrency: MAX_PENDING_BATCHES });
  } finally {
    await thread?.close();
  }
}
