import { EventEmitter, once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { ProxyConnection } from './proxyConnection';

/** Chooses the target of a new connection. Without a target, the connection is closed. */
type SelectTarget = () => NetConnectOpts | undefined;

interface ProxyEvents {
  request: [chunk: Buffer, connection: ProxyConnection];
  response: [chunk: Buffer];
}

/** A loopback proxy that injects network faults, for protocols in which the client sends first. */
export class TcpProxy extends EventEmitter<ProxyEvents> {
  private readonly server = createServer({ noDelay: true }, client => this.acceptClient(client));
  private readonly connections = new Set<ProxyConnection>();
  private cutMarker: string | null = null;
  private isBlackHole = false;

  constructor(private readonly selectTarget: SelectTarget) {
    super();
  }

  get host(): string {
    return `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  get httpUrl(): string {
    return `http://${this.host}`;
  }

  async listen(): Promise<this> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  /** Closes open and new connections: all, or those whose first bytes contain `marker`. */
  cut(marker = ''): void {
    this.cutMarker = marker;
    for (const connection of this.connections) {
      if (connection.firstChunk.includes(marker)) {
        connection.destroy();
      }
    }
  }

  /** Stops forwarding on the open connections without closing them. */
  stall(): void {
    this.connections.forEach(connection => connection.stall());
  }

  /** Stalls open and new connections. */
  startBlackHole(): void {
    this.isBlackHole = true;
    this.stall();
  }

  restore(): void {
    this.cutMarker = null;
    this.isBlackHole = false;
    this.connections.forEach(connection => connection.resume());
  }

  /** Closes the open connections, and accepts new ones. */
  reset(): void {
    this.cut();
    this.restore();
  }

  close(): void {
    this.cut();
    this.server.close();
  }

  private acceptClient(client: Socket): void {
    client.on('error', () => client.destroy());
    client.once('data', (firstChunk: Buffer) => {
      const isCut = this.cutMarker !== null && firstChunk.includes(this.cutMarker);
      const target = isCut ? undefined : this.selectTarget();
      if (target) {
        client.pause().unshift(firstChunk);
        this.addConnection(client, connect({ ...target, noDelay: true }).pause(), firstChunk);
      } else {
        client.destroy();
      }
    });
  }

  private addConnection(client: Socket, upstream: Socket, firstChunk: Buffer): void {
    const connection = new ProxyConnection(client, upstream, firstChunk);
    this.connections.add(connection);
    client.on('data', (chunk: Buffer) => this.emit('request', chunk, connection));
    upstream.on('data', (chunk: Buffer) => this.emit('response', chunk));
    for (const socket of [client, upstream]) {
      socket.on('close', () => {
        if (client.destroyed && upstream.destroyed) {
          this.connections.delete(connection);
        }
      });
    }
    if (!this.isBlackHole) {
      connection.resume();
    }
  }
}

/** Starts a proxy that sends each new connection to the HTTP server at `selectUrl()`. */
export const startServerProxy = (selectUrl: () => string | undefined): Promise<TcpProxy> =>
  new TcpProxy(() => {
    const url = selectUrl();
    return url ? { host: new URL(url).hostname, port: Number(new URL(url).port) } : undefined;
  }).listen();
