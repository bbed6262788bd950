import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@headland/contract';
import { ApiError } from '../core';
import type { RouteHandlers } from '../http';
import type { IngestPipeline } from '../ingest';

const MAX_RATE_DELAY_MS = 30 * SECOND_MS;

export const createUplinkHandlers = (pipeline: IngestPipeline) =>
  ({
    postUplinkBatch: async ({ unitVesselId, body, bodyByteCount }) => {
      const delayMs = pipeline.flowControl.getRateDelayMs(unitVesselId);
      if (delayMs > MAX_RATE_DELAY_MS || pipeline.flowControl.isQueueOverflowing(unitVesselId)) {
        const message = 'Too many unacknowledged batches. Send this one again.';
        throw new ApiError('rateLimited', message, SECOND_MS);
      }
      const ack = await pipeline.submitBatch(unitVesselId, {
        frame: body,
        byteCount: bodyByteCount,
      });
      // Delaying the answer, not the commit, slows the unit without holding back its alerts.
      return delayMs > 0 ? delay(delayMs, ack) : ack;
    },
  }) satisfies Partial<RouteHandlers>;
