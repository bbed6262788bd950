import { on } from 'node:events';
import { Readable } from 'node:stream';
import type { AisObservation, Observation } from '../feed/observations';
import { startWorker } from '../startWorker';
import { unpackMessage, type MessageTuple } from './messageTuple';

/** Starting a thread takes about as long as decoding this many payloads. */
const MIN_PAYLOAD_COUNT = 5000;
const MAX_PENDING_BATCHES = 8;
const MAX_THREAD_COUNT = 2;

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
 * Yields `batches` in order. In a long recording, their AIS payloads are decoded in advance on
 * other threads, since they take over a third of the time.
 */
export async function* decodeAisInParallel(
  batches: AsyncIterable<Observation[]>,
): AsyncGenerator<Observation[]> {
  const threads: DecoderThread[] = [];
  let observationCount = 0;
  let payloadCount = 0;
  let sharedBatchCount = 0;

  const decodeBatch = async (batch: Observation[]): Promise<Observation[]> => {
    const observations = batch.filter(observation => observation.type === 'ais');
    observationCount += batch.length;
    payloadCount += observations.length;
    if (observations.length > 0 && payloadCount > MIN_PAYLOAD_COUNT) {
      // One worker keeps up with the main thread unless most sentences are AIS.
      const isMostlyAis = payloadCount > observationCount / 2;
      const index = isMostlyAis ? sharedBatchCount++ % MAX_THREAD_COUNT : 0;
      threads[index] ??= new DecoderThread();
      await threads[index].fillMessages(observations);
    }
    return batch;
  };

  try {
    yield* Readable.from(batches).map(decodeBatch, { concurrency: MAX_PENDING_BATCHES });
  } finally {
    await Promise.all(threads.map(thread => thread.close()));
  }
}
