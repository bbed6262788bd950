import { SECOND_MS } from '@headland/contract';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import { getErrorMessage } from '../errors';
import { FeedDecoder } from '../feed/feedDecoder';
import type { Observation } from '../feed/observations';
import type { Input, InputContext } from './input';

const SILENCE_TIMEOUT_MS = 60 * SECOND_MS;

export interface InputStatus {
  name: string;
  state: 'receiving' | 'silent' | 'disconnected' | 'ended';
  /** Why the input is disconnected. */
  error: string | null;
  validSentenceCount: number;
  corruptSentenceCount: number;
}

/** Runs one input with its own decoder, and tracks its health. */
export class InputReader {
  private readonly decoder: FeedDecoder;
  private error: string | null = null;
  private lastWarning: string | null = null;
  private hasEnded = false;
  private lastSentence = { count: 0, atMs: -Infinity };

  constructor(
    private readonly input: Input,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {
    this.decoder = new FeedDecoder(input.mode, clock);
  }

  async run(onObservations: InputContext['onObservations'], signal: AbortSignal): Promise<void> {
    try {
      await this.input.run({
        decoder: this.decoder,
        signal,
        onObservations: observations => {
          this.recordActivity();
          return onObservations(observations);
        },
        onConnectionChange: error => this.reportConnection(error),
        onWarning: message => this.reportWarning(message),
      });
    } catch (cause) {
      throw new Error(`${this.input.name}: ${getErrorMessage(cause)}`, { cause });
    }
    await onObservations(this.decoder.releaseAll());
    this.hasEnded = true;
  }

  releaseExpired(): Observation[] {
    return this.decoder.releaseExpired();
  }

  getStatus(): InputStatus {
    const { validSentenceCount, corruptSentenceCount } = this.decoder;
    const { name } = this.input;
    return {
      name,
      state: this.getState(),
      error: this.error,
      validSentenceCount,
      corruptSentenceCount,
    };
  }

  private getState(): InputStatus['state'] {
    if (this.hasEnded) {
      return 'ended';
    }
    if (this.error !== null) {
      return 'disconnected';
    }
    return this.clock() - this.lastSentence.atMs <= SILENCE_TIMEOUT_MS ? 'receiving' : 'silent';
  }

  private recordActivity(): void {
    if (this.decoder.validSentenceCount > this.lastSentence.count) {
      this.lastSentence = { count: this.decoder.validSentenceCount, atMs: this.clock() };
    }
  }

  private reportConnection(error: string | null): void {
    this.error = error;
    if (error === null) {
      this.lastWarning = null;
      this.logger.info({ input: this.input.name }, 'Input open');
    } else {
      this.reportWarning(`Input down: ${error}`);
    }
  }

  private reportWarning(message: string): void {
    if (message !== this.lastWarning) {
      this.lastWarning = message;
      this.logger.warn({ input: this.input.name }, message);
    }
  }
}
