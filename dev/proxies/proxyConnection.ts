import type { Socket } from 'node:net';

/** A client's socket and its socket to the target. It forwards nothing until `resume`. */
export class ProxyConnection {
  private readonly directions: [source: Socket, destination: Socket][];
  private isForwarding = false;

  constructor(
    private readonly client: Socket,
    private readonly upstream: Socket,
    /** The client's first bytes, which tell what the connection is for. */
    readonly firstChunk: Buffer,
  ) {
    this.directions = [
      [client, upstream],
      [upstream, client],
    ];
    for (const [source] of this.directions) {
      source.on('error', () => this.isForwarding && this.destroy());
    }
  }

  /** Forwards again, starting with the bytes and the errors that were held back. */
  resume(): void {
    if (this.client.errored || this.upstream.errored) {
      this.destroy();
    } else if (!this.isForwarding) {
      this.isForwarding = true;
      this.directions.forEach(([source, destination]) => source.pipe(destination));
    }
  }

  /** Holds back bytes and closures in both directions. */
  stall(): void {
    this.isForwarding = false;
    this.directions.forEach(([source]) => source.unpipe());
  }

  /** Closes the connection instead of forwarding the target's next bytes. */
  dropNextResponse(): void {
    this.upstream
      .unpipe()
      .once('data', () => this.destroy())
      .resume();
  }

  /** Disconnects the client now. Its current request arrives when the returned function is called. */
  delayRequest(): () => void {
    this.upstream.cork();
    this.client.destroy();
    return () => this.upstream.end().resume();
  }

  destroy(): void {
    this.client.destroy();
    this.upstream.destroy();
  }
}
