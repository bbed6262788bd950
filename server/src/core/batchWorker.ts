/** Processes items one batch at a time. Items added during a batch form the next one. */
export class BatchWorker<Item> {
  private pendingItems = new Set<Item>();
  private lastBatch: Promise<void> = Promise.resolve();

  constructor(
    private readonly processBatch: (items: Item[]) => Promise<void>,
    private readonly handleError: (error: unknown, items: Item[]) => void,
  ) {}

  add(items: Iterable<Item>): void {
    const isScheduled = this.pendingItems.size > 0;
    for (const item of items) {
      this.pendingItems.add(item);
    }
    if (!isScheduled && this.pendingItems.size > 0) {
      this.lastBatch = this.lastBatch.then(() => this.runBatch());
    }
  }

  /** Resolves once every item added so far has been processed. It never rejects. */
  flush(): Promise<void> {
    return this.lastBatch;
  }

  private async runBatch(): Promise<void> {
    const items = [...this.pendingItems];
    this.pendingItems = new Set();
    try {
      await this.processBatch(items);
    } catch (error) {
      this.handleError(error, items);
    }
  }
}
