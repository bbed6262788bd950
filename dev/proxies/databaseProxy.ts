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
  private onNextCommit: ((connection: ProxyConnection) => void) | null = null;

  constructor(private readonly targetUrl: string) {
    super(() => parseTarget(targetUrl));
    this.on('request', (chunk, connection) => this.inspectRequest(chunk, connection));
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
    this.onNextCommit = connection => connection.dropNextResponse();
  }

  /** Closes the connection of the next COMMIT. Resolves with the function that lets it succeed. */
  delayNextCommit(): Promise<() => void> {
    return new Promise(resolve => {
      this.onNextCommit = connection => resolve(connection.delayRequest());
    });
  }

  private inspectRequest(chunk: Buffer, connection: ProxyConnection): void {
    if (this.onNextCommit && chunk.includes(COMMIT_MARKER)) {
      this.onNextCommit(connection);
      this.onNextCommit = null;
    }
  }
}

export const startDatabaseProxy = (databaseUrl: string): Promise<DatabaseProxy> =>
  new DatabaseProxy(databaseUrl).listen();
