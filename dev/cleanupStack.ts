/** Collects what a run has started, to close it in reverse order. */
export class CleanupStack {
  private readonly cleanups: (() => unknown)[] = [];

  addCleanup(cleanup: () => unknown): void {
    this.cleanups.unshift(cleanup);
  }

  /** Registers `resource.close` and returns `resource`. */
  addResource<Resource extends { close(): unknown }>(resource: Resource): Resource {
    this.addCleanup(() => resource.close());
    return resource;
  }

  async close(): Promise<void> {
    for (const cleanup of this.cleanups.splice(0)) {
      await cleanup();
    }
  }
}
