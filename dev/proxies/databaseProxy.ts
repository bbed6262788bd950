import type { NetConnectOpts } from 'node:net';
import type { ProxyConnection } from './proxyConnection';
import { TcpProxy } from './tcpProxy';

const DEFAULT_PORT = 5432;
/** The `application_name` in the startup message of a server's LISTEN connection. */
const LISTENER_MARKER = 'headland-listener';
const COMMIT_MARKER = 'commit\0';

const parseTarget = (databaseUrl: string): NetConnectOpts => {
  const url = new URL(databaseUrl);
  const host = decodeURIComponent(url.hostname);
  const port = Number(url.port || DEFAULT_PORT);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
};

/** A proxy in front of PostgreSQL. It reads the protocol, so the connections must not use TLS. */
export class DatabaseProxy extends TcpProxy {
  constructor(private readonly targetUrl: string) {
    super(() => parseTarget(targetUrl));
  }

  get databaseUrl(): string {
    const url = new URL(this.targetUrl);
    url.host = this.host;
    return url.href;
  }

  cutListener(): void {
    this.cut(LISTENER_MARKER);
  }

  /** Lets the next COMMIT succeed, and closes its connection before the response. */
  dropNextCommitResponse(): void {
    this.interceptNextCommit(connection => connection.dropNextResponse());
  }

  /** Closes the connection of the next COMMIT. Resolves with the function that lets it succeed. */
  delayNextCommit(): Promise<() => void> {
    return new Promise(resolve => {
      this.interceptNextCommit(connection => resolve(connection.delayRequest()));
    });
  }

  private interceptNextCommit(onCommit: (connection: ProxyConnection) => void): void {
    const inspectRequest = (chunk: Buffer, connection: ProxyConnection) => {
      if (chunk.includes(COMMIT_MARKER)) {
        this.off('request', inspectRequest);
        onCommit(connection);
      }
    };
    this.on('request', inspectRequest);
  }
}

export const startDatabaseProxy = (databaseUrl: string): Promise<DatabaseProxy> =>
  new DatabaseProxy(databaseUrl).listen();
