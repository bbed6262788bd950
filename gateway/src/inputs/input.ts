import type { FeedMode } from '../feed/feedCalendar';
import type { FeedDecoder } from '../feed/feedDecoder';
import type { Observation } from '../feed/observations';

export interface InputContext {
  decoder: FeedDecoder;
  signal: AbortSignal;
  /** Resolves when the resulting records are on disk, which gives streams their backpressure. */
  onObservations: (observations: Observation[]) => Promise<void>;
  /** Reports why the input is down, or null once it is open. */
  onConnectionChange: (error: string | null) => void;
  onWarning: (message: string) => void;
}

/** A source of sentences. No input ever writes to the equipment. */
export interface Input {
  name: string;
  mode: FeedMode;
  /** Resolves when the source ends or `signal` aborts. */
  run(context: InputContext): Promise<void>;
}

export interface SocketAddress {
  host: string;
  port: number;
}
