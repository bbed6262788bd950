import { SECOND_MS } from '@headland/contract';
import * as v from 'valibot';
import { createStore } from 'zustand';
import type { StoreContext } from '../storeContext';

const OFFSET_ENTRY = 'clockOffset';
const TICK_INTERVAL_MS = 5 * SECOND_MS;
/** A smaller difference from the known offset is network latency. */
const OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

export interface ClockState {
  /** The server's time at the last tick. */
  nowMs: number;
  /** Reads the server's time now. */
  readNowMs: () => number;
  hydrate: () => Promise<void>;
  tick: () => void;
  setServerTime: (serverTime: string) => void;
}

/** The phone's clock, corrected by its last known offset from the server's. */
export const createClockStore = ({ cache, signal }: StoreContext) =>
  createStore<ClockState>()(set => {
    let offsetMs = 0;
    const readNowMs = () => Date.now() + offsetMs;
    const tick = () => set({ nowMs: readNowMs() });

    const timer = setInterval(tick, TICK_INTERVAL_MS);
    signal.addEventListener('abort', () => clearInterval(timer));

    return {
      nowMs: readNowMs(),
      readNowMs,
      tick,

      hydrate: async () => {
        offsetMs = (await cache.read(OFFSET_ENTRY, v.number())) ?? 0;
        tick();
      },

      setServerTime: serverTime => {
        const measuredOffsetMs = Date.parse(serverTime) - Date.now();
        if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
          offsetMs = measuredOffsetMs;
          cache.write(OFFSET_ENTRY, offsetMs);
          tick();
        }
      },
    };
  });

export type ClockStore = ReturnType<typeof createClockStore>;
