import { SECOND_MS } from '@headland/contract';

/** Measures a rate on the monotonic clock. The bucket starts full and can go into debt. */
export class TokenBucket {
  private tokenCount: number;
  private refilledAtMs = performance.now();

  constructor(
    private readonly tokensPerSecond: number,
    private readonly capacity: number,
  ) {
    this.tokenCount = capacity;
  }

  /** Returns the time until a token is available, or 0 if one is. */
  getDelayMs(): number {
    this.refill();
    return Math.max(0, ((1 - this.tokenCount) / this.tokensPerSecond) * SECOND_MS);
  }

  takeToken(): void {
    this.refill();
    this.tokenCount -= 1;
  }

  private refill(): void {
    const nowMs = performance.now();
    const earnedTokens = ((nowMs - this.refilledAtMs) / SECOND_MS) * this.tokensPerSecond;
    this.tokenCount = Math.min(this.capacity, this.tokenCount + earnedTokens);
    this.refilledAtMs = nowMs;
  }
}
